import { useCallback, useLayoutEffect, useRef } from 'react';
import { isLockEnabled } from '../domain/lockPolicy';
import {
  type PasscodeRequest,
  requestPasscode,
  useLockStore,
} from '../store/lockStore';
import { useSettings } from './queries/settingsQueries';

type RunGuardedAction = (action: () => void) => void;

export function useIsLocked(): boolean {
  const settings = useSettings();
  return useLockStore(({ override }) =>
    override === null ? isLockEnabled(settings) : override === 'locked',
  );
}

function useGuardedAction(scope: PasscodeRequest['scope']): RunGuardedAction {
  const isLocked = useIsLocked();
  const isLockedRef = useRef(isLocked);
  useLayoutEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);
  return useCallback(
    action => {
      if (isLockedRef.current) {
        requestPasscode({ scope, onAuthorized: action });
      } else {
        action();
      }
    },
    [scope],
  );
}

/** Runs `action` at once when unlocked. Otherwise asks for the code, runs it and stays locked. */
export function useAdultAction(): RunGuardedAction {
  return useGuardedAction('action');
}

/** Runs `action` at once when unlocked. Otherwise asks for the code, unlocks and runs it. */
export function useRunAfterUnlock(): RunGuardedAction {
  return useGuardedAction('session');
}
