import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining width of an enclosing row. */
  isFlexible?: boolean;
}

interface RowProps extends LayoutProps {
  isWrapping?: boolean;
  isSpread?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactElement {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

/** Centers its children vertically. */
export function Row({ gap = 'md', isWrapping, isSpread, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
