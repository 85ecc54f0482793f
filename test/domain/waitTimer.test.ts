import fc from 'fast-check';
import type { WaitTimer } from '../../src/domain/types';
import {
  correctClockChange,
  createIdleTimer,
  extendTimer,
  finishTimer,
  getRemainingMs,
  pauseTimer,
  startTimer,
} from '../../src/domain/waitTimer';

const NOW = 1_800_000_000_000;
const TARGET = { boardId: 'board', stepItemId: null, durationSeconds: 60 };

function createRunningTimer(durationSeconds = 60): WaitTimer {
  return startTimer(
    createIdleTimer('board'),
    { ...TARGET, durationSeconds },
    NOW,
  );
}

test('starting sets endsAt to now plus the duration', () => {
  expect(createRunningTimer()).toMatchObject({
    state: 'running',
    endsAt: NOW + 60_000,
  });
});

test('starting a running timer changes nothing', () => {
  const timer = createRunningTimer();
  expect(startTimer(timer, TARGET, NOW + 200)).toBe(timer);
});

test('starting a finished timer changes nothing', () => {
  const timer = finishTimer(createRunningTimer());
  expect(startTimer(timer, TARGET, NOW + 70_000)).toBe(timer);
});

test('resuming keeps the paused time, even if the duration was edited', () => {
  const paused = pauseTimer(createRunningTimer(), NOW + 20_000);
  const resumed = startTimer(
    paused,
    { ...TARGET, durationSeconds: 600 },
    NOW + 500_000,
  );
  expect(resumed).toMatchObject({ endsAt: NOW + 540_000, durationMs: 60_000 });
});

test.each([
  ['pausing', pauseTimer],
  ['extending', extendTimer],
])('%s a timer that has reached zero changes nothing', (_name, transition) => {
  const timer = createRunningTimer();
  expect(transition(timer, NOW + 60_000)).toBe(timer);
});

test('extending adds a minute to the time left and to the duration', () => {
  expect(extendTimer(createRunningTimer(), NOW + 10_000)).toMatchObject({
    endsAt: NOW + 120_000,
    durationMs: 120_000,
  });
});

test('extending stops at 120 minutes', () => {
  const now = NOW + 10_000;
  const timer = extendTimer(createRunningTimer(7200), now);
  expect(getRemainingMs(timer, now)).toBe(7_200_000);
});

test('a timer counts down again after the clock is set back', () => {
  const now = NOW - 3_600_000;
  const timer = correctClockChange(createRunningTimer(), now);
  expect(getRemainingMs(timer, now + 1000)).toBe(59_000);
});

test('the time left stays between zero and the duration for any actions and clock changes', () => {
  const transitions = [
    (timer: WaitTimer, now: number) => startTimer(timer, TARGET, now),
    pauseTimer,
    extendTimer,
    correctClockChange,
  ];
  const steps = fc.array(
    fc.tuple(
      fc.constantFrom(...transitions),
      fc.integer({ min: -100_000, max: 100_000 }),
    ),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 7200 }),
      steps,
      (durationSeconds, sequence) => {
        let timer = createRunningTimer(durationSeconds);
        let now = NOW;
        for (const [transition, clockChangeMs] of sequence) {
          timer = transition(timer, now);
          now += clockChangeMs;
          expect(getRemainingMs(timer, now)).toBeGreaterThanOrEqual(0);
          expect(getRemainingMs(timer, now)).toBeLessThanOrEqual(
            timer.durationMs,
          );
          expect(timer.durationMs).toBeLessThanOrEqual(7_200_000);
        }
      },
    ),
  );
});
