import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../utils/confirmDiscard';

/**
 * Asks before the screen closes while `hasChanges` is true. After a save, call
 * the returned function and then navigate, to leave without the question.
 */
export function useDiscardPrompt(
  hasChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
      return;
    }
    confirmDiscard(() => {
      onDiscard?.();
      navigation.dispatch(action);
    });
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
