import type { ReactElement } from 'react';

import type { CapsuleForm } from '../../hooks/useCapsuleForm';
import { FieldPair } from '../FieldPair';
import { Column } from '../Layout';
import { SectionHeader } from '../SectionHeader';
import { IntegerField, MoneyField } from '../TextField';

export function StockFields({ form }: { form: CapsuleForm }): ReactElement {
  const { control } = form;
  const isNew = form.capsule === undefined;
  return (
    <>
      <SectionHeader title={isNew ? 'Price and stock' : 'Stock'} />
      <Column gap="lg">
        {isNew && (
          <FieldPair>
            <IntegerField
              control={control}
              name="podsPerPack"
              label="Pods per pack"
              onChangeText={form.handlePackSizeChange}
            />
            <MoneyField
              control={control}
              name="packPriceMinor"
              label="Pack price"
              hint="Optional"
            />
          </FieldPair>
        )}
        <FieldPair>
          <IntegerField
            control={control}
            name="stock"
            label="Stock on hand"
            hint={isNew ? 'Pods you have now' : 'A recount logs no cups'}
            onChangeText={form.handleStockChange}
          />
          <IntegerField
            control={control}
            name="alertDays"
            label="Alert threshold"
            hint="Days before running out"
          />
        </FieldPair>
      </Column>
    </>
  );
}
