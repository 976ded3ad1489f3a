import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { TONES, type Tone } from './IconBadge';
import { Text } from './Text';

interface PillProps {
  text: string;
  tone: Tone;
  isLarge?: boolean;
}

/** A short label that cannot be pressed. */
export function Pill({ text, tone, isLarge }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.pill, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      <Text variant={isLarge ? 'labelLarge' : 'labelMedium'} color={content}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.card,
  },
  large: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
