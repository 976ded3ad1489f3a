import { v4 as createId } from 'uuid';

import type {
  DocumentExchange,
  ExchangeOutcome,
  FileSystem,
  OutgoingFile,
} from '../../src/platform/files';
import type { PhotoPicker } from '../../src/platform/photos';
import {
  createFakeFileSystem,
  readBytes,
  writeBytes,
  type FileTree,
} from '../platform/fileSystem.fake';
import { getOutcome } from './outcomes';

const JPEG_QUALITY = 0.85;

function openFileChooser(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function downloadBlob(blob: Blob, fileName: string): Promise<ExchangeOutcome> {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
  return 'completed';
}

/** Drawing on a canvas applies the orientation and drops the metadata. */
async function resizePhoto(file: File, maxDimension: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Stand-ins that exchange the files in `files` through downloads and the file chooser. */
export function createBrowserFiles(files: FileTree): {
  fileSystem: FileSystem;
  documents: DocumentExchange;
  photoPicker: PhotoPicker;
} {
  const memoryFileSystem = createFakeFileSystem(files);
  const objectUrls = new Map<string, string>();

  function readBlob(path: string, type: string): Blob {
    return new Blob([readBytes(files, path).slice()], { type });
  }

  function getUri(path: string): string {
    if (!files.has(path)) return 'data:,';
    const url = objectUrls.get(path) ?? URL.createObjectURL(readBlob(path, 'image/jpeg'));
    objectUrls.set(path, url);
    return url;
  }

  async function writeTemporaryFile(blob: Blob): Promise<string> {
    const path = `${memoryFileSystem.cacheDirectory}/${createId()}`;
    writeBytes(files, path, new Uint8Array(await blob.arrayBuffer()));
    return path;
  }

  function downloadFile({ path, mimeType }: OutgoingFile): Promise<ExchangeOutcome> {
    return downloadBlob(readBlob(path, mimeType), path.slice(path.lastIndexOf('/') + 1));
  }

  return {
    fileSystem: { ...memoryFileSystem, getUri },
    documents: {
      shareFile: downloadFile,
      saveFile: downloadFile,
      shareText: (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared.txt'),
      async pickZipFile() {
        const file = await openFileChooser('.zip');
        return file && writeTemporaryFile(file);
      },
    },
    photoPicker: {
      async pickPhoto(_source, maxDimension) {
        const status = getOutcome('photo');
        if (status !== 'picked') return { status };
        const file = await openFileChooser('image/*');
        if (!file) return { status: 'cancelled' };
        return { status, path: await writeTemporaryFile(await resizePhoto(file, maxDimension)) };
      },
    },
  };
}
