import { MAX_DURATION_SECONDS } from './limits';
import { getStockImageId } from './stockIds';
import type { BoardItem, BoardOptions, ItemOptions, WaitTimer } from './types';

const MAX_DURATION_MS = MAX_DURATION_SECONDS * 1000;
const EXTENSION_MS = 60_000;
const NOTIFICATION_ID_PREFIX = 'timer-';

/** How long before `endsAt` an app in the foreground takes over the sound. */
export const FOREGROUND_ALERT_LEAD_MS = 2000;
/** How long after `endsAt` the notification sounds if that app then fails to. */
export const FALLBACK_DELAY_MS = 3000;

export const DEFAULT_WAIT_IMAGE_ID = getStockImageId('wait');
export const DEFAULT_FINISH_IMAGE_ID = getStockImageId('all_done');

export type RunningTimer = WaitTimer & { state: 'running'; endsAt: number };

/** What a timer is started for. `stepItemId` is null on a waiting board. */
export interface TimerTarget {
  boardId: string;
  stepItemId: string | null;
  durationSeconds: number;
}

/** Null for a step that has no duration. */
export function getStepTarget({
  id,
  boardId,
  durationSeconds,
}: BoardItem): TimerTarget | null {
  return durationSeconds === null
    ? null
    : { boardId, stepItemId: id, durationSeconds };
}

export function getNotificationId(boardId: string): string {
  return NOTIFICATION_ID_PREFIX + boardId;
}

export function isTimerNotificationId(id: string): boolean {
  return id.startsWith(NOTIFICATION_ID_PREFIX);
}

export function createIdleTimer(boardId: string): WaitTimer {
  return {
    boardId,
    state: 'idle',
    startedAt: null,
    endsAt: null,
    remainingMs: 0,
    durationMs: 0,
    chosenItemId: null,
    stepItemId: null,
    notificationId: null,
  };
}

export function findChosenItemId(
  timers: readonly WaitTimer[],
  boardId: string,
): string | null {
  return timers.find(timer => timer.boardId === boardId)?.chosenItemId ?? null;
}

export function isRunning(timer: WaitTimer): timer is RunningTimer {
  return timer.state === 'running' && timer.endsAt !== null;
}

/** True for a running timer that has reached zero. */
export function isDue(timer: WaitTimer, now: number): boolean {
  return isRunning(timer) && timer.endsAt <= now;
}

/**
 * While a timer runs, `remainingMs` holds the time that was left when `endsAt`
 * was set. It is the upper bound if the clock is set back.
 */
export function getRemainingMs(timer: WaitTimer, now: number): number {
  return isRunning(timer)
    ? Math.min(Math.max(timer.endsAt - now, 0), timer.remainingMs)
    : timer.remainingMs;
}

/** From 1 for an idle timer to 0 for a finished one. */
export function getRemainingFraction(timer: WaitTimer, now: number): number {
  return timer.state === 'idle'
    ? 1
    : getRemainingMs(timer, now) / timer.durationMs;
}

function setRunning(
  timer: WaitTimer,
  remainingMs: number,
  now: number,
): WaitTimer {
  return {
    ...timer,
    state: 'running',
    remainingMs,
    endsAt: now + remainingMs,
    notificationId: getNotificationId(timer.boardId),
  };
}

/** Starts an idle timer, resumes a paused one, or replaces another step's. */
export function startTimer(
  timer: WaitTimer,
  { stepItemId, durationSeconds }: TimerTarget,
  now: number,
): WaitTimer {
  if (timer.state === 'idle' || timer.stepItemId !== stepItemId) {
    const durationMs = durationSeconds * 1000;
    const newTimer = { ...timer, stepItemId, durationMs, startedAt: now };
    return setRunning(newTimer, durationMs, now);
  }
  return timer.state === 'paused'
    ? setRunning(timer, timer.remainingMs, now)
    : timer;
}

/** A timer that is due stays running, so that it still finishes and sounds. */
export function pauseTimer(timer: WaitTimer, now: number): WaitTimer {
  if (!isRunning(timer) || isDue(timer, now)) {
    return timer;
  }
  return {
    ...timer,
    state: 'paused',
    remainingMs: getRemainingMs(timer, now),
    endsAt: null,
    notificationId: null,
  };
}

/** Adds a minute to a running or paused timer, up to the maximum duration. */
export function extendTimer(timer: WaitTimer, now: number): WaitTimer {
  const previousRemainingMs = getRemainingMs(timer, now);
  if (previousRemainingMs === 0) {
    return timer;
  }
  const remainingMs = Math.min(
    previousRemainingMs + EXTENSION_MS,
    MAX_DURATION_MS,
  );
  const durationMs = Math.min(timer.durationMs + EXTENSION_MS, MAX_DURATION_MS);
  const extendedTimer = { ...timer, remainingMs, durationMs };
  return isRunning(timer)
    ? setRunning(extendedTimer, remainingMs, now)
    : extendedTimer;
}

export function finishTimer(timer: WaitTimer): WaitTimer {
  return { ...timer, state: 'finished', remainingMs: 0 };
}

/** Moves `endsAt` after the clock was set back, so that the countdown does not stall. */
export function correctClockChange(timer: WaitTimer, now: number): WaitTimer {
  return isRunning(timer) && timer.endsAt - now > timer.remainingMs
    ? { ...timer, endsAt: now + timer.remainingMs }
    : timer;
}

/**
 * A notification also sounds in the foreground, so shortly before zero it is
 * postponed. It is not cancelled, because the process can still be killed.
 */
export function getNotificationTime(
  { endsAt }: RunningTimer,
  now: number,
  isForeground: boolean,
): number {
  return isForeground && endsAt - now <= FOREGROUND_ALERT_LEAD_MS
    ? endsAt + FALLBACK_DELAY_MS
    : endsAt;
}

/** The finished timer to show: the pressed notification's, or else the earliest. */
export function findNextFinish(
  timers: readonly WaitTimer[],
  pressedNotificationId: string | null,
): WaitTimer | undefined {
  const finishedTimers = timers
    .filter(({ state }) => state === 'finished')
    .sort((first, second) => (first.endsAt ?? 0) - (second.endsAt ?? 0));
  return (
    finishedTimers.find(
      ({ boardId }) => pressedNotificationId === getNotificationId(boardId),
    ) ?? finishedTimers[0]
  );
}

/** True when a child can start a timer on any of `boards`, whose items are `items`. */
export function hasAnyTimer(
  boards: readonly Pick<BoardOptions, 'type'>[],
  items: readonly ItemOptions[],
): boolean {
  return (
    boards.some(({ type }) => type === 'waiting') ||
    items.some(({ durationSeconds }) => durationSeconds !== null)
  );
}
