import { beforeEach, expect, it, jest } from '@jest/globals';
import ImageResizer, { type Response } from '@bam.tech/react-native-image-resizer';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { fileSystem } from '../../src/platform/native/fileSystem';
import { photoPicker } from '../../src/platform/native/photoPicker';
import { setPlatformOs, type PlatformOs } from './setPlatformOs';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  __esModule: true,
  default: { createResizedImage: jest.fn() },
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('../../src/platform/native/fileSystem', () => ({
  fileSystem: { cacheDirectory: '/cache', remove: jest.fn() },
}));

const createResizedImage = jest.mocked(ImageResizer.createResizedImage);
const PICKED_RESULT = { status: 'picked', path: '/cache/resized.jpg' };

function setLibraryPhoto(uri: string): void {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setPlatformOs('android');
  setLibraryPhoto('file:///cache/original.heic');
  createResizedImage.mockResolvedValue({ path: PICKED_RESULT.path } as Response);
});

it('returns a scaled-down JPEG without metadata', async () => {
  expect(await photoPicker.pickPhoto('library', 800)).toEqual(PICKED_RESULT);
  expect(createResizedImage.mock.calls).toEqual([
    [
      ...['file:///cache/original.heic', 800, 800, 'JPEG', 80, 0, null, false],
      { mode: 'contain', onlyScaleDown: true },
    ],
  ]);
});

it.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
  [{ assets: [] }, 'unavailable'],
])('maps the camera response %j to %s', async (response, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera', 800)).toEqual({ status: expectedStatus });
});

it('is unavailable when the photo cannot be decoded', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

  expect(await photoPicker.pickPhoto('library', 800)).toEqual({ status: 'unavailable' });
});

it.each<[PlatformOs, string]>([
  ['android', '/cache/original.heic'],
  ['ios', '/tmp/original.heic'],
])("removes the picker's copy on %s", async (os, path) => {
  setPlatformOs(os);
  setLibraryPhoto(`file://${path}`);

  await photoPicker.pickPhoto('library', 800);

  expect(fileSystem.remove).toHaveBeenCalledWith(path);
});

it("keeps an Android file outside the app's cache", async () => {
  setLibraryPhoto('file:///sdcard/DCIM/original.jpg');

  await photoPicker.pickPhoto('library', 800);

  expect(fileSystem.remove).not.toHaveBeenCalled();
});

it('returns the photo when removing the copy fails', async () => {
  jest.mocked(fileSystem.remove).mockRejectedValueOnce(new Error('EACCES'));

  expect(await photoPicker.pickPhoto('library', 800)).toEqual(PICKED_RESULT);
});
