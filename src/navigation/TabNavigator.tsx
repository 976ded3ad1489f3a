import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useNotificationPress } from '../hooks/useNotificationPress';
import { CostScreen } from '../screens/CostScreen';
import { DrawerScreen } from '../screens/DrawerScreen';
import { RhythmScreen } from '../screens/RhythmScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useNotificationPress();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Drawer" component={DrawerScreen} />
      <Tab.Screen name="Cost" component={CostScreen} />
      <Tab.Screen name="Rhythm" component={RhythmScreen} />
    </Tab.Navigator>
  );
}
