import { flushTasks } from '../support/time';
import {
  countSounds,
  createWaitingBoard,
  updateProfile,
} from '../support/timer';
import { TimerDriver } from '../support/timerDriver';

const IN_APP_ONCE = { inApp: 1, notification: 0 };
const NOTIFICATION_ONCE = { inApp: 0, notification: 1 };

let driver: TimerDriver;

beforeEach(async () => {
  driver = await TimerDriver.launch();
});

describe('a timer sounds exactly once', () => {
  test('in the foreground', async () => {
    await driver.start();
    await driver.advanceTime(70_000);
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('when the app goes to the background in the last second', async () => {
    await driver.start();
    await driver.advanceTime(59_700);
    await driver.setLifecycleState('background');
    await driver.advanceTime(300);
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('when the app resumes in the last second', async () => {
    await driver.start();
    await driver.setLifecycleState('background');
    await driver.advanceTime(59_700);
    await driver.setLifecycleState('foreground');
    await driver.advanceTime(10_000);
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('when the process is killed in the last second', async () => {
    await driver.start();
    await driver.advanceTime(59_700);
    driver.kill();
    await driver.advanceTime(4000);
    await driver.restart();
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('when scheduling fails as the app goes to the background in the last second', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await driver.start();
    await driver.advanceTime(59_990);
    driver.phone.notificationScheduler.failNext('schedule');
    await driver.setLifecycleState('background');
    await driver.advanceTime(4000);
    await driver.setLifecycleState('foreground');
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('when the app resumes after the notification sounded', async () => {
    await driver.start();
    await driver.setLifecycleState('background');
    await driver.advanceTime(90_000);
    await driver.setLifecycleState('foreground');
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('when the app launches after zero with notifications denied', async () => {
    driver.phone.notificationScheduler.permission = 'denied';
    await driver.start();
    driver.kill();
    await driver.advanceTime(90_000);
    await driver.restart();
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('when the app launches after zero and the alarm has not fired', async () => {
    await driver.start();
    driver.kill();
    jest.setSystemTime(Date.now() + 90_000);
    await driver.restart();
    await driver.advanceTime(120_000);
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('when the app restarts while the finish is shown', async () => {
    await driver.start();
    await driver.advanceTime(60_000);
    await driver.restart();
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await driver.start();
    driver.phone.setStorageFull(true);
    await driver.advanceTime(70_000);
    await driver.services.timers.reconcile();
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('when two timers end together', async () => {
    const secondBoardId = await createWaitingBoard(
      driver.services,
      driver.profileId,
    );
    await driver.start();
    await driver.start(60, secondBoardId);
    await driver.advanceTime(70_000);
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });

  test('when the clock was set back an hour', async () => {
    await driver.start();
    driver.phone.clock.advance(-3_600_000);
    await driver.advanceTime(62_000);
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });
});

test('the sound plays at zero and not before', async () => {
  await driver.start();
  await driver.advanceTime(59_999);
  expect(driver.phone.audioPlayer.playedNames).toEqual([]);
  await driver.advanceTime(1);
  expect(driver.phone.audioPlayer.playedNames).toEqual(['timer_chime.wav']);
});

test('the voice follows the sound', async () => {
  await driver.start();
  await driver.advanceTime(62_000);
  expect(driver.phone.audioPlayer.playedNames).toEqual([
    'timer_chime.wav',
    'prompt_times_up.m4a',
  ]);
});

test('a child whose voice setting is off hears the sound alone', async () => {
  await updateProfile(driver.services, driver.profileId, {
    isVoiceEnabled: false,
  });
  await driver.start();
  await driver.advanceTime(62_000);
  expect(driver.phone.audioPlayer.playedNames).toEqual(['timer_chime.wav']);
});

test('"Vibrate only" vibrates and plays nothing', async () => {
  await driver.services.settings.updateSettings({ timerSound: 'vibrate' });
  await driver.start();
  await driver.advanceTime(62_000);
  expect(driver.phone.audioPlayer.playedNames).toEqual([]);
  expect(driver.phone.device.vibrationCount).toBe(1);
});

test('the app sounds when it cannot tell whether the notification did', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await driver.start();
  await driver.setLifecycleState('background');
  await driver.advanceTime(90_000);
  driver.phone.notificationScheduler.failNext('hasSounded');
  await driver.setLifecycleState('foreground');
  expect(countSounds(driver.phone).inApp).toBe(1);
});

test('the app sounds when the settings cannot be read at zero', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await driver.start();
  await driver.advanceTime(59_999);
  jest
    .spyOn(driver.services.settings, 'getSettings')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await driver.advanceTime(10_000);
  expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
});

test('Done on one finish does not stop the sound of another timer', async () => {
  const secondBoardId = await createWaitingBoard(
    driver.services,
    driver.profileId,
  );
  await driver.start(10);
  await driver.start(20, secondBoardId);
  await driver.advanceTime(20_050);
  await driver.services.timers.dismissFinish(driver.boardId);
  expect(driver.phone.audioPlayer.playingName).toBe('timer_chime.wav');
});

describe('when playback fails', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await driver.start();
  });

  test('a notification replaces the timer sound', async () => {
    driver.phone.audioPlayer.failNext('play');
    await driver.advanceTime(60_500);
    await driver.services.timers.reconcile();
    await driver.advanceTime(500);
    expect(countSounds(driver.phone)).toEqual(NOTIFICATION_ONCE);
  });

  test('Done removes that notification', async () => {
    driver.phone.audioPlayer.failNext('play');
    await driver.advanceTime(62_000);
    await driver.services.timers.dismissFinish(driver.boardId);
    expect(driver.phone.notificationScheduler.displayed).toEqual([]);
  });

  test('no notification replaces the voice', async () => {
    await driver.advanceTime(60_000);
    driver.phone.audioPlayer.failNext('play');
    await driver.advanceTime(10_000);
    expect(countSounds(driver.phone)).toEqual(IN_APP_ONCE);
  });
});

describe('a timer that ends during a recording', () => {
  beforeEach(async () => {
    await driver.start(10);
    driver.services.capture.recordVoice('item', {
      onStart: jest.fn(),
      onProgress: jest.fn(),
    });
    await flushTasks();
  });

  test('keeps what was recorded until zero', async () => {
    await driver.advanceTime(20_000);
    expect(
      driver.phone.database.query('SELECT durationMs FROM media_assets'),
    ).toEqual([{ durationMs: 10_000 }]);
  });

  test('sounds only after the recorder has stopped', async () => {
    const { audioRecorder } = driver.phone;
    const stopRecorder = audioRecorder.stop.bind(audioRecorder);
    jest.spyOn(audioRecorder, 'stop').mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, 200));
      return stopRecorder();
    });
    await driver.advanceTime(10_199);
    expect(countSounds(driver.phone).inApp).toBe(0);
    await driver.advanceTime(1);
    expect(countSounds(driver.phone).inApp).toBe(1);
  });
});

afterEach(() => jest.restoreAllMocks());
