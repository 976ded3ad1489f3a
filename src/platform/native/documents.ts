import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';

import type { DocumentExchange, ExchangeOutcome, OutgoingFile } from '../files';
import { convertPathToUri, convertUriToPath } from './fileUri';

/** Android's document providers label a zip file with any of these MIME types. */
const ANDROID_ZIP_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function openShareSheet(options: ShareOptions): Promise<ExchangeOutcome> {
  const result = await Share.open({ ...options, failOnCancel: false });
  return result.success ? 'completed' : 'cancelled';
}

async function saveFile({ path, mimeType }: OutgoingFile): Promise<ExchangeOutcome> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      // iOS moves the source file by default.
      copy: true,
    });
    if (result.error) throw new Error(`Saving "${path}" failed: ${result.error}`);
    return 'completed';
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  }
}

async function pickZipFile(): Promise<string | null> {
  try {
    const [{ uri }] = await pick({
      type: Platform.OS === 'android' ? ANDROID_ZIP_TYPES : [types.zip],
    });
    // The library creates a unique directory for each copy, so the file name can be fixed.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked.zip' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`Copying "${uri}" failed: ${copy.copyError}`);
    return convertUriToPath(copy.localUri);
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const documents: DocumentExchange = {
  shareFile: ({ path, mimeType }) =>
    openShareSheet({ url: convertPathToUri(path), type: mimeType }),
  shareText: (text) => openShareSheet({ message: text }),
  saveFile,
  pickZipFile,
};
