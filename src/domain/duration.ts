import { MAX_DURATION_SECONDS, MIN_DURATION_SECONDS } from './limits';

/** For a waiting board that has no `waitSeconds`. */
export const DEFAULT_WAIT_SECONDS = 5 * 60;

export const DURATION_PRESETS_SECONDS = [
  30, 60, 120, 180, 300, 600, 900, 1800, 3600,
] as const;

/** Longer durations change in larger increments. */
function getIncrementSeconds(seconds: number): number {
  if (seconds < 2 * 60) {
    return 10;
  }
  if (seconds < 5 * 60) {
    return 30;
  }
  return seconds < 60 * 60 ? 60 : 5 * 60;
}

/** The next round duration above `seconds`, at most the maximum. */
export function getLongerDuration(seconds: number): number {
  const increment = getIncrementSeconds(seconds);
  const longerSeconds = (Math.floor(seconds / increment) + 1) * increment;
  return Math.min(longerSeconds, MAX_DURATION_SECONDS);
}

/** The next round duration below `seconds`, at least the minimum. */
export function getShorterDuration(seconds: number): number {
  const increment = getIncrementSeconds(seconds - 1);
  const shorterSeconds = Math.floor((seconds - 1) / increment) * increment;
  return Math.max(shorterSeconds, MIN_DURATION_SECONDS);
}
