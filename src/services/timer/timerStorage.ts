import type { Database } from '../../database/database';
import type { Repositories } from '../../database/repositories';
import type { WaitTimer } from '../../domain/types';
import { createIdleTimer } from '../../domain/waitTimer';
import { logError } from '../../utils/logError';

export type TimerTransition = (
  timer: WaitTimer,
  repositories: Repositories,
) => WaitTimer | Promise<WaitTimer>;

/**
 * The stored timers. A timer must finish, sound and close on a full device too,
 * so those changes are staged in memory and apply until they can be written.
 * The caller runs one method at a time.
 */
export interface TimerStorage {
  listTimers(): Promise<WaitTimer[]>;
  /** Writes the result of `transition`, or rejects and changes nothing. */
  writeTimer(boardId: string, transition: TimerTransition): Promise<void>;
  /** Replaces a stored timer in memory. */
  stageTimer(timer: WaitTimer): void;
  /** Never rejects: timers that cannot be written stay staged. */
  flushStagedTimers(): Promise<void>;
}

export function createTimerStorage(database: Database): TimerStorage {
  const stagedTimers = new Map<string, WaitTimer>();

  async function readTimers({ timers }: Repositories): Promise<WaitTimer[]> {
    const rows = await timers.listAll();
    return rows.map(row => stagedTimers.get(row.boardId) ?? row);
  }

  return {
    listTimers: () => database.read(readTimers),

    async writeTimer(boardId, transition) {
      await database.write(async repositories => {
        const timers = await readTimers(repositories);
        const timer =
          timers.find(candidate => candidate.boardId === boardId) ??
          createIdleTimer(boardId);
        await repositories.timers.save(await transition(timer, repositories));
      });
      stagedTimers.delete(boardId);
    },

    stageTimer(timer) {
      stagedTimers.set(timer.boardId, timer);
    },

    async flushStagedTimers() {
      if (stagedTimers.size === 0) {
        return;
      }
      try {
        await database.write(async ({ timers }) => {
          for (const timer of stagedTimers.values()) {
            await timers.update(timer);
          }
        });
        stagedTimers.clear();
      } catch (error) {
        logError('flushStagedTimers', error);
      }
    },
  };
}
