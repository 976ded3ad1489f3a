import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getMaxFontScale, RADII, SPACING, TYPE_SCALE } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';

export const INPUT_HEIGHT = 52;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  leading,
  trailing,
  isInvalid,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale(TYPE_SCALE.bodyLarge.fontSize)}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="done"
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0px 0px 0px 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT - 2,
    paddingHorizontal: 0,
    // No lineHeight: on iOS it moves single-line input text off center.
    fontFamily: TYPE_SCALE.bodyLarge.fontFamily,
    fontSize: TYPE_SCALE.bodyLarge.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
