import type { ReactElement } from 'react';

import { useEnvironment } from '../../hooks/appContext';
import type { SheetProps } from '../../hooks/sheetTypes';
import { useRestockForm } from '../../hooks/useRestockForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CardList } from '../Card';
import { DateField } from '../DateField';
import { FieldPair } from '../FieldPair';
import { SwitchRow } from '../SettingRows';
import { IntegerField, MoneyField } from '../TextField';
import { footerStyles, SheetLayout } from './SheetLayout';

export function RestockSheet(props: SheetProps<'restock'>): ReactElement {
  const { capsuleName, restock } = props.params;
  const { formatter } = useEnvironment();
  const form = useRestockForm(props);
  const { control, preview, save, remove } = form;
  const previewText = preview
    ? `${formatter.formatCount(preview.pods, 'pod')} · ${formatter.formatMoney(preview.podPriceMinor)} per pod`
    : 'Enter the total for all packs.';
  return (
    <SheetLayout
      title={restock ? 'Edit restock' : 'Add restock'}
      subtitle={capsuleName}
      footer={
        <>
          {restock && (
            <Button
              label="Delete"
              accessibilityLabel="Delete restock"
              variant="destructiveText"
              icon="trash"
              style={footerStyles.button}
              onPress={remove}
            />
          )}
          <Button label="Save" style={footerStyles.button} onPress={save} />
        </>
      }
    >
      <FieldPair>
        <IntegerField
          control={control}
          name="packs"
          label="Packs"
          onChangeText={form.handleQuantityChange}
        />
        <IntegerField
          control={control}
          name="podsPerPack"
          label="Pods per pack"
          onChangeText={form.handleQuantityChange}
        />
      </FieldPair>
      <FieldPair>
        <MoneyField
          control={control}
          name="pricePaidMinor"
          label="Price paid"
          note="All packs"
          onChangeText={form.handlePriceChange}
        />
        <DateField control={control} name="date" />
      </FieldPair>
      {form.isAlreadyInStock !== null && (
        <CardList>
          <SwitchRow
            icon="archive"
            title="Already counted in my stock"
            subtitle="Saves the price without adding pods"
            isOn={form.isAlreadyInStock}
            onChange={form.setIsAlreadyInStock}
          />
        </CardList>
      )}
      <Banner icon="coins" tone={preview ? 'green' : 'neutral'} message={previewText} />
    </SheetLayout>
  );
}
