import { create } from 'zustand';
import { getDefaultSizeItems } from '../assets/readyMadeBoards';
import {
  type BoardValues,
  createBoardValues,
  type DraftItem,
  replaceItems,
  upsertItem,
} from '../domain/boardDraft';
import type { BoardTemplate } from '../domain/boardTemplate';
import type { Drafts } from '../domain/drafts';
import {
  BLANK_ITEM_VALUES,
  getItemContent,
  type ItemDraft,
  type ItemValues,
} from '../domain/itemDraft';
import type {
  BoardOptions,
  BoardWithItems,
  ItemContent,
  ItemRole,
} from '../domain/types';
import { createId } from '../utils/createId';

/** Outlives the editors, which are unmounted while the app is locked. */
export const useDraftStore = create<Drafts>(() => ({
  board: null,
  item: null,
}));

export function hasOpenDraft(): boolean {
  const { board, item } = useDraftStore.getState();
  return board !== null || item !== null;
}

export function startNewBoardDraft(
  profileId: string,
  template: BoardTemplate,
): void {
  const values = createBoardValues(template, getDefaultSizeItems(5), createId);
  useDraftStore.setState({
    board: { boardId: createId(), profileId, values, initialValues: null },
    item: null,
  });
}

export function startStoredBoardDraft({ board, items }: BoardWithItems): void {
  const values = createBoardValues(
    { options: board, items },
    getDefaultSizeItems(5),
    createId,
  );
  useDraftStore.setState({
    board: {
      boardId: board.id,
      profileId: board.profileId,
      values,
      initialValues: values,
    },
    item: null,
  });
}

function updateBoardValues(update: (values: BoardValues) => BoardValues): void {
  useDraftStore.setState(({ board }) => ({
    board: board && { ...board, values: update(board.values) },
  }));
}

export function updateBoardOptions(changes: Partial<BoardOptions>): void {
  updateBoardValues(values => ({
    ...values,
    options: { ...values.options, ...changes },
  }));
}

export function setBoardItems(role: ItemRole, items: DraftItem[]): void {
  updateBoardValues(values => replaceItems(values, role, items));
}

export function addBoardItems(
  role: ItemRole,
  contents: readonly ItemContent[],
): void {
  const items = contents.map(content => ({
    ...getItemContent(content),
    id: createId(),
    role,
    durationSeconds: null,
  }));
  updateBoardValues(values => items.reduce(upsertItem, values));
}

export function deleteBoardItem({ id, role }: DraftItem): void {
  updateBoardValues(values =>
    replaceItems(
      values,
      role,
      values.items[role].filter(item => item.id !== id),
    ),
  );
}

export function closeBoardDraft(): void {
  useDraftStore.setState({ board: null });
}

export function startItemDraft(
  draft: Omit<ItemDraft, 'values' | 'initialValues'>,
  initialChanges: Partial<ItemValues>,
): void {
  const values = { ...BLANK_ITEM_VALUES, ...initialChanges };
  useDraftStore.setState({ item: { ...draft, values, initialValues: values } });
}

export function updateItemValues(
  getChanges: (values: ItemValues) => Partial<ItemValues>,
): void {
  useDraftStore.setState(({ item }) => ({
    item: item && {
      ...item,
      values: { ...item.values, ...getChanges(item.values) },
    },
  }));
}

export function closeItemDraft(): void {
  useDraftStore.setState({ item: null });
}

/** Closes the item draft, and puts a board's item into the board draft. */
export function commitItemDraft({ boardItem, values }: ItemDraft): void {
  if (boardItem) {
    const item = {
      ...boardItem,
      ...getItemContent(values),
      durationSeconds: values.durationSeconds,
    };
    updateBoardValues(boardValues => upsertItem(boardValues, item));
  }
  closeItemDraft();
}
