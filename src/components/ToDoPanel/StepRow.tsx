import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import type { ScheduleActions } from '../../hooks/useScheduleActions';
import {
  createThemedStyles,
  getCardStyle,
  MAX_CARD_SCALE,
  radii,
  spacing,
} from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { StepPicture } from '../StepPicture';
import { Touchable } from '../Touchable';
import { FinishButton } from './FinishButton';
import { SwipeToFinish } from './SwipeToFinish';

interface StepRowProps {
  step: BoardItem;
  pictureSize: number;
  actions: ScheduleActions;
}

/** A step that comes after the current one. */
export const StepRow = memo(function StepRowContent({
  step,
  pictureSize,
  actions,
}: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = getSpokenLabel(step);
  const duration =
    step.durationSeconds === null
      ? undefined
      : formatDuration(step.durationSeconds);
  const caption = step.isSkipped ? t('schedule.notToday') : duration;

  const face = (
    <Touchable
      role="button"
      label={label}
      detail={caption}
      onPress={() => actions.speakItem(step)}
      style={styles.face}
    >
      <StepPicture step={step} size={pictureSize} />
      <View style={styles.texts}>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MAX_CARD_SCALE}
          color={step.isSkipped ? 'textSecondary' : 'text'}
          style={step.isSkipped && styles.struck}
        >
          {step.label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="captionStrong" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );

  if (step.isSkipped) {
    return <View style={styles.row}>{face}</View>;
  }
  return (
    <SwipeToFinish step={step} onFinish={actions.finishStep} style={styles.row}>
      {face}
      <FinishButton step={step} onCheck={actions.checkStep} />
    </SwipeToFinish>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    ...getCardStyle(colors),
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: 10,
  },
  face: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: 11,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
