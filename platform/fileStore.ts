/** Every path is absolute and decoded, with no `file://` scheme and no trailing slash. */
export interface FileStore {
  /** Persistent storage. The path can change when the app updates, so never store it. */
  readonly documentsDirectory: string;
  /** Storage that the system may purge. */
  readonly cacheDirectory: string;
  /** Returns the URI from which an image view loads `path`. */
  getFileUri(path: string): string;
  exists(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  /** Writes UTF-8 and creates parent directories. Not atomic. */
  writeText(path: string, text: string): Promise<void>;
  /** Appends UTF-8 to an existing file. */
  appendText(path: string, text: string): Promise<void>;
  /** Creates parent directories. Rejects if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Creates parent directories. Rejects if `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Resolves if `path` is missing. */
  remove(path: string): Promise<void>;
  /** Recursive. Resolves if `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the direct children, or an empty list if `path` is missing. */
  listDirectory(path: string): Promise<string[]>;
  getSizeBytes(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Keeps an existing directory out of the operating system's device backup. */
  excludeFromDeviceBackup(path: string): Promise<void>;
}
