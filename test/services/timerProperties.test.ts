import fc from 'fast-check';
import type { TimerState } from '../../src/domain/types';
import { countSounds } from '../support/timer';
import { TimerDriver } from '../support/timerDriver';

const DURATION_MS = 10_000;

/** The specification's timer, written independently of the app's. */
interface Model {
  state: TimerState;
  remainingMs: number;
  finishCount: number;
}

type Action =
  | 'start'
  | 'pause'
  | 'extend'
  | 'cancel'
  | 'done'
  | 'background'
  | 'resume'
  | 'restart'
  | { advanceMs: number }
  | { advanceToRemainingMs: number };

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 3, arbitrary: fc.constant('start' as const) },
  {
    weight: 7,
    arbitrary: fc.constantFrom<Action>(
      'pause',
      'extend',
      'cancel',
      'done',
      'background',
      'resume',
      'restart',
    ),
  },
  {
    weight: 2,
    arbitrary: fc.record({ advanceMs: fc.integer({ min: 1, max: 15_000 }) }),
  },
  // Aims at the seconds around zero, where the sound changes hands.
  {
    weight: 3,
    arbitrary: fc.record({
      advanceToRemainingMs: fc.integer({ min: -4000, max: 2500 }),
    }),
  },
);

async function advanceTime(
  driver: TimerDriver,
  model: Model,
  durationMs: number,
) {
  await driver.advanceTime(durationMs);
  if (model.state === 'running') {
    model.remainingMs = Math.max(model.remainingMs - durationMs, 0);
    if (model.remainingMs === 0) {
      model.state = 'finished';
      model.finishCount += 1;
    }
  }
}

async function pressButton(driver: TimerDriver, model: Model, action: Action) {
  await driver.setLifecycleState('foreground');
  const { boardId } = driver;
  const { timers } = driver.services;
  const isActive = model.state === 'running' || model.state === 'paused';
  if (action === 'start' && model.state !== 'finished') {
    await driver.start(DURATION_MS / 1000);
    model.remainingMs = isActive ? model.remainingMs : DURATION_MS;
    model.state = 'running';
  } else if (action === 'pause' && isActive) {
    await timers.pauseTimer(boardId);
    model.state = 'paused';
  } else if (action === 'extend' && isActive) {
    await timers.extendTimer(boardId);
    model.remainingMs += 60_000;
  } else if (action === 'cancel' && isActive) {
    await timers.cancelTimer(boardId);
    model.state = 'idle';
  } else if (action === 'done' && model.state === 'finished') {
    await timers.dismissFinish(boardId);
    model.state = 'idle';
  }
}

function applyAction(driver: TimerDriver, model: Model, action: Action) {
  if (typeof action === 'object') {
    const durationMs =
      'advanceMs' in action
        ? action.advanceMs
        : Math.max(model.remainingMs - action.advanceToRemainingMs, 0);
    return advanceTime(driver, model, durationMs);
  }
  switch (action) {
    case 'background':
      return driver.setLifecycleState('background');
    case 'resume':
      return driver.setLifecycleState('foreground');
    case 'restart':
      return driver.restart();
    default:
      return pressButton(driver, model, action);
  }
}

function assertInvariants(driver: TimerDriver, model: Model) {
  const { clock, notificationScheduler } = driver.phone;
  const timestamps = notificationScheduler.pending.map(
    ({ timestamp }) => timestamp,
  );
  if (model.state !== 'running') {
    expect(timestamps).toEqual([]);
  } else if (driver.isForeground) {
    expect(timestamps).toHaveLength(1);
  } else {
    expect(timestamps).toEqual([clock.getTime() + model.remainingMs]);
  }
  if (driver.isForeground) {
    expect(driver.getTimer()?.state ?? 'idle').toBe(model.state);
  }
  // With notifications denied, a finish in the background sounds on return.
  if (driver.isForeground || notificationScheduler.permission === 'granted') {
    const { inApp, notification } = countSounds(driver.phone);
    expect(inApp + notification).toBe(model.finishCount);
  }
}

test.each(['granted', 'denied'] as const)(
  'with notifications %s, any sequence of actions keeps one notification per running timer and one sound per finish',
  async permission => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(actionArbitrary, { minLength: 20, maxLength: 30 }),
        async actions => {
          const driver = await TimerDriver.launch();
          driver.phone.notificationScheduler.permission = permission;
          const model: Model = {
            state: 'idle',
            remainingMs: 0,
            finishCount: 0,
          };
          for (const action of actions) {
            await applyAction(driver, model, action);
            assertInvariants(driver, model);
          }
          driver.kill();
        },
      ),
      { numRuns: 40 },
    );
  },
);
