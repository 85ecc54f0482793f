import type { TemporaryFile } from '../domain/types';
import { logError } from '../utils/logError';
import type { CoreServices } from './coreServices';

export type Destination = 'share' | 'save';

export interface SendRequest {
  destination: Destination;
  /** Once aborted, the share sheet or the save dialog no longer opens. */
  signal?: AbortSignal;
}

/** Never rejects, because the next launch removes what is left. */
export function removeTemporaryPath(
  { adapters }: CoreServices,
  path: string,
): Promise<void> {
  return adapters.fileStorage
    .removePath(path)
    .catch((error: unknown) => logError(`Removing ${path}`, error));
}

/**
 * Runs `createFile` in a new temporary directory, then shares or saves the
 * result. False when the user cancelled or `signal` was aborted.
 */
export async function sendNewFile(
  core: CoreServices,
  { destination, signal }: SendRequest,
  createFile: (directory: string) => Promise<TemporaryFile>,
): Promise<boolean> {
  const { transfers } = core;
  const directory = await transfers.createTemporaryDirectory();
  let hasOpenedShareSheet = false;
  try {
    const file = await createFile(directory);
    if (signal?.aborted) {
      return false;
    }
    if (destination === 'save') {
      return await transfers.saveFile(file);
    }
    const isShared = await transfers.shareFile(file);
    hasOpenedShareSheet = true;
    return isShared;
  } finally {
    // A recipient may still be reading the file, even when `isShared` is false.
    if (!hasOpenedShareSheet) {
      await removeTemporaryPath(core, directory);
    }
  }
}
