import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** Opens the file picker, then Import. */
export function usePickImportFile(): () => void {
  const { t } = useTranslation();
  const { archives, systemUi } = useServices();
  const navigation = useNavigation();
  const { mutate } = useMutation({
    mutationFn: () => archives.pickFile(),
    onSuccess(file) {
      if (file) {
        navigation.navigate('Import', { file });
      }
    },
    meta: { errorMessage: t('import.pickFailed') },
  });
  return () => {
    // The picker rejects a second request while it is open.
    if (!systemUi.isSystemUiOpen()) {
      mutate();
    }
  };
}
