import type { Repositories } from '../database/repositories';
import { type BoardTemplate, buildBoard } from '../domain/boardTemplate';
import { MAX_BOARD_NAME_LENGTH } from '../domain/limits';
import { getUniqueName } from '../domain/text';
import type { BoardSummary, BoardWithItems } from '../domain/types';
import { createId } from '../utils/createId';
import type { CoreServices } from './coreServices';
import type { TimerService } from './timerService';

export interface BoardService {
  /** In Home's order. Without `limit`, all boards from `offset` on. */
  listBoards(
    profileId: string,
    offset?: number,
    limit?: number,
  ): Promise<BoardSummary[]>;
  findBoard(boardId: string): Promise<BoardWithItems | null>;
  /** Returns the new board's id. A name that the child already uses gets a number. */
  createBoard(profileId: string, template: BoardTemplate): Promise<string>;
  /** Gives each child a copy with no progress and no history. */
  copyBoard(boardId: string, profileIds: readonly string[]): Promise<void>;
  reorderBoards(boardIds: readonly string[]): Promise<void>;
  deleteBoard(boardId: string): Promise<void>;
}

export async function readBoard(
  { boards, items }: Repositories,
  boardId: string,
): Promise<BoardWithItems | null> {
  const board = await boards.findById(boardId);
  return board && { board, items: await items.listByBoard(boardId) };
}

export async function requireBoard(
  repositories: Repositories,
  boardId: string,
): Promise<BoardWithItems> {
  const content = await readBoard(repositories, boardId);
  if (!content) {
    throw new Error(`No board has id ${boardId}`);
  }
  return content;
}

/** Returns a function that makes each name unique among the child's boards and its earlier results. */
export async function createBoardNamer(
  { boards }: Repositories,
  profileId: string,
): Promise<(name: string) => string> {
  const siblings = await boards.listByProfile(profileId);
  const usedNames = new Set(siblings.map(sibling => sibling.name));
  return name => {
    const uniqueName = getUniqueName(name, usedNames, MAX_BOARD_NAME_LENGTH);
    usedNames.add(uniqueName);
    return uniqueName;
  };
}

/** Appends a uniquely named board to the child's Home and returns its id. */
async function insertBoard(
  repositories: Repositories,
  profileId: string,
  template: BoardTemplate,
  now: number,
): Promise<string> {
  const reserveName = await createBoardNamer(repositories, profileId);
  const name = reserveName(template.options.name);
  const sortIndex = await repositories.boards.getNextSortIndex(profileId);
  const { board, items } = buildBoard(
    { ...template, options: { ...template.options, name } },
    { profileId, sortIndex, now },
    createId,
  );
  await repositories.boards.insert([board]);
  await repositories.items.insert(items);
  return board.id;
}

export function createBoardService(
  { adapters: { clock }, database, media }: CoreServices,
  timers: TimerService,
): BoardService {
  return {
    listBoards: (profileId, offset = 0, limit = -1) =>
      database.read(({ boards }) =>
        boards.listSummaries(profileId, offset, limit),
      ),

    findBoard: boardId =>
      database.read(repositories => readBoard(repositories, boardId)),

    createBoard: (profileId, template) =>
      database.write(repositories =>
        insertBoard(repositories, profileId, template, clock.getTime()),
      ),

    copyBoard: (boardId, profileIds) =>
      database.write(async repositories => {
        const { board, items } = await requireBoard(repositories, boardId);
        for (const profileId of profileIds) {
          await insertBoard(
            repositories,
            profileId,
            { options: board, items },
            clock.getTime(),
          );
        }
      }),

    reorderBoards: boardIds =>
      database.write(({ boards }) => boards.updateOrder(boardIds)),

    async deleteBoard(boardId) {
      await database.write(({ boards }) => boards.delete(boardId));
      await timers.reconcile();
      await media.sweepUnreferenced();
    },
  };
}
