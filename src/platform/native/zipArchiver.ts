import { listContents, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchiver } from '../files';

export const zipArchiver: ZipArchiver = {
  async zip(directory, zipPath) {
    await zip(directory, zipPath);
  },

  async listEntries(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, size, isDirectory }) => ({ path, size, isDirectory }));
  },

  async unzip(zipPath, directory) {
    await unzip(zipPath, directory);
  },
};
