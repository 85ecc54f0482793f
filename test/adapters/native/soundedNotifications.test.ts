import { loadNotifeeAdapter } from './support/notifee';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);

const { AndroidImportance, EventType } = loadNotifeeAdapter('android').notifee;

const ID = 'timer-1';
const NOTIFICATION = { id: ID, android: { channelId: 'timer_harp' } };
const DENIED_SETTINGS = { authorizationStatus: 0, android: {}, ios: {} };

let adapter: ReturnType<typeof loadNotifeeAdapter>;

function createEvent(type: number) {
  return { type, detail: { notification: NOTIFICATION } };
}

/** Each load of the adapter has a new mock. */
function getDisk() {
  return require('./support/blobUtilMock').disk;
}

function scheduleNotification() {
  return adapter.scheduler.schedule({
    id: ID,
    timestamp: Date.UTC(2100, 0, 1),
    title: 'Title',
    body: 'Body',
    sound: 'harp',
    channelName: 'Timer: harp',
  });
}

function displayNotification() {
  adapter.native.getDisplayedNotifications.mockResolvedValue([
    { id: ID, notification: NOTIFICATION },
  ]);
}

describe('on Android, a notification', () => {
  function deliverInBackground() {
    return adapter.emitAndroidBackgroundEvent(createEvent(EventType.DELIVERED));
  }

  beforeEach(() => {
    adapter = loadNotifeeAdapter('android');
  });

  test('has sounded once it was delivered', async () => {
    await deliverInBackground();
    expect(await adapter.scheduler.hasSounded(ID)).toBe(true);
  });

  test('has sounded when it is in the tray', async () => {
    displayNotification();
    expect(await adapter.scheduler.hasSounded(ID)).toBe(true);
  });

  test('has not sounded when nothing records its delivery', async () => {
    expect(await adapter.scheduler.hasSounded(ID)).toBe(false);
  });

  test('has not sounded while its id is pending', async () => {
    displayNotification();
    adapter.native.getTriggerNotificationIds.mockResolvedValue([ID]);
    expect(await adapter.scheduler.hasSounded(ID)).toBe(false);
  });

  test('has not sounded when notifications were denied at its delivery', async () => {
    adapter.native.getNotificationSettings.mockResolvedValueOnce(
      DENIED_SETTINGS,
    );
    await deliverInBackground();
    expect(await adapter.scheduler.hasSounded(ID)).toBe(false);
  });

  test('has not sounded in the tray of a muted channel', async () => {
    adapter.native.getChannel.mockResolvedValue({
      importance: AndroidImportance.LOW,
    });
    await deliverInBackground();
    displayNotification();
    expect(await adapter.scheduler.hasSounded(ID)).toBe(false);
  });

  test('has not sounded when its channel was unmuted after the delivery', async () => {
    adapter.native.getChannel.mockResolvedValueOnce({
      importance: AndroidImportance.LOW,
    });
    await deliverInBackground();
    displayNotification();
    await adapter.emitAndroidBackgroundEvent(createEvent(EventType.PRESS));
    expect(await adapter.scheduler.hasSounded(ID)).toBe(false);
  });

  test('has sounded when an earlier process recorded its delivery', async () => {
    await deliverInBackground();
    const files = new Map(getDisk().files);
    adapter = loadNotifeeAdapter('android');
    getDisk().files = files;
    expect(await adapter.scheduler.hasSounded(ID)).toBe(true);
  });

  test('has sounded when its marker cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { fs } = require('./support/blobUtilMock').blobUtil;
    jest.spyOn(fs, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await deliverInBackground();
    expect(await adapter.scheduler.hasSounded(ID)).toBe(true);
  });

  test('has not sounded once it is cancelled', async () => {
    await deliverInBackground();
    await adapter.scheduler.cancel(ID);
    expect(await adapter.scheduler.hasSounded(ID)).toBe(false);
  });

  test('has not sounded once its id is scheduled again', async () => {
    await deliverInBackground();
    await scheduleNotification();
    expect(await adapter.scheduler.hasSounded(ID)).toBe(false);
  });
});

describe('on iOS, a notification', () => {
  /** Undefined when `hasSounded` takes longer than `timeoutMs`. */
  async function getResultWithin(timeoutMs: number) {
    const onResult = jest.fn();
    adapter.scheduler.hasSounded(ID).then(onResult);
    await jest.advanceTimersByTimeAsync(timeoutMs);
    return onResult.mock.lastCall?.[0];
  }

  function setSoundsEnabled(isEnabled: boolean) {
    adapter.native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      ios: { sound: Number(isEnabled) },
    });
  }

  beforeEach(() => {
    jest.useFakeTimers();
    adapter = loadNotifeeAdapter('ios');
  });

  afterEach(() => jest.useRealTimers());

  test('has sounded once it was swiped away', async () => {
    adapter.emitIosBackgroundEvent(createEvent(EventType.DISMISSED));
    await jest.advanceTimersByTimeAsync(0);
    expect(await getResultWithin(0)).toBe(true);
  });

  test.each([1000, 2000])(
    'has sounded when its press is reported %i ms late',
    async delayMs => {
      setTimeout(
        () => adapter.emitForegroundEvent(createEvent(EventType.PRESS)),
        delayMs,
      );
      expect(await getResultWithin(delayMs + 100)).toBe(true);
    },
  );

  test('has not sounded when no event arrives', async () => {
    expect(await getResultWithin(2500)).toBe(false);
  });

  test('has not sounded, with no wait, while notifications are denied', async () => {
    adapter.native.getNotificationSettings.mockResolvedValue(DENIED_SETTINGS);
    expect(await getResultWithin(0)).toBe(false);
  });

  test('has not sounded in the tray while Sounds is off', async () => {
    setSoundsEnabled(false);
    displayNotification();
    expect(await getResultWithin(0)).toBe(false);
  });

  test('has not sounded when Sounds was turned on after its delivery', async () => {
    setSoundsEnabled(false);
    await scheduleNotification();
    displayNotification();
    setSoundsEnabled(true);
    expect(await getResultWithin(0)).toBe(false);
  });

  test('has sounded in the tray when Sounds was on throughout', async () => {
    await scheduleNotification();
    displayNotification();
    expect(await getResultWithin(0)).toBe(true);
  });
});
