import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import { useTimerMutation } from '../../hooks/queries/timerQueries';
import { useTimer } from '../../hooks/useTimer';
import { useVoice } from '../../hooks/useVoice';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Grid } from '../Grid';
import { PictureCard } from '../PictureCard';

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
  const speak = useVoice();
  const { chosenItemId } = useTimer(boardId);
  const { mutate } = useTimerMutation();
  // Highlights the card at once, while the choice is being saved.
  const [pendingItemId, setPendingItemId] = useState<string | null>(null);

  function chooseItem({ id, audioId }: BoardItem): void {
    setPendingItemId(id);
    speak(audioId);
    mutate(timers => timers.chooseItem(boardId, id), {
      onSettled: () => setPendingItemId(null),
    });
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {t('waiting.choicesTitle')}
      </AppText>
      <View role="radiogroup" aria-label={t('waiting.choicesTitle')}>
        <Grid columnCount={columnCount}>
          {choices.map(choice => (
            <PictureCard
              key={choice.id}
              label={choice.label}
              imageId={choice.imageId}
              pictureSize={pictureSize}
              isSelected={choice.id === (pendingItemId ?? chosenItemId)}
              onPress={() => chooseItem(choice)}
              style={styles.card}
            />
          ))}
        </Grid>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { flexGrow: 1 },
});
