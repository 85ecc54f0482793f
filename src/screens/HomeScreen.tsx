import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { BoardGrid } from '../components/BoardGrid';
import { BoardMenu } from '../components/BoardMenu';
import { Deferred } from '../components/Deferred';
import { EmptyHome } from '../components/EmptyHome';
import { HomeAppBar } from '../components/HomeAppBar';
import { LoadError } from '../components/LoadError';
import { PendingResetNotice } from '../components/PendingResetNotice';
import { Screen } from '../components/Screen';
import type { BoardSummary } from '../domain/types';
import { usePagedBoards } from '../hooks/queries/boardQueries';
import { useDailyResetCheck } from '../hooks/useDailyResetCheck';
import { useIsLocked, useRunAfterUnlock } from '../hooks/useLock';
import { useOpenBoardEditor } from '../hooks/useOpenBoardEditor';
import { usePickImportFile } from '../hooks/usePickImportFile';
import { useUnlockedState } from '../hooks/useUnlockedState';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const runAfterUnlock = useRunAfterUnlock();
  const openBoardEditor = useOpenBoardEditor();
  const pickImportFile = usePickImportFile();
  const checkDailyResets = useDailyResetCheck();
  const { data: boards, isError, refetch, fetchNextPage } = usePagedBoards();
  const [menuBoard, setMenuBoard] = useUnlockedState<BoardSummary>();

  const openPlayer = useCallback(
    ({ id }: BoardSummary) => {
      // The next poll could clear a step that the child finishes before it.
      checkDailyResets();
      navigation.navigate('Player', { boardId: id });
    },
    [checkDailyResets, navigation],
  );
  const editBoard = useCallback(
    ({ id }: BoardSummary) => runAfterUnlock(() => openBoardEditor(id)),
    [openBoardEditor, runAfterUnlock],
  );

  function openNewBoard(): void {
    navigation.navigate('NewBoard');
  }

  function renderContent(): ReactNode {
    if (isError) {
      return <LoadError onRetry={refetch} />;
    }
    if (boards?.length === 0) {
      return (
        <EmptyHome
          isLocked={isLocked}
          onCreate={openNewBoard}
          onImport={pickImportFile}
        />
      );
    }
    return (
      <BoardGrid
        boards={boards}
        isLocked={isLocked}
        onCreate={openNewBoard}
        onImport={pickImportFile}
        onOpen={openPlayer}
        onEdit={editBoard}
        onShowMenu={setMenuBoard}
        onEndReached={() => fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <Screen header={<HomeAppBar />}>
      <Deferred>
        <PendingResetNotice />
      </Deferred>
      {renderContent()}
      <Deferred>
        <BoardMenu
          board={menuBoard}
          canReorder={(boards?.length ?? 0) > 1}
          onClose={() => setMenuBoard(null)}
        />
      </Deferred>
    </Screen>
  );
}
