import { type ReactNode, useCallback, useState } from 'react';
import type { BoardItem } from '../../domain/types';
import { useTimerMutation } from '../../hooks/queries/timerQueries';
import { useChosenItemId } from '../../hooks/useTimer';
import { useVoice } from '../../hooks/useVoice';
import { runAfterRender } from '../../utils/runAfterRender';
import { Grid } from '../Grid';
import { ChoiceCard } from './ChoiceCard';

export interface ChoiceGridProps {
  boardId: string;
  choices: BoardItem[];
  columnCount: number;
  pictureSize: number;
}

/** The picked card stays highlighted. */
export function ChoiceGrid({
  boardId,
  choices,
  columnCount,
  pictureSize,
}: ChoiceGridProps): ReactNode {
  const playVoice = useVoice();
  const chosenItemId = useChosenItemId(boardId);
  const { mutate } = useTimerMutation();
  // Highlights the card at once, while the choice is being saved.
  const [pendingItemId, setPendingItemId] = useState<string | null>(null);

  const chooseItem = useCallback(
    ({ id, audioId }: BoardItem) => {
      setPendingItemId(id);
      runAfterRender(() => {
        playVoice(audioId);
        mutate(timers => timers.chooseItem(boardId, id), {
          onSettled: () => setPendingItemId(null),
        });
      });
    },
    [boardId, mutate, playVoice],
  );

  return (
    <Grid columnCount={columnCount}>
      {choices.map(choice => (
        <ChoiceCard
          key={choice.id}
          choice={choice}
          pictureSize={pictureSize}
          isSelected={choice.id === (pendingItemId ?? chosenItemId)}
          onChoose={chooseItem}
        />
      ))}
    </Grid>
  );
}
