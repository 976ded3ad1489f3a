import { updateInstallationRow } from '../../database/installation';
import { serializeBackup } from '../../domain/backupFormat';
import type { ExchangeOutcome } from '../../platform/files';
import { commitChange } from '../commitChange';
import { getNow, getToday, type ServiceContext } from '../context';
import { getPhotoDirectory } from '../photos';
import { resetStagingDirectory, sendFile, type ExportDestination } from '../staging';
import { copyPhotos, DATA_FILE_NAME, PHOTO_DIRECTORY_NAME, readBackupData } from './contents';

async function writeArchive(context: ServiceContext): Promise<string> {
  const { fileSystem, zipArchiver } = context.platform;
  const stagingDirectory = await resetStagingDirectory(context, 'export');
  const contentDirectory = `${stagingDirectory}/content`;
  const zipPath = `${stagingDirectory}/tazzina-backup-${getToday(context)}.zip`;

  const data = readBackupData(context);
  const photoDirectory = `${contentDirectory}/${PHOTO_DIRECTORY_NAME}`;
  await copyPhotos(fileSystem, data.capsules, getPhotoDirectory(context), photoDirectory);
  await fileSystem.writeText(`${contentDirectory}/${DATA_FILE_NAME}`, serializeBackup(data));
  await zipArchiver.zip(contentDirectory, zipPath);
  await fileSystem.remove(contentDirectory);
  return zipPath;
}

/** Zips all data and photos and hands the file to `destination`. */
export async function exportBackup(
  context: ServiceContext,
  destination: ExportDestination,
): Promise<ExchangeOutcome> {
  const zipPath = await context.fileQueue.enqueue(() => writeArchive(context));
  const outcome = await sendFile(context, destination, zipPath, 'application/zip');
  if (outcome === 'completed') {
    const lastExportAt = getNow(context);
    commitChange(context, () => updateInstallationRow(context.database, { lastExportAt }));
  }
  return outcome;
}
