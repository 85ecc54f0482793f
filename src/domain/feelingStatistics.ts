import { type DayPart, type TimeOfDay, TIMES_OF_DAY } from './feelingPeriods';
import type { FeelingEntry, ItemContent, SizeLevels } from './types';

export interface HistoryFilter {
  profileId: string;
  /** Null matches all of the child's boards. */
  boardId: string | null;
}

/** A feeling or helper is identified by its label, or by its picture when the label is blank. */
export type CardIdentity = Pick<ItemContent, 'label' | 'imageId'>;

export interface CardCount extends CardIdentity {
  entryCount: number;
}

type Size = Pick<FeelingEntry, 'size' | 'sizeLevels'>;

/** The entries that share a feeling and a size. */
export type SizeCount = CardCount & Size;

type DayPartCount = DayPart & { entryCount: number };

export interface FeelingTotals extends CardCount {
  averageSize: number;
  /** The entry count of each size, from the smallest. */
  sizeCounts: number[];
}

export interface HistoryStatistics {
  entryCount: number;
  /** The scale of every size here: 3 only when all entries are from 3-level boards. */
  sizeLevels: SizeLevels;
  hasMixedScales: boolean;
  /** Null when `entryCount` is 0. */
  averageSize: number | null;
  /** The most frequent first. */
  feelings: FeelingTotals[];
  days: { dayStart: number; entryCount: number }[];
  timesOfDay: { timeOfDay: TimeOfDay; entryCount: number }[];
}

/** Converts a size to the scale 1 to `targetLevels`, keeping the smallest and the largest. */
export function normalizeSize(
  { size, sizeLevels }: Size,
  targetLevels: SizeLevels,
): number {
  return 1 + ((size - 1) * (targetLevels - 1)) / (sizeLevels - 1);
}

export function getCardKey({ label, imageId }: CardIdentity): string {
  return label === '' ? `image:${imageId}` : `label:${label}`;
}

function sumEntryCounts(counts: readonly { entryCount: number }[]): number {
  return counts.reduce((total, { entryCount }) => total + entryCount, 0);
}

function getAverageSize(
  counts: readonly SizeCount[],
  sizeLevels: SizeLevels,
): number {
  const sizeTotal = counts.reduce(
    (total, count) =>
      total + normalizeSize(count, sizeLevels) * count.entryCount,
    0,
  );
  return sizeTotal / sumEntryCounts(counts);
}

function listFeelingTotals(
  sizeCounts: readonly SizeCount[],
  sizeLevels: SizeLevels,
): FeelingTotals[] {
  const groups = new Map<string, CardIdentity & { counts: SizeCount[] }>();
  for (const count of sizeCounts) {
    const key = getCardKey(count);
    const group = groups.get(key) ?? {
      label: count.label,
      imageId: count.imageId,
      counts: [],
    };
    group.counts.push(count);
    groups.set(key, group);
  }
  return Array.from(groups.values(), ({ counts, ...identity }) => ({
    ...identity,
    entryCount: sumEntryCounts(counts),
    averageSize: getAverageSize(counts, sizeLevels),
    sizeCounts: Array.from({ length: sizeLevels }, (_level, index) =>
      sumEntryCounts(
        counts.filter(count => normalizeSize(count, sizeLevels) === index + 1),
      ),
    ),
  })).sort((first, second) => second.entryCount - first.entryCount);
}

/** A feeling takes the picture of its first element in `sizeCounts`. */
export function buildStatistics(
  sizeCounts: readonly SizeCount[],
  dayPartCounts: readonly DayPartCount[],
): HistoryStatistics {
  const scales = new Set(sizeCounts.map(count => count.sizeLevels));
  const sizeLevels = scales.has(5) ? 5 : 3;
  const dayStarts = new Set(dayPartCounts.map(part => part.dayStart));
  return {
    entryCount: sumEntryCounts(sizeCounts),
    sizeLevels,
    hasMixedScales: scales.size > 1,
    averageSize:
      sizeCounts.length === 0 ? null : getAverageSize(sizeCounts, sizeLevels),
    feelings: listFeelingTotals(sizeCounts, sizeLevels),
    days: Array.from(dayStarts, dayStart => ({
      dayStart,
      entryCount: sumEntryCounts(
        dayPartCounts.filter(part => part.dayStart === dayStart),
      ),
    })),
    timesOfDay: TIMES_OF_DAY.map(timeOfDay => ({
      timeOfDay,
      entryCount: sumEntryCounts(
        dayPartCounts.filter(part => part.timeOfDay === timeOfDay),
      ),
    })),
  };
}
