import type { ReactElement } from 'react';

import { formatCount } from '../../domain/labels';
import { useEnvironment } from '../../hooks/appContext';
import type { OrderForm } from '../../hooks/useOrderForm';
import { CapsuleThumbnail } from '../CapsuleThumbnail';
import { Card } from '../Card';
import { Field } from '../Field';
import { FieldPair } from '../FieldPair';
import { INPUT_HEIGHT } from '../Input';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { IntegerField, MoneyField } from '../TextField';

interface OrderLineCardProps {
  form: OrderForm;
  line: OrderForm['lines'][number];
  index: number;
}

export function OrderLineCard({
  form,
  line: { capsule, packs },
  index,
}: OrderLineCardProps): ReactElement {
  const { formatter } = useEnvironment();
  const priceMinor = form.linePrices?.[index];
  return (
    <Card>
      <Row>
        <CapsuleThumbnail capsule={capsule} />
        <Column isFlexible>
          <Text variant="titleMedium">{capsule.name}</Text>
          <Text color="mutedText">{formatCount(packs, 'pack')}</Text>
        </Column>
      </Row>
      <FieldPair>
        <IntegerField
          control={form.control}
          name={`lines.${index}.podsPerPack`}
          label="Pods per pack"
          accessibilityLabel={`Pods per pack, ${capsule.name}`}
        />
        {form.pricing === 'perLine' ? (
          <MoneyField
            control={form.control}
            name={`lines.${index}.pricePaidMinor`}
            label="Price paid"
            accessibilityLabel={`Price paid, ${capsule.name}`}
          />
        ) : (
          <Field label="Its share">
            <Row style={{ minHeight: INPUT_HEIGHT }}>
              <Text variant="headlineSmall">
                {priceMinor === undefined ? '–' : formatter.formatMoney(priceMinor)}
              </Text>
            </Row>
          </Field>
        )}
      </FieldPair>
    </Card>
  );
}
