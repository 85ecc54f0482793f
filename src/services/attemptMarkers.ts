import type { FileStorage } from '../adapters/fileStorage';
import { MAX_FAILED_ATTEMPTS } from '../domain/lockPolicy';
import { logError } from '../utils/logError';

const ATTEMPT_FILE_NAMES = Array.from(
  { length: MAX_FAILED_ATTEMPTS },
  (_, index) => `attempt-${index + 1}`,
);
/** Written last. Without it, a missing attempt file was never created. */
const READY_FILE_NAME = 'ready';

/**
 * Persists the count of failed attempts while storage refuses writes. Deleting
 * a file needs no free space, so one empty file per attempt is created in
 * advance, and the count is the number of missing ones. No method rejects.
 */
export interface AttemptMarkers {
  /** Creates the files unless they were created before. Needs free space. */
  ensureFiles(): Promise<void>;
  readCount(): Promise<number>;
  /** Has no effect when the count is `attemptCount` or more already. */
  raiseCount(attemptCount: number): Promise<void>;
  /** Needs free space. */
  resetCount(): Promise<void>;
}

export function createAttemptMarkers(fileStorage: FileStorage): AttemptMarkers {
  const directory = `${fileStorage.dataDirectory}/attempts`;

  async function listMissingNames(): Promise<string[]> {
    const names = await fileStorage.listDirectory(directory);
    return [...ATTEMPT_FILE_NAMES, READY_FILE_NAME].filter(
      name => !names.includes(name),
    );
  }

  async function createFiles(names: readonly string[]): Promise<void> {
    for (const name of names) {
      await fileStorage.createDirectory(directory);
      await fileStorage.writeText(`${directory}/${name}`, '');
    }
  }

  return {
    async ensureFiles() {
      try {
        const missingNames = await listMissingNames();
        if (missingNames.includes(READY_FILE_NAME)) {
          await createFiles(missingNames);
        }
      } catch (error) {
        logError('AttemptMarkers.ensureFiles', error);
      }
    },

    async readCount() {
      try {
        const missingNames = await listMissingNames();
        return missingNames.includes(READY_FILE_NAME) ? 0 : missingNames.length;
      } catch (error) {
        logError('AttemptMarkers.readCount', error);
        return 0;
      }
    },

    async raiseCount(attemptCount) {
      try {
        for (const name of ATTEMPT_FILE_NAMES.slice(0, attemptCount)) {
          await fileStorage.removePath(`${directory}/${name}`);
        }
      } catch (error) {
        logError('AttemptMarkers.raiseCount', error);
      }
    },

    async resetCount() {
      try {
        await createFiles(await listMissingNames());
      } catch (error) {
        logError('AttemptMarkers.resetCount', error);
      }
    },
  };
}
