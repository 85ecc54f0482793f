import { useCallback, useRef } from 'react';
import { useServices } from './useServices';

const COOLDOWN_MS = 500;

/**
 * Returns a function that runs `action` unless the previous call, run or
 * ignored, was less than half a second ago. The next card moves under the
 * child's finger, so a burst of taps of any length must count as one.
 */
export function useTapGuard(): (action: () => void) => void {
  const { clock } = useServices().adapters;
  const lastTapAt = useRef(-Infinity);
  return useCallback(
    action => {
      const now = clock.getTime();
      // The absolute value keeps a clock that was set back from blocking taps.
      const isNewTap = Math.abs(now - lastTapAt.current) >= COOLDOWN_MS;
      lastTapAt.current = now;
      if (isNewTap) {
        action();
      }
    },
    [clock],
  );
}
