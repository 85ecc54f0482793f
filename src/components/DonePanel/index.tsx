import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, {
  FadeInUp,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BoardItem } from '../../domain/types';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useLayout } from '../../hooks/useLayout';
import type { ScheduleActions } from '../../hooks/useScheduleActions';
import {
  CARD_GAP,
  createThemedStyles,
  fontScales,
  getRowShare,
  radii,
  spacing,
  touchTargets,
} from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DoneCard } from './DoneCard';
import { EmptySlots } from './EmptySlots';

interface DonePanelProps {
  steps: readonly BoardItem[];
  remainingStepCount: number;
  canReset: boolean;
  actions: ScheduleActions;
}

const ARRIVAL_DURATION_MS = 250;
/** The cards that fit without scrolling. */
const SMALL_PANEL_CARD_COUNT = 3;
const LARGE_PANEL_CARD_COUNT = 6;

/**
 * A child counts the slots, so there is one for every remaining step or only
 * the next. The panel scrolls to its end, so slots never make it overflow.
 */
function getSlotCount(
  cardCount: number,
  remainingStepCount: number,
  isLarge: boolean,
): number {
  const freeSlotCount =
    (isLarge ? LARGE_PANEL_CARD_COUNT : SMALL_PANEL_CARD_COUNT) - cardCount;
  if (remainingStepCount <= freeSlotCount) {
    return remainingStepCount;
  }
  return freeSlotCount > 0 ? 1 : 0;
}

/** "All Done": a strip along the bottom, or a column in a wide window. */
export function DonePanel({
  steps,
  remainingStepCount,
  canReset,
  actions,
}: DonePanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide, isLarge } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const scrollView = useRef<ScrollView>(null);

  const slotCount = getSlotCount(steps.length, remainingStepCount, isLarge);
  const placement = isWide
    ? [styles.column, { marginBottom: bottom + spacing.md }]
    : [styles.strip, { paddingBottom: bottom }];
  return (
    <View testID="all-done" style={[styles.panel, placement]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          color="successText"
          maxFontSizeMultiplier={fontScales.md}
        >
          {t('schedule.allDone')}
        </AppText>
        {canReset && (
          <Button
            variant="plain"
            size="compact"
            label={t('schedule.reset')}
            icon={RotateCcw}
            onPress={actions.resetSchedule}
          />
        )}
      </View>
      <ScrollView
        ref={scrollView}
        horizontal={!isWide}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollView.current?.scrollToEnd({ animated: !isMotionReduced })
        }
        contentContainerStyle={[styles.cards, isWide && styles.wrapped]}
      >
        <LayoutAnimationConfig skipEntering>
          {steps.map(step => (
            <Animated.View
              key={step.id}
              entering={
                isMotionReduced
                  ? undefined
                  : FadeInUp.duration(ARRIVAL_DURATION_MS)
              }
            >
              <DoneCard step={step} isLarge={isLarge} actions={actions} />
            </Animated.View>
          ))}
        </LayoutAnimationConfig>
        <EmptySlots slotCount={slotCount} isLarge={isLarge} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    backgroundColor: colors.successSurface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  strip: { flexShrink: 0 },
  column: {
    borderRadius: radii.xl,
    ...getRowShare(2),
    marginRight: spacing.md,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: touchTargets.adult,
    paddingLeft: spacing.md,
  },
  cards: {
    flexDirection: 'row',
    gap: CARD_GAP,
    paddingBottom: CARD_GAP,
    paddingHorizontal: spacing.md,
    paddingTop: 6,
  },
  wrapped: { flexWrap: 'wrap' },
}));
