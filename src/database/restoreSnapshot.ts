import type { Instant } from '../domain/types';
import type { Database } from '../platform/database';
import { selectOne, type StoredRow } from './statements';

/** Describes the data that the last restore replaced. */
export interface RestoreSnapshot {
  createdAt: Instant;
  /** True when an undo created the snapshot, so that restoring it redoes the restore. */
  isRedo: boolean;
  photoDirectoryName: string;
}

export function findRestoreSnapshot(database: Database): RestoreSnapshot | null {
  const [row] = database.execute<StoredRow<RestoreSnapshot>>(
    'SELECT createdAt, isRedo, photoDirectoryName FROM restoreSnapshot',
  );
  return row ? { ...row, isRedo: row.isRedo === 1 } : null;
}

/** The replaced data, in the format of a backup's `data.json`. */
export function selectSnapshotJson(database: Database): string {
  return selectOne<{ dataJson: string }>(database, 'SELECT dataJson FROM restoreSnapshot').dataJson;
}

export function replaceRestoreSnapshot(
  database: Database,
  snapshot: RestoreSnapshot,
  dataJson: string,
): void {
  database.execute('INSERT OR REPLACE INTO restoreSnapshot VALUES (1, ?, ?, ?, ?)', [
    snapshot.createdAt,
    Number(snapshot.isRedo),
    snapshot.photoDirectoryName,
    dataJson,
  ]);
}
