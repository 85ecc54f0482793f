import type { ReactNode } from 'react';
import type { WaitTimer } from '../../domain/types';
import { useCurrentProfile } from '../../hooks/queries/profileQueries';
import { useRemainingSeconds, useTimer } from '../../hooks/useTimer';
import { getTimerStatusText } from '../../utils/getTimerStatusText';
import { AppText } from '../AppText';

interface TimerStatusProps {
  boardId: string;
  idleText: string;
}

function ActiveTimerStatus({ timer }: { timer: WaitTimer }): ReactNode {
  const { isCountdownVisible } = useCurrentProfile();
  const remainingSeconds = useRemainingSeconds(timer);
  return (
    <AppText variant="captionStrong" color="timer">
      {getTimerStatusText(
        timer.state,
        isCountdownVisible ? remainingSeconds : null,
      )}
    </AppText>
  );
}

/** A board's status line on Home: the time left on its timer, or `idleText`. */
export function TimerStatus({
  boardId,
  idleText,
}: TimerStatusProps): ReactNode {
  const timer = useTimer(boardId);
  return timer.state === 'idle' ? (
    <AppText variant="caption" color="textSecondary">
      {idleText}
    </AppText>
  ) : (
    <ActiveTimerStatus timer={timer} />
  );
}
