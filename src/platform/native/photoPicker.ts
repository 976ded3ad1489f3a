import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../photos';
import { fileSystem } from './fileSystem';
import { convertUriToPath } from './fileUri';

const JPEG_QUALITY = 80;
const LAUNCHERS = { camera: launchCamera, library: launchImageLibrary };

/** Applies the EXIF orientation, which Android reads only through a URI, and drops all metadata. */
async function resizePhoto(uri: string, maxDimension: number): Promise<string> {
  const rotation = 0;
  const outputDirectory = null;
  const keepsMetadata = false;
  const { path } = await ImageResizer.createResizedImage(
    uri,
    maxDimension,
    maxDimension,
    'JPEG',
    JPEG_QUALITY,
    rotation,
    outputDirectory,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return path;
}

/** The picker's full-size copy still has the photo's location metadata. */
async function removePickerCopy(uri: string): Promise<void> {
  try {
    const path = convertUriToPath(uri);
    // An Android gallery app can return the original file, which the picker does not copy.
    const isCopy = Platform.OS === 'ios' || path.startsWith(`${fileSystem.cacheDirectory}/`);
    if (isCopy) await fileSystem.remove(path);
  } catch (error) {
    console.warn(`Removing the temporary photo "${uri}" failed.`, error);
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source, maxDimension) {
    // `includeExtra` would make iOS ask for access to the whole photo library.
    const response = await LAUNCHERS[source]({ mediaType: 'photo', includeExtra: false });
    if (response.didCancel) return { status: 'cancelled' };
    if (response.errorCode === 'permission') return { status: 'denied' };

    const uri = response.assets?.[0]?.uri;
    if (!uri) return { status: 'unavailable' };

    try {
      return { status: 'picked', path: await resizePhoto(uri, maxDimension) };
    } catch (error) {
      console.warn(`Resizing the photo "${uri}" failed.`, error);
      return { status: 'unavailable' };
    } finally {
      await removePickerCopy(uri);
    }
  },
};
