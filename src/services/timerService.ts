import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isStepFinished } from '../domain/schedule';
import type { Unsubscribe, WaitTimer } from '../domain/types';
import {
  createIdleTimer,
  extendTimer,
  getNotificationId,
  pauseTimer,
  startTimer,
  type TimerTarget,
} from '../domain/waitTimer';
import { logError, runDetached } from '../utils/logError';
import type { CaptureService } from './captureService';
import type { CoreServices } from './coreServices';
import {
  type AlertPermissionService,
  createAlertPermissionService,
} from './timer/alertPermissionService';
import { createNotificationRegistry } from './timer/notificationRegistry';
import {
  createTimerAlertService,
  type TimerAlertService,
} from './timer/timerAlertService';
import { createTimerReconciler } from './timer/timerReconciler';
import { createTimerStorage, type TimerTransition } from './timer/timerStorage';
import { watchTimers } from './timer/timerWatcher';

interface TimerSnapshot {
  timers: readonly WaitTimer[];
}

/** An action that rejects has changed neither the timer nor its notification. */
export interface TimerService {
  alerts: TimerAlertService;
  permissions: AlertPermissionService;
  /** The timers as of the last `reconcile`. */
  store: StoreApi<TimerSnapshot>;
  /** Reconciles now, on each lifecycle change and whenever a timer needs it. */
  startMonitoring(): Unsubscribe;
  /**
   * Brings notifications and subscribers in line with the stored timers. Call
   * it after a commit that deleted a timer row. Never rejects.
   */
  reconcile(): Promise<void>;
  /** Also resumes a paused timer. Has no effect on a running one. */
  startTimer(target: TimerTarget): Promise<void>;
  pauseTimer(boardId: string): Promise<void>;
  extendTimer(boardId: string): Promise<void>;
  cancelTimer(boardId: string): Promise<void>;
  chooseItem(boardId: string, chosenItemId: string): Promise<void>;
  /** Returns a finished timer to idle, even when storage is full. Never rejects. */
  dismissFinish(boardId: string): Promise<void>;
}

export function createTimerService(
  core: CoreServices,
  capture: CaptureService,
): TimerService {
  const { appLifecycle, clock, notificationScheduler } = core.adapters;
  const mutex = new Mutex();
  const store = createStore<TimerSnapshot>(() => ({ timers: [] }));
  const permissions = createAlertPermissionService(core);
  const alerts = createTimerAlertService(core, capture, permissions);
  const notifications = createNotificationRegistry(notificationScheduler);
  const storage = createTimerStorage(core.database);
  const reconcileTimers = createTimerReconciler(core, {
    notifications,
    storage,
    publishTimers: timers => store.setState({ timers }),
    onFinish: timers => runDetached('completeFinish', completeFinish(timers)),
  });
  let pendingSoundCount = 0;

  function getTimers(): readonly WaitTimer[] {
    return store.getState().timers;
  }

  function reconcile(): Promise<void> {
    return mutex
      .runExclusive(async () => {
        await reconcileTimers();
        // A finish is stored after its sound, so that a killed process sounds at its next launch.
        if (pendingSoundCount === 0) {
          await storage.flushStagedTimers();
        }
      })
      .catch((error: unknown) => logError('reconcileTimers', error));
  }

  /** Plays the sound of those `finishedTimers` whose notification has not. */
  async function ensureSound(finishedTimers: WaitTimer[]): Promise<void> {
    // Outside the mutex, because iOS can take seconds to answer.
    const silentTimers = await alerts.findSilentTimers(finishedTimers);
    await mutex.runExclusive(async () => {
      // An action may have dismissed or replaced a timer since.
      const timers = (await storage.listTimers()).filter(
        timer =>
          timer.state === 'finished' &&
          silentTimers.some(({ boardId }) => boardId === timer.boardId),
      );
      for (const timer of timers) {
        // A late alarm must not sound as well.
        await notifications.cancel(getNotificationId(timer.boardId));
        storage.stageTimer({ ...timer, notificationId: null });
      }
      if (timers.length > 0) {
        await alerts.playFinishAlert(timers);
      }
    });
  }

  async function completeFinish(finishedTimers: WaitTimer[]): Promise<void> {
    pendingSoundCount += 1;
    try {
      await ensureSound(finishedTimers);
    } finally {
      pendingSoundCount -= 1;
    }
    await reconcile();
  }

  async function changeTimer(
    boardId: string,
    transition: TimerTransition,
  ): Promise<void> {
    await mutex.runExclusive(() => storage.writeTimer(boardId, transition));
    await reconcile();
  }

  return {
    alerts,
    permissions,
    store,
    reconcile,

    startMonitoring() {
      const stopWatching = watchTimers(core.adapters, {
        getTimers,
        subscribeToTimers: store.subscribe,
        reconcile,
      });
      const unsubscribe = appLifecycle.subscribe(() => {
        // The exact-alarm permission or the time zone may have changed. iOS
        // stores a notification's time as a local time.
        notifications.invalidate();
        reconcile();
      });
      reconcile();
      return () => {
        stopWatching();
        unsubscribe();
      };
    },

    async startTimer(target) {
      // The dialog can stay open for long, so `endsAt` is computed after it.
      await permissions.requestPermission();
      await changeTimer(target.boardId, async (timer, { items }) => {
        const boardItems = await items.listByBoard(target.boardId);
        const step = boardItems.find(({ id }) => id === target.stepItemId);
        return step && isStepFinished(step)
          ? timer
          : startTimer(timer, target, clock.getTime());
      });
    },

    pauseTimer: boardId =>
      changeTimer(boardId, timer => pauseTimer(timer, clock.getTime())),

    extendTimer: boardId =>
      changeTimer(boardId, timer => extendTimer(timer, clock.getTime())),

    cancelTimer: boardId =>
      changeTimer(boardId, () => createIdleTimer(boardId)),

    chooseItem: (boardId, chosenItemId) =>
      changeTimer(boardId, timer => ({ ...timer, chosenItemId })),

    async dismissFinish(boardId) {
      await mutex.runExclusive(() => {
        // Inside the mutex, because the finish shows before its sound starts.
        alerts.stopFinishAlert(boardId);
        const timer = getTimers().find(other => other.boardId === boardId);
        if (timer?.state === 'finished') {
          // The step stays current until the child finishes it.
          const { stepItemId } = timer;
          storage.stageTimer({ ...createIdleTimer(boardId), stepItemId });
        }
      });
      await reconcile();
    },
  };
}
