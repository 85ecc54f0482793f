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
  /** Pending since an earlier process, and not scheduled or cancelled by this one. */
  const inheritedIds = new Set<string>();
  let hasReadSystemIds = false;

  async function cancelNotification(id: string): Promise<void> {
    scheduled.delete(id);
    inheritedIds.delete(id);
    try {
      await scheduler.cancel(id);
      knownIds.delete(id);
    } catch (error) {
      logError('NotificationScheduler.cancel', error);
    }
  }

  async function readSystemIds(): Promise<void> {
    try {
      const pendingIds = await scheduler.getPendingIds();
      const displayedIds = await scheduler.getDisplayedIds();
      [...pendingIds, ...displayedIds]
        .filter(isTimerNotificationId)
        .forEach(id => knownIds.add(id));
      pendingIds
        .filter(id => !scheduled.has(id))
        .forEach(id => inheritedIds.add(id));
      hasReadSystemIds = true;
    } catch (error) {
      logError('readSystemIds', error);
    }
  }

  return {
    async ensureScheduled(notification) {
      const { id, timestamp } = notification;
      if (inheritedIds.delete(id)) {
        // The earlier process derived its notification from the same stored timer.
        scheduled.set(id, notification);
        staleIds.add(id);
      }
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
      if (!hasReadSystemIds) {
        await readSystemIds();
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
