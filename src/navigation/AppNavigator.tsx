import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SheetHost } from '../components/sheets/SheetHost';
import { Snackbar } from '../components/Snackbar';
import { useLifecycle } from '../hooks/useLifecycle';
import { CapsuleDetailScreen } from '../screens/CapsuleDetailScreen';
import { CapsuleEditScreen } from '../screens/CapsuleEditScreen';
import { CupHistoryScreen } from '../screens/CupHistoryScreen';
import { OrderScreen } from '../screens/OrderScreen';
import { RestockHistoryScreen } from '../screens/RestockHistoryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShoppingListScreen } from '../screens/ShoppingListScreen';
import { TileOrderScreen } from '../screens/TileOrderScreen';
import { UnlockScreen } from '../screens/UnlockScreen';
import { useTheme } from '../theme/useTheme';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  useLifecycle();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primary },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CapsuleDetail" component={CapsuleDetailScreen} />
        <Stack.Screen name="CapsuleEdit" component={CapsuleEditScreen} />
        <Stack.Screen name="CupHistory" component={CupHistoryScreen} />
        <Stack.Screen name="RestockHistory" component={RestockHistoryScreen} />
        <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="TileOrder" component={TileOrderScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
      </Stack.Navigator>
      <Snackbar />
      <SheetHost />
    </NavigationContainer>
  );
}
