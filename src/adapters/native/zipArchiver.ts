import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { ProgressListener, ZipArchiver } from '../zipArchiver';
import { classifyWriteError, writeNewFile } from './fileStorage';

/** The library runs one operation at a time, so all events are `operation`'s. */
async function runWithProgress(
  operation: () => Promise<string>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const zipArchiver: ZipArchiver = {
  createZip(sourceDirectory, zipPath, onProgress) {
    // Photos and recordings are compressed already; a higher level gains little.
    return writeNewFile(zipPath, () =>
      runWithProgress(
        () => zip(sourceDirectory, zipPath, BEST_SPEED),
        onProgress,
      ),
    );
  },
  async listEntries(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
      path,
      size,
      isDirectory,
      isEncrypted,
    }));
  },
  async extractZip(zipPath, targetDirectory, onProgress) {
    try {
      await runWithProgress(() => unzip(zipPath, targetDirectory), onProgress);
    } catch (error) {
      throw await classifyWriteError(error, targetDirectory);
    }
  },
};
