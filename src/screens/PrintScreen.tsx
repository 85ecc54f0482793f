import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { Button } from '../components/Button';
import { Illustration } from '../components/Illustration';
import { LoadError } from '../components/LoadError';
import { PrintForm } from '../components/PrintForm';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { StatusMessage } from '../components/StatusMessage';
import { isBoardPlayable } from '../domain/boardTemplate';
import { useBoard } from '../hooks/queries/boardQueries';
import { useOpenBoardEditor } from '../hooks/useOpenBoardEditor';
import type { RootScreenProps } from '../navigation/routes';

export function PrintScreen({
  navigation,
  route,
}: RootScreenProps<'Print'>): ReactNode {
  const { t } = useTranslation();
  const { data: content, isPending, refetch } = useBoard(route.params.boardId);
  const openBoardEditor = useOpenBoardEditor();
  const header = <AppBar title={t('print.title')} onBack={navigation.goBack} />;

  if (!content) {
    return (
      <Screen header={header}>
        {isPending ? (
          <Skeleton rowCount={2} rowHeight={200} />
        ) : (
          <LoadError onRetry={refetch} />
        )}
      </Screen>
    );
  }
  if (!isBoardPlayable(content)) {
    return (
      <Screen header={header}>
        <StatusMessage
          artwork={<Illustration imageKey="ui_printer" size={112} />}
          title={t('print.emptyTitle')}
          message={t('print.emptyMessage')}
        >
          <Button
            label={t('boardEditor.title')}
            icon={Pencil}
            onPress={() => openBoardEditor(route.params.boardId)}
          />
        </StatusMessage>
      </Screen>
    );
  }
  return <PrintForm content={content} header={header} />;
}
