import { shallow } from 'zustand/vanilla/shallow';
import type {
  NotificationScheduler,
  TimerNotification,
} from '../../adapters/notificationScheduler';
import {
  FALLBACK_DELAY_MS,
  isTimerNotificationId,
} from '../../domain/waitTimer';
import { logError } from '../../utils/logError';

/**
 * Remembers what the system was given, so that an unchanged notification costs
 * no native call. No method rejects; the next call retries a failed one.
 */
export interface NotificationRegistry {
  /** False when the system has no notification for about that time. */
  ensureScheduled(notification: TimerNotification): Promise<boolean>;
  cancel(id: string): Promise<void>;
  /** Cancels every timer notification, pending or displayed, but `retainedIds`. */
  cancelOthers(retainedIds: ReadonlySet<string>): Promise<void>;
  /** Makes the next `ensureScheduled` of each id call the system again. */
  invalidate(): void;
}

export function createNotificationRegistry(
  scheduler: NotificationScheduler,
): NotificationRegistry {
  const scheduled = new Map<string, TimerNotification>();
  const staleIds = new Set<string>();
  /** Also holds the ids that an earlier process left with the system. */
  const knownIds = new Set<string>();
  let hasReadPendingIds = false;

  async function cancelNotification(id: string): Promise<void> {
    scheduled.delete(id);
    try {
      await scheduler.cancel(id);
      knownIds.delete(id);
    } catch (error) {
      logError('NotificationScheduler.cancel', error);
    }
  }

  async function readPendingIds(): Promise<void> {
    try {
      const pendingIds = await scheduler.getPendingIds();
      pendingIds.filter(isTimerNotificationId).forEach(id => knownIds.add(id));
      hasReadPendingIds = true;
    } catch (error) {
      logError('NotificationScheduler.getPendingIds', error);
    }
  }

  return {
    async ensureScheduled(notification) {
      const { id, timestamp } = notification;
      const previous = scheduled.get(id);
      if (!staleIds.has(id) && shallow(previous, notification)) {
        return true;
      }
      try {
        await scheduler.schedule(notification);
        scheduled.set(id, notification);
        staleIds.delete(id);
        knownIds.add(id);
        return true;
      } catch (error) {
        logError('NotificationScheduler.schedule', error);
      }
      const isPreviousUsable =
        previous !== undefined &&
        Math.abs(previous.timestamp - timestamp) <= FALLBACK_DELAY_MS;
      if (!isPreviousUsable) {
        await cancelNotification(id);
      }
      return isPreviousUsable;
    },

    cancel: cancelNotification,

    async cancelOthers(retainedIds) {
      if (!hasReadPendingIds) {
        await readPendingIds();
      }
      retainedIds.forEach(id => knownIds.add(id));
      for (const id of knownIds) {
        if (!retainedIds.has(id)) {
          await cancelNotification(id);
        }
      }
    },

    invalidate() {
      scheduled.forEach(({ id }) => staleIds.add(id));
    },
  };
}
