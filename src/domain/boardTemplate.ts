import { NO_PROGRESS } from './schedule';
import type {
  Board,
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

interface BoardContext {
  profileId: string;
  sortIndex: number;
  now: number;
}

export function filterByRole<Item extends { role: ItemRole }>(
  items: readonly Item[],
  role: ItemRole,
): Item[] {
  return items.filter(item => item.role === role);
}

export function buildBoardRow(
  options: BoardOptions,
  id: string,
  { profileId, sortIndex, now }: BoardContext,
): Board {
  return {
    ...options,
    id,
    profileId,
    sortIndex,
    createdAt: now,
    updatedAt: now,
    lastResetAt: now,
    rewardItemId: null,
  };
}

/** Builds a board with new ids and no progress; `items` keep their order. */
export function buildBoard(
  { options, items }: BoardTemplate,
  context: BoardContext,
  createId: () => string,
): BoardWithItems {
  const boardId = createId();
  return {
    board: buildBoardRow(options, boardId, context),
    items: items.map((item, index): BoardItem => ({
      ...item,
      id: createId(),
      boardId,
      position: filterByRole(items.slice(0, index), item.role).length,
      ...NO_PROGRESS,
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
