import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Drawer: undefined;
  Cost: undefined;
  Rhythm: undefined;
};

/** What the user was trying to do when the Unlock screen opened. */
export type UnlockReason = 'limit' | 'color';

export interface OrderQuantity {
  capsuleId: string;
  packs: number;
}

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CapsuleDetail: { capsuleId: string };
  CapsuleEdit: { capsuleId: string } | undefined;
  CupHistory: { capsuleId: string };
  RestockHistory: { capsuleId: string };
  ShoppingList: undefined;
  Order: { quantities: OrderQuantity[] };
  TileOrder: undefined;
  Settings: undefined;
  Unlock: { reason: UnlockReason } | undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
