/** The phone's backup includes `documents`. It omits `cache`, whose files the system may evict while the app is not running. */
export type FileRoot = 'documents' | 'cache';

/** Paths are relative to a root, because the iOS container's location changes on update. */
export type FilePath = `${FileRoot}/${string}`;

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Called whenever bytes arrive. */
  onProgress?: () => void;
}

/** The app's private files. */
export interface FileStore {
  /** Returns a URI that images, players and the share sheet can open, or null if the file is missing. */
  findFileUri(path: FilePath): string | null;
  /** Returns the names of the files in `directory`, or none if it is missing. */
  listFileNames(directory: FilePath): Promise<string[]>;
  readText(path: FilePath): Promise<string>;
  /** Atomic: `path` holds either its previous content or all of `text`, even if the app is killed. */
  writeText(path: FilePath, text: string): Promise<void>;
  /** Atomic, like `writeText`. */
  writeBytes(path: FilePath, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Atomic, like `writeText`. Rejects on an HTTP error status, and when `signal` aborts. */
  downloadFile(url: string, path: FilePath, options?: DownloadOptions): Promise<void>;
  /** Replaces a file at `destination`. Rejects when `source` is missing. */
  moveFile(source: FilePath, destination: FilePath): Promise<void>;
  /** This and `deleteDirectory` ignore a missing path. */
  deleteFile(path: FilePath): Promise<void>;
  deleteDirectory(directory: FilePath): Promise<void>;
}
