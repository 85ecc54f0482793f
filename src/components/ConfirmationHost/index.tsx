import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dismissConfirmation,
  useConfirmationStore,
} from '../../store/confirmationStore';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';

/** Shows the dialog that `requestConfirmation` asked for. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore(state => state.confirmation);
  if (!confirmation) {
    return null;
  }
  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    onConfirm,
  } = confirmation;
  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
        onPress={dismissConfirmation}
      />
      <Button
        variant={isDestructive ? 'danger' : 'accent'}
        label={confirmLabel}
        onPress={() => {
          dismissConfirmation();
          onConfirm();
        }}
      />
    </ButtonRow>
  );
  return (
    <Dialog
      icon={icon}
      title={title}
      message={message}
      isDestructive={isDestructive}
      onClose={dismissConfirmation}
      footer={footer}
    />
  );
}
