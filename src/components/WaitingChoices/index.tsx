import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import { useTimerMutation } from '../../hooks/queries/timerQueries';
import { useChosenItemId } from '../../hooks/useTimer';
import { useVoice } from '../../hooks/useVoice';
import { spacing } from '../../theme';
import { runAfterRender } from '../../utils/runAfterRender';
import { AppText } from '../AppText';
import { Grid } from '../Grid';
import { ChoiceCard } from './ChoiceCard';

interface WaitingChoicesProps {
  boardId: string;
  choices: BoardItem[];
  columnCount: number;
  pictureSize: number;
}

/** What the child may do while waiting. The picked card stays highlighted. */
export function WaitingChoices({
  boardId,
  choices,
  columnCount,
  pictureSize,
}: WaitingChoicesProps): ReactNode {
  const { t } = useTranslation();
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
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {t('waiting.choicesTitle')}
      </AppText>
      <View role="radiogroup" aria-label={t('waiting.choicesTitle')}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
