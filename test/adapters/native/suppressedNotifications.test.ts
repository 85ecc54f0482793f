import { loadNotifeeAdapter } from './support/notifee';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);

const ID = 'timer-1';
const DENIED_SETTINGS = { authorizationStatus: 0, android: { alarm: 1 } };

let adapter: ReturnType<typeof loadNotifeeAdapter>;

beforeEach(() => {
  adapter = loadNotifeeAdapter('android');
});

function deliverInBackground() {
  return adapter.emitAndroidBackgroundEvent({
    type: adapter.notifee.EventType.DELIVERED,
    detail: { notification: { id: ID, android: { channelId: 'timer_harp' } } },
  });
}

test('a notification that was shown is not pending', async () => {
  await deliverInBackground();
  expect(await adapter.scheduler.getPendingIds()).toEqual([]);
});

test('a notification delivered to a blocked channel stays pending', async () => {
  adapter.native.isChannelBlocked.mockResolvedValueOnce(true);
  await deliverInBackground();
  expect(await adapter.scheduler.getPendingIds()).toEqual([ID]);
});

describe('a notification delivered while notifications were denied', () => {
  beforeEach(async () => {
    adapter.native.getNotificationSettings.mockResolvedValueOnce(
      DENIED_SETTINGS,
    );
    await deliverInBackground();
  });

  test('stays pending after they are granted', async () => {
    expect(await adapter.scheduler.getPendingIds()).toEqual([ID]);
  });

  test('is not pending once it is cancelled', async () => {
    await adapter.scheduler.cancel(ID);
    expect(await adapter.scheduler.getPendingIds()).toEqual([]);
  });

  test('does not keep the next notification with its id pending', async () => {
    await adapter.scheduler.schedule({
      id: ID,
      timestamp: Date.UTC(2100, 0, 1),
      title: 'Title',
      body: 'Body',
      sound: 'harp',
      channelName: 'Timer: harp',
    });
    await deliverInBackground();
    expect(await adapter.scheduler.getPendingIds()).toEqual([]);
  });
});
