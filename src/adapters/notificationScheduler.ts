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
  /** Shows no dialog. With `sound`, a blocked channel counts as `denied`. */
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
  /** Ids that are scheduled and have not fired, or that Android is known to have suppressed. */
  getPendingIds(): Promise<string[]>;
  /** Ids that are in the tray, or were pressed since they were last scheduled. */
  getShownIds(): Promise<string[]>;
  /** Also reports, once, the press that launched the app. */
  subscribeToPresses(listener: (id: string) => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}
