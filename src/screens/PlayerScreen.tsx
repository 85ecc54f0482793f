import { type ReactNode, useEffect } from 'react';
import { EmptyBoard } from '../components/EmptyBoard';
import { LoadError } from '../components/LoadError';
import { PlayerFrame } from '../components/PlayerFrame';
import { Skeleton } from '../components/Skeleton';
import { isBoardPlayable } from '../domain/boardTemplate';
import { useBoard } from '../hooks/queries/boardQueries';
import { useCurrentProfile } from '../hooks/queries/profileQueries';
import type { RootScreenProps } from '../navigation/routes';
import { FeelingsPlayerScreen } from './FeelingsPlayerScreen';
import { FeelingsScaleScreen } from './FeelingsScaleScreen';
import { SchedulePlayerScreen } from './SchedulePlayerScreen';
import { WaitingPlayerScreen } from './WaitingPlayerScreen';

/** Loads a board and shows the player for its type. */
export function PlayerScreen({
  navigation,
  route,
}: RootScreenProps<'Player'>): ReactNode {
  const { data: content, isError, refetch } = useBoard(route.params.boardId);
  const profileId = useCurrentProfile().id;
  const isUnavailable =
    content !== undefined && content?.board.profileId !== profileId;

  useEffect(() => {
    if (isUnavailable) {
      navigation.popToTop();
    }
  }, [isUnavailable, navigation]);

  if (!content || isUnavailable) {
    return (
      <PlayerFrame title="">
        {isError ? (
          <LoadError onRetry={refetch} />
        ) : (
          <Skeleton rowCount={3} rowHeight={160} />
        )}
      </PlayerFrame>
    );
  }
  if (!isBoardPlayable(content)) {
    return <EmptyBoard board={content.board} />;
  }
  const key = content.board.id;
  switch (content.board.type) {
    case 'schedule':
      return <SchedulePlayerScreen key={key} {...content} />;
    case 'waiting':
      return <WaitingPlayerScreen key={key} {...content} />;
    case 'feelings':
      return <FeelingsPlayerScreen key={key} {...content} />;
    case 'scale':
      return <FeelingsScaleScreen key={key} {...content} />;
  }
}
