import type { SqlDriver } from '../../adapters/sqlDriver';
import type { Board, BoardSummary } from '../../domain/types';
import { createTable } from '../table';

export interface BoardRepository {
  findById(id: string): Promise<Board | null>;
  /** Sorted by `sortIndex`. */
  listByProfile(profileId: string): Promise<Board[]>;
  /** Sorted by `sortIndex`. A `limit` of -1 returns all. */
  listSummaries(
    profileId: string,
    offset: number,
    limit: number,
  ): Promise<BoardSummary[]>;
  /** Boards with a daily reset whose last one is before `dayStart` or after `latestResetAt`. */
  listDueForReset(dayStart: number, latestResetAt: number): Promise<Board[]>;
  getNextSortIndex(profileId: string): Promise<number>;
  insert(boards: readonly Board[]): Promise<void>;
  update(id: string, changes: Partial<Board>): Promise<void>;
  /** Sets each board's `sortIndex` to its index in `ids`. */
  updateOrder(ids: readonly string[]): Promise<void>;
  /** Cascades to the board's items, timer and history. */
  delete(id: string): Promise<void>;
}

/** `thumbnailId` follows the rule of `getThumbnailId`. */
const SUMMARY_QUERY = `
  SELECT id, type, name, waitSeconds,
    COALESCE(coverImageId, waitImageId, (
      SELECT imageId FROM board_items
      WHERE boardId = boards.id AND imageId IS NOT NULL
        AND role = CASE boards.type WHEN 'schedule' THEN 'step' WHEN 'feelings' THEN 'feeling' END
      ORDER BY position LIMIT 1
    )) AS thumbnailId,
    (SELECT COUNT(*) FROM board_items
      WHERE boardId = boards.id AND role = 'step') AS stepCount,
    (SELECT COUNT(*) FROM board_items
      WHERE boardId = boards.id AND role = 'step' AND (done OR isSkipped)) AS finishedStepCount
  FROM boards WHERE profileId = ? ORDER BY sortIndex LIMIT ? OFFSET ?`;

export function createBoardRepository(driver: SqlDriver): BoardRepository {
  const table = createTable<Board>(driver, 'boards', {
    id: 'value',
    profileId: 'value',
    type: 'value',
    name: 'value',
    coverImageId: 'value',
    createdAt: 'value',
    updatedAt: 'value',
    sortIndex: 'value',
    sizeLevels: 'value',
    waitSeconds: 'value',
    waitImageId: 'value',
    finishImageId: 'value',
    visibleStepCount: 'value',
    resetPolicy: 'value',
    lastResetAt: 'value',
    rewardItemId: 'value',
  });

  return {
    async findById(id) {
      const [board] = await table.select('WHERE id = ?', [id]);
      return board ?? null;
    },
    listByProfile: profileId =>
      table.select('WHERE profileId = ? ORDER BY sortIndex', [profileId]),
    async listSummaries(profileId, offset, limit) {
      const rows: unknown = await driver.execute(SUMMARY_QUERY, [
        profileId,
        limit,
        offset,
      ]);
      return rows as BoardSummary[];
    },
    listDueForReset: (dayStart, latestResetAt) =>
      table.select(
        "WHERE resetPolicy = 'daily' AND (lastResetAt NOT BETWEEN ? AND ? OR lastResetAt IS NULL)",
        [dayStart, latestResetAt],
      ),
    async getNextSortIndex(profileId) {
      const [lastBoard] = await table.select(
        'WHERE profileId = ? ORDER BY sortIndex DESC LIMIT 1',
        [profileId],
      );
      return lastBoard ? lastBoard.sortIndex + 1 : 0;
    },
    insert: table.insert,
    update: (id, changes) => table.update(changes, 'WHERE id = ?', [id]),
    async updateOrder(ids) {
      await driver.execute(
        'UPDATE boards SET sortIndex = ids.key FROM json_each(?) AS ids WHERE boards.id = ids.value',
        [JSON.stringify(ids)],
      );
    },
    delete: id => table.delete('WHERE id = ?', [id]),
  };
}
