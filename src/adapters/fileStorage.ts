/**
 * All paths are absolute, decoded and without a URI scheme. A write that runs
 * out of space rejects with `StorageFullError` and leaves no partial file.
 */
export interface FileStorage {
  /** Private, persistent and excluded from system backups. */
  readonly dataDirectory: string;
  /** The system may empty it at any time. */
  readonly cacheDirectory: string;
  /** Creates missing parents too; succeeds when `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Names of the direct children; empty when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Size in bytes, or null when no file is at `path`. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** The parent of `targetPath` must exist and `targetPath` must not. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** The parent of `targetPath` must exist and `targetPath` must not. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; succeeds when `path` is missing. */
  removePath(path: string): Promise<void>;
  /** Reads UTF-8. */
  readText(path: string): Promise<string>;
  /** The first `byteCount` bytes, one character per byte. */
  readPrefix(path: string, byteCount: number): Promise<string>;
  /** Writes UTF-8. The parent of `path` must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** A URI for `path` that `<Image>` can load. */
  getFileUri(path: string): string;
}
