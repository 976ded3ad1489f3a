import { selectCapsules } from '../../database/capsules';
import { selectAllCups } from '../../database/cupLogs';
import { selectAllRatings } from '../../database/ratings';
import { selectAllRestocks } from '../../database/restocks';
import { selectSettings } from '../../database/settings';
import type { BackupData } from '../../domain/backupFormat';
import type { Capsule } from '../../domain/types';
import type { FileSystem } from '../../platform/files';
import { getNow, type ServiceContext } from '../context';

export const DATA_FILE_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

export function readBackupData(context: ServiceContext): BackupData {
  const { database } = context;
  return {
    exportedAt: getNow(context),
    capsules: selectCapsules(database),
    cupLogs: selectAllCups(database),
    restocks: selectAllRestocks(database),
    ratings: selectAllRatings(database),
    settings: selectSettings(database),
  };
}

/** Copies the photos of `capsules` and returns the names of those missing from `sourceDirectory`. */
export async function copyPhotos(
  fileSystem: FileSystem,
  capsules: Capsule[],
  sourceDirectory: string,
  destinationDirectory: string,
): Promise<Set<string>> {
  const missingFileNames = new Set<string>();
  await fileSystem.makeDirectory(destinationDirectory);
  for (const fileName of new Set(capsules.flatMap((capsule) => capsule.photoPath ?? []))) {
    const sourcePath = `${sourceDirectory}/${fileName}`;
    if (await fileSystem.exists(sourcePath)) {
      await fileSystem.copyFile(sourcePath, `${destinationDirectory}/${fileName}`);
    } else {
      missingFileNames.add(fileName);
    }
  }
  return missingFileNames;
}
