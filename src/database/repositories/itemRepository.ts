import type { SqlDriver } from '../../adapters/sqlDriver';
import type { BoardItem } from '../../domain/types';
import { createTable } from '../table';

export interface ItemRepository {
  /** Sorted by `position`. */
  listByBoard(boardId: string): Promise<BoardItem[]>;
  insert(items: readonly BoardItem[]): Promise<void>;
  update(id: string, changes: Partial<BoardItem>): Promise<void>;
  updateByBoard(boardId: string, changes: Partial<BoardItem>): Promise<void>;
  /** Cascades to the item's step timer. */
  delete(id: string): Promise<void>;
}

export function createItemRepository(driver: SqlDriver): ItemRepository {
  const table = createTable<BoardItem>(driver, 'board_items', {
    id: 'value',
    boardId: 'value',
    role: 'value',
    label: 'value',
    imageId: 'value',
    audioId: 'value',
    position: 'value',
    durationSeconds: 'value',
    done: 'boolean',
    doneAt: 'value',
    isSkipped: 'boolean',
  });

  return {
    listByBoard: boardId =>
      table.select('WHERE boardId = ? ORDER BY position', [boardId]),
    insert: table.insert,
    update: (id, changes) => table.update(changes, 'WHERE id = ?', [id]),
    updateByBoard: (boardId, changes) =>
      table.update(changes, 'WHERE boardId = ?', [boardId]),
    delete: id => table.delete('WHERE id = ?', [id]),
  };
}
