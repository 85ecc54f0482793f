import type { WaitTimer } from '../../domain/types';
import {
  correctClockChange,
  finishTimer,
  getNotificationId,
  getNotificationTime,
  isDue,
  isRunning,
} from '../../domain/waitTimer';
import type { CoreServices } from '../coreServices';
import { readNotificationContent } from './notificationContent';
import type { NotificationRegistry } from './notificationRegistry';
import type { TimerStorage } from './timerStorage';

interface ReconcilerDependencies {
  notifications: NotificationRegistry;
  storage: TimerStorage;
  publishTimers(timers: WaitTimer[]): void;
  /** Receives each timer once, as it finishes. */
  onFinish(timers: WaitTimer[]): void;
}

/**
 * Returns the one function that finishes timers and derives the notifications
 * from them. The caller runs it one call at a time.
 */
export function createTimerReconciler(
  { adapters: { appLifecycle, clock }, database }: CoreServices,
  { notifications, storage, publishTimers, onFinish }: ReconcilerDependencies,
): () => Promise<void> {
  function isForeground(): boolean {
    return appLifecycle.getState() === 'foreground';
  }

  function advanceTimer(timer: WaitTimer): WaitTimer {
    // In the background the sound is left to the notification.
    return isForeground() && isDue(timer, clock.getTime())
      ? finishTimer(timer)
      : correctClockChange(timer, clock.getTime());
  }

  /** A running timer gets a null `notificationId` while scheduling fails. */
  async function scheduleNotification(timer: WaitTimer): Promise<WaitTimer> {
    if (!isRunning(timer) || isDue(timer, clock.getTime())) {
      return timer;
    }
    const id = getNotificationId(timer.boardId);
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
    const timers = storedTimers.map(advanceTimer);
    stageChanges(storedTimers, timers);
    const finishedTimers = timers.filter(
      timer => timer.state === 'finished' && !storedTimers.includes(timer),
    );
    if (finishedTimers.length > 0) {
      onFinish(finishedTimers);
    }

    await cancelUnusedNotifications(timers);
    stageChanges(timers, await Promise.all(timers.map(scheduleNotification)));
  };
}
