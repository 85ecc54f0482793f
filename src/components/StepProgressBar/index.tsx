import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isStepFinished } from '../../domain/schedule';
import type { BoardItem } from '../../domain/types';
import { createThemedStyles, radii, spacing } from '../../theme';

const MAX_SPARSE_STEP_COUNT = 12;

/** One segment per step, filled from the left as steps are finished. */
export function StepProgressBar({
  steps,
}: {
  steps: readonly BoardItem[];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const finishedStepCount = steps.filter(isStepFinished).length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('home.progress', {
        finishedStepCount,
        stepCount: steps.length,
      })}
      style={[
        styles.bar,
        steps.length > MAX_SPARSE_STEP_COUNT && styles.denseBar,
      ]}
    >
      {steps.map((step, index) => (
        <View
          key={step.id}
          style={[styles.segment, index < finishedStepCount && styles.finished]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  denseBar: { gap: 2 },
  segment: {
    backgroundColor: colors.track,
    borderRadius: radii.round,
    flex: 1,
    height: 10,
  },
  finished: { backgroundColor: colors.success },
}));
