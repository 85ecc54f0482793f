import type { ArchiveContent } from './types';

/** Returns a function that gives the same new id for the same old id. */
function createIdMapper(createId: () => string): (oldId: string) => string {
  const newIds = new Map<string, string>();
  return oldId => {
    const newId = newIds.get(oldId) ?? createId();
    newIds.set(oldId, newId);
    return newId;
  };
}

/**
 * Gives every board, item and entry a new id, and updates the references.
 * Entries of one deleted item still share an item id afterwards.
 */
export function assignNewIds(
  content: ArchiveContent,
  createId: () => string,
): ArchiveContent {
  const mapBoardId = createIdMapper(createId);
  const mapItemId = createIdMapper(createId);
  return {
    ...content,
    boards: content.boards.map(board => ({
      ...board,
      id: mapBoardId(board.id),
      rewardItemId: board.rewardItemId && mapItemId(board.rewardItemId),
    })),
    items: content.items.map(item => ({
      ...item,
      id: mapItemId(item.id),
      boardId: mapBoardId(item.boardId),
    })),
    feelingEntries: content.feelingEntries.map(entry => ({
      ...entry,
      id: createId(),
      boardId: mapBoardId(entry.boardId),
      feelingItemId: mapItemId(entry.feelingItemId),
      helperItemId: entry.helperItemId && mapItemId(entry.helperItemId),
    })),
    libraryItems: content.libraryItems.map(item => ({
      ...item,
      id: createId(),
    })),
  };
}
