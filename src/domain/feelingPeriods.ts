import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { FeelingEntry } from './types';

export const WINDOW_DAY_COUNTS = [7, 30] as const;
export type WindowDayCount = (typeof WINDOW_DAY_COUNTS)[number];

export const TIMES_OF_DAY = [
  'morning',
  'midday',
  'afternoon',
  'evening',
  'night',
] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** Includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

export interface DayPart extends TimeRange {
  dayStart: number;
  timeOfDay: TimeOfDay;
}

export interface DayGroup {
  dayStart: number;
  entries: FeelingEntry[];
}

/** Each part lasts until the next begins. The night spans midnight, so a day has two parts of it. */
const DAY_PARTS: readonly { startHour: number; timeOfDay: TimeOfDay }[] = [
  { startHour: 0, timeOfDay: 'night' },
  { startHour: 6, timeOfDay: 'morning' },
  { startHour: 11, timeOfDay: 'midday' },
  { startHour: 14, timeOfDay: 'afternoon' },
  { startHour: 17, timeOfDay: 'evening' },
  { startHour: 21, timeOfDay: 'night' },
];

/** The start of the local day that is `dayOffset` calendar days after that of `time`. */
export function getDayStart(time: number, dayOffset = 0): number {
  // At noon, no daylight-saving change can move the result into another day.
  return startOfDay(addDays(setHours(time, 12), dayOffset)).getTime();
}

/** The last `dayCount` local days, including all of the day of `now`. */
export function getWindow(now: number, dayCount: number): TimeRange {
  return {
    startAt: getDayStart(now, 1 - dayCount),
    endAt: getDayStart(now, 1),
  };
}

export function listDayStarts(now: number, dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_day, index) =>
    getDayStart(now, index + 1 - dayCount),
  );
}

/** Splits a local day at its times of day, with no gap or overlap. */
export function listDayParts(dayStart: number): DayPart[] {
  return DAY_PARTS.map(({ startHour, timeOfDay }, index) => {
    const nextPart = DAY_PARTS[index + 1];
    return {
      dayStart,
      timeOfDay,
      startAt: setHours(dayStart, startHour).getTime(),
      endAt: nextPart
        ? setHours(dayStart, nextPart.startHour).getTime()
        : getDayStart(dayStart, 1),
    };
  });
}

/** `entries` must be sorted by `createdAt`, in either direction. */
export function groupEntriesByDay(
  entries: readonly FeelingEntry[],
): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const entry of entries) {
    const dayStart = getDayStart(entry.createdAt);
    const lastGroup = groups.at(-1);
    if (lastGroup?.dayStart === dayStart) {
      lastGroup.entries.push(entry);
    } else {
      groups.push({ dayStart, entries: [entry] });
    }
  }
  return groups;
}
