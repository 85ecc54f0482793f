import { useNavigation, usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../store/confirmationStore';

/**
 * Asks before the screen closes while `hasChanges` is true. After a save, call
 * the returned function and then navigate, to leave without the question.
 */
export function useDiscardPrompt(
  hasChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
      return;
    }
    requestConfirmation({
      icon: TriangleAlert,
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm() {
        onDiscard?.();
        navigation.dispatch(action);
      },
    });
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
