import { useMemo } from 'react';
import { useServices } from './useServices';

interface TapCooldown {
  startCooldown(): void;
  /** Runs `action` unless a cooldown is in progress. */
  guardTap(action: () => void): void;
}

/** For controls that appear under a finger that is already on its way. */
export function useTapCooldown(durationMs: number): TapCooldown {
  const { clock } = useServices().adapters;
  return useMemo(() => {
    let startedAt = -Infinity;
    return {
      startCooldown() {
        startedAt = clock.getTime();
      },
      guardTap(action) {
        // The absolute value keeps a clock that was set back from blocking taps.
        if (Math.abs(clock.getTime() - startedAt) >= durationMs) {
          action();
        }
      },
    };
  }, [clock, durationMs]);
}
