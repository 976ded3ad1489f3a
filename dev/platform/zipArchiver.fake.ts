import { unzipSync, zipSync } from 'fflate';

import type { ZipArchiver, ZipEntry } from '../../src/platform/files';
import { listDescendants, readBytes, writeBytes, type FileTree } from './fileSystem.fake';

/** Reads and writes real zip archives inside `files`. */
export function createFakeZipArchiver(files: FileTree): ZipArchiver {
  return {
    async zip(directory, zipPath) {
      const entries = listDescendants(files, directory)
        .filter((path) => files.get(path) !== null)
        .map((path) => [path.slice(directory.length + 1), readBytes(files, path)] as const);
      writeBytes(files, zipPath, zipSync(Object.fromEntries(entries)));
    },
    async listEntries(zipPath) {
      const entries: ZipEntry[] = [];
      unzipSync(readBytes(files, zipPath), {
        filter: ({ name, originalSize }) => {
          entries.push({ path: name, size: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async unzip(zipPath, directory) {
      for (const [name, bytes] of Object.entries(unzipSync(readBytes(files, zipPath)))) {
        if (!name.endsWith('/')) writeBytes(files, `${directory}/${name}`, bytes);
      }
    },
  };
}
