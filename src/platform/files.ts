/** All paths are absolute, without a URI scheme or percent-encoding. */
export interface FileSystem {
  /** Persistent storage. It holds the database, and its path can change between launches. */
  documentDirectory: string;
  /** Storage that the system may clear, and the only one that the share sheet can read. */
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  /** Creates `path` and its parents; an existing directory is not an error. */
  makeDirectory(path: string): Promise<void>;
  /** Returns the names of the entries in `path`, or none when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory recursively; a missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Returns a URI from which an image component can load `path`. */
  getUri(path: string): string;
}

export interface ZipEntry {
  /** The path inside the archive. */
  path: string;
  /** The uncompressed size in bytes, as the archive's header declares it. */
  size: number;
  isDirectory: boolean;
}

export interface ZipArchiver {
  /** Writes the contents of `directory` at the root of a new archive. `zipPath` must not exist. */
  zip(directory: string, zipPath: string): Promise<void>;
  /** Rejects when `zipPath` is not a zip archive. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Extracts into `directory`. A rejection can leave partial output. */
  unzip(zipPath: string, directory: string): Promise<void>;
}

export interface OutgoingFile {
  /** A path inside `FileSystem.cacheDirectory`; its last segment is the suggested file name. */
  path: string;
  mimeType: string;
}

export type ExchangeOutcome = 'completed' | 'cancelled';

/** The system's share sheet and document pickers. Cancelling is never a rejection. */
export interface DocumentExchange {
  shareFile(file: OutgoingFile): Promise<ExchangeOutcome>;
  saveFile(file: OutgoingFile): Promise<ExchangeOutcome>;
  shareText(text: string): Promise<ExchangeOutcome>;
  /**
   * Resolves to the path of a temporary local copy, which the caller removes, or to null when the
   * user cancels. Rejects when the picked file cannot be read.
   */
  pickZipFile(): Promise<string | null>;
}
