import { useStore } from 'zustand';

import { loadPermissionRequested, loadSettings } from '../services/queries/settings';
import { requestNotificationPermission, updateSettings } from '../services/settings';
import { useServices } from './appContext';
import { useRunAction } from './useAction';
import { useQuery } from './useQuery';

export interface NotificationPermission {
  /** Why notifications cannot be sent while `alertsOn` is true; otherwise null. */
  permissionIssue: 'notRequested' | 'refused' | null;
  requestPermission(): void;
  turnAlertsOff(): void;
  openSystemSettings(): void;
}

export function useNotificationPermission(): NotificationPermission {
  const services = useServices();
  const runAction = useRunAction();
  const hasPermission = useStore(services.state, (state) => state.hasNotificationPermission);
  const { alertsOn } = useQuery(loadSettings);
  const wasRequested = useQuery(loadPermissionRequested);
  const missingPermission = wasRequested ? 'refused' : 'notRequested';

  return {
    permissionIssue: alertsOn && hasPermission === false ? missingPermission : null,
    requestPermission: () =>
      void runAction(
        () => requestNotificationPermission(services),
        'Alerts could not be turned on',
      ),
    turnAlertsOff: () => void runAction(() => updateSettings(services, { alertsOn: false })),
    openSystemSettings: () =>
      void runAction(
        () => services.platform.notifications.openSystemSettings(),
        'Settings could not be opened',
      ),
  };
}
