import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Celebration } from '../components/Celebration';
import { ChangeOfPlan } from '../components/ChangeOfPlan';
import { DonePanel } from '../components/DonePanel';
import { PlayerFrame } from '../components/PlayerFrame';
import { RewardPicker } from '../components/RewardPicker';
import { StepProgressBar } from '../components/StepProgressBar';
import { ToDoPanel } from '../components/ToDoPanel';
import { filterByRole } from '../domain/boardTemplate';
import {
  findReward,
  getRoutineDayStart,
  getScheduleView,
  isStepFinished,
  promoteTimedStep,
} from '../domain/schedule';
import { getStockAudioId } from '../domain/stockIds';
import type { BoardWithItems } from '../domain/types';
import { useLayout } from '../hooks/useLayout';
import { useScheduleActions } from '../hooks/useScheduleActions';
import { useTimedStepId } from '../hooks/useTimer';
import { type PlayVoice, useVoice } from '../hooks/useVoice';
import { spacing } from '../theme';

export function SchedulePlayerScreen({
  board,
  items,
}: BoardWithItems): ReactNode {
  const { isWide } = useLayout();
  const playVoice = useVoice();
  const actions = useScheduleActions(board.id, playVoice);
  const dayStart =
    board.resetPolicy === 'daily'
      ? getRoutineDayStart(board.lastResetAt ?? 0)
      : null;

  const steps = filterByRole(items, 'step');
  const rewards = filterByRole(items, 'choice');
  const reward = findReward(rewards, board.rewardItemId);
  const timedStepId = useTimedStepId(board.id);
  // An edit can bring the choice back mid-routine, where it must not hide a timer.
  const isPickingReward = rewards.length > 0 && !reward && timedStepId === null;
  const { currentStep, nextSteps, finishedSteps } = getScheduleView(
    promoteTimedStep(steps, timedStepId),
    board.visibleStepCount,
  );

  // When the routine moves on, say what comes next; opening the board is silent.
  const speakProgress = useEffectEvent(() => {
    if (isPickingReward) {
      return;
    }
    const thenAudioId = (nextSteps[0] ?? reward)?.audioId;
    if (!currentStep) {
      playVoice(getStockAudioId('prompt_all_done'), reward?.audioId ?? null);
    } else if (
      board.visibleStepCount === 2 &&
      currentStep.audioId &&
      thenAudioId
    ) {
      playVoice(
        getStockAudioId('prompt_first'),
        currentStep.audioId,
        getStockAudioId('prompt_then'),
        thenAudioId,
      );
    } else {
      playVoice(currentStep.audioId);
    }
  });
  const spokenStepId = useRef(currentStep?.id);
  const spokenDayStart = useRef(dayStart);
  useEffect(() => {
    // A daily reset can come at night, so it is silent.
    const isSameDay = spokenDayStart.current === dayStart;
    if (isSameDay && spokenStepId.current !== currentStep?.id) {
      speakProgress();
    }
    spokenStepId.current = currentStep?.id;
    spokenDayStart.current = dayStart;
  }, [currentStep?.id, dayStart]);

  // The picker's effects run before the one above, so they too are silent on a daily reset.
  const speakInPicker = useCallback<PlayVoice>(
    (...audioIds) => {
      if (spokenDayStart.current === dayStart) {
        playVoice(...audioIds);
      }
    },
    [dayStart, playVoice],
  );

  if (isPickingReward) {
    return (
      <RewardPicker
        title={board.name}
        rewards={rewards}
        playVoice={speakInPicker}
        onChoose={actions.chooseReward}
      />
    );
  }
  return (
    <PlayerFrame title={board.name}>
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View
          style={
            board.visibleStepCount === 2 ? styles.firstThenMain : styles.main
          }
        >
          <StepProgressBar steps={steps} />
          {currentStep ? (
            <ToDoPanel
              steps={steps}
              currentStep={currentStep}
              nextSteps={nextSteps}
              visibleStepCount={board.visibleStepCount}
              reward={reward}
              actions={actions}
            />
          ) : (
            <View style={styles.fill}>
              <Celebration reward={reward} />
              <View style={styles.corner}>
                <ChangeOfPlan steps={steps} actions={actions} />
              </View>
            </View>
          )}
        </View>
        <DonePanel
          steps={finishedSteps}
          remainingStepCount={steps.length - finishedSteps.length}
          canReset={steps.some(isStepFinished) || rewards.length > 1}
          actions={actions}
        />
      </View>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  corner: { position: 'absolute', right: spacing.sm, top: 0 },
  main: { flex: 3 },
  firstThenMain: { flex: 5 },
});
