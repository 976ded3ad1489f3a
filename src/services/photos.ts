import { v4 as createId } from 'uuid';

import { selectCapsules } from '../database/capsules';
import { flushDatabase } from '../database/connection';
import { selectInstallation } from '../database/installation';
import { findRestoreSnapshot } from '../database/restoreSnapshot';
import type { PhotoChoice } from '../domain/forms';
import type { PhotoPickResult, PhotoSource } from '../platform/photos';
import type { ServiceContext } from './context';
import { getStagingDirectory } from './staging';

const MAX_PHOTO_DIMENSION = 800;

function getPhotoRoot({ platform }: ServiceContext): string {
  return `${platform.fileSystem.documentDirectory}/photos`;
}

/** The absolute path of the photo directory `name`, by default the current one. */
export function getPhotoDirectory(
  context: ServiceContext,
  name: string = selectInstallation(context.database).photoDirectoryName,
): string {
  return `${getPhotoRoot(context)}/${name}`;
}

/** Copies a photo into `directory` under a new name, because the image component caches by URI. */
async function copyPhoto(
  { platform }: ServiceContext,
  sourcePath: string,
  directory: string,
): Promise<string> {
  const fileName = `${createId()}.jpg`;
  await platform.fileSystem.makeDirectory(directory);
  await platform.fileSystem.copyFile(sourcePath, `${directory}/${fileName}`);
  return fileName;
}

/** Moves the picked photo to the staging directory, which the next launch clears. */
export async function pickPhoto(
  context: ServiceContext,
  source: PhotoSource,
): Promise<PhotoPickResult> {
  const { photoPicker, fileSystem } = context.platform;
  const result = await photoPicker.pickPhoto(source, MAX_PHOTO_DIMENSION);
  if (result.status !== 'picked') return result;
  const directory = getStagingDirectory(context, 'photos');
  const fileName = await context.fileQueue.enqueue(() =>
    copyPhoto(context, result.path, directory),
  );
  await fileSystem.remove(result.path);
  return { status: 'picked', path: `${directory}/${fileName}` };
}

async function listOrphanedPaths(context: ServiceContext): Promise<string[]> {
  const { database, platform } = context;
  const currentName = selectInstallation(database).photoDirectoryName;
  const usedDirectoryNames = [currentName, findRestoreSnapshot(database)?.photoDirectoryName];
  // iOS can list an accented name in decomposed form.
  const usedFileNames = selectCapsules(database).map((capsule) => capsule.photoPath?.normalize());
  const photoDirectory = getPhotoDirectory(context, currentName);

  const directoryNames = await platform.fileSystem.listDirectory(getPhotoRoot(context));
  const fileNames = await platform.fileSystem.listDirectory(photoDirectory);
  return [
    ...directoryNames
      .filter((name) => !usedDirectoryNames.includes(name))
      .map((name) => getPhotoDirectory(context, name)),
    ...fileNames
      .filter((name) => !usedFileNames.includes(name.normalize()))
      .map((name) => `${photoDirectory}/${name}`),
  ];
}

/** Deletes the photos that the database does not refer to. Never rejects; each launch retries. */
export function removeOrphanedPhotos(context: ServiceContext): Promise<void> {
  return context.fileQueue
    .enqueue(async () => {
      const paths = await listOrphanedPaths(context);
      if (paths.length > 0) flushDatabase(context.database);
      for (const path of paths) await context.platform.fileSystem.remove(path);
    })
    .catch((error: unknown) => console.warn('Removing orphaned photos failed', error));
}

/**
 * Copies a new photo into app storage and calls `commit` with the value for `photoPath`: a file
 * name, null to remove the photo, or undefined to keep it.
 */
export async function commitWithPhoto<Result>(
  context: ServiceContext,
  photo: PhotoChoice,
  commit: (photoPath: string | null | undefined) => Result,
): Promise<Result> {
  if (photo.kind === 'unchanged') return commit(undefined);
  try {
    return await context.fileQueue.enqueue(async () => {
      if (photo.kind === 'none') return commit(null);
      return commit(await copyPhoto(context, photo.path, getPhotoDirectory(context)));
    });
  } finally {
    await removeOrphanedPhotos(context);
  }
}
