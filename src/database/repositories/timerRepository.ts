import type { SqlDriver } from '../../adapters/sqlDriver';
import type { WaitTimer } from '../../domain/types';
import { createTable } from '../table';

export interface TimerRepository {
  listAll(): Promise<WaitTimer[]>;
  save(timer: WaitTimer): Promise<void>;
  /** Has no effect when the board's timer was deleted. */
  update(timer: WaitTimer): Promise<void>;
  deleteByBoard(boardId: string): Promise<void>;
  deleteByStep(stepItemId: string): Promise<void>;
}

export function createTimerRepository(driver: SqlDriver): TimerRepository {
  const table = createTable<WaitTimer>(driver, 'wait_timers', {
    boardId: 'value',
    state: 'value',
    startedAt: 'value',
    endsAt: 'value',
    remainingMs: 'value',
    durationMs: 'value',
    chosenItemId: 'value',
    stepItemId: 'value',
    notificationId: 'value',
  });

  function deleteByBoard(boardId: string): Promise<void> {
    return table.delete('WHERE boardId = ?', [boardId]);
  }

  return {
    listAll: () => table.select(''),
    async save(timer) {
      await deleteByBoard(timer.boardId);
      await table.insert([timer]);
    },
    update: timer => table.update(timer, 'WHERE boardId = ?', [timer.boardId]),
    deleteByBoard,
    deleteByStep: stepItemId =>
      table.delete('WHERE stepItemId = ?', [stepItemId]),
  };
}
