import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { WaitTimer } from '../domain/types';
import {
  createIdleTimer,
  findChosenItemId,
  getRemainingMs,
  isRunning,
} from '../domain/waitTimer';
import { useServices } from './useServices';

const SECOND_MS = 1000;

/**
 * The board's timer; an idle one if it has none. With `stepItemId`, another
 * step's timer counts as none. It does not change as time passes, and it
 * leaves out the child's choice, so that picking one does not render the ring.
 */
export function useTimer(
  boardId: string,
  stepItemId?: string | null,
): WaitTimer {
  return useStore(
    useServices().timers.store,
    useShallow(({ timers }) => {
      const timer = timers.find(
        candidate =>
          candidate.boardId === boardId &&
          (stepItemId === undefined || candidate.stepItemId === stepItemId),
      );
      return timer
        ? { ...timer, chosenItemId: null }
        : createIdleTimer(boardId);
    }),
  );
}

export function useChosenItemId(boardId: string): string | null {
  return useStore(useServices().timers.store, ({ timers }) =>
    findChosenItemId(timers, boardId),
  );
}

/** The step whose timer is running or paused, or has reached zero. */
export function useTimedStepId(boardId: string): string | null {
  return useStore(
    useServices().timers.store,
    ({ timers }) =>
      timers.find(timer => timer.boardId === boardId)?.stepItemId ?? null,
  );
}

/** Rounded up. Re-renders the caller every second while `isVisible`, so call it in a leaf component. */
export function useRemainingSeconds(
  timer: WaitTimer,
  isVisible = true,
): number {
  const { appLifecycle, clock } = useServices().adapters;

  const subscribe = useCallback(
    (onTick: () => void) => {
      if (!isVisible || !isRunning(timer)) {
        return () => undefined;
      }
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function tick(): void {
        clearTimeout(timeout);
        onTick();
        if (appLifecycle.getState() === 'foreground') {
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
    [appLifecycle, clock, isVisible, timer],
  );

  return useSyncExternalStore(subscribe, () =>
    Math.ceil(getRemainingMs(timer, clock.getTime()) / SECOND_MS),
  );
}
