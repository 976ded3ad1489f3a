import { ActiveLimitError } from '../../src/domain/errors';
import { createFakeFileSystem } from '../../dev/platform/fileSystem.fake';
import { deleteCapsule } from '../../src/services/capsules';
import { getPhotoDirectory, removeOrphanedPhotos } from '../../src/services/photos';
import {
  addCapsule,
  addCapsules,
  getCapsule,
  openContext,
  unlock,
  waitUntilIdle,
} from '../support/fixtures';
import { editCapsule, launchApp, listFiles, pickNewPhoto, readPhoto } from './helpers';

let context;
let id;

beforeEach(async () => {
  context = openContext();
  id = await addCapsule(context, { photo: pickNewPhoto(context, 1) });
});

test('a photo is copied into app storage and referred to by its file name', () => {
  const capsule = getCapsule(context, id);

  expect(listFiles(context)).toEqual([`${getPhotoDirectory(context)}/${capsule.photoPath}`]);
  expect(readPhoto(context, capsule)).toEqual([1]);
});

test('an edit keeps an unchanged photo', async () => {
  await editCapsule(context, id, { name: 'Renamed' });

  expect(readPhoto(context, getCapsule(context, id))).toEqual([1]);
});

test('a new photo replaces the file under a new URI', async () => {
  const { photoUri } = getCapsule(context, id);

  await editCapsule(context, id, { photo: pickNewPhoto(context, 2) });

  expect(getCapsule(context, id).photoUri).not.toBe(photoUri);
  expect(readPhoto(context, getCapsule(context, id))).toEqual([2]);
  expect(listFiles(context)).toHaveLength(1);
});

test('removing the photo deletes its file', async () => {
  await editCapsule(context, id, { photo: { kind: 'none' } });

  expect(getCapsule(context, id).photoUri).toBeNull();
  expect(listFiles(context)).toEqual([]);
});

test('deleting the capsule deletes its photo', async () => {
  deleteCapsule(context, id);
  await waitUntilIdle(context);

  expect(listFiles(context)).toEqual([]);
});

test('a failed copy leaves the capsule and its photo unchanged', async () => {
  context.platform.fileSystem.copyFile = () => Promise.reject(new Error('ENOSPC'));

  const edit = editCapsule(context, id, { name: 'Renamed', photo: pickNewPhoto(context, 2) });

  await expect(edit).rejects.toThrow('ENOSPC');
  expect(getCapsule(context, id).name).toBe('Velvet Lungo');
  expect(readPhoto(context, getCapsule(context, id))).toEqual([1]);
});

test('a save that the limit blocks succeeds with the same photo after the unlock', async () => {
  await addCapsules(context, 7);
  const photo = pickNewPhoto(context, 9);
  await expect(addCapsule(context, { photo })).rejects.toThrow(ActiveLimitError);
  await unlock(context);

  const ninthId = await addCapsule(context, { photo });

  expect(readPhoto(context, getCapsule(context, ninthId))).toEqual([9]);
  expect(listFiles(context)).toHaveLength(2);
});

test('a cleanup during a save does not delete the new photo', async () => {
  const saving = addCapsule(context, { photo: pickNewPhoto(context, 2) });

  await removeOrphanedPhotos(context);

  expect(readPhoto(context, getCapsule(context, await saving))).toEqual([2]);
});

test('a launch deletes the files and directories that nothing refers to', async () => {
  const expectedPaths = listFiles(context);
  const { fileSystem } = context.platform;
  const orphanedDirectory = getPhotoDirectory(context, 'interrupted');
  await fileSystem.makeDirectory(orphanedDirectory);
  await fileSystem.writeText(`${orphanedDirectory}/a.jpg`, '');
  await fileSystem.writeText(`${getPhotoDirectory(context)}/b.jpg`, '');

  expect(listFiles(await launchApp(context.platform))).toEqual(expectedPaths);
});

test('photos load after the storage directory moves', async () => {
  const movedEntries = [...context.platform.files].map(([path, bytes]) => [
    path.replace('/app', '/moved'),
    bytes,
  ]);
  const files = new Map(movedEntries);
  const fileSystem = createFakeFileSystem(files, '/moved');

  const movedContext = await launchApp({ ...context.platform, files, fileSystem });

  expect(readPhoto(movedContext, getCapsule(movedContext, id))).toEqual([1]);
});
