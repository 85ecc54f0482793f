import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { i18n } from '../i18n';
import { requestConfirmation } from '../store/confirmationStore';

/** Asks before unsaved changes are dropped. */
export function confirmDiscard(onDiscard: () => void): void {
  requestConfirmation({
    icon: TriangleAlert,
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
    onConfirm: onDiscard,
  });
}
