import { v4 as createId } from 'uuid';

import { deleteAllCapsules, insertCapsules, selectCapsules } from '../../database/capsules';
import { countAllCups, insertCups } from '../../database/cupLogs';
import { selectInstallation, updateInstallationRow } from '../../database/installation';
import { insertRatings } from '../../database/ratings';
import { insertRestocks } from '../../database/restocks';
import {
  findRestoreSnapshot,
  replaceRestoreSnapshot,
  selectSnapshotJson,
} from '../../database/restoreSnapshot';
import { updateSettingsRow } from '../../database/settings';
import { parseBackupJson, serializeBackup, type BackupData } from '../../domain/backupFormat';
import { UserFacingError } from '../../domain/errors';
import { archiveCapsulesOverLimit } from '../activeLimit';
import { rebuildLowStockAlerts } from '../alerts';
import { commitChange } from '../commitChange';
import { getNow, type ServiceContext } from '../context';
import { getPhotoDirectory, removeOrphanedPhotos } from '../photos';
import { removeStagingFiles } from '../staging';
import { copyPhotos, readBackupData } from './contents';
import { readArchive, type BackupContents } from './readArchive';

export interface DataCounts {
  capsuleCount: number;
  cupCount: number;
}

/** Validated data that awaits the user's confirmation. Pass it to `restoreBackup` once, or discard it. */
export interface PendingRestore extends BackupContents {
  id: string;
  isUndo: boolean;
  currentCounts: DataCounts;
  restoredCounts: DataCounts;
}

export interface RestoreReport {
  /** Capsules beyond the free limit. */
  archivedNames: string[];
  /** Capsules restored with their color only. */
  missingPhotoNames: string[];
}

function buildPendingRestore(
  context: ServiceContext,
  contents: BackupContents,
  isUndo: boolean,
): PendingRestore {
  const { database } = context;
  context.pendingRestoreId = createId();
  return {
    ...contents,
    id: context.pendingRestoreId,
    isUndo,
    currentCounts: {
      capsuleCount: selectCapsules(database).length,
      cupCount: countAllCups(database),
    },
    restoredCounts: {
      capsuleCount: contents.data.capsules.length,
      cupCount: contents.data.cupLogs.length,
    },
  };
}

/** Resolves to the path of a local copy for `prepareRestore`, or to null when the user cancels. */
export function pickBackupFile(context: ServiceContext): Promise<string | null> {
  return context.platform.documents.pickZipFile().catch(() => {
    throw new UserFacingError(
      'File could not be read. If it is in a cloud drive, download it first',
    );
  });
}

/** Validates the archive without changing any data, and removes `zipPath`. */
export async function prepareRestore(
  context: ServiceContext,
  zipPath: string,
): Promise<PendingRestore> {
  context.pendingRestoreId = null;
  try {
    const contents = await context.fileQueue.enqueue(() => readArchive(context, zipPath));
    return buildPendingRestore(context, contents, false);
  } catch (error) {
    await discardPendingRestore(context);
    throw error;
  } finally {
    await context.platform.fileSystem
      .remove(zipPath)
      .catch((error: unknown) => console.warn(`Removing temporary file ${zipPath} failed`, error));
  }
}

/** Prepares the return to the data that the last restore replaced. */
export function prepareSnapshotRestore(context: ServiceContext): PendingRestore {
  const snapshot = findRestoreSnapshot(context.database);
  if (!snapshot) throw new UserFacingError('There is no restore to undo');
  const contents = {
    data: parseBackupJson(selectSnapshotJson(context.database)),
    photoDirectory: getPhotoDirectory(context, snapshot.photoDirectoryName),
  };
  return buildPendingRestore(context, contents, !snapshot.isRedo);
}

export function discardPendingRestore(context: ServiceContext): Promise<void> {
  context.pendingRestoreId = null;
  return removeStagingFiles(context, 'restore');
}

function saveSnapshot(context: ServiceContext, isRedo: boolean): void {
  const { photoDirectoryName } = selectInstallation(context.database);
  const snapshot = { createdAt: getNow(context), isRedo, photoDirectoryName };
  replaceRestoreSnapshot(context.database, snapshot, serializeBackup(readBackupData(context)));
}

function replaceRows({ database }: ServiceContext, data: BackupData): void {
  deleteAllCapsules(database);
  insertCapsules(database, data.capsules);
  insertCups(database, data.cupLogs);
  insertRestocks(database, data.restocks);
  insertRatings(database, data.ratings);
  updateSettingsRow(database, data.settings);
}

async function replaceData(
  context: ServiceContext,
  pending: PendingRestore,
): Promise<RestoreReport> {
  const { data } = pending;
  const photoDirectoryName = createId();
  const missingFileNames = await copyPhotos(
    context.platform.fileSystem,
    data.capsules,
    pending.photoDirectory,
    getPhotoDirectory(context, photoDirectoryName),
  );
  const capsulesWithoutPhoto = data.capsules.filter(
    ({ photoPath }) => photoPath !== null && missingFileNames.has(photoPath),
  );
  const capsules = data.capsules.map((capsule) =>
    capsulesWithoutPhoto.includes(capsule) ? { ...capsule, photoPath: null } : capsule,
  );

  const archivedNames = commitChange(context, () => {
    saveSnapshot(context, pending.isUndo);
    replaceRows(context, { ...data, capsules });
    updateInstallationRow(context.database, { photoDirectoryName });
    return archiveCapsulesOverLimit(context.database);
  });
  void rebuildLowStockAlerts(context);
  return { archivedNames, missingPhotoNames: capsulesWithoutPhoto.map((capsule) => capsule.name) };
}

/**
 * Replaces all data. The photos go into a new directory that nothing refers to until one
 * transaction saves the snapshot, replaces the rows and switches directories. A failure or a kill
 * at any step therefore leaves the data wholly old or wholly new.
 */
export async function restoreBackup(
  context: ServiceContext,
  pending: PendingRestore,
): Promise<RestoreReport> {
  // A second run would overwrite the snapshot, or find that the staged photos are gone.
  if (pending.id !== context.pendingRestoreId) {
    throw new UserFacingError('This restore has already ended. Start it again');
  }
  context.pendingRestoreId = null;
  try {
    return await context.fileQueue.enqueue(() => replaceData(context, pending));
  } finally {
    await discardPendingRestore(context);
    await removeOrphanedPhotos(context);
  }
}
