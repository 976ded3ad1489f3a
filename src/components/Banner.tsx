import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStacked } from '../hooks/useLayout';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './IconBadge';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  message?: string;
  /** Buttons below the text. Use either these or `onPress`. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function Banner({
  icon,
  tone,
  title,
  message,
  actions,
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStacked();
  const { background, content } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const body = (
    <Row>
      {!isStacked && <Icon name={icon} size={22} color={content} />}
      <Column isFlexible>
        {title !== undefined && (
          <Text variant="labelLarge" color={content}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text color={content}>{message}</Text>}
      </Column>
      {onPress && <Icon name="chevronRight" color={content} />}
    </Row>
  );

  if (onPress) {
    return (
      <Touchable
        label={[title, message].filter(Boolean).join('. ')}
        onPress={onPress}
        style={style}
      >
        {body}
      </Touchable>
    );
  }
  return (
    <View style={style}>
      {body}
      {actions && (
        <Row gap="xs" isWrapping style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  actions: { justifyContent: 'flex-end' },
});
