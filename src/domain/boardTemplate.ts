import type {
  BoardItem,
  BoardOptions,
  BoardType,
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

/** A scale has none, so that it does not look like a feelings board. */
const THUMBNAIL_ROLES: Partial<Record<BoardType, ItemRole>> = {
  schedule: 'step',
  feelings: 'feeling',
};

/**
 * The picture by which a child finds the board; null for the picture of its
 * type. `items` must be in order. `SUMMARY_QUERY` holds the same rule in SQL.
 */
export function getThumbnailId({
  options: { type, coverImageId, waitImageId },
  items,
}: BoardTemplate): string | null {
  const firstItem = items.find(
    ({ role, imageId }) => role === THUMBNAIL_ROLES[type] && imageId !== null,
  );
  return coverImageId ?? waitImageId ?? firstItem?.imageId ?? null;
}
