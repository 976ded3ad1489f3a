import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FORECAST_DAYS } from '../../domain/forecast';
import { formatCount } from '../../domain/labels';
import { PACKS_RANGE } from '../../domain/limits';
import { getWarningDaysLeft } from '../../domain/shopping';
import { useEnvironment } from '../../hooks/appContext';
import type { ShoppingLine } from '../../hooks/useShoppingList';
import type { ShoppingCapsule } from '../../services/queries/shopping';
import { SPACING } from '../../theme/tokens';
import { CapsuleThumbnail } from '../CapsuleThumbnail';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

function describeSupply(capsule: ShoppingCapsule): string {
  if (capsule.status === 'archived') return 'Archived · returns to Today when bought';
  if (capsule.stock === 0) return 'Out of stock';
  const dayCount = Math.floor(getWarningDaysLeft(capsule));
  if (dayCount > MAX_FORECAST_DAYS) return `${capsule.stock} left`;
  return `${capsule.stock} left · ${dayCount === 0 ? 'runs out today' : `about ${formatCount(dayCount, 'day')}`}`;
}

export function ShoppingRow({
  line,
  onChange,
}: {
  line: ShoppingLine;
  onChange: (packs: number) => void;
}): ReactElement {
  const { capsule, packs, podsPerPack, estimateMinor } = line;
  const { formatter } = useEnvironment();
  return (
    <ListRow
      title={capsule.name}
      subtitle={describeSupply(capsule)}
      value={formatter.formatPrice(estimateMinor)}
      leading={<CapsuleThumbnail capsule={capsule} />}
      below={
        <Row gap="sm" isSpread isWrapping style={styles.quantity}>
          <Text color="mutedText">{`${podsPerPack} per pack`}</Text>
          <Stepper
            label={`packs of ${capsule.name}`}
            value={packs}
            range={PACKS_RANGE}
            formatValue={(count) => formatCount(count, 'pack')}
            onChange={onChange}
            removal={{ label: `Remove ${capsule.name}`, onPress: () => onChange(0) }}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ quantity: { marginTop: SPACING.sm } });
