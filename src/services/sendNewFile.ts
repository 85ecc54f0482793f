import type { SendResult } from '../adapters/fileExchange';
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
 * result. An aborted `signal` counts as `cancelled`.
 */
export async function sendNewFile(
  core: CoreServices,
  { destination, signal }: SendRequest,
  createFile: (directory: string) => Promise<TemporaryFile>,
): Promise<SendResult> {
  const { transfers } = core;
  const directory = await transfers.createTemporaryDirectory();
  let hasOpenedShareSheet = false;
  try {
    const file = await createFile(directory);
    if (signal?.aborted) {
      return 'cancelled';
    }
    if (destination === 'save') {
      return (await transfers.saveFile(file)) ? 'sent' : 'cancelled';
    }
    const result = await transfers.shareFile(file);
    hasOpenedShareSheet = true;
    return result;
  } finally {
    // A recipient may still be reading the file, whatever the result.
    if (!hasOpenedShareSheet) {
      await removeTemporaryPath(core, directory);
    }
  }
}
