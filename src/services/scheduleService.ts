import type { Repositories } from '../database/repositories';
import {
  getRoutineDayStart,
  hasProgressBetween,
  NO_PROGRESS,
  type StepProgress,
} from '../domain/schedule';
import type { CoreServices } from './coreServices';
import type { TimerService } from './timerService';

/** A `lastResetAt` further ahead than this came from a wrong clock, and is ignored. */
const MAX_CLOCK_CORRECTION_MS = 24 * 60 * 60 * 1000;

export interface ScheduleService {
  /** Also cancels the step's timer. */
  setStepProgress(stepId: string, progress: StepProgress): Promise<void>;
  chooseReward(boardId: string, rewardItemId: string): Promise<void>;
  resetSchedule(boardId: string): Promise<void>;
  /** Resets the "Start fresh each day" boards that are due; true if any was. */
  applyDailyResets(): Promise<boolean>;
}

export function createScheduleService(
  { adapters: { clock }, database }: CoreServices,
  timers: TimerService,
): ScheduleService {
  async function clearProgress(
    repositories: Repositories,
    boardId: string,
  ): Promise<void> {
    await repositories.items.updateByBoard(boardId, NO_PROGRESS);
    await repositories.timers.deleteByBoard(boardId);
    await repositories.boards.update(boardId, {
      lastResetAt: clock.getTime(),
      rewardItemId: null,
    });
  }

  return {
    async setStepProgress(stepId, progress) {
      await database.write(async repositories => {
        await repositories.items.update(stepId, progress);
        await repositories.timers.deleteByStep(stepId);
      });
      await timers.reconcile();
    },

    chooseReward: (boardId, rewardItemId) =>
      database.write(({ boards }) => boards.update(boardId, { rewardItemId })),

    async resetSchedule(boardId) {
      await database.write(repositories =>
        clearProgress(repositories, boardId),
      );
      await timers.reconcile();
    },

    async applyDailyResets() {
      const now = clock.getTime();
      const dayStart = getRoutineDayStart(now);
      const resetCount = await database.write(async repositories => {
        const dueBoards = await repositories.boards.listDueForReset(
          dayStart,
          now + MAX_CLOCK_CORRECTION_MS,
        );
        // A step timer that is counting down across 03:00 must still sound.
        const runningBoardIds = (await repositories.timers.listAll())
          .filter(
            timer => timer.state === 'running' && (timer.endsAt ?? 0) > now,
          )
          .map(timer => timer.boardId);
        const idleBoards = dueBoards.filter(
          board =>
            board.type === 'schedule' && !runningBoardIds.includes(board.id),
        );
        let clearedCount = 0;
        for (const board of idleBoards) {
          const items = await repositories.items.listByBoard(board.id);
          // After a westward time-zone change, today's `lastResetAt` can precede `dayStart`.
          if (!hasProgressBetween(items, dayStart, now)) {
            await clearProgress(repositories, board.id);
            clearedCount += 1;
          }
        }
        return clearedCount;
      });
      if (resetCount > 0) {
        await timers.reconcile();
      }
      return resetCount > 0;
    },
  };
}
