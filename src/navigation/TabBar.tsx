import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTabBarOffset } from '../hooks/useLayout';
import {
  MIN_TOUCH_TARGET,
  RADII,
  SHADOWS,
  SPACING,
  TAB_BAR_HEIGHT,
  TAB_BAR_INSET,
} from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'coffee',
  Drawer: 'archive',
  Cost: 'coins',
  Rhythm: 'chart',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  return (
    <>
      <View style={[styles.backdrop, { height: bottom + TAB_BAR_HEIGHT / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => {
                // Scrolls the selected tab back to its top.
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Icon
                name={TAB_ICONS[name as keyof TabParamList]}
                color={isSelected ? 'onSecondaryContainer' : 'mutedText'}
              />
              {isSelected && (
                <Text variant="labelLarge" color="onSecondaryContainer" numberOfLines={1}>
                  {name}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the content that would otherwise scroll through the gap under the bar.
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: TAB_BAR_INSET,
    right: TAB_BAR_INSET,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.sm,
    borderRadius: RADII.hero,
    backgroundColor: colors.bar,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
  },
  selectedTab: { flexShrink: 1, paddingHorizontal: 6, backgroundColor: colors.secondaryContainer },
}));
