import { dequal } from 'dequal';
import type { BoardDraft } from './boardDraft';
import type { ItemDraft } from './itemDraft';

/** What the Board Editor and the Item Editor hold; null for a closed editor. */
export interface Drafts {
  board: BoardDraft | null;
  item: ItemDraft | null;
}

/** The board and item editors have at most one draft each; the child editor has one per child. */
export type DraftKey = 'board' | 'item' | `profile-${string}`;

/** A null `profileId` stands for a child who is being added. */
export function getProfileDraftKey(profileId: string | null): DraftKey {
  return `profile-${profileId ?? 'new'}`;
}

export function hasChanges(draft: BoardDraft | ItemDraft): boolean {
  return !dequal(draft.values, draft.initialValues);
}

/** Drops the drafts with no changes, except a board whose item has some. */
export function filterChangedDrafts({ board, item }: Drafts): Drafts {
  const isItemKept =
    item !== null &&
    hasChanges(item) &&
    (item.boardItem === null || board !== null);
  const isBoardKept =
    board !== null &&
    (hasChanges(board) || (isItemKept && item.boardItem !== null));
  return { board: isBoardKept ? board : null, item: isItemKept ? item : null };
}
