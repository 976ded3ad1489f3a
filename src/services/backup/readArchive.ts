import { sumValues } from '../../domain/arithmetic';
import { InvalidBackupError, parseBackupJson, type BackupData } from '../../domain/backupFormat';
import { UserFacingError } from '../../domain/errors';
import type { ZipEntry } from '../../platform/files';
import type { ServiceContext } from '../context';
import { resetStagingDirectory } from '../staging';
import { DATA_FILE_NAME, PHOTO_DIRECTORY_NAME } from './contents';

const MEGABYTE = 1_000_000;
const MAX_ENTRY_COUNT = 5000;
const MAX_UNPACKED_MEGABYTES = 500;
const MAX_DATA_MEGABYTES = 100;

export interface BackupContents {
  data: BackupData;
  /** Where the files that `data` names are; some, or the directory itself, can be missing. */
  photoDirectory: string;
}

/** `data.json` at the root or, in a backup that was zipped again, inside one enclosing directory. */
function findDataEntry(entries: ZipEntry[]): ZipEntry {
  const files = entries.filter(
    (entry) => !entry.isDirectory && !entry.path.startsWith('__MACOSX/'),
  );
  const rootEntry = files.find((entry) => entry.path === DATA_FILE_NAME);
  if (rootEntry) return rootEntry;
  const [nestedEntry, ...otherEntries] = files.filter(
    (entry) => entry.path.split('/').slice(1).join('/') === DATA_FILE_NAME,
  );
  if (!nestedEntry || otherEntries.length > 0) throw new InvalidBackupError();
  return nestedEntry;
}

function assertWithinLimits(entries: ZipEntry[], dataEntry: ZipEntry): void {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new UserFacingError('Backup is too large: the limit is 5,000 files');
  }
  if (dataEntry.size > MAX_DATA_MEGABYTES * MEGABYTE) {
    throw new UserFacingError(
      `Backup is too large: the limit for data.json is ${MAX_DATA_MEGABYTES} MB`,
    );
  }
  if (sumValues(entries.map((entry) => entry.size)) > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
    throw new UserFacingError(
      `Backup is too large: the limit is ${MAX_UNPACKED_MEGABYTES} MB unpacked`,
    );
  }
}

function hasUnsafePath({ path }: ZipEntry): boolean {
  return path.startsWith('/') || path.split(/[/\\]/).includes('..');
}

function rejectAsInvalid(): never {
  throw new InvalidBackupError();
}

/** Checks the limits, extracts `zipPath` into the restore staging directory and validates its data. */
export async function readArchive(
  context: ServiceContext,
  zipPath: string,
): Promise<BackupContents> {
  const { fileSystem, zipArchiver } = context.platform;
  const entries = await zipArchiver.listEntries(zipPath).catch(rejectAsInvalid);
  if (entries.some(hasUnsafePath)) throw new InvalidBackupError();
  const dataEntry = findDataEntry(entries);
  assertWithinLimits(entries, dataEntry);

  const stagingDirectory = await resetStagingDirectory(context, 'restore');
  // The archive's index was readable, so the cause is either its content or a full disk.
  await zipArchiver.unzip(zipPath, stagingDirectory).catch(() => {
    throw new UserFacingError(
      'Backup could not be unpacked: it is damaged or your phone is out of space',
    );
  });
  const dataPath = `${stagingDirectory}/${dataEntry.path}`;
  const json = await fileSystem.readText(dataPath).catch(rejectAsInvalid);
  return {
    data: parseBackupJson(json),
    photoDirectory: dataPath.slice(0, -DATA_FILE_NAME.length) + PHOTO_DIRECTORY_NAME,
  };
}
