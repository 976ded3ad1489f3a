import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { documents } from '../../src/platform/native/documents';
import { setPlatformOs, type PlatformOs } from './setPlatformOs';

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { zip: 'public.zip-archive' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const FILE = { path: '/cache/my backup.zip', mimeType: 'application/zip' };
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const PICKED_URI = 'content://drive/1';

beforeEach(() => {
  jest.clearAllMocks();
});

describe('the share sheet', () => {
  it('receives a file as a URI with its MIME type', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

    expect(await documents.shareFile(FILE)).toBe('completed');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/my%20backup.zip',
      type: 'application/zip',
      failOnCancel: false,
    });
  });

  it('reports a dismissal as cancelled', async () => {
    jest
      .mocked(Share.open)
      .mockResolvedValue({ success: false, dismissedAction: true, message: '' });

    expect(await documents.shareText('2 sleeves')).toBe('cancelled');
  });
});

describe('saveFile', () => {
  it('saves a copy under the name of the file', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: PICKED_URI, name: null, error: null }]);

    expect(await documents.saveFile(FILE)).toBe('completed');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/my%20backup.zip'],
      fileName: 'my backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('reports a cancellation', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

    expect(await documents.saveFile(FILE)).toBe('cancelled');
  });

  it('rejects when the result contains an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ uri: PICKED_URI, name: null, error: 'ENOSPC' }]);

    await expect(documents.saveFile(FILE)).rejects.toThrow('ENOSPC');
  });
});

describe('pickZipFile', () => {
  beforeEach(() => {
    jest.mocked(pick).mockResolvedValue([{ uri: PICKED_URI }] as never);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'success', sourceUri: PICKED_URI, localUri: 'file:///my%20cache/picked.zip' },
      ]);
  });

  it('returns the decoded path of a local copy', async () => {
    expect(await documents.pickZipFile()).toBe('/my cache/picked.zip');
  });

  it.each<[PlatformOs, string]>([
    ['ios', 'public.zip-archive'],
    ['android', 'application/octet-stream'],
  ])('on %s accepts %s', async (os, expectedType) => {
    setPlatformOs(os);

    await documents.pickZipFile();

    expect(pick).toHaveBeenCalledWith({ type: expect.arrayContaining([expectedType]) });
  });

  it('returns null on a cancellation', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);

    expect(await documents.pickZipFile()).toBeNull();
  });

  it('rejects on another picker error', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

    await expect(documents.pickZipFile()).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
  });

  it('rejects when the copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri: PICKED_URI, copyError: 'Offline' }]);

    await expect(documents.pickZipFile()).rejects.toThrow('Offline');
  });
});
