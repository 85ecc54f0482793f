import type { FeelingEntry } from '../../src/domain/types';
import { seedHistory } from './historyData';
import { openTestServices } from './testServices';

/** The history service of a fresh install with one board that has `entries`. */
export async function openHistory(
  entries: Partial<FeelingEntry>[],
  now?: number,
) {
  const context = await openTestServices({ now });
  const boardId = await seedHistory(
    context.services,
    context.profileId,
    entries,
  );
  const filter = { profileId: context.profileId, boardId: null };
  return { ...context, boardId, filter, history: context.services.history };
}

export async function getStatistics(
  entries: Partial<FeelingEntry>[],
  dayCount = 7,
  now?: number,
) {
  const { history, filter } = await openHistory(entries, now);
  return history.getStatistics(filter, dayCount);
}
