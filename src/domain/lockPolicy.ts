import type { Settings } from './types';

export const PASSCODE_LENGTH = 4;
export const MAX_FAILED_ATTEMPTS = 5;
export const BLOCK_DURATION_MS = 60_000;
export const IDLE_TIMEOUT_MS = 5 * 60_000;
export const RESET_DELAY_MS = 24 * 60 * 60_000;

const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export type Digit = (typeof DIGITS)[number];

export type AttemptState = Pick<
  Settings,
  'failedAttemptCount' | 'blockedAt' | 'resetRequestedAt'
>;

/** The state after the right code, which also cancels a reset request. */
export const CLEARED_ATTEMPT_STATE: AttemptState = {
  failedAttemptCount: 0,
  blockedAt: null,
  resetRequestedAt: null,
};

export interface EntryStatus {
  /** Zero when a code can be entered. */
  blockRemainingMs: number;
  /** Null without a reset request. Zero when a new passcode can be set. */
  resetRemainingMs: number | null;
}

export function isLockEnabled({
  passcodeEnabled,
  childMode,
}: Pick<Settings, 'passcodeEnabled' | 'childMode'>): boolean {
  return passcodeEnabled || childMode;
}

/** A `now` before `lastActivityAt` counts as expired, because the idle time is unknown. */
export function hasIdleTimeoutElapsed(
  lastActivityAt: number,
  now: number,
): boolean {
  return now < lastActivityAt || now - lastActivityAt >= IDLE_TIMEOUT_MS;
}

/** Starts a block at `now` when `failedAttemptCount` reaches the maximum. */
export function setFailedAttemptCount(
  state: AttemptState,
  failedAttemptCount: number,
  now: number,
): AttemptState {
  return {
    ...state,
    failedAttemptCount,
    blockedAt: failedAttemptCount >= MAX_FAILED_ATTEMPTS ? now : null,
  };
}

export function addFailedAttempt(
  state: AttemptState,
  now: number,
): AttemptState {
  return setFailedAttemptCount(state, state.failedAttemptCount + 1, now);
}

/**
 * Ends an elapsed block and corrects for a clock that was set back: the block
 * moves back as far as the clock did since `previousTime`, and a timestamp in
 * the future becomes `now`.
 */
export function alignWithClock(
  state: AttemptState,
  now: number,
  previousTime: number = now,
): AttemptState {
  const resetRequestedAt =
    state.resetRequestedAt === null
      ? null
      : Math.min(state.resetRequestedAt, now);
  if (state.blockedAt === null) {
    return { ...state, resetRequestedAt };
  }
  const setbackMs = Math.max(0, previousTime - now);
  const blockedAt = Math.min(state.blockedAt - setbackMs, now);
  return now - blockedAt >= BLOCK_DURATION_MS
    ? { ...CLEARED_ATTEMPT_STATE, resetRequestedAt }
    : { ...state, blockedAt, resetRequestedAt };
}

/** `state` must be the result of `alignWithClock` for the same `now`. */
export function getEntryStatus(
  { blockedAt, resetRequestedAt }: AttemptState,
  now: number,
): EntryStatus {
  return {
    blockRemainingMs:
      blockedAt === null ? 0 : blockedAt + BLOCK_DURATION_MS - now,
    resetRemainingMs:
      resetRequestedAt === null
        ? null
        : Math.max(0, resetRequestedAt + RESET_DELAY_MS - now),
  };
}

/** The digits are distinct, so that pressing one key repeatedly never matches. */
export function pickChallengeDigits(getRandom: () => number): Digit[] {
  const candidates = [...DIGITS];
  return Array.from({ length: PASSCODE_LENGTH }).flatMap(() =>
    candidates.splice(Math.floor(getRandom() * candidates.length), 1),
  );
}
