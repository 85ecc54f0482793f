import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExternalFile } from '../adapters/fileExchange';
import { AppBar } from '../components/AppBar';
import { Button } from '../components/Button';
import { Illustration } from '../components/Illustration';
import { ImportError } from '../components/ImportError';
import { ImportPreview } from '../components/ImportPreview';
import { LoadError } from '../components/LoadError';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { TaskProgress } from '../components/TaskProgress';
import {
  useImportArchive,
  useIsImporting,
} from '../hooks/queries/archiveQueries';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useOpenedArchive } from '../hooks/useOpenedArchive';
import type { RootScreenProps } from '../navigation/routes';
import type { OpenedArchive } from '../services/archive/openArchive';
import { showToast } from '../store/toastStore';
import { getErrorMessage } from '../utils/getErrorMessage';

interface ImportAttemptProps {
  file: ExternalFile;
  onImported(archive: OpenedArchive): void;
  onRetry(): void;
  onBack(): void;
}

function ImportAttempt({
  file,
  onImported,
  onRetry,
  onBack,
}: ImportAttemptProps): ReactNode {
  const { t } = useTranslation();
  const opening = useOpenedArchive(file);
  const { mutate: importArchive, isIdle, error } = useImportArchive(onImported);
  const isImporting = useIsImporting();
  const isBusy = isImporting || !isIdle;
  useKeepAwake(opening.status === 'opening' || isImporting);
  const header = <AppBar title={t('import.title')} onBack={onBack} />;

  if (opening.status === 'opening') {
    return (
      <Screen header={header}>
        <StatusMessage
          artwork={<Illustration imageKey="ui_package" size={112} />}
          title={t('import.opening')}
        >
          <TaskProgress
            label={t('import.checking')}
            progress={opening.progress}
          />
        </StatusMessage>
      </Screen>
    );
  }
  if (opening.status === 'failed') {
    return (
      <Screen header={header}>
        <ImportError error={opening.error} onRetry={onRetry} />
      </Screen>
    );
  }
  if (error) {
    return (
      <Screen header={header}>
        <LoadError
          title={t('import.failedTitle')}
          message={getErrorMessage(error, t('import.failed'))}
          onRetry={onRetry}
        />
      </Screen>
    );
  }
  return (
    <ImportPreview
      archive={opening.archive}
      header={header}
      actions={
        <Button
          label={t(isBusy ? 'import.importing' : 'import.import')}
          icon={Download}
          isBusy={isBusy}
          onPress={() => importArchive(opening.archive)}
        />
      }
    />
  );
}

export function ImportScreen({
  navigation,
  route,
}: RootScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { file } = route.params;
  const [attemptCount, setAttemptCount] = useState(0);

  function finishImport({ summary }: OpenedArchive): void {
    showToast(
      summary.profileNames.length > 0
        ? t('import.restored')
        : t('import.imported', { count: summary.boards.length }),
    );
    if (!navigation.isFocused()) {
      return;
    }
    // "Open with" can put Import above an editor, whose unsaved changes must stay.
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else {
      navigation.goBack();
    }
  }

  return (
    <ImportAttempt
      key={`${attemptCount} ${file.uri}`}
      file={file}
      onImported={finishImport}
      onRetry={() => setAttemptCount(attemptCount + 1)}
      onBack={navigation.goBack}
    />
  );
}
