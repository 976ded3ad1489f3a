import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { createFormatter } from '../domain/formatter';
import { getToday, type ServiceContext } from '../services/context';
import { loadSettings } from '../services/queries/settings';
import { EnvironmentContext, StoresContext, useUiState, type AppStores } from './appContext';
import { createSheetStore } from './sheetStore';
import { createUiStore } from './uiStore';
import { useLiveQuery } from './useQuery';

function EnvironmentProvider({ children }: { children: ReactNode }): ReactElement {
  const preferences = useUiState((state) => state.preferences);
  const { currencySymbol } = useLiveQuery(loadSettings);
  const today = useLiveQuery(getToday);
  const environment = useMemo(
    () => ({
      formatter: createFormatter(preferences, currencySymbol),
      today,
      fontScale: preferences.fontScale,
    }),
    [preferences, currencySymbol, today],
  );
  return <EnvironmentContext value={environment}>{children}</EnvironmentContext>;
}

interface AppProviderProps {
  services: ServiceContext;
  children: ReactNode;
}

export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [stores] = useState<AppStores>(() => ({
    services,
    uiStore: createUiStore(services.platform.device.getPreferences()),
    sheetStore: createSheetStore(),
  }));
  return (
    <StoresContext value={stores}>
      <EnvironmentProvider>{children}</EnvironmentProvider>
    </StoresContext>
  );
}
