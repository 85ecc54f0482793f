export interface ZipEntry {
  /** The path inside the archive, as stored. */
  path: string;
  /** Unpacked size in bytes. */
  size: number;
  isDirectory: boolean;
  isEncrypted?: boolean;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Paths follow the rules of `FileStorage`. */
export interface ZipArchiver {
  /** Puts the contents of `sourceDirectory` at the root of a new archive. */
  createZip(
    sourceDirectory: string,
    zipPath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Extracts nothing. Rejects when `zipPath` is not a readable zip. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  extractZip(
    zipPath: string,
    targetDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
}
