import LottieView from 'lottie-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import completionAnimation from '../../assets/animations/completion.json';
import { getStockImageId } from '../../domain/stockIds';
import type { BoardItem } from '../../domain/types';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Picture } from '../Picture';

const MAX_STAGE_SIZE = 460;

/** Takes the place of To Do when every step is finished. */
export function Celebration({
  reward,
}: {
  reward: BoardItem | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth, height, isShort } = useLayout();
  const isMotionReduced = useIsMotionReduced();
  const stageSize = Math.round(
    Math.min(contentWidth, height * (isShort ? 0.56 : 0.46), MAX_STAGE_SIZE),
  );
  const stage = { width: stageSize, height: stageSize };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.stage, stage]}>
        <View style={[styles.halo, { padding: stageSize * 0.05 }]}>
          <View style={[styles.circle, { padding: stageSize * 0.11 }]}>
            <Picture
              imageId={reward ? reward.imageId : getStockImageId('ui_star')}
              size={stageSize * 0.42}
              tile="never"
            />
          </View>
        </View>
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
        align="center"
      >
        {t('schedule.celebration')}
      </AppText>
      <AppText
        variant={reward ? 'heading' : 'body'}
        color={reward ? 'text' : 'textSecondary'}
        align="center"
        style={styles.message}
      >
        {reward?.label
          ? t('schedule.rewardTime', { label: reward.label })
          : t('schedule.celebrationMessage')}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.md,
  },
  stage: { alignItems: 'center', justifyContent: 'center' },
  halo: { backgroundColor: colors.halo, borderRadius: radii.round },
  circle: {
    backgroundColor: colors.tileBadge,
    borderRadius: radii.round,
    boxShadow: colors.cardShadow,
  },
  animation: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  message: { alignSelf: 'stretch' },
}));
