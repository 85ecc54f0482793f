import { createSampleChild } from '../../dev/sampleData';
import { StorageFullError } from '../../src/domain/errors';
import { flushTasks } from '../support/time';
import { countSounds } from '../support/timer';
import { TimerDriver } from '../support/timerDriver';

let driver: TimerDriver;
let scheduler: TimerDriver['phone']['notificationScheduler'];

beforeEach(async () => {
  driver = await TimerDriver.launch();
  scheduler = driver.phone.notificationScheduler;
});

function getPendingTimestamps() {
  return scheduler.pending.map(({ timestamp }) => timestamp);
}

test('endsAt is computed after the permission dialog closes', async () => {
  scheduler.permission = 'undetermined';
  const closeDialog = driver.phone.appLifecycle.holdNextSystemScreen();
  const start = driver.start(10);
  await flushTasks();
  await driver.advanceTime(30_000);
  closeDialog();
  await start;
  expect(getPendingTimestamps()).toEqual([
    driver.phone.clock.getTime() + 10_000,
  ]);
});

test('two simultaneous starts schedule one notification', async () => {
  await Promise.all([driver.start(), driver.start()]);
  expect(scheduler.scheduledIds).toHaveLength(1);
});

test('adding a minute moves the notification', async () => {
  await driver.start();
  await driver.services.timers.extendTimer(driver.boardId);
  expect(getPendingTimestamps()).toEqual([Date.now() + 120_000]);
});

test('deleting the board cancels the notification', async () => {
  await driver.start();
  await driver.services.boards.deleteBoard(driver.boardId);
  expect(scheduler.pending).toEqual([]);
});

test('a launch restores a notification that the system dropped', async () => {
  await driver.start();
  scheduler.pending = [];
  await driver.restart();
  expect(getPendingTimestamps()).toEqual([Date.now() + 60_000]);
});

test('a launch cancels a notification whose timer is gone', async () => {
  await driver.start();
  driver.phone.database.query('DELETE FROM wait_timers');
  await driver.restart();
  expect(scheduler.pending).toEqual([]);
});

test('a launch removes a displayed notification whose timer is gone', async () => {
  await driver.start();
  driver.kill();
  await driver.advanceTime(60_000);
  driver.phone.database.query('DELETE FROM wait_timers');
  await driver.restart();
  expect(scheduler.displayed).toEqual([]);
});

test('a resume makes the alarm exact once that is allowed', async () => {
  scheduler.areExactAlarmsAllowed = false;
  await driver.start();
  await driver.setLifecycleState('background');
  scheduler.areExactAlarmsAllowed = true;
  await driver.setLifecycleState('foreground');
  expect(scheduler.pending).toMatchObject([{ isExact: true }]);
});

test('going to the background schedules the notification again, for the current time zone', async () => {
  await driver.start();
  await driver.setLifecycleState('background');
  expect(scheduler.scheduledIds).toHaveLength(2);
});

test('dismissing the finish removes its notification from the tray', async () => {
  await driver.start();
  driver.kill();
  await driver.advanceTime(60_000);
  await driver.restart();
  await driver.services.timers.dismissFinish(driver.boardId);
  expect(scheduler.displayed).toEqual([]);
});

test('reconciling unchanged timers writes and schedules nothing', async () => {
  await driver.start();
  const { writeCount } = driver.phone.database;
  await driver.services.timers.reconcile();
  expect(driver.phone.database.writeCount).toBe(writeCount);
  expect(scheduler.scheduledIds).toHaveLength(1);
});

test('with one child the notification names the board', async () => {
  await driver.start();
  expect(scheduler.pending).toMatchObject([
    { title: "Time's up", body: 'At the doctor: waiting is finished.' },
  ]);
});

test('with several children the notification is neutral', async () => {
  await createSampleChild(driver.services);
  await driver.start();
  expect(scheduler.pending).toMatchObject([
    { title: 'A timer has finished', body: 'Tap to open Daybird.' },
  ]);
});

describe('after a failure', () => {
  beforeEach(() =>
    jest.spyOn(console, 'warn').mockImplementation(() => undefined),
  );
  afterEach(() => jest.restoreAllMocks());

  test('a start that cannot be saved schedules nothing', async () => {
    driver.phone.database.failNextCommit();
    await expect(driver.start()).rejects.toThrow(StorageFullError);
    expect(driver.getTimer()).toBeUndefined();
    expect(scheduler.pending).toEqual([]);
  });

  test('a pause that cannot be saved keeps the timer and its notification', async () => {
    await driver.start();
    driver.phone.database.failNextWrite();
    await expect(
      driver.services.timers.pauseTimer(driver.boardId),
    ).rejects.toThrow(StorageFullError);
    expect(driver.getTimer()?.state).toBe('running');
    expect(getPendingTimestamps()).toEqual([Date.now() + 60_000]);
  });

  test('a failed schedule call is retried when the app goes to the background', async () => {
    scheduler.failNext('schedule');
    await driver.start();
    await driver.setLifecycleState('background');
    expect(getPendingTimestamps()).toEqual([Date.now() + 60_000]);
  });

  test('a timer that was never scheduled sounds at the next launch', async () => {
    scheduler.failNext('schedule');
    await driver.start();
    driver.kill();
    await driver.advanceTime(60_000);
    await driver.restart();
    expect(countSounds(driver.phone)).toEqual({ inApp: 1, notification: 0 });
  });

  test('an added minute that cannot be scheduled leaves no early notification', async () => {
    await driver.start();
    scheduler.failNext('schedule');
    await driver.services.timers.extendTimer(driver.boardId);
    expect(scheduler.pending).toEqual([]);
  });

  test("a failed schedule call at launch keeps the earlier process's notification", async () => {
    await driver.start();
    scheduler.failNext('schedule');
    await driver.restart();
    expect(getPendingTimestamps()).toEqual([Date.now() + 60_000]);
  });

  test("an added minute that cannot be scheduled cancels the earlier process's notification", async () => {
    await driver.start();
    jest.spyOn(scheduler, 'schedule').mockRejectedValue(new Error('failed'));
    await driver.restart();
    await driver.services.timers.extendTimer(driver.boardId);
    expect(scheduler.pending).toEqual([]);
  });

  test('a failed cancel call is retried when the app goes to the background', async () => {
    await driver.start();
    scheduler.failNext('cancel');
    await driver.services.timers.pauseTimer(driver.boardId);
    await driver.setLifecycleState('background');
    expect(scheduler.pending).toEqual([]);
  });

  test('a finish that could not be saved is saved once there is space', async () => {
    await driver.start();
    driver.phone.setStorageFull(true);
    await driver.advanceTime(60_000);
    driver.phone.setStorageFull(false);
    await driver.setLifecycleState('background');
    expect(
      driver.phone.database.query('SELECT state FROM wait_timers'),
    ).toEqual([{ state: 'finished' }]);
  });
});
