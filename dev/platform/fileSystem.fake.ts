import { strFromU8, strToU8 } from 'fflate';

import type { FileSystem } from '../../src/platform/files';

/** File contents by absolute path. A directory is an entry whose value is null. */
export type FileTree = Map<string, Uint8Array | null>;

export function readBytes(files: FileTree, path: string): Uint8Array {
  const bytes = files.get(path);
  if (!bytes) throw new Error(`No file at path ${path}`);
  return bytes;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function addDirectory(files: FileTree, path: string): void {
  for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
    files.set(directory, null);
  }
}

/** Writes a file and creates its directories. */
export function writeBytes(files: FileTree, path: string, bytes: Uint8Array): void {
  addDirectory(files, getParentPath(path));
  files.set(path, bytes);
}

export function listDescendants(files: FileTree, directory: string): string[] {
  return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
}

/** An in-memory file system that refuses whatever one of the two phone platforms refuses. */
export function createFakeFileSystem(files: FileTree, rootDirectory = '/app'): FileSystem {
  function assertParentExists(path: string): void {
    if (files.get(getParentPath(path)) !== null)
      throw new Error(`No parent directory for path ${path}`);
  }

  return {
    documentDirectory: `${rootDirectory}/documents`,
    cacheDirectory: `${rootDirectory}/cache`,
    exists: async (path) => files.has(path),
    makeDirectory: async (path) => addDirectory(files, path),
    listDirectory: async (directory) =>
      listDescendants(files, directory)
        .filter((path) => getParentPath(path) === directory)
        .map((path) => path.slice(directory.length + 1)),
    readText: async (path) => strFromU8(readBytes(files, path)),
    async writeText(path, text) {
      assertParentExists(path);
      files.set(path, strToU8(text));
    },
    async copyFile(sourcePath, destinationPath) {
      assertParentExists(destinationPath);
      if (files.has(destinationPath)) throw new Error(`destinationPath ${destinationPath} exists`);
      files.set(destinationPath, readBytes(files, sourcePath));
    },
    async remove(path) {
      for (const removedPath of [path, ...listDescendants(files, path)]) files.delete(removedPath);
    },
    getUri: (path) => `file://${path}`,
  };
}
