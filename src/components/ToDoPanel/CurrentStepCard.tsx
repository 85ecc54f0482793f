import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import type { ScheduleActions } from '../../hooks/useScheduleActions';
import { createThemedStyles, getCardStyle, radii } from '../../theme';
import { Picture } from '../Picture';
import { StepTimerControls } from '../StepTimerControls';
import { StepTimerRing } from '../StepTimerRing';
import { FinishButton } from './FinishButton';
import { LargeCardFace } from './LargeCardFace';
import { SwipeToFinish } from './SwipeToFinish';

interface CurrentStepCardProps {
  step: BoardItem;
  tag: string;
  pictureSize: number;
  isRow: boolean;
  actions: ScheduleActions;
}

/** Below this, the picture and the digits do not fit inside the ring. */
const MIN_RING_SIZE = 150;

export function CurrentStepCard({
  step,
  tag,
  pictureSize,
  isRow,
  actions,
}: CurrentStepCardProps): ReactNode {
  const styles = useStyles();
  const hasTimer = step.durationSeconds !== null;
  return (
    <SwipeToFinish
      step={step}
      onFinish={actions.finishStep}
      style={styles.card}
    >
      <View style={styles.body}>
        <LargeCardFace
          isRow={isRow}
          isCurrent
          item={step}
          tag={tag}
          onPress={actions.speakItem}
        >
          {hasTimer ? (
            <StepTimerRing
              key={step.id}
              step={step}
              size={Math.max(pictureSize, MIN_RING_SIZE)}
            />
          ) : (
            <Picture imageId={step.imageId} size={pictureSize} />
          )}
        </LargeCardFace>
        <View style={styles.finishButton}>
          <FinishButton isCurrent step={step} onCheck={actions.checkStep} />
        </View>
      </View>
      {hasTimer && (
        <View style={styles.timerControls}>
          <StepTimerControls key={step.id} step={step} />
        </View>
      )}
    </SwipeToFinish>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    ...getCardStyle(colors),
    borderColor: colors.accent,
    borderRadius: radii.xl,
    borderWidth: 3,
    flexGrow: 1,
  },
  body: { flexGrow: 1 },
  finishButton: { bottom: 10, position: 'absolute', right: 10 },
  timerControls: { padding: 10, paddingTop: 0 },
}));
