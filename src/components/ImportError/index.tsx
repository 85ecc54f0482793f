import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveError } from '../../domain/archive/archiveError';
import { usePickImportFile } from '../../hooks/usePickImportFile';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { StatusMessage } from '../StatusMessage';

interface ImportErrorProps {
  error: unknown;
  onRetry(): void;
}

/** Says why a file can't be opened. A retry cannot repair a bad file, so none is offered. */
export function ImportError({ error, onRetry }: ImportErrorProps): ReactNode {
  const { t } = useTranslation();
  const pickImportFile = usePickImportFile();
  const isBadFile = error instanceof ArchiveError;
  return (
    <StatusMessage
      artwork={<Illustration imageKey="ui_bandage" size={112} />}
      title={t('import.errorTitle')}
      message={
        isBadFile
          ? t(`import.problems.${error.problem}`)
          : getErrorMessage(error, t('import.problems.unreadable'))
      }
    >
      {!isBadFile && (
        <Button label={t('common.retry')} icon={RotateCw} onPress={onRetry} />
      )}
      <Button
        variant={isBadFile ? 'accent' : 'outlined'}
        label={t('import.chooseAnother')}
        icon={FolderOpen}
        onPress={pickImportFile}
      />
    </StatusMessage>
  );
}
