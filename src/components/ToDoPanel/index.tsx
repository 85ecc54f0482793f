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
  fontScales,
  getCardStyle,
  getRowShare,
  radii,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { ChangeOfPlan } from '../ChangeOfPlan';
import { Picture } from '../Picture';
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

/** The large picture's largest share of the window's height and width, by steps shown. */
const PICTURE_RATIOS = {
  narrow: { all: [0.21, 0.7], 2: [0.145, 0.7], 1: [0.34, 0.7] },
  wide: { all: [0.29, 0.36], 2: [0.3, 0.34], 1: [0.48, 0.46] },
  short: { all: [0.36, 0.2], 2: [0.27, 0.2], 1: [0.48, 0.24] },
} as const;

function getPictureSize(
  { contentWidth, height, isWide, isShort }: Layout,
  visibleStepCount: VisibleStepCount,
): number {
  const tallRatios = isWide ? PICTURE_RATIOS.wide : PICTURE_RATIOS.narrow;
  const ratios = isShort ? PICTURE_RATIOS.short : tallRatios;
  const [heightRatio, widthRatio] = ratios[visibleStepCount ?? 'all'];
  return Math.round(Math.min(height * heightRatio, contentWidth * widthRatio));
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
  const isSideBySide = thenItem !== undefined && layout.isWideLandscape;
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
          maxFontSizeMultiplier={fontScales.md}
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
            isRow={layout.isShort && !isSideBySide}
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
            <StepRow
              key={step.id}
              step={step}
              pictureSize={layout.isLarge ? 80 : 60}
              actions={actions}
            />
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
  half: getRowShare(1),
  thenCard: { ...getCardStyle(colors), borderRadius: radii.xl },
}));
