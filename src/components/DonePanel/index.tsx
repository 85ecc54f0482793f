import Check from 'lucide-react-native/icons/check';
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
  radii,
  spacing,
  touchTargets,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DoneCard } from './DoneCard';

interface DonePanelProps {
  steps: readonly BoardItem[];
  canReset: boolean;
  actions: ScheduleActions;
}

const ARRIVAL_DURATION_MS = 250;

/** "All Done": a strip along the bottom, or a column in a wide window. */
export function DonePanel({
  steps,
  canReset,
  actions,
}: DonePanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide, isShort } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const scrollView = useRef<ScrollView>(null);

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
          maxFontSizeMultiplier={1.3}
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
        {steps.length === 0 && (
          <View style={styles.emptySlot}>
            <Check color={colors.success} size={32} />
          </View>
        )}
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
              <DoneCard
                step={step}
                isLarge={isWide && !isShort}
                actions={actions}
              />
            </Animated.View>
          ))}
        </LayoutAnimationConfig>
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
  column: { borderRadius: radii.xl, flex: 2, marginRight: spacing.md },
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
  emptySlot: {
    alignItems: 'center',
    borderColor: colors.success,
    borderRadius: radii.md,
    borderStyle: 'dashed',
    borderWidth: 2,
    height: 86,
    justifyContent: 'center',
    opacity: 0.5,
    width: 88,
  },
}));
