import { countSounds } from '../support/timer';
import { TimerDriver } from '../support/timerDriver';

const IN_APP_ONCE = { inApp: 1, notification: 0 };
const NOTIFICATION_ONCE = { inApp: 0, notification: 1 };

let driver: TimerDriver;
let scheduler: TimerDriver['phone']['notificationScheduler'];

beforeEach(async () => {
  driver = await TimerDriver.launch();
  scheduler = driver.phone.notificationScheduler;
});

describe('a timer that was left with notifications denied', () => {
  beforeEach(async () => {
    scheduler.permission = 'denied';
    await driver.start();
    await driver.setLifecycleState('background');
  });

  test('sounds on resume when they were granted after zero', async () => {
    await driver.advanceTime(90_000);
    scheduler.permission = 'granted';
    await driver.setLifecycleState('foreground');
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('sounds at the next launch when they were granted after zero', async () => {
    driver.kill();
    await driver.advanceTime(90_000);
    scheduler.permission = 'granted';
    await driver.restart();
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('sounds only as a notification when they were granted before zero', async () => {
    scheduler.permission = 'granted';
    await driver.advanceTime(90_000);
    await driver.setLifecycleState('foreground');
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('does not sound again when they were granted before zero and the notification was swiped away', async () => {
    scheduler.permission = 'granted';
    await driver.advanceTime(90_000);
    scheduler.displayed.forEach(({ id }) => scheduler.dismiss(id));
    await driver.setLifecycleState('foreground');
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('has one pending notification after a resume with them granted', async () => {
    scheduler.permission = 'granted';
    await driver.setLifecycleState('foreground');
    expect(scheduler.pending).toHaveLength(1);
  });
});

test('a timer sounds on resume when notifications were denied only around zero', async () => {
  await driver.start();
  await driver.setLifecycleState('background');
  scheduler.permission = 'denied';
  await driver.advanceTime(90_000);
  scheduler.permission = 'granted';
  await driver.setLifecycleState('foreground');
  expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
});

describe('a timer whose notification has sounded', () => {
  beforeEach(async () => {
    await driver.start();
    await driver.setLifecycleState('background');
    await driver.advanceTime(90_000);
  });

  test('does not sound again when notifications were denied after zero', async () => {
    scheduler.permission = 'denied';
    await driver.setLifecycleState('foreground');
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('does not sound again when the notification was swiped away', async () => {
    scheduler.displayed.forEach(({ id }) => scheduler.dismiss(id));
    await driver.setLifecycleState('foreground');
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });
});
