import { useCallback, useRef } from 'react';
import { useServices } from './useServices';

const COOLDOWN_MS = 500;

/**
 * Returns a function that runs `action` unless the previous call was less than
 * half a second ago, because the next card moves under the child's finger.
 */
export function useTapGuard(): (action: () => void) => void {
  const { clock } = useServices().adapters;
  const lastActionAt = useRef(-Infinity);
  return useCallback(
    action => {
      const now = clock.getTime();
      // The absolute value keeps a clock that was set back from blocking taps.
      if (Math.abs(now - lastActionAt.current) >= COOLDOWN_MS) {
        lastActionAt.current = now;
        action();
      }
    },
    [clock],
  );
}
