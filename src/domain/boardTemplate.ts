import type {
  BoardItem,
  BoardOptions,
  BoardWithItems,
  ItemOptions,
  ItemRole,
} from './types';

/** The content from which a new board is created. */
export interface BoardTemplate {
  options: BoardOptions;
  items: ItemOptions[];
}

export interface BoardContext {
  profileId: string;
  sortIndex: number;
  now: number;
  createId(): string;
}

export function filterByRole<Item extends { role: ItemRole }>(
  items: readonly Item[],
  role: ItemRole,
): Item[] {
  return items.filter(item => item.role === role);
}

/** Builds a board with new ids and no progress; `items` keep their order. */
export function buildBoard(
  { options, items }: BoardTemplate,
  { profileId, sortIndex, now, createId }: BoardContext,
): BoardWithItems {
  const boardId = createId();
  return {
    board: {
      ...options,
      id: boardId,
      profileId,
      sortIndex,
      createdAt: now,
      updatedAt: now,
      lastResetAt: now,
      rewardItemId: null,
    },
    items: items.map((item, index): BoardItem => ({
      ...item,
      id: createId(),
      boardId,
      position: filterByRole(items.slice(0, index), item.role).length,
      done: false,
      doneAt: null,
      isSkipped: false,
    })),
  };
}

/** A waiting board needs no item, because its timer works without choices. */
export function isBoardPlayable({ board, items }: BoardWithItems): boolean {
  const requiredRole = board.type === 'schedule' ? 'step' : 'feeling';
  return (
    board.type === 'waiting' || items.some(item => item.role === requiredRole)
  );
}
