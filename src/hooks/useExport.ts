import { useState } from 'react';

import { exportBackup } from '../services/backup/exportBackup';
import { exportCsv, type CsvTable } from '../services/csvExport';
import { loadBackupStatus, type BackupStatus } from '../services/queries/settings';
import type { ExportDestination } from '../services/staging';
import { useServices, useShowSnackbar } from './appContext';
import { useRunAction, type Action } from './useAction';
import { useQuery } from './useQuery';

export interface Exports extends BackupStatus {
  /** Progress shows in the row, because a system sheet cannot open above one of ours. */
  runningExport: ExportDestination | CsvTable | null;
  startBackup(destination: ExportDestination): void;
  startCsvExport(table: CsvTable): void;
}

export function useExport(): Exports {
  const services = useServices();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const status = useQuery(loadBackupStatus);
  const [runningExport, setRunningExport] = useState<Exports['runningExport']>(null);

  async function runExport(name: ExportDestination | CsvTable, action: Action): Promise<void> {
    if (runningExport) return;
    setRunningExport(name);
    await runAction(action, 'The export failed');
    setRunningExport(null);
  }

  async function writeBackup(destination: ExportDestination): Promise<void> {
    if ((await exportBackup(services, destination)) === 'completed')
      showSnackbar('Backup exported');
  }

  return {
    ...status,
    runningExport,
    startBackup: (destination) => void runExport(destination, () => writeBackup(destination)),
    startCsvExport: (table) => void runExport(table, () => exportCsv(services, table)),
  };
}
