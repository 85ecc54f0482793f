import type { SqlDriver, SqlValue } from '../../adapters/sqlDriver';
import type { TimeRange } from '../../domain/feelingPeriods';
import type {
  CardCount,
  CardIdentity,
  HistoryFilter,
  SizeCount,
} from '../../domain/feelingStatistics';
import type { FeelingEntry } from '../../domain/types';
import { createTable } from '../table';

export type EntryCursor = Pick<FeelingEntry, 'createdAt' | 'id'>;

export interface EntryRepository {
  findById(id: string): Promise<FeelingEntry | null>;
  /** Oldest first. */
  listByProfile(profileId: string): Promise<FeelingEntry[]>;
  /** Oldest first. */
  listInRange(filter: HistoryFilter, range: TimeRange): Promise<FeelingEntry[]>;
  /** Newest first, starting after `cursor`. */
  listPage(
    filter: HistoryFilter,
    cursor: EntryCursor | null,
    limit: number,
  ): Promise<FeelingEntry[]>;
  countMatches(filter: HistoryFilter): Promise<number>;
  /** One count for each of `ranges`, in their order. */
  countPerRange(
    filter: HistoryFilter,
    ranges: readonly TimeRange[],
  ): Promise<number[]>;
  /** The most recently used first, each with the picture of its latest entry. */
  countPerFeelingAndSize(
    filter: HistoryFilter,
    range: TimeRange,
  ): Promise<SizeCount[]>;
  /** The most chosen first. */
  countPerHelper(
    filter: HistoryFilter,
    range: TimeRange,
    feeling: CardIdentity,
  ): Promise<CardCount[]>;
  insert(entries: readonly FeelingEntry[]): Promise<void>;
  update(id: string, changes: Partial<FeelingEntry>): Promise<void>;
  delete(id: string): Promise<void>;
  deleteMatches(filter: HistoryFilter): Promise<void>;
}

/** SQL that follows the table name and can be extended with `AND`. */
interface Clause {
  sql: string;
  parameters: SqlValue[];
}

/** Names the index, because SQLite could prefer another and read the whole history. */
function getFilterClause({ profileId, boardId }: HistoryFilter): Clause {
  return boardId === null
    ? {
        sql: 'INDEXED BY feeling_entries_by_profile WHERE profileId = ?',
        parameters: [profileId],
      }
    : {
        sql: 'INDEXED BY feeling_entries_by_board WHERE boardId = ? AND profileId = ?',
        parameters: [boardId, profileId],
      };
}

function getRangeClause(
  filter: HistoryFilter,
  { startAt, endAt }: TimeRange,
): Clause {
  const { sql, parameters } = getFilterClause(filter);
  return {
    sql: `${sql} AND createdAt >= ? AND createdAt < ?`,
    parameters: [...parameters, startAt, endAt],
  };
}

export function createEntryRepository(driver: SqlDriver): EntryRepository {
  const table = createTable<FeelingEntry>(driver, 'feeling_entries', {
    id: 'value',
    boardId: 'value',
    profileId: 'value',
    feelingItemId: 'value',
    feelingLabel: 'value',
    feelingImageId: 'value',
    size: 'value',
    sizeLevels: 'value',
    helperItemId: 'value',
    helperLabel: 'value',
    helperImageId: 'value',
    note: 'value',
    createdAt: 'value',
  });

  async function countMatches(filter: HistoryFilter): Promise<number> {
    const { sql, parameters } = getFilterClause(filter);
    const [row] = await driver.execute(
      `SELECT COUNT(*) AS entryCount FROM feeling_entries ${sql}`,
      parameters,
    );
    return Number(row?.entryCount);
  }

  return {
    async findById(id) {
      const [entry] = await table.select('WHERE id = ?', [id]);
      return entry ?? null;
    },

    listByProfile: profileId =>
      table.select('WHERE profileId = ? ORDER BY createdAt', [profileId]),

    listInRange(filter, range) {
      const { sql, parameters } = getRangeClause(filter, range);
      return table.select(`${sql} ORDER BY createdAt`, parameters);
    },

    listPage(filter, cursor, limit) {
      const { sql, parameters } = getFilterClause(filter);
      const order = 'ORDER BY createdAt DESC, id DESC LIMIT ?';
      return cursor === null
        ? table.select(`${sql} ${order}`, [...parameters, limit])
        : table.select(`${sql} AND (createdAt, id) < (?, ?) ${order}`, [
            ...parameters,
            cursor.createdAt,
            cursor.id,
            limit,
          ]);
    },

    countMatches,

    async countPerRange(filter, ranges) {
      const { sql, parameters } = getFilterClause(filter);
      const rows = await driver.execute(
        `WITH ranges (rangeIndex, startAt, endAt) AS (VALUES ${ranges.map(() => '(?, ?, ?)').join(', ')})
        SELECT (
          SELECT COUNT(*) FROM feeling_entries ${sql} AND createdAt >= startAt AND createdAt < endAt
        ) AS entryCount
        FROM ranges ORDER BY rangeIndex`,
        [
          ...ranges.flatMap(({ startAt, endAt }, index) => [
            index,
            startAt,
            endAt,
          ]),
          ...parameters,
        ],
      );
      return rows.map(row => Number(row.entryCount));
    },

    // In this query and the next, SQLite takes imageId from the row that has MAX(createdAt).
    async countPerFeelingAndSize(filter, range) {
      const { sql, parameters } = getRangeClause(filter, range);
      const rows: unknown = await driver.execute(
        `SELECT feelingLabel AS label, feelingImageId AS imageId, size, sizeLevels, COUNT(*) AS entryCount
        FROM feeling_entries ${sql}
        GROUP BY label, CASE label WHEN '' THEN imageId END, size, sizeLevels
        ORDER BY MAX(createdAt) DESC`,
        parameters,
      );
      return rows as SizeCount[];
    },

    async countPerHelper(filter, range, feeling) {
      const { sql, parameters } = getRangeClause(filter, range);
      const rows: unknown = await driver.execute(
        `SELECT helperLabel AS label, helperImageId AS imageId, COUNT(*) AS entryCount
        FROM feeling_entries ${sql} AND helperLabel IS NOT NULL
          AND feelingLabel = ? AND (feelingLabel <> '' OR feelingImageId IS ?)
        GROUP BY label, CASE label WHEN '' THEN imageId END
        ORDER BY entryCount DESC, MAX(createdAt) DESC`,
        [...parameters, feeling.label, feeling.imageId],
      );
      return rows as CardCount[];
    },

    insert: table.insert,
    update: (id, changes) => table.update(changes, 'WHERE id = ?', [id]),
    delete: id => table.delete('WHERE id = ?', [id]),

    deleteMatches(filter) {
      const { sql, parameters } = getFilterClause(filter);
      return table.delete(sql, parameters);
    },
  };
}
