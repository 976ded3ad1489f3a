import { updateInstallationRow } from '../database/installation';
import { updateSettingsRow } from '../database/settings';
import type { Settings } from '../domain/types';
import { commitChange } from './commitChange';
import type { ServiceContext } from './context';

/** `unlocked` is missing here because only the store decides it. */
export type SettingsChanges = Partial<Omit<Settings, 'unlocked'>>;

export function updateSettings(context: ServiceContext, changes: SettingsChanges): void {
  commitChange(context, () => updateSettingsRow(context.database, changes));
}

export async function requestNotificationPermission(context: ServiceContext): Promise<void> {
  const { notifications } = context.platform;
  await notifications.requestPermission();
  // Published before the flag, so that the refusal banner does not flash after a grant.
  context.state.setState({ hasNotificationPermission: await notifications.hasPermission() });
  commitChange(context, () =>
    updateInstallationRow(context.database, { permissionRequested: true }),
  );
}
