import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDiscardPrompt } from './useDiscardPrompt';

/**
 * Calls `closeDraft` when the screen is left, after asking if `hasChanges`.
 * Unmounting alone, as a lock does, keeps the draft. After a save, pass the
 * navigation call to the returned function, which leaves without the question.
 */
export function useDraftExit(
  hasChanges: boolean,
  closeDraft: () => void,
): (leaveScreen: () => void) => void {
  const navigation = useNavigation();
  const allowLeaving = useDiscardPrompt(hasChanges, closeDraft);

  useEffect(
    () =>
      hasChanges
        ? undefined
        : navigation.addListener('beforeRemove', closeDraft),
    [navigation, hasChanges, closeDraft],
  );

  return leaveScreen => {
    allowLeaving();
    // After a double tap, the first save has already left.
    if (navigation.isFocused()) {
      leaveScreen();
    }
    closeDraft();
  };
}
