import { useEffect } from 'react';

import { syncLowStockAlerts } from '../services/alerts';
import { getNow, invalidateQueries } from '../services/context';
import { refreshEntitlement } from '../services/entitlement';
import { runLaunchTasks } from '../services/launch';
import { useServices, useStores } from './appContext';
import { useReportLostUnlock } from './usePurchases';

/** Refreshes the screens on each full hour, which moves the greeting and, at midnight, the day. */
function useHourlyRefresh(): void {
  const services = useServices();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function startTimer(): void {
      const now = new Date(getNow(services));
      const delay = (3600 - now.getMinutes() * 60 - now.getSeconds()) * 1000;
      clearTimeout(timer);
      timer = setTimeout(() => {
        invalidateQueries(services);
        startTimer();
      }, delay);
    }

    startTimer();
    const unsubscribe = services.platform.device.subscribeToForeground(startTimer);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services]);
}

function useEntitlementRefresh(): void {
  const services = useServices();
  const reportLostUnlock = useReportLostUnlock();
  useEffect(() => {
    function refresh(): void {
      refreshEntitlement(services)
        .then(({ archivedNames }) => reportLostUnlock(archivedNames))
        .catch((error: unknown) => console.warn('Refreshing the entitlement failed', error));
    }

    refresh();
    const unsubscribeFromStore = services.platform.billing.subscribe(refresh);
    const unsubscribeFromForeground = services.platform.device.subscribeToForeground(refresh);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }, [services, reportLostUnlock]);
}

/** The work that runs at launch, on each return to the foreground and as time passes. */
export function useLifecycle(): void {
  const { services, uiStore } = useStores();
  useHourlyRefresh();
  useEntitlementRefresh();
  useEffect(() => {
    const { device } = services.platform;
    void runLaunchTasks(services);
    return device.subscribeToForeground(() => {
      uiStore.setState({ preferences: device.getPreferences(), logDateSelection: null });
      invalidateQueries(services);
      void syncLowStockAlerts(services);
    });
  }, [services, uiStore]);
}
