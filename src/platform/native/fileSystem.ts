import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import type { FileSystem } from '../files';
import { convertPathToUri } from './fileUri';

export const fileSystem: FileSystem = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  exists,
  copyFile,
  getUri: convertPathToUri,

  makeDirectory: (path) => mkdir(path),

  async listDirectory(path) {
    return (await exists(path)) ? readdir(path) : [];
  },

  // react-native-fs transfers text as Base64 and transcodes it in JavaScript, which needs several
  // copies of a large backup in memory. expo-file-system transcodes UTF-8 in native code.
  async readText(path) {
    return new File(convertPathToUri(path)).text();
  },

  async writeText(path, text) {
    new File(convertPathToUri(path)).write(text);
  },

  async remove(path) {
    if (await exists(path)) await unlink(path);
  },
};
