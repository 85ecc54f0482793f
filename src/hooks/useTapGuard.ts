import { useCallback, useEffect } from 'react';
import { useTapCooldown } from './useTapCooldown';

const COOLDOWN_MS = 500;

/**
 * Returns a function that runs `action` unless the previous call, run or
 * ignored, was less than half a second ago. The next card moves under the
 * child's finger, so a burst of taps of any length must count as one. With
 * `isActiveOnMount`, mounting counts as a call.
 */
export function useTapGuard({ isActiveOnMount = false } = {}): (
  action: () => void,
) => void {
  const { guardTap, startCooldown } = useTapCooldown(COOLDOWN_MS);
  useEffect(() => {
    if (isActiveOnMount) {
      startCooldown();
    }
  }, [isActiveOnMount, startCooldown]);
  return useCallback(
    action => {
      guardTap(action);
      startCooldown();
    },
    [guardTap, startCooldown],
  );
}
