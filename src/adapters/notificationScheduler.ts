import type { TimerSound, Unsubscribe } from '../domain/types';

export interface TimerNotification {
  /** Scheduling an existing id replaces that notification. */
  id: string;
  timestamp: number;
  title: string;
  body: string;
  sound: TimerSound;
  /** The name that Android's settings show for the sound's channel. */
  channelName: string;
}

export interface AlertPermissions {
  /** `undetermined` is iOS before the first request. */
  notifications: 'granted' | 'denied' | 'undetermined';
  areExactAlarmsAllowed: boolean;
}

export interface NotificationScheduler {
  /** Shows no dialog. Notifications that are muted for `sound` count as `denied`. */
  getPermissions(sound: TimerSound): Promise<AlertPermissions>;
  /** Shows the system dialog if the user has not answered it yet. */
  requestPermission(): Promise<void>;
  /**
   * Uses an inexact alarm when exact alarms are denied. Rejects when
   * `notification.timestamp` is not in the future.
   */
  schedule(notification: TimerNotification): Promise<void>;
  /** Removes the pending and the displayed notification with this id. */
  cancel(id: string): Promise<void>;
  /** Ids that are scheduled and have not fired. */
  getPendingIds(): Promise<string[]>;
  /** Ids that have fired and are still in the notification tray. */
  getDisplayedIds(): Promise<string[]>;
  /**
   * Whether `id` is known to have sounded since it was last scheduled. For an
   * id that is not pending, iOS can take a few seconds to answer.
   */
  hasSounded(id: string): Promise<boolean>;
  /** Also reports, once, the press that launched the app. */
  subscribeToPresses(listener: (id: string) => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}
