import { flushTasks } from '../support/time';
import { countSounds } from '../support/timer';
import { TimerDriver } from '../support/timerDriver';

let driver: TimerDriver;

/** Makes `hasSounded` resolve to false after `delayMs`. */
function delaySilentResult(delayMs: number) {
  jest
    .spyOn(driver.phone.notificationScheduler, 'hasSounded')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, delayMs, false)),
    );
}

beforeEach(async () => {
  driver = await TimerDriver.launch();
});

afterEach(() => jest.restoreAllMocks());

test('overlapping starts share one permission request', async () => {
  const scheduler = driver.phone.notificationScheduler;
  scheduler.permission = 'denied';
  await Promise.all([driver.start(), driver.start()]);
  expect(scheduler.permissionRequestCount).toBe(1);
});

describe('when the system takes 2 s to report a silent notification', () => {
  beforeEach(async () => {
    delaySilentResult(2000);
    await driver.start();
    await driver.setLifecycleState('background');
    await driver.advanceTime(90_000);
    await driver.setLifecycleState('foreground');
  });

  test('the finish shows at once', () => {
    expect(driver.getTimer()?.state).toBe('finished');
  });

  test('the sound follows', async () => {
    await driver.advanceTime(2000);
    expect(countSounds(driver.phone).inApp).toBe(1);
  });

  test('a kill in that time leaves the sound to the next launch', async () => {
    jest.clearAllTimers();
    await driver.restart();
    await driver.advanceTime(2000);
    expect(countSounds(driver.phone).inApp).toBe(1);
  });

  test('a kill after going to the background in that time leaves the sound to the next launch', async () => {
    await driver.setLifecycleState('background');
    jest.clearAllTimers();
    await driver.restart();
    await driver.advanceTime(2000);
    expect(countSounds(driver.phone).inApp).toBe(1);
  });

  test('Done takes effect at once', async () => {
    driver.services.timers.dismissFinish(driver.boardId);
    await flushTasks();
    expect(driver.getTimer()?.state).toBe('idle');
  });

  test('no sound starts after Done', async () => {
    driver.services.timers.dismissFinish(driver.boardId);
    await driver.advanceTime(5000);
    expect(countSounds(driver.phone).inApp).toBe(0);
  });
});

describe('with slow database writes', () => {
  const WRITE_DURATION_MS = 50;

  function delayWrites() {
    const { database } = driver.services;
    const { write } = database;
    jest.spyOn(database, 'write').mockImplementation(operation =>
      write(async repositories => {
        await new Promise(resolve => setTimeout(resolve, WRITE_DURATION_MS));
        return operation(repositories);
      }),
    );
  }

  test('a cancelled timer stays idle', async () => {
    await driver.start();
    await driver.advanceTime(59_999);
    delayWrites();
    delaySilentResult(10);
    await driver.advanceTime(1);

    driver.services.timers.cancelTimer(driver.boardId);
    await driver.advanceTime(5000);

    expect(driver.getTimer()?.state).toBe('idle');
  });

  test('a late alarm that fires is the only sound', async () => {
    await driver.start();
    await driver.setLifecycleState('background');
    jest.setSystemTime(Date.now() + 90_000);
    delayWrites();
    await driver.setLifecycleState('foreground');

    driver.phone.notificationScheduler.fireDueNotifications();
    await driver.advanceTime(5000);

    const { inApp, notification } = countSounds(driver.phone);
    expect(inApp + notification).toBe(1);
  });
});
