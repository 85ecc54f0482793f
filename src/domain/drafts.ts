import { dequal } from 'dequal';
import type { BoardDraft } from './boardDraft';
import type { ItemDraft } from './itemDraft';

/** What the Board Editor and the Item Editor hold; null for a closed editor. */
export interface Drafts {
  board: BoardDraft | null;
  item: ItemDraft | null;
}

export function hasChanges(draft: BoardDraft | ItemDraft): boolean {
  return !dequal(draft.values, draft.initialValues);
}

/** Drops the drafts with no changes, except a board whose item has some. */
export function keepChangedDrafts({ board, item }: Drafts): Drafts {
  const isItemKept =
    item !== null &&
    hasChanges(item) &&
    (item.boardItem === null || board !== null);
  const isBoardKept =
    board !== null &&
    (hasChanges(board) || (isItemKept && item.boardItem !== null));
  return { board: isBoardKept ? board : null, item: isItemKept ? item : null };
}
