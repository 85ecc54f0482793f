import type { WaitTimer } from '../../domain/types';
import {
  correctClockChange,
  finishTimer,
  getNotificationTime,
  isDue,
  isRunning,
} from '../../domain/waitTimer';
import type { CoreServices } from '../coreServices';
import { readNotificationContent } from './notificationContent';
import type { NotificationRegistry } from './notificationRegistry';
import type { TimerAlertService } from './timerAlertService';
import type { TimerStorage } from './timerStorage';

interface ReconcilerDependencies {
  alerts: TimerAlertService;
  notifications: NotificationRegistry;
  storage: TimerStorage;
  publishTimers(timers: WaitTimer[]): void;
}

/**
 * Returns the one function that finishes timers, plays their sound and derives
 * the notifications from them. The caller runs it one call at a time.
 */
export function createTimerReconciler(
  { adapters: { appLifecycle, clock }, database }: CoreServices,
  { alerts, notifications, storage, publishTimers }: ReconcilerDependencies,
): () => Promise<void> {
  function isForeground(): boolean {
    return appLifecycle.getState() === 'foreground';
  }

  /** A finished timer keeps its `notificationId` only if that notification sounded. */
  async function finishDueTimers(timers: WaitTimer[]): Promise<WaitTimer[]> {
    // In the background the sound is left to the notification.
    const dueTimers = isForeground()
      ? timers.filter(timer => isDue(timer, clock.getTime()))
      : [];
    if (dueTimers.length === 0) {
      return [];
    }
    const soundedIds = await alerts.findSoundedIds(dueTimers);
    return dueTimers.map(timer => ({
      ...finishTimer(timer),
      notificationId:
        soundedIds.find(id => id === timer.notificationId) ?? null,
    }));
  }

  /** A running timer gets a null `notificationId` while scheduling fails. */
  async function scheduleNotification(timer: WaitTimer): Promise<WaitTimer> {
    if (!isRunning(timer) || isDue(timer, clock.getTime())) {
      return timer;
    }
    const id = await alerts.chooseNotificationId(timer);
    const content = await database.read(repositories =>
      readNotificationContent(repositories, timer),
    );
    const isScheduled = await notifications.ensureScheduled({
      ...content,
      id,
      timestamp: getNotificationTime(timer, clock.getTime(), isForeground()),
    });
    const notificationId = isScheduled ? id : null;
    return notificationId === timer.notificationId
      ? timer
      : { ...timer, notificationId };
  }

  function cancelUnusedNotifications(timers: WaitTimer[]): Promise<void> {
    return notifications.cancelOthers(
      new Set(timers.flatMap(({ notificationId }) => notificationId ?? [])),
    );
  }

  function stageChanges(previous: WaitTimer[], timers: WaitTimer[]): void {
    timers
      .filter(timer => !previous.includes(timer))
      .forEach(storage.stageTimer);
    publishTimers(timers);
  }

  return async function reconcileTimers() {
    const storedTimers = await storage.listTimers();
    const finishedTimers = await finishDueTimers(storedTimers);
    const timers = storedTimers.map(
      timer =>
        finishedTimers.find(({ boardId }) => boardId === timer.boardId) ??
        correctClockChange(timer, clock.getTime()),
    );
    stageChanges(storedTimers, timers);

    await cancelUnusedNotifications(timers);
    const silentTimers = finishedTimers.filter(
      ({ notificationId }) => notificationId === null,
    );
    if (silentTimers.length > 0) {
      await alerts.playFinishAlert(silentTimers);
    }

    const scheduledTimers = await Promise.all(timers.map(scheduleNotification));
    stageChanges(timers, scheduledTimers);
    if (scheduledTimers.some(timer => !timers.includes(timer))) {
      // A changed `notificationId` leaves the previous id scheduled.
      await cancelUnusedNotifications(scheduledTimers);
    }
    await storage.flushStagedTimers();
  };
}
