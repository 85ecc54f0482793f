import type { TemporaryFile, Unsubscribe } from '../domain/types';

/** A file that another app or the document picker offers, not yet copied. */
export interface ExternalFile {
  uri: string;
  /** Absent when the file's provider reports no size. */
  bytes?: number;
}

export type SendResult = 'sent' | 'cancelled' | 'unknown';

/** The only ways in which a file enters or leaves the app. */
export interface FileExchange {
  /** Opens the system picker for any file type. Null when cancelled. */
  pickFile(): Promise<ExternalFile | null>;
  /** Reports "Open with", including once the file that launched the app. */
  subscribeToOpenedFiles(listener: (file: ExternalFile) => void): Unsubscribe;
  /** The parent of `targetPath` must exist and `targetPath` must not. */
  copyExternalFile(file: ExternalFile, targetPath: string): Promise<void>;
  /**
   * Opens the share sheet. `file.path` is inside the cache directory and ends
   * in the name that the recipient sees. The recipient may still be reading
   * the file after this resolves. Android answers `unknown` both for a dismissed
   * sheet and for a chosen app that returns no result, as most do.
   */
  shareFile(file: TemporaryFile): Promise<SendResult>;
  /** Opens "Save to Files". False when cancelled. */
  saveFile(file: TemporaryFile): Promise<boolean>;
}
