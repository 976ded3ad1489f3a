import type { Settings } from '../domain/types';
import { loadSettings } from '../services/queries/settings';
import { updateSettings, type SettingsChanges } from '../services/settings';
import { useServices, useSheets } from './appContext';
import { useRunAction } from './useAction';
import { useQuery } from './useQuery';

export interface SettingsModel {
  settings: Settings;
  appVersion: string;
  changeSettings(changes: SettingsChanges): void;
  chooseCurrency(): void;
}

export function useSettings(): SettingsModel {
  const services = useServices();
  const runAction = useRunAction();
  const { openSheet } = useSheets();
  const settings = useQuery(loadSettings);

  async function chooseCurrency(): Promise<void> {
    const currencySymbol = await openSheet('currency', { currencySymbol: settings.currencySymbol });
    if (currencySymbol) updateSettings(services, { currencySymbol });
  }

  return {
    settings,
    appVersion: services.platform.device.appVersion,
    changeSettings: (changes) => void runAction(() => updateSettings(services, changes)),
    chooseCurrency: () => void runAction(chooseCurrency),
  };
}
