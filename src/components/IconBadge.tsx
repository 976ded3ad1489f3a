import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

export const TONES = {
  caramel: { background: 'secondaryContainer', content: 'onSecondaryContainer' },
  green: { background: 'tertiaryContainer', content: 'onTertiaryContainer' },
  red: { background: 'errorContainer', content: 'onErrorContainer' },
  neutral: { background: 'bar', content: 'text' },
  inset: { background: 'inset', content: 'text' },
} satisfies Record<string, { background: ColorRole; content: ColorRole }>;

export type Tone = keyof typeof TONES;

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'caramel', size = 36 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
