import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { EmptyHistory } from '../components/EmptyHistory';
import { FeelingSheet } from '../components/FeelingSheet';
import { HistoryBoardSheet } from '../components/HistoryBoardSheet';
import { HistoryExportSheet } from '../components/HistoryExportSheet';
import { HistoryFilters } from '../components/HistoryFilters';
import { HistoryList } from '../components/HistoryList';
import { HistoryPatterns } from '../components/HistoryPatterns';
import { IconButton } from '../components/IconButton';
import { LoadError } from '../components/LoadError';
import { NoteDialog } from '../components/NoteDialog';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import type { WindowDayCount } from '../domain/feelingPeriods';
import { getCardKey } from '../domain/feelingStatistics';
import {
  useEntriesByDay,
  useFilterBoard,
  useHistoryStatistics,
} from '../hooks/queries/historyQueries';
import {
  useCurrentProfile,
  useProfiles,
} from '../hooks/queries/profileQueries';
import { useHistoryDeletion } from '../hooks/useHistoryDeletion';
import { useLayout } from '../hooks/useLayout';
import { useTodayStart } from '../hooks/useTodayStart';
import { getProfileName } from '../utils/getProfileName';

interface ChildHistoryProps {
  profileId: string;
  title: string;
}

function ChildHistory({ profileId, title }: ChildHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const todayStart = useTodayStart();
  const deleteAllEntries = useHistoryDeletion();
  const [dayCount, setDayCount] = useState<WindowDayCount>(7);
  const [chosenBoardId, setChosenBoardId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openSheet, setOpenSheet] = useState<'board' | 'export' | null>(null);
  const [openFeelingKey, setOpenFeelingKey] = useState<string | null>(null);

  // The filter follows the loaded board, so deleting that board clears it.
  const board = useFilterBoard(chosenBoardId).data?.board ?? null;
  const boardId = board?.id ?? null;
  const period = useMemo(
    () => ({ filter: { profileId, boardId }, dayCount, todayStart }),
    [boardId, dayCount, profileId, todayStart],
  );
  const entriesQuery = useEntriesByDay(period);
  const statisticsQuery = useHistoryStatistics(period);
  const { data: days } = entriesQuery;
  const { data: statistics } = statisticsQuery;
  const hasEntries = days !== undefined && days.length > 0;
  const openFeeling = statistics?.feelings.find(
    feeling => getCardKey(feeling) === openFeelingKey,
  );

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
        <EmptyHistory
          boardName={board?.name}
          onClearFilter={() => setChosenBoardId(null)}
        />
      );
    }
    return (
      <HistoryList
        days={days}
        todayStart={todayStart}
        summary={
          <>
            <HistoryFilters
              dayCount={dayCount}
              onChangeDayCount={setDayCount}
              boardName={board?.name}
              onPressBoard={() => setOpenSheet('board')}
            />
            <HistoryPatterns
              statistics={statistics}
              isExpanded={isExpanded}
              onChangeExpanded={setIsExpanded}
              onOpenFeeling={setOpenFeelingKey}
            />
          </>
        }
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
        onPress={() => setOpenSheet('export')}
      />
    </>
  );
  return (
    <Screen header={<AppBar title={title} actions={actions} />}>
      {renderContent()}
      {openFeeling && (
        <FeelingSheet
          period={period}
          feeling={openFeeling}
          onClose={() => setOpenFeelingKey(null)}
        />
      )}
      {openSheet === 'board' && (
        <HistoryBoardSheet
          boardId={boardId}
          onChange={setChosenBoardId}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'export' && (
        <HistoryExportSheet
          period={period}
          board={board}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <NoteDialog />
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useCurrentProfile();
  const title =
    useProfiles().length > 1
      ? t('history.childTitle', { name: getProfileName(profile) })
      : t('history.title');
  // The key drops the filter and all loaded data when the child changes.
  return <ChildHistory key={profile.id} profileId={profile.id} title={title} />;
}
