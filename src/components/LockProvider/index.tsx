import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useLayoutEffect,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { isLockEnabled } from '../../domain/lockPolicy';
import { useSettings } from '../../hooks/queries/settingsQueries';
import { useAccessExpiry } from '../../hooks/useAccessExpiry';
import { useIsLocked } from '../../hooks/useLock';
import { recordActivity } from '../../store/activityStore';
import { dismissConfirmation } from '../../store/confirmationStore';
import {
  dismissPasscodeRequest,
  grantPasscodeRequest,
  revokeAccess,
  unlockApp,
  useLockStore,
} from '../../store/lockStore';
import { useOverlayStore } from '../../store/overlayStore';
import { hideToast } from '../../store/toastStore';
import { Overlay } from '../Overlay';
import { PasscodeEntry } from '../PasscodeEntry';

/** Closes whatever an adult left open above the screens. "Time's up" stays. */
function closeAdultPopups(): void {
  useOverlayStore
    .getState()
    .entries.filter(entry => !entry.isUrgent)
    .forEach(entry => entry.onClose());
  dismissConfirmation();
  hideToast();
}

function cancelAdultAction(): void {
  revokeAccess();
  closeAdultPopups();
}

/** Locks on background and idle, and hosts the passcode prompt. */
export function LockProvider({ children }: PropsWithChildren): ReactNode {
  const isLocked = useIsLocked();
  const isEnabled = isLockEnabled(useSettings());
  const request = useLockStore(state => state.request);
  const isActionAuthorized = useLockStore(state => state.isActionAuthorized);

  useAccessExpiry(isEnabled && !isLocked, revokeAccess);
  useAccessExpiry(request !== null, cancelAdultAction);
  useAccessExpiry(request === null && isActionAuthorized, cancelAdultAction);

  useLayoutEffect(() => {
    if (isLocked) {
      // The adult screens, and their own overlays, have unmounted by now.
      closeAdultPopups();
    } else {
      // Keeps the app unlocked when the adult turns the passcode or child mode on.
      unlockApp();
    }
  }, [isLocked]);

  // The store outlives the crash screen and an Android activity.
  useEffect(() => revokeAccess, []);

  return (
    <View
      style={styles.fill}
      onTouchStart={recordActivity}
      onPointerDown={recordActivity}
      onFocus={recordActivity}
    >
      {children}
      {request && (
        <Overlay onClose={dismissPasscodeRequest}>
          <PasscodeEntry
            isInOverlay
            onAuthorized={grantPasscodeRequest}
            onBack={dismissPasscodeRequest}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
