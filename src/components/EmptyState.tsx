import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESET_COLORS } from '../domain/colors';
import { SPACING } from '../theme/tokens';
import { CapsuleDrawing } from './CapsuleDrawing';
import { Text } from './Text';

const [COCOA, , , GOLD, LEAF] = PRESET_COLORS;

/** Three capsules, the middle one `size` wide and in `color`. */
export function CapsuleTrio({
  size,
  color = COCOA.hex,
}: {
  size: number;
  color?: string;
}): ReactElement {
  return (
    <View style={styles.trio}>
      <CapsuleDrawing color={LEAF.hex} size={size * 0.64} />
      <CapsuleDrawing color={color} size={size} />
      <CapsuleDrawing color={GOLD.hex} size={size * 0.64} />
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** For a state that shares the screen with other content. */
  isCompact?: boolean;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ title, message, isCompact, children }: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !isCompact && styles.filling]}>
      <CapsuleTrio size={isCompact ? 64 : 108} />
      <Text
        role="heading"
        variant={isCompact ? 'headlineSmall' : 'headlineLarge'}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <Text
        variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
        color="mutedText"
        isCentered
        style={styles.message}
      >
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xl },
  filling: { flexGrow: 1 },
  trio: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACING.xs },
  title: { flexShrink: 0, marginTop: SPACING.lg },
  message: { flexShrink: 0, maxWidth: 304, marginTop: SPACING.sm },
  actions: { maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.xl },
});
