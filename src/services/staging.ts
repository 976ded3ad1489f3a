import type { ExchangeOutcome } from '../platform/files';
import type { ServiceContext } from './context';

export type StagingPurpose = 'export' | 'restore' | 'photos';

/** The system's share sheet, or a file that the user picks. */
export type ExportDestination = 'share' | 'save';

function getStagingRoot({ platform }: ServiceContext): string {
  return `${platform.fileSystem.cacheDirectory}/staging`;
}

export function getStagingDirectory(context: ServiceContext, purpose: StagingPurpose): string {
  return `${getStagingRoot(context)}/${purpose}`;
}

/** Returns an empty directory. An exported file stays until then, as its receiver may read it late. */
export async function resetStagingDirectory(
  context: ServiceContext,
  purpose: StagingPurpose,
): Promise<string> {
  const directory = getStagingDirectory(context, purpose);
  await context.platform.fileSystem.remove(directory);
  await context.platform.fileSystem.makeDirectory(directory);
  return directory;
}

/** Removes the staging files of `purpose`, or all of them. Never rejects; each launch retries. */
export function removeStagingFiles(
  context: ServiceContext,
  purpose?: StagingPurpose,
): Promise<void> {
  const path = purpose ? getStagingDirectory(context, purpose) : getStagingRoot(context);
  return context.fileQueue
    .enqueue(() => context.platform.fileSystem.remove(path))
    .catch((error: unknown) => console.warn(`Removing staging directory ${path} failed`, error));
}

export function sendFile(
  { platform }: ServiceContext,
  destination: ExportDestination,
  path: string,
  mimeType: string,
): Promise<ExchangeOutcome> {
  const file = { path, mimeType };
  return destination === 'share'
    ? platform.documents.shareFile(file)
    : platform.documents.saveFile(file);
}
