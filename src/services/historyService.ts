import { lightFormat } from 'date-fns/lightFormat';
import type { SendResult } from '../adapters/fileExchange';
import type { EntryCursor } from '../database/repositories/entryRepository';
import {
  getWindow,
  listDayParts,
  listDayStarts,
  type TimeRange,
} from '../domain/feelingPeriods';
import { buildEntry, type SavableSelection } from '../domain/feelingSelection';
import {
  buildStatistics,
  type CardCount,
  type CardIdentity,
  type HistoryFilter,
  type HistoryStatistics,
} from '../domain/feelingStatistics';
import { getSafeFileStem } from '../domain/fileName';
import type { Board, FeelingEntry } from '../domain/types';
import { i18n } from '../i18n';
import type { CoreServices } from './coreServices';
import { buildHistoryCsv } from './historyCsv';
import { sendNewFile, type SendRequest } from './sendNewFile';

const PAGE_SIZE = 30;

const ALL_TIME: TimeRange = {
  startAt: Number.MIN_SAFE_INTEGER,
  endAt: Number.MAX_SAFE_INTEGER,
};

export interface EntryPage {
  /** Newest first. */
  entries: FeelingEntry[];
  /** Null on the last page. */
  nextCursor: EntryCursor | null;
}

/** A `dayCount` selects that many local days, ending with today. */
export interface HistoryService {
  /** When `entryId` is already saved, only that entry's helper changes. */
  saveEntry(
    entryId: string,
    board: Board,
    selection: SavableSelection,
  ): Promise<void>;
  getEntryPage(
    filter: HistoryFilter,
    cursor: EntryCursor | null,
  ): Promise<EntryPage>;
  getStatistics(
    filter: HistoryFilter,
    dayCount: number,
  ): Promise<HistoryStatistics>;
  /** The helpers chosen for `feeling`, the most chosen first. */
  listHelperCounts(
    filter: HistoryFilter,
    dayCount: number,
    feeling: CardIdentity,
  ): Promise<CardCount[]>;
  countEntries(filter: HistoryFilter): Promise<number>;
  saveNote(entryId: string, note: string): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
  deleteEntries(filter: HistoryFilter): Promise<void>;
  /** A null `dayCount` exports every day. */
  exportCsv(
    filter: HistoryFilter,
    dayCount: number | null,
    request: SendRequest,
  ): Promise<SendResult>;
}

export function createHistoryService(core: CoreServices): HistoryService {
  const { database, media } = core;
  const { clock, fileStorage } = core.adapters;

  async function getCsvFileName(
    profileId: string,
    now: number,
  ): Promise<string> {
    const allProfiles = await database.read(({ profiles }) =>
      profiles.listAll(),
    );
    const title = i18n.t('history.export.fileName', {
      name: allProfiles.find(({ id }) => id === profileId)?.name ?? '',
      date: lightFormat(now, 'yyyy-MM-dd'),
    });
    return `${getSafeFileStem(title, i18n.t('history.title'))}.csv`;
  }

  return {
    saveEntry(entryId, board, selection) {
      const entry = buildEntry(board, selection, {
        id: entryId,
        createdAt: clock.getTime(),
      });
      const { helperItemId, helperLabel, helperImageId } = entry;
      return database.write(async ({ entries }) =>
        (await entries.findById(entryId)) === null
          ? entries.insert([entry])
          : entries.update(entryId, {
              helperItemId,
              helperLabel,
              helperImageId,
            }),
      );
    },

    async getEntryPage(filter, cursor) {
      const page = await database.read(({ entries }) =>
        entries.listPage(filter, cursor, PAGE_SIZE),
      );
      return { entries: page, nextCursor: page[PAGE_SIZE - 1] ?? null };
    },

    getStatistics(filter, dayCount) {
      const now = clock.getTime();
      const dayParts = listDayStarts(now, dayCount).flatMap(listDayParts);
      return database.read(async ({ entries }) => {
        const sizeCounts = await entries.countPerFeelingAndSize(
          filter,
          getWindow(now, dayCount),
        );
        const partCounts = await entries.countPerRange(filter, dayParts);
        return buildStatistics(
          sizeCounts,
          dayParts.map((part, index) => ({
            ...part,
            entryCount: partCounts[index] ?? 0,
          })),
        );
      });
    },

    listHelperCounts: (filter, dayCount, feeling) =>
      database.read(({ entries }) =>
        entries.countPerHelper(
          filter,
          getWindow(clock.getTime(), dayCount),
          feeling,
        ),
      ),

    countEntries: filter =>
      database.read(({ entries }) => entries.countMatches(filter)),

    saveNote: (entryId, note) =>
      database.write(({ entries }) =>
        entries.update(entryId, { note: note.trim() }),
      ),

    async deleteEntry(entryId) {
      await database.write(({ entries }) => entries.delete(entryId));
      await media.sweepUnreferenced();
    },

    async deleteEntries(filter) {
      await database.write(({ entries }) => entries.deleteMatches(filter));
      await media.sweepUnreferenced();
    },

    exportCsv: (filter, dayCount, request) =>
      sendNewFile(core, request, async directory => {
        const now = clock.getTime();
        const range = dayCount === null ? ALL_TIME : getWindow(now, dayCount);
        const csv = await database.read(async ({ boards, entries }) =>
          buildHistoryCsv(
            await entries.listInRange(filter, range),
            await boards.listByProfile(filter.profileId),
          ),
        );
        const path = `${directory}/${await getCsvFileName(filter.profileId, now)}`;
        await fileStorage.writeText(path, csv);
        return { path, mime: 'text/csv' };
      }),
  };
}
