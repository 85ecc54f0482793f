import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getStockImageId } from '../../domain/stockIds';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { createThemedStyles, radii } from '../../theme';
import { Picture } from '../Picture';
import { SummaryStage } from './SummaryStage';
import { type ActivityProps, useSpokenSteps } from './useSpokenSteps';

const BREATH_COUNT = 5;
const STEP_DURATION_MS = 4000;
const CLIP_KEYS = Array.from({ length: BREATH_COUNT }, () => [
  'prompt_breathe_in',
  'prompt_breathe_out',
]).flat();
const EXHALED_SCALE = 0.5;

/** A circle that slowly grows and shrinks. With reduced motion only its picture changes. */
export function BreathingActivity(props: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const isInhaling =
    useSpokenSteps(CLIP_KEYS, STEP_DURATION_MS, props) % 2 === 0;
  const scale = useSharedValue(isMotionReduced ? 1 : EXHALED_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    const timing = {
      duration: STEP_DURATION_MS,
      easing: Easing.inOut(Easing.sin),
    };
    scale.set(
      isMotionReduced ? 1 : withTiming(isInhaling ? 1 : EXHALED_SCALE, timing),
    );
  }, [isInhaling, isMotionReduced, scale]);

  return (
    <SummaryStage
      title={t(isInhaling ? 'feelings.breatheIn' : 'feelings.breatheOut')}
      renderContent={diameter => (
        <Animated.View
          testID="breathing-circle"
          style={[
            styles.circle,
            { width: diameter, height: diameter },
            animatedStyle,
          ]}
        >
          <Picture
            imageId={getStockImageId(isInhaling ? 'calm' : 'deep_breaths')}
            size={diameter * 0.6}
            tile="never"
          />
        </Animated.View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.sizeLevels[2],
    borderRadius: radii.round,
    justifyContent: 'center',
  },
}));
