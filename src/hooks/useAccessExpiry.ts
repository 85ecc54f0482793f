import { useEffect, useEffectEvent } from 'react';
import { hasIdleTimeoutElapsed, IDLE_TIMEOUT_MS } from '../domain/lockPolicy';
import { useActivityStore } from '../store/activityStore';
import { useServices } from './useServices';

/**
 * While `isActive`, calls `listener` when the app goes to the background or has
 * been idle for `IDLE_TIMEOUT_MS`.
 */
export function useAccessExpiry(isActive: boolean, listener: () => void): void {
  const { adapters, systemUi } = useServices();
  const onExpire = useEffectEvent(listener);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const { appLifecycle, clock } = adapters;
    let lastActivityAt = clock.getTime();
    let timeout = setTimeout(() => onExpire(), IDLE_TIMEOUT_MS);

    // JS timers stop in the background, so the timestamps decide as well.
    function isIdle(): boolean {
      return hasIdleTimeoutElapsed(lastActivityAt, clock.getTime());
    }

    // The exemption is decided when the app leaves: Android may resolve a
    // picker's call before or after it reports the return to the foreground.
    function checkLifecycle(): void {
      const isExempt =
        appLifecycle.isPausedBySystemUi() && systemUi.isSystemUiOpen();
      const hasLeftApp = appLifecycle.getState() === 'background' && !isExempt;
      if (hasLeftApp || isIdle()) {
        onExpire();
      }
    }

    function extendAccess(): void {
      if (isIdle()) {
        onExpire();
        return;
      }
      lastActivityAt = clock.getTime();
      clearTimeout(timeout);
      timeout = setTimeout(() => onExpire(), IDLE_TIMEOUT_MS);
    }

    // The app may have left while the code was being checked.
    checkLifecycle();
    const unsubscribeLifecycle = appLifecycle.subscribe(checkLifecycle);
    const unsubscribeActivity = useActivityStore.subscribe(
      (state, previous) => {
        if (state.activityCount !== previous.activityCount) {
          extendAccess();
        }
      },
    );
    return () => {
      clearTimeout(timeout);
      unsubscribeLifecycle();
      unsubscribeActivity();
    };
  }, [isActive, adapters, systemUi]);
}
