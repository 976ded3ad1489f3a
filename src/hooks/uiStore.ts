import { createStore, type StoreApi } from 'zustand';

import type { LogDateSelection } from '../domain/logDate';
import type { DevicePreferences } from '../platform/device';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarContent {
  message: string;
  actions: SnackbarAction[];
}

export interface UiState {
  /** Read again on each return to the foreground. */
  preferences: DevicePreferences;
  /** Null while the date chip is on Today. */
  logDateSelection: LogDateSelection | null;
  snackbar: SnackbarContent | null;
  showSnackbar(message: string, actions?: SnackbarAction[]): void;
  hideSnackbar(): void;
}

export function createUiStore(preferences: DevicePreferences): StoreApi<UiState> {
  return createStore<UiState>((set) => ({
    preferences,
    logDateSelection: null,
    snackbar: null,
    showSnackbar: (message, actions = []) => set({ snackbar: { message, actions } }),
    hideSnackbar: () => set({ snackbar: null }),
  }));
}
