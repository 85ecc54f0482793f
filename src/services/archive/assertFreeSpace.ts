import type { FileStorage } from '../../adapters/fileStorage';
import { StorageFullError } from '../../domain/errors';

export async function assertFreeSpace(
  fileStorage: FileStorage,
  requiredBytes: number,
): Promise<void> {
  if (requiredBytes > (await fileStorage.getFreeBytes())) {
    throw new StorageFullError(`reserving ${requiredBytes} bytes`);
  }
}
