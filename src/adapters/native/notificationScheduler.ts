import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { TimerSound } from '../../domain/types';
import { logError } from '../../utils/logError';
import type {
  AlertPermissions,
  NotificationScheduler,
  TimerNotification,
} from '../notificationScheduler';
import { VIBRATION_PATTERN } from './device';
import { getChannelId, isSoundAllowed } from './notificationChannel';
import { subscribeToPresses } from './notificationPresses';
import {
  clearOutcome,
  hasSounded,
  recordIosMute,
} from './soundedNotifications';

/** iOS reports a swipe only for a notification that has a registered category. */
const IOS_CATEGORY_ID = 'timer';

type AndroidAlert = Pick<
  AndroidChannel,
  'importance' | 'sound' | 'vibrationPattern'
>;

/** Android 8+ reads these from the channel, Android 7 from the notification. */
function getAndroidAlert(sound: TimerSound): AndroidAlert {
  return {
    importance: AndroidImportance.HIGH,
    vibrationPattern: VIBRATION_PATTERN,
    ...(sound !== 'vibrate' && { sound: `timer_${sound}` }),
  };
}

/** iOS vibrates only for a notification that has a sound. */
function getIosSoundFile(sound: TimerSound): string {
  return sound === 'vibrate' ? 'timer_silence.wav' : `timer_${sound}.wav`;
}

function buildNotification(notification: TimerNotification): Notification {
  const { id, title, body, sound, timestamp } = notification;
  return {
    id,
    title,
    body,
    data: { timestamp: String(timestamp) },
    android: {
      ...getAndroidAlert(sound),
      channelId: getChannelId(sound),
      category: AndroidCategory.ALARM,
      // Without this, Android 7 adds the system sound to vibrate-only.
      defaults: [AndroidDefaults.LIGHTS],
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: {
      categoryId: IOS_CATEGORY_ID,
      sound: getIosSoundFile(sound),
      interruptionLevel: 'timeSensitive',
    },
  };
}

function areExactAlarmsAllowed(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function buildTrigger(timestamp: number): Promise<TimestampTrigger> {
  if (Platform.OS === 'ios') {
    // iOS truncates to the second, which would fire early or in the past.
    const wholeSecondTimestamp = Math.ceil(timestamp / 1000) * 1000;
    return { type: TriggerType.TIMESTAMP, timestamp: wholeSecondTimestamp };
  }
  // Without the permission, Notifee drops an exact alarm and does not reject.
  const type = areExactAlarmsAllowed(await notifee.getNotificationSettings())
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } };
}

async function getNotificationPermission(
  settings: NotificationSettings,
  sound: TimerSound,
): Promise<AlertPermissions['notifications']> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return (await isSoundAllowed(settings, getChannelId(sound)))
    ? 'granted'
    : 'denied';
}

/** Notifee's channel and alarm calls do nothing on iOS, and its category calls nothing on Android. */
export const notificationScheduler: NotificationScheduler = {
  async getPermissions(sound) {
    const settings = await notifee.getNotificationSettings();
    return {
      notifications: await getNotificationPermission(settings, sound),
      areExactAlarmsAllowed: areExactAlarmsAllowed(settings),
    };
  },
  async requestPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },
  async schedule(notification) {
    await clearOutcome(notification.id);
    await notifee.setNotificationCategories([{ id: IOS_CATEGORY_ID }]);
    await notifee.createChannel({
      ...getAndroidAlert(notification.sound),
      id: getChannelId(notification.sound),
      name: notification.channelName,
    });
    await notifee.createTriggerNotification(
      buildNotification(notification),
      await buildTrigger(notification.timestamp),
    );
    await recordIosMute(notification.id).catch((error: unknown) =>
      logError('recordIosMute', error),
    );
  },
  async cancel(id) {
    await notifee.cancelNotification(id);
    await clearOutcome(id);
  },
  getPendingIds: () => notifee.getTriggerNotificationIds(),
  async getDisplayedIds() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ id }) => id ?? []);
  },
  hasSounded,
  subscribeToPresses,
  openNotificationSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
