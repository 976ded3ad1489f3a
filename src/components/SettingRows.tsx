import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useIsStacked } from '../hooks/useLayout';
import { RADII } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

interface SettingRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

interface ActionRowProps extends SettingRowProps {
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
}

interface SwitchRowProps extends SettingRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Left out with very large text, which needs the width. */
export function SettingIcon({ icon }: { icon: IconName }): ReactElement | null {
  return useIsStacked() ? null : <IconBadge icon={icon} />;
}

export function ActionRow({ icon, isBusy, ...rowProps }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      aria-busy={isBusy}
      leading={<SettingIcon icon={icon} />}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-label="In progress" color={colors.primary} />
        ) : (
          <Icon name="chevronRight" color="mutedText" />
        )
      }
    />
  );
}

/** A Material 3 switch whose touch target is the whole row. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      label={title}
      subtitle={subtitle}
      leading={<SettingIcon icon={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={isOn ? styles.thumbOn : styles.thumb}>
            {isOn && <Icon name="check" size={14} color="primary" />}
          </View>
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.strongOutline,
    borderRadius: RADII.pill,
    backgroundColor: colors.bar,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.strongOutline,
  },
  thumbOn: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimary,
  },
}));
