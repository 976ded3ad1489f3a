import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CupTotals } from '../domain/cost';
import { useEnvironment } from '../hooks/appContext';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

/** Stands in for a list that has no rows yet. */
export function EmptyNote({ text }: { text: string }): ReactElement {
  return (
    <Card>
      <Text color="mutedText">{text}</Text>
    </Card>
  );
}

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="bodySmall" color="mutedText" style={styles.footnote}>
      {text}
    </Text>
  );
}

/** States the cups that a spend total leaves out, if there are any. */
export function UnpricedNote({ totals }: { totals: CupTotals }): ReactElement | null {
  const { formatter } = useEnvironment();
  const unpricedCount = totals.cupCount - totals.pricedCupCount;
  if (unpricedCount === 0) return null;
  return (
    <Text variant="bodySmall" color="mutedText">
      {`${formatter.formatCount(unpricedCount, 'cup')} without a price`}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
