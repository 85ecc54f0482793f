import {
  StackActions,
  TabActions,
  useFocusEffect,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
} from 'react';
import { PasscodeEntry } from '../components/PasscodeEntry';
import { useIsLocked } from '../hooks/useLock';
import { setIsPlayerFocused } from '../store/activityStore';
import { unlockApp } from '../store/lockStore';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function LockedTab(): ReactNode {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch(TabActions.jumpTo('Home')), [navigation]);
  return null;
}

function LockedStackScreen(): ReactNode {
  const navigation = useNavigation();

  function returnHome(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  // One step back could be another adult screen, and so a second keypad.
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      returnHome();
    } else {
      navigation.dispatch(action);
    }
  });

  return <PasscodeEntry onAuthorized={unlockApp} onBack={returnHome} />;
}

function LockedScreen(): ReactNode {
  const isTab = useNavigation().getState()?.type === 'tab';
  if (!useIsFocused()) {
    return null;
  }
  return isTab ? <LockedTab /> : <LockedStackScreen />;
}

function LockGuard({ children }: PropsWithChildren): ReactNode {
  return useIsLocked() ? <LockedScreen /> : children;
}

function PlayerFocusTracker({ children }: PropsWithChildren): ReactNode {
  useFocusEffect(
    useCallback(() => {
      setIsPlayerFocused(true);
      return () => setIsPlayerFocused(false);
    }, []),
  );
  return children;
}

/** The `screenLayout` of every adult screen. While locked, the screen is not mounted. */
export function renderGuardedScreen({
  children,
}: PropsWithChildren): ReactElement {
  return <LockGuard>{children}</LockGuard>;
}

/** The `layout` of the player, in which input does not extend the unlock. */
export function renderPlayerScreen({
  children,
}: PropsWithChildren): ReactElement {
  return <PlayerFocusTracker>{children}</PlayerFocusTracker>;
}
