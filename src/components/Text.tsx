import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { getMaxFontScale, TYPE_SCALE, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({
  variant = 'bodyMedium',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(TYPE_SCALE[variant].fontSize)}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  // Lets text wrap inside a row instead of pushing its neighbors out.
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
