import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { BoardItem, VisibleStepCount } from '../../domain/types';
import { useBottomInset } from '../../hooks/useBottomInset';
import { type Layout, useLayout } from '../../hooks/useLayout';
import type { ScheduleActions } from '../../hooks/useScheduleActions';
import {
  CARD_GAP,
  createThemedStyles,
  getCardStyle,
  radii,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { Picture } from '../Picture';
import { ChangeOfPlan } from './ChangeOfPlan';
import { CurrentStepCard } from './CurrentStepCard';
import { LargeCardFace } from './LargeCardFace';
import { RewardReminder } from './RewardReminder';
import { StepRow } from './StepRow';

interface ToDoPanelProps {
  /** Every step, including the hidden and the finished. */
  steps: readonly BoardItem[];
  currentStep: BoardItem;
  nextSteps: readonly BoardItem[];
  visibleStepCount: VisibleStepCount;
  reward: BoardItem | undefined;
  actions: ScheduleActions;
}

/** The share of the window's height that the large picture takes. */
const PICTURE_HEIGHT_RATIOS = {
  all: 0.21,
  firstThen: 0.125,
  firstThenWide: 0.22,
  single: 0.34,
};

function getPictureSize(
  { contentWidth, height, isWide, isShort }: Layout,
  visibleStepCount: VisibleStepCount,
): number {
  const { all, firstThen, firstThenWide, single } = PICTURE_HEIGHT_RATIOS;
  const ratios = { 1: single, 2: isWide ? firstThenWide : firstThen };
  const ratio = visibleStepCount === null ? all : ratios[visibleStepCount];
  const maxWidth = contentWidth * (isWide ? 0.42 : 0.7);
  return Math.round(Math.min(height * (isShort ? 0.3 : ratio), maxWidth));
}

export function ToDoPanel({
  steps,
  currentStep,
  nextSteps,
  visibleStepCount,
  reward,
  actions,
}: ToDoPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useLayout();
  const bottomInset = useBottomInset();
  const scrollView = useRef<ScrollView>(null);

  useEffect(
    () => scrollView.current?.scrollTo({ y: 0, animated: false }),
    [currentStep.id],
  );

  const pictureSize = getPictureSize(layout, visibleStepCount);
  // After the last step, "Then" is the reward.
  const thenItem =
    visibleStepCount === 2 ? (nextSteps[0] ?? reward) : undefined;
  const isSideBySide =
    thenItem !== undefined &&
    layout.isWide &&
    layout.contentWidth > layout.height;
  const largeCardStyle =
    visibleStepCount === null
      ? undefined
      : [styles.grow, isSideBySide && styles.half];

  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.grow}
        >
          {t('schedule.toDo')}
        </AppText>
        {reward && (
          <RewardReminder reward={reward} onPress={actions.speakItem} />
        )}
        <ChangeOfPlan steps={steps} actions={actions} />
      </View>
      <ScrollView
        ref={scrollView}
        testID="to-do"
        contentContainerStyle={[
          styles.content,
          isSideBySide && styles.row,
          layout.isWide && { paddingBottom: bottomInset },
        ]}
      >
        <View style={largeCardStyle}>
          <CurrentStepCard
            step={currentStep}
            tag={t(thenItem ? 'schedule.first' : 'schedule.now')}
            pictureSize={pictureSize}
            actions={actions}
          />
        </View>
        {thenItem && (
          <View style={[styles.thenCard, largeCardStyle]}>
            <LargeCardFace
              item={thenItem}
              tag={t('schedule.then')}
              isCurrent={false}
              onPress={actions.speakItem}
            >
              <Picture imageId={thenItem.imageId} size={pictureSize} />
            </LargeCardFace>
          </View>
        )}
        {visibleStepCount === null &&
          nextSteps.map(step => (
            <StepRow key={step.id} step={step} actions={actions} />
          ))}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingBottom: CARD_GAP,
    paddingHorizontal: spacing.md,
  },
  row: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
  half: { flexBasis: 0 },
  thenCard: { ...getCardStyle(colors), borderRadius: radii.xl },
}));
