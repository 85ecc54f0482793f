import fc from 'fast-check';
import {
  addFailedAttempt,
  alignWithClock,
  type AttemptState,
  BLOCK_DURATION_MS,
  CLEARED_ATTEMPT_STATE,
  getEntryStatus,
  hasIdleTimeoutElapsed,
  IDLE_TIMEOUT_MS,
  pickChallengeDigits,
  RESET_DELAY_MS,
} from '../../src/domain/lockPolicy';

const timestamp = fc.integer({ min: 1e12, max: 2e12 });
const clockChange = fc.oneof(
  fc.integer({ min: -BLOCK_DURATION_MS, max: BLOCK_DURATION_MS }),
  fc.integer({ min: -2 * RESET_DELAY_MS, max: 2 * RESET_DELAY_MS }),
);

function addFailedAttempts(attemptCount: number, now: number): AttemptState {
  return Array.from({ length: attemptCount }).reduce<AttemptState>(
    state => addFailedAttempt(state, now),
    CLEARED_ATTEMPT_STATE,
  );
}

function getStatusAt(state: AttemptState, now: number) {
  return getEntryStatus(alignWithClock(state, now), now);
}

test.each([
  [4, 0],
  [5, 60_000],
])('%i failed attempts block entry for %i ms', (attemptCount, expectedMs) => {
  expect(
    getStatusAt(addFailedAttempts(attemptCount, 1000), 1000).blockRemainingMs,
  ).toBe(expectedMs);
});

test('the count starts again when the block ends', () => {
  expect(alignWithClock(addFailedAttempts(5, 0), BLOCK_DURATION_MS)).toEqual(
    CLEARED_ATTEMPT_STATE,
  );
});

test('a block lasts exactly 60 s on a steady clock', () => {
  fc.assert(
    fc.property(
      timestamp,
      fc.nat(2 * BLOCK_DURATION_MS),
      (blockedAt, elapsedMs) => {
        const status = getStatusAt(
          addFailedAttempts(5, blockedAt),
          blockedAt + elapsedMs,
        );
        expect(status.blockRemainingMs).toBe(Math.max(0, 60_000 - elapsedMs));
      },
    ),
  );
});

test('no series of clock changes increases the remaining block', () => {
  fc.assert(
    fc.property(timestamp, fc.array(clockChange), (blockedAt, changesMs) => {
      let now = blockedAt;
      let state = addFailedAttempts(5, now);
      for (const changeMs of changesMs) {
        const previousRemainingMs = getEntryStatus(state, now).blockRemainingMs;
        state = alignWithClock(state, now + changeMs, now);
        now += changeMs;
        expect(getEntryStatus(state, now).blockRemainingMs).toBeLessThanOrEqual(
          previousRemainingMs,
        );
      }
    }),
  );
});

test('a stored block of any date has at most 60 s left', () => {
  fc.assert(
    fc.property(timestamp, timestamp, (blockedAt, now) => {
      expect(
        getStatusAt(addFailedAttempts(5, blockedAt), now).blockRemainingMs,
      ).toBeLessThanOrEqual(60_000);
    }),
  );
});

test('a reset is due 24 h after its request, or after now when the request is in the future', () => {
  fc.assert(
    fc.property(timestamp, clockChange, (resetRequestedAt, elapsedMs) => {
      const status = getStatusAt(
        { ...CLEARED_ATTEMPT_STATE, resetRequestedAt },
        resetRequestedAt + elapsedMs,
      );
      expect(status.resetRemainingMs).toBe(
        Math.max(0, 86_400_000 - Math.max(0, elapsedMs)),
      );
    }),
  );
});

test('failed attempts and the end of a block keep a reset request', () => {
  const blockedState = { ...addFailedAttempts(4, 0), resetRequestedAt: 0 };
  expect(
    alignWithClock(addFailedAttempt(blockedState, 0), BLOCK_DURATION_MS)
      .resetRequestedAt,
  ).toBe(0);
});

test.each([
  [0, false],
  [IDLE_TIMEOUT_MS - 1, false],
  [IDLE_TIMEOUT_MS, true],
  [-1, true],
])(
  '%i ms after the last activity, hasIdleTimeoutElapsed is %s',
  (elapsedMs, expected) => {
    expect(hasIdleTimeoutElapsed(1e12, 1e12 + elapsedMs)).toBe(expected);
  },
);

test('a challenge has four distinct digits', () => {
  const randomValues = fc.infiniteStream(
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  );
  fc.assert(
    fc.property(randomValues, values => {
      expect(new Set(pickChallengeDigits(() => values.next().value)).size).toBe(
        4,
      );
    }),
  );
});
