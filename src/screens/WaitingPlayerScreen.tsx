import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertPermissionBanner } from '../components/AlertPermissionBanner';
import { FinishPreview } from '../components/FinishPreview';
import { PlayerFrame } from '../components/PlayerFrame';
import { TimerControls } from '../components/TimerControls';
import { TimerRing } from '../components/TimerRing';
import { WaitDurationButton } from '../components/WaitDurationButton';
import { WaitingChoices } from '../components/WaitingChoices';
import { DEFAULT_WAIT_SECONDS } from '../domain/duration';
import { getStockAudioId } from '../domain/stockIds';
import type { BoardWithItems } from '../domain/types';
import {
  DEFAULT_FINISH_IMAGE_ID,
  DEFAULT_WAIT_IMAGE_ID,
  findChosenItemId,
  type TimerTarget,
} from '../domain/waitTimer';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { useTimer } from '../hooks/useTimer';
import { useVoice } from '../hooks/useVoice';
import { getRowShare, spacing } from '../theme';
import { getWaitingLayout } from '../utils/getWaitingLayout';

export function WaitingPlayerScreen({
  board,
  items: choices,
}: BoardWithItems): ReactNode {
  const layout = useLayout();
  const [bannerHeight, setBannerHeight] = useState(0);
  const { isSideBySide, ringSize, columnCount, pictureSize } = getWaitingLayout(
    { ...layout, height: layout.height - bannerHeight },
    choices.length,
  );
  const playVoice = useVoice();
  const { timers } = useServices();
  const { state } = useTimer(board.id);
  const [customSeconds, setCustomSeconds] = useState<number | null>(null);
  // A custom duration applies to one wait; once started, the timer holds it.
  if (state !== 'idle' && customSeconds !== null) {
    setCustomSeconds(null);
  }
  const target: TimerTarget = {
    boardId: board.id,
    stepItemId: null,
    durationSeconds: customSeconds ?? board.waitSeconds ?? DEFAULT_WAIT_SECONDS,
  };

  function speakStartPrompt(): void {
    const chosenItemId = findChosenItemId(
      timers.store.getState().timers,
      board.id,
    );
    const chosenItem = choices.find(({ id }) => id === chosenItemId);
    playVoice(
      getStockAudioId('prompt_time_to_wait'),
      ...(chosenItem?.audioId
        ? [getStockAudioId('prompt_while_i_wait'), chosenItem.audioId]
        : []),
    );
  }

  return (
    <PlayerFrame
      isScrollable
      title={board.name}
      footer={
        <TimerControls
          target={target}
          onStart={speakStartPrompt}
          idleAccessory={
            <WaitDurationButton
              seconds={target.durationSeconds}
              onChange={setCustomSeconds}
            />
          }
        />
      }
    >
      <View style={styles.page}>
        <View
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <AlertPermissionBanner target={target} />
        </View>
        <View
          style={[
            styles.content,
            isSideBySide && styles.row,
            isSideBySide &&
              layout.isShort &&
              choices.length > 0 &&
              styles.shortRow,
          ]}
        >
          <View style={[styles.ring, isSideBySide && styles.column]}>
            <TimerRing
              target={target}
              imageId={board.waitImageId ?? DEFAULT_WAIT_IMAGE_ID}
              size={ringSize}
            />
          </View>
          <View style={isSideBySide && styles.column}>
            {choices.length > 0 ? (
              <WaitingChoices
                boardId={board.id}
                choices={choices}
                columnCount={columnCount}
                pictureSize={pictureSize}
              />
            ) : (
              <FinishPreview
                imageId={board.finishImageId ?? DEFAULT_FINISH_IMAGE_ID}
                pictureSize={pictureSize}
              />
            )}
          </View>
        </View>
      </View>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.xs },
  content: { flexGrow: 1, gap: spacing.md, justifyContent: 'space-evenly' },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  // Keeps the whole ring in view when the choices are taller and scroll.
  shortRow: { alignItems: 'flex-start' },
  ring: { alignItems: 'center' },
  column: getRowShare(1),
});
