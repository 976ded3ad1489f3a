import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'secondaryContainer', content: 'onSecondaryContainer' },
  neutral: { background: 'bar', content: 'text' },
  destructive: { background: 'error', content: 'onError' },
  text: { background: null, content: 'primary' },
  destructiveText: { background: null, content: 'error' },
  plain: { background: null, content: 'text' },
} satisfies Record<string, { background: ColorRole | null; content: ColorRole }>;

type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  /** The accessible name, where `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'variant' | 'isDisabled' | 'onPress'
> {
  icon: IconName;
}

function useBackground(variant: ButtonVariant): ViewStyle | null {
  const { colors } = useTheme();
  const { background } = VARIANTS[variant];
  return background && { backgroundColor: colors[background] };
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'filled', icon, isCompact, isBusy } = props;
  const { colors } = useTheme();
  const background = useBackground(variant);
  const { content } = VARIANTS[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.button, isCompact && styles.compact, background, props.style]}
    >
      {isBusy && <ActivityIndicator aria-label="In progress" color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={content} />}
      <Text variant={isCompact ? 'labelLarge' : 'titleMedium'} color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'neutral',
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const background = useBackground(variant);
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, background]}
    >
      <Icon name={icon} size={22} color={VARIANTS[variant].content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.hero,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, gap: 6, paddingHorizontal: SPACING.lg },
  iconButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
