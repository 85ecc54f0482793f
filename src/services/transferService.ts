import { Mutex } from 'async-mutex';
import type { Adapters } from '../adapters';
import type { SendResult } from '../adapters/fileExchange';
import type { TemporaryFile } from '../domain/types';
import { createId } from '../utils/createId';
import type { SystemUiService } from './systemUiService';

/** Temporary directories in the cache, and the two ways to send a file. */
export interface TransferService {
  /** A new empty directory that lasts until the next launch at the latest. */
  createTemporaryDirectory(): Promise<string>;
  /** For launch only: a recipient may read a shared file long after sharing. */
  removeTemporaryDirectories(): Promise<void>;
  /** Opens the share sheet. */
  shareFile(file: TemporaryFile): Promise<SendResult>;
  /** Opens "Save to Files". False when the user cancelled. */
  saveFile(file: TemporaryFile): Promise<boolean>;
}

export function createTransferService(
  { fileExchange, fileStorage }: Adapters,
  systemUi: SystemUiService,
): TransferService {
  const rootDirectory = `${fileStorage.cacheDirectory}/transfers`;
  // Keeps a new directory out of a removal that is still running.
  const mutex = new Mutex();
  return {
    createTemporaryDirectory: () =>
      mutex.runExclusive(async () => {
        const directory = `${rootDirectory}/${createId()}`;
        await fileStorage.createDirectory(directory);
        return directory;
      }),
    removeTemporaryDirectories: () =>
      mutex.runExclusive(() => fileStorage.removePath(rootDirectory)),
    shareFile: file =>
      systemUi.runWithSystemUi(() => fileExchange.shareFile(file)),
    saveFile: file =>
      systemUi.runWithSystemUi(() => fileExchange.saveFile(file)),
  };
}
