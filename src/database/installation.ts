import type { Instant } from '../domain/types';
import type { Database } from '../platform/database';
import { selectOne, updateRow, type StoredRow } from './statements';

/** State of this installation, which a backup neither contains nor replaces. */
export interface Installation {
  /** The directory of the current photos. A restore switches to a new one in its transaction. */
  photoDirectoryName: string;
  /** True after the notification prompt, because Android reports a refusal even before it. */
  permissionRequested: boolean;
  lastExportAt: Instant | null;
}

export function selectInstallation(database: Database): Installation {
  const row = selectOne<StoredRow<Installation>>(
    database,
    'SELECT photoDirectoryName, permissionRequested, lastExportAt FROM installation',
  );
  return { ...row, permissionRequested: row.permissionRequested === 1 };
}

export function updateInstallationRow(database: Database, changes: Partial<Installation>): void {
  updateRow(database, 'installation', changes);
}
