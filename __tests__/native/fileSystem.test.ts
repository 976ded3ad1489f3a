import { beforeEach, expect, it, jest } from '@jest/globals';
import { exists, readdir, unlink } from '@dr.pogodin/react-native-fs';

import { fileSystem } from '../../src/platform/native/fileSystem';

const mockTextByUri = new Map<string, string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    text: async () => mockTextByUri.get(uri),
    write: (text: string) => mockTextByUri.set(uri, text),
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockTextByUri.clear();
  jest.mocked(exists).mockImplementation(async (path) => path === '/photos');
  jest.mocked(readdir).mockResolvedValue(['a.jpg']);
});

it('lists an existing directory', async () => {
  expect(await fileSystem.listDirectory('/photos')).toEqual(['a.jpg']);
});

it('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory('/missing')).toEqual([]);
});

it('removes an existing path', async () => {
  await fileSystem.remove('/photos');

  expect(unlink).toHaveBeenCalledWith('/photos');
});

it('does not unlink a missing path', async () => {
  await fileSystem.remove('/missing');

  expect(unlink).not.toHaveBeenCalled();
});

it('reads text through an encoded URI', async () => {
  mockTextByUri.set('file:///my%20backup/data.json', '{}');

  expect(await fileSystem.readText('/my backup/data.json')).toBe('{}');
});

it('writes text through an encoded URI', async () => {
  await fileSystem.writeText('/my backup/data.json', '{}');

  expect(mockTextByUri.get('file:///my%20backup/data.json')).toBe('{}');
});
