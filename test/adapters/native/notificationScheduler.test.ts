import { loadNotifeeAdapter } from './support/notifee';
import { flushPromises } from './support/platform';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-localize', () => ({}));
jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);

const { AlarmType, AndroidImportance, EventType } =
  loadNotifeeAdapter('android').notifee;

const NOTIFICATION = {
  id: 'board-1',
  timestamp: Date.UTC(2100, 0, 1) + 250,
  title: "Time's up",
  body: 'Waiting is finished.',
  sound: 'harp',
  channelName: 'Timer: harp',
};

async function schedule(os: 'android' | 'ios', fields = {}) {
  const { native, scheduler } = loadNotifeeAdapter(os);
  await scheduler.schedule({ ...NOTIFICATION, ...fields });
  const [notification, trigger] =
    native.createTriggerNotification.mock.calls[0];
  return {
    notification,
    trigger,
    categories: native.setNotificationCategories.mock.calls[0]?.[0],
    channel: native.createChannel.mock.calls[0]?.[0],
  };
}

function createPress(timestamp = '1000') {
  return {
    type: EventType.PRESS,
    detail: { notification: { id: 'board-1', data: { timestamp } } },
  };
}

describe('scheduling', () => {
  test('uses an alarm clock on Android', async () => {
    const { trigger } = await schedule('android');
    expect(trigger).toMatchObject({
      timestamp: NOTIFICATION.timestamp,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  test('uses an inexact alarm when exact alarms are denied', async () => {
    const { native, scheduler } = loadNotifeeAdapter('android');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      android: { alarm: 0 },
    });
    await scheduler.schedule(NOTIFICATION);
    expect(
      native.createTriggerNotification.mock.calls[0][1].alarmManager,
    ).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test("posts to the sound's own high-importance channel", async () => {
    const { channel, notification } = await schedule('android');
    expect(channel).toMatchObject({
      id: notification.android.channelId,
      name: 'Timer: harp',
      sound: 'timer_harp',
      importance: 4,
    });
  });

  test('gives vibrate-only a channel with vibration and no sound', async () => {
    const { channel } = await schedule('android', { sound: 'vibrate' });
    expect(channel.vibration).toBe(true);
    expect(channel).not.toHaveProperty('sound');
  });

  test('makes a press open the app on Android', async () => {
    const { notification } = await schedule('android');
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test.each([
    ['harp', 'timer_harp.wav'],
    ['vibrate', 'timer_silence.wav'],
  ])('plays %s on iOS as %s', async (sound, expectedFile) => {
    const { notification } = await schedule('ios', { sound });
    expect(notification.ios.sound).toBe(expectedFile);
  });

  test('registers the iOS category, so that a swipe is reported', async () => {
    const { categories, notification } = await schedule('ios');
    expect(categories).toMatchObject([{ id: notification.ios.categoryId }]);
  });

  test('rounds up to the second on iOS, so that it never fires early', async () => {
    const { trigger } = await schedule('ios');
    expect(trigger.timestamp).toBe(Date.UTC(2100, 0, 1) + 1000);
  });

  test.each(['android', 'ios'] as const)(
    'rejects a past timestamp on %s',
    async os => {
      await expect(schedule(os, { timestamp: 1000 })).rejects.toThrow('future');
    },
  );
});

test('lists the ids in the notification tray', async () => {
  const { native, scheduler } = loadNotifeeAdapter('android');
  native.getDisplayedNotifications.mockResolvedValue([{ id: 'board-1' }, {}]);
  expect(await scheduler.getDisplayedIds()).toEqual(['board-1']);
});

describe('permissions', () => {
  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
  ])(
    'reports the iOS status %i as %s',
    async (authorizationStatus, notifications) => {
      const { native, scheduler } = loadNotifeeAdapter('ios');
      native.getNotificationSettings.mockResolvedValue({
        authorizationStatus,
        ios: {},
      });
      expect(await scheduler.getPermissions('harp')).toEqual({
        notifications,
        areExactAlarmsAllowed: true,
      });
    },
  );

  test.each([
    ['blocked', AndroidImportance.NONE],
    ['muted', AndroidImportance.LOW],
  ])('reports a %s Android channel as denied', async (_name, importance) => {
    const { native, scheduler } = loadNotifeeAdapter('android');
    native.getChannel.mockImplementation(async id =>
      id === 'timer_harp' ? { importance, soundURI: 'harp' } : null,
    );
    expect((await scheduler.getPermissions('harp')).notifications).toBe(
      'denied',
    );
  });

  test.each([
    ['harp', 'denied'],
    ['vibrate', 'granted'],
  ])('reports a %s channel with no sound as %s', async (sound, expected) => {
    const { native, scheduler } = loadNotifeeAdapter('android');
    native.getChannel.mockResolvedValue({ importance: AndroidImportance.HIGH });
    expect((await scheduler.getPermissions(sound)).notifications).toBe(
      expected,
    );
  });

  test('reports iOS notifications with Sounds off as denied', async () => {
    const { native, scheduler } = loadNotifeeAdapter('ios');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      ios: { sound: 0 },
    });
    expect((await scheduler.getPermissions('harp')).notifications).toBe(
      'denied',
    );
  });

  test('reports denied exact alarms', async () => {
    const { native, scheduler } = loadNotifeeAdapter('android');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      android: { alarm: 0 },
    });
    expect((await scheduler.getPermissions('harp')).areExactAlarmsAllowed).toBe(
      false,
    );
  });
});

describe('presses', () => {
  let adapter: ReturnType<typeof loadNotifeeAdapter>;
  let listener: jest.Mock;

  beforeEach(() => {
    adapter = loadNotifeeAdapter('android');
    listener = jest.fn();
  });

  test('reports the press that launched the app', async () => {
    adapter.native.getInitialNotification.mockResolvedValue(
      createPress().detail,
    );
    adapter.scheduler.subscribeToPresses(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([['board-1']]);
  });

  test('holds a background press until the app subscribes', async () => {
    await adapter.emitAndroidBackgroundEvent(createPress());
    adapter.scheduler.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([['board-1']]);
  });

  test('reports once a press that is both an event and the initial notification', async () => {
    adapter.native.getInitialNotification.mockResolvedValue(
      createPress().detail,
    );
    adapter.scheduler.subscribeToPresses(listener);
    adapter.emitForegroundEvent(createPress());
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press for the next wait of the same board', async () => {
    adapter.scheduler.subscribeToPresses(listener);
    adapter.emitForegroundEvent(createPress('1000'));
    await flushPromises();
    adapter.emitForegroundEvent(createPress('2000'));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a delivery', () => {
    adapter.scheduler.subscribeToPresses(listener);
    adapter.emitForegroundEvent({
      ...createPress(),
      type: EventType.DELIVERED,
    });
    expect(listener).not.toHaveBeenCalled();
  });
});
