import LottieView from 'lottie-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import completionAnimation from '../../assets/animations/completion.json';
import { getStockImageId } from '../../domain/stockIds';
import type { BoardItem } from '../../domain/types';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { HaloDisc } from '../HaloDisc';
import { Picture } from '../Picture';

const MAX_STAGE_SIZE = 460;
const TEXT_HEIGHT = 100;
const MAX_TEXT_SCALE = 1.4;

/** Takes the place of To Do when every step is finished. */
export function Celebration({
  reward,
}: {
  reward: BoardItem | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, height, fontScale, isWide, isShort } = useLayout();
  const isMotionReduced = useIsMotionReduced();
  const extraTextHeight =
    TEXT_HEIGHT * (Math.min(fontScale, MAX_TEXT_SCALE) - 1);
  const stageSize = Math.round(
    Math.min(
      // In a wide window, All Done takes the other column.
      contentWidth * (isWide ? 0.54 : 1),
      height * (isShort ? 0.56 : 0.46) - extraTextHeight,
      MAX_STAGE_SIZE,
    ),
  );
  const stage = { width: stageSize, height: stageSize };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.stage, stage]}>
        <HaloDisc diameter={stageSize * 0.64} haloWidth={stageSize * 0.05}>
          <Picture
            imageId={reward ? reward.imageId : getStockImageId('ui_star')}
            size={stageSize * 0.42}
            tile="never"
          />
        </HaloDisc>
        {!isMotionReduced && (
          <View
            aria-hidden
            testID="completion-animation"
            style={styles.animation}
          >
            <LottieView
              autoPlay
              loop={false}
              source={completionAnimation}
              style={stage}
              webStyle={stage}
            />
          </View>
        )}
      </View>
      <AppText
        role="heading"
        variant={isShort ? 'display' : 'hero'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        align="center"
      >
        {t('schedule.celebration')}
      </AppText>
      <AppText
        variant={reward ? 'heading' : 'body'}
        color={reward ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.message}
      >
        {reward?.label
          ? t('schedule.rewardTime', { label: reward.label })
          : t('schedule.celebrationMessage')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.md,
  },
  stage: { alignItems: 'center', justifyContent: 'center' },
  animation: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  message: { alignSelf: 'stretch' },
});
