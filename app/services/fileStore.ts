/** The app's private files. Paths are relative, because the iOS container's location changes on update. */
export interface FileStore {
  /** Resolves to a URI that images, players and the share sheet can open, or to null if the file is missing. */
  findFileUri(path: string): Promise<string | null>;
  /** Returns the names of the files in `directory`, or none if it is missing. */
  listFileNames(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** Atomic: `path` never holds partial content. */
  writeText(path: string, text: string): Promise<void>;
  /** Atomic, like `writeText`. Rejects on an HTTP error status. */
  downloadFile(url: string, path: string): Promise<void>;
  /** This and `deleteDirectory` ignore a missing path. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}
