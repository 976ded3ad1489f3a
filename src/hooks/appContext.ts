import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type Context } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Formatter } from '../domain/formatter';
import type { LocalDate } from '../domain/types';
import type { AppNavigation } from '../navigation/types';
import type { ServiceContext } from '../services/context';
import type { SheetState } from './sheetStore';
import type { UiState } from './uiStore';

/** Constant while the app is mounted. */
export interface AppStores {
  services: ServiceContext;
  uiStore: StoreApi<UiState>;
  sheetStore: StoreApi<SheetState>;
}

/** Changes with the day, the currency and the device's preferences, never with a logged cup. */
export interface Environment {
  formatter: Formatter;
  today: LocalDate;
  fontScale: number;
}

export const StoresContext = createContext<AppStores | null>(null);
export const EnvironmentContext = createContext<Environment | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('App hooks require an enclosing AppProvider');
  return value;
}

export function useStores(): AppStores {
  return useRequiredContext(StoresContext);
}

export function useEnvironment(): Environment {
  return useRequiredContext(EnvironmentContext);
}

export function useServices(): ServiceContext {
  return useStores().services;
}

export function useUiState<Value>(selector: (state: UiState) => Value): Value {
  return useStore(useStores().uiStore, selector);
}

/** The sheet actions, which are stable and cause no re-render. */
export function useSheets(): Omit<SheetState, 'stack'> {
  return useStores().sheetStore.getInitialState();
}

export function useShowSnackbar(): UiState['showSnackbar'] {
  return useUiState((state) => state.showSnackbar);
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
