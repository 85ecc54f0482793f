import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../store/confirmationStore';
import { settingsKeys } from './queries/queryKeys';
import { useServices } from './useServices';

/** Returns a function that asks whether a backup was sent, and records it if so. */
export function useBackupConfirmation(): () => void {
  const { t } = useTranslation();
  const { archives } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => archives.recordBackup(),
    meta: { invalidates: [settingsKeys.all] },
  });
  return () =>
    requestConfirmation({
      icon: Archive,
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      confirmLabel: t('backup.confirmSent'),
      cancelLabel: t('backup.confirmNotSent'),
      onConfirm: mutate,
    });
}
