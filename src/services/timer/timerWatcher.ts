import type { Adapters } from '../../adapters';
import type { Unsubscribe, WaitTimer } from '../../domain/types';
import {
  correctClockChange,
  FOREGROUND_ALERT_LEAD_MS,
  isRunning,
  type RunningTimer,
} from '../../domain/waitTimer';

/** A timeout does not follow the device clock, so the clock is read this often. */
const CLOCK_POLL_MS = 1000;
const DUE_RETRY_MS = 100;

interface WatcherOptions {
  getTimers(): readonly WaitTimer[];
  subscribeToTimers(listener: () => void): Unsubscribe;
  reconcile(): Promise<void>;
}

function getCheckDelayMs({ endsAt }: RunningTimer, now: number): number {
  const remainingMs = endsAt - now;
  if (remainingMs > FOREGROUND_ALERT_LEAD_MS) {
    return Math.min(remainingMs - FOREGROUND_ALERT_LEAD_MS, CLOCK_POLL_MS);
  }
  return remainingMs > 0 ? Math.min(remainingMs, CLOCK_POLL_MS) : DUE_RETRY_MS;
}

function needsReconciling(timer: RunningTimer, now: number): boolean {
  return (
    timer.endsAt - now <= FOREGROUND_ALERT_LEAD_MS ||
    correctClockChange(timer, now) !== timer
  );
}

/**
 * In the foreground, calls `reconcile` `FOREGROUND_ALERT_LEAD_MS` before zero,
 * at zero and after a clock change.
 */
export function watchTimers(
  { appLifecycle, clock }: Adapters,
  { getTimers, subscribeToTimers, reconcile }: WatcherOptions,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(): void {
    clearTimeout(timeout);
    const delaysMs = getTimers()
      .filter(isRunning)
      .map(timer => getCheckDelayMs(timer, clock.getTime()));
    if (delaysMs.length > 0 && appLifecycle.getState() === 'foreground') {
      timeout = setTimeout(checkTimers, Math.min(...delaysMs));
    }
  }

  function checkTimers(): void {
    const runningTimers = getTimers().filter(isRunning);
    scheduleCheck();
    if (runningTimers.some(timer => needsReconciling(timer, clock.getTime()))) {
      reconcile();
    }
  }

  const unsubscribe = subscribeToTimers(scheduleCheck);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
