import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { WaitTimer } from '../domain/types';
import {
  createIdleTimer,
  getRemainingMs,
  isRunning,
} from '../domain/waitTimer';
import { useServices } from './useServices';

const SECOND_MS = 1000;

/**
 * The board's timer; an idle one if it has none. With `stepItemId`, another
 * step's timer counts as none. It does not change as time passes.
 */
export function useTimer(
  boardId: string,
  stepItemId?: string | null,
): WaitTimer {
  return useStore(
    useServices().timers.store,
    useShallow(
      ({ timers }) =>
        timers.find(
          timer =>
            timer.boardId === boardId &&
            (stepItemId === undefined || timer.stepItemId === stepItemId),
        ) ?? createIdleTimer(boardId),
    ),
  );
}

/** Rounded up. Re-renders the caller every second, so call it in a leaf component. */
export function useRemainingSeconds(timer: WaitTimer): number {
  const { appLifecycle, clock } = useServices().adapters;

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function tick(): void {
        clearTimeout(timeout);
        onTick();
        if (isRunning(timer) && appLifecycle.getState() === 'foreground') {
          const remainingMs = getRemainingMs(timer, clock.getTime());
          timeout = setTimeout(tick, remainingMs % SECOND_MS || SECOND_MS);
        }
      }
      tick();
      const unsubscribe = appLifecycle.subscribe(tick);
      return () => {
        unsubscribe();
        clearTimeout(timeout);
      };
    },
    [appLifecycle, clock, timer],
  );

  return useSyncExternalStore(subscribe, () =>
    Math.ceil(getRemainingMs(timer, clock.getTime()) / SECOND_MS),
  );
}
