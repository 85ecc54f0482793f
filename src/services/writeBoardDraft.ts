import type { Repositories } from '../database/repositories';
import {
  type BoardDraft,
  type DraftItem,
  getActiveItems,
} from '../domain/boardDraft';
import { buildBoardRow, filterByRole } from '../domain/boardTemplate';
import { findReward, NO_PROGRESS } from '../domain/schedule';
import {
  type BoardItem,
  type BoardOptions,
  type BoardWithItems,
  ITEM_ROLES,
} from '../domain/types';
import { readBoard } from './boardService';

type PositionedItem = DraftItem & Pick<BoardItem, 'position'>;

/** Updates kept items in place, which preserves their progress and timer. */
async function writeItems(
  repositories: Repositories,
  boardId: string,
  storedItems: readonly BoardItem[],
  items: readonly PositionedItem[],
): Promise<void> {
  for (const { id } of storedItems) {
    const item = items.find(candidate => candidate.id === id);
    if (!item) {
      await repositories.items.delete(id);
      continue;
    }
    await repositories.items.update(id, item);
    if (item.durationSeconds === null) {
      await repositories.timers.deleteByStep(id);
    }
  }
  await repositories.items.insert(
    items
      .filter(item => !storedItems.some(({ id }) => id === item.id))
      .map(item => ({ ...item, ...NO_PROGRESS, boardId })),
  );
}

async function updateBoard(
  { boards, timers }: Repositories,
  { board, items }: BoardWithItems,
  options: BoardOptions,
  choices: readonly DraftItem[],
  now: number,
): Promise<void> {
  function keepExistingChoice(itemId: string | null): string | null {
    return choices.some(({ id }) => id === itemId) ? itemId : null;
  }

  // Mid-routine, the child keeps a sole reward although more are added.
  const rewardItemId = items.some(item => item.done)
    ? findReward(filterByRole(items, 'choice'), board.rewardItemId)?.id
    : board.rewardItemId;
  const isDailyResetTurnedOn =
    options.resetPolicy === 'daily' && board.resetPolicy !== 'daily';
  await boards.update(board.id, {
    ...options,
    updatedAt: now,
    // An earlier `lastResetAt` would make today's progress due for a reset.
    lastResetAt: isDailyResetTurnedOn ? now : board.lastResetAt,
    rewardItemId: keepExistingChoice(rewardItemId ?? null),
  });

  const timer = (await timers.listAll()).find(
    ({ boardId }) => boardId === board.id,
  );
  if (timer) {
    await timers.save({
      ...timer,
      chosenItemId: keepExistingChoice(timer.chosenItemId),
    });
  }
}

/** Inserts or updates the board of a draft, within the caller's transaction. */
export async function writeBoardDraft(
  repositories: Repositories,
  { boardId, profileId, values }: BoardDraft,
  now: number,
): Promise<void> {
  const options = { ...values.options, name: values.options.name.trim() };
  const stored = await readBoard(repositories, boardId);
  if (stored) {
    await updateBoard(repositories, stored, options, values.items.choice, now);
  } else {
    const sortIndex = await repositories.boards.getNextSortIndex(profileId);
    await repositories.boards.insert([
      buildBoardRow(options, boardId, { profileId, sortIndex, now }),
    ]);
  }
  const items = ITEM_ROLES.flatMap(role =>
    getActiveItems(values, role).map((item, position) => ({
      ...item,
      position,
    })),
  );
  await writeItems(repositories, boardId, stored?.items ?? [], items);
}
