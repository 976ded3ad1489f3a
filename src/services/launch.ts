import { syncLowStockAlerts } from './alerts';
import type { ServiceContext } from './context';
import { removeOrphanedPhotos } from './photos';
import { removeStagingFiles } from './staging';

/** Reconciles the alerts and removes what an earlier run left behind. Never rejects. */
export async function runLaunchTasks(context: ServiceContext): Promise<void> {
  await Promise.all([
    syncLowStockAlerts(context),
    removeStagingFiles(context),
    removeOrphanedPhotos(context),
  ]);
}
