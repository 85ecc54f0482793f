import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { HistoryExportSheet } from '../components/HistoryExportSheet';
import { HistoryFilters } from '../components/HistoryFilters';
import { HistoryList } from '../components/HistoryList';
import { HistoryPatterns } from '../components/HistoryPatterns';
import { IconButton } from '../components/IconButton';
import { Illustration } from '../components/Illustration';
import { LoadError } from '../components/LoadError';
import { NoteDialog } from '../components/NoteDialog';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { StatusMessage } from '../components/StatusMessage';
import type { WindowDayCount } from '../domain/feelingPeriods';
import {
  useEntriesByDay,
  useFilterBoard,
  useHistoryStatistics,
} from '../hooks/queries/historyQueries';
import { useCurrentProfile } from '../hooks/queries/profileQueries';
import { useHistoryDeletion } from '../hooks/useHistoryDeletion';
import { useLayout } from '../hooks/useLayout';
import { useTodayStart } from '../hooks/useTodayStart';

function ChildHistory({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const todayStart = useTodayStart();
  const deleteAllEntries = useHistoryDeletion();
  const [dayCount, setDayCount] = useState<WindowDayCount>(7);
  const [chosenBoardId, setChosenBoardId] = useState<string | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);

  // The filter follows the loaded board, so deleting that board clears it.
  const board = useFilterBoard(chosenBoardId).data?.board ?? null;
  const boardId = board?.id ?? null;
  const period = useMemo(
    () => ({ filter: { profileId, boardId }, dayCount, todayStart }),
    [boardId, dayCount, profileId, todayStart],
  );
  const entriesQuery = useEntriesByDay(period.filter);
  const statisticsQuery = useHistoryStatistics(period);
  const { data: days } = entriesQuery;
  const { data: statistics } = statisticsQuery;
  const hasEntries = days !== undefined && days.length > 0;

  function renderContent(): ReactNode {
    if (entriesQuery.isError || statisticsQuery.isError) {
      return (
        <LoadError
          onRetry={() =>
            Promise.all([entriesQuery.refetch(), statisticsQuery.refetch()])
          }
        />
      );
    }
    if (!days || !statistics) {
      return (
        <Skeleton columnCount={isWide ? 2 : 1} rowCount={3} rowHeight={160} />
      );
    }
    if (!hasEntries) {
      return (
        <StatusMessage
          artwork={<Illustration imageKey="ui_chart" size={112} />}
          title={t('history.emptyTitle')}
          message={t(
            board ? 'history.emptyBoardMessage' : 'history.emptyMessage',
          )}
        />
      );
    }
    return (
      <HistoryList
        days={days}
        todayStart={todayStart}
        patterns={<HistoryPatterns period={period} statistics={statistics} />}
        onEndReached={() =>
          entriesQuery.fetchNextPage({ cancelRefetch: false })
        }
      />
    );
  }

  const actions = hasEntries && (
    <>
      <IconButton
        label={t('history.deleteAll.action')}
        icon={Trash}
        onPress={() => deleteAllEntries(board)}
      />
      <IconButton
        label={t('history.export.title')}
        icon={Share2}
        onPress={() => setIsExportOpen(true)}
      />
    </>
  );
  return (
    <Screen header={<AppBar title={t('history.title')} actions={actions} />}>
      {(hasEntries || board) && (
        <HistoryFilters
          dayCount={dayCount}
          onChangeDayCount={setDayCount}
          board={board}
          onChangeBoard={setChosenBoardId}
        />
      )}
      {renderContent()}
      {isExportOpen && (
        <HistoryExportSheet
          period={period}
          board={board}
          onClose={() => setIsExportOpen(false)}
        />
      )}
      <NoteDialog />
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const profileId = useCurrentProfile().id;
  // The key drops the filter and all loaded data when the child changes.
  return <ChildHistory key={profileId} profileId={profileId} />;
}
