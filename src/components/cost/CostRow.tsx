import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CAPSULE_TYPE_LABELS } from '../../domain/labels';
import { useAppNavigation, useEnvironment, useSheets } from '../../hooks/appContext';
import type { CapsuleSummary } from '../../services/queries/capsules';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { CapsuleThumbnail } from '../CapsuleThumbnail';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** At the default text size. With less room, the price button moves to the next line. */
const MIN_CAPSULE_WIDTH = 160;

export function CostRow({
  capsule,
  maxCostMinor,
}: {
  capsule: CapsuleSummary;
  maxCostMinor: number;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatter, fontScale } = useEnvironment();
  const { openSheet } = useSheets();
  const { id: capsuleId, name, type, costPerCupMinor } = capsule;
  const kind = `${CAPSULE_TYPE_LABELS[type]}${capsule.status === 'archived' ? ' · Archived' : ''}`;
  const openDetail = (): void => navigation.navigate('CapsuleDetail', { capsuleId });

  if (costPerCupMinor === null) {
    return (
      <Row isWrapping style={styles.unpricedRow}>
        <View style={[styles.unpricedCapsule, { flexBasis: MIN_CAPSULE_WIDTH * fontScale }]}>
          <ListRow
            title={name}
            subtitle={kind}
            leading={<CapsuleThumbnail capsule={capsule} />}
            onPress={openDetail}
          />
        </View>
        <Button
          label="Add price"
          accessibilityLabel={`Add price for ${name}`}
          variant="tonal"
          isCompact
          style={styles.priceButton}
          onPress={() =>
            openSheet('restock', {
              capsuleId,
              capsuleName: name,
              isAlreadyInStock: capsule.stock > 0,
            })
          }
        />
      </Row>
    );
  }

  const cost = formatter.formatMoney(costPerCupMinor);
  return (
    <Touchable label={`${name}, ${kind}, ${cost} per cup`} onPress={openDetail} style={styles.row}>
      <CapsuleThumbnail capsule={capsule} />
      <Column gap="sm" isFlexible>
        <Row gap="sm" isWrapping>
          <Text variant="labelLarge" style={styles.name}>
            {`${name} `}
            <Text variant="bodySmall" color="mutedText">
              {kind}
            </Text>
          </Text>
          <Text variant="labelLarge">{cost}</Text>
        </Row>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              styles[type],
              { width: `${(costPerCupMinor / maxCostMinor) * 100}%` },
            ]}
          />
        </View>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  name: { flexGrow: 1, flexBasis: 130 },
  track: { borderRadius: RADII.pill, backgroundColor: colors.divider },
  bar: { height: 6, minWidth: 6, borderRadius: RADII.pill },
  genuine: { backgroundColor: colors.primary },
  compatible: { backgroundColor: colors.tertiary },
  unpricedRow: { gap: 0, justifyContent: 'flex-end' },
  unpricedCapsule: { flexGrow: 1, flexShrink: 1 },
  priceButton: { marginRight: SPACING.lg, marginVertical: SPACING.md },
}));
