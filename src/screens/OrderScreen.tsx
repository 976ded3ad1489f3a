import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { buildChoices, SegmentedControl } from '../components/Choices';
import { DateField } from '../components/DateField';
import { StackHeader } from '../components/Headers';
import { Column } from '../components/Layout';
import { FormScreen } from '../components/Screen';
import { OrderLineCard } from '../components/shopping/OrderLineCard';
import { MoneyField } from '../components/TextField';
import { sumValues } from '../domain/arithmetic';
import { useEnvironment } from '../hooks/appContext';
import { useOrderForm } from '../hooks/useOrderForm';
import type { ScreenProps } from '../navigation/types';

const PRICING_CHOICES = buildChoices(['perLine', 'total'], {
  perLine: 'Price each',
  total: 'One total',
});

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const { formatter } = useEnvironment();
  const form = useOrderForm(route.params.quantities);
  const { control, linePrices } = form;
  const total = linePrices ? ` · ${formatter.formatMoney(sumValues(linePrices))}` : '';
  return (
    <FormScreen
      header={<StackHeader title="What did you pay?" />}
      footer={<Button label={`Add to stock${total}`} onPress={form.save} />}
    >
      <Column gap="lg">
        <SegmentedControl
          label="Pricing"
          choices={PRICING_CHOICES}
          value={form.pricing}
          onChange={form.setPricing}
        />
        {form.pricing === 'total' && (
          <MoneyField
            control={control}
            name="total"
            label="Total paid"
            hint="For a mixed pack: split by number of pods."
          />
        )}
        {form.lines.map((line, index) => (
          <OrderLineCard key={line.capsule.id} form={form} line={line} index={index} />
        ))}
        <DateField control={control} name="date" />
      </Column>
    </FormScreen>
  );
}
