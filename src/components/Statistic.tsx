import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useEnvironment } from '../hooks/appContext';
import { useContentWidth } from '../hooks/useLayout';
import { RADII, SHADOWS, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from './Text';

const MIN_PHRASE_WIDTH = 76;
/** Below this content width, three statistics fit in a row only with less padding. */
const MIN_PADDED_WIDTH = 340;

interface StatisticProps {
  label: string;
  value: string;
  /** True when `value` is a phrase instead of a figure. */
  isPhrase?: boolean;
  isWarning?: boolean;
  /** `inset` sits on a hero card, `card` on the screen's background. */
  surface?: 'inset' | 'card';
}

export function Statistic({
  label,
  value,
  isPhrase,
  isWarning,
  surface = 'inset',
}: StatisticProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useContentWidth() < MIN_PADDED_WIDTH;
  // A phrase wraps within its share of the row; a figure keeps its full width.
  const phraseBasis = { flexBasis: MIN_PHRASE_WIDTH * useEnvironment().fontScale };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[
        styles.statistic,
        styles[surface],
        isNarrow && styles.narrow,
        isPhrase && phraseBasis,
      ]}
    >
      <Text
        variant={isPhrase ? 'labelLarge' : 'headlineSmall'}
        color={isWarning ? 'error' : 'text'}
        style={isPhrase && styles.phrase}
      >
        {value}
      </Text>
      <Text variant="bodySmall" color="mutedText">
        {label}
      </Text>
    </View>
  );
}

/** Statistics of about equal width. One that needs more room moves to the next line. */
export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  statistic: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderRadius: RADII.inset,
  },
  narrow: { paddingHorizontal: SPACING.sm },
  inset: { backgroundColor: colors.inset },
  card: { backgroundColor: colors.card, boxShadow: SHADOWS.card },
  phrase: { paddingVertical: SPACING.xs },
}));
