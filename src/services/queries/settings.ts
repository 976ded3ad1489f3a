import { selectInstallation } from '../../database/installation';
import { findRestoreSnapshot, type RestoreSnapshot } from '../../database/restoreSnapshot';
import { selectSettings } from '../../database/settings';
import type { Instant, Settings } from '../../domain/types';
import type { ServiceContext } from '../context';

export interface BackupStatus {
  lastExportAt: Instant | null;
  snapshot: RestoreSnapshot | null;
}

export function loadSettings({ database }: ServiceContext): Settings {
  return selectSettings(database);
}

export function loadBackupStatus({ database }: ServiceContext): BackupStatus {
  return {
    lastExportAt: selectInstallation(database).lastExportAt,
    snapshot: findRestoreSnapshot(database),
  };
}

export function loadPermissionRequested({ database }: ServiceContext): boolean {
  return selectInstallation(database).permissionRequested;
}
