import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { WaitTimer } from '../../domain/types';
import { getRemainingFraction, getRemainingMs } from '../../domain/waitTimer';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';

interface RingArcProps {
  timer: WaitTimer;
  /** Each change realigns the animation with the clock. */
  remainingSeconds: number;
  size: number;
  thickness: number;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Rounding the arc's length spares a long timer most of its redraws. */
const STEPS_PER_DP = 8;

export function RingArc({
  timer,
  remainingSeconds,
  size,
  thickness,
}: RingArcProps): ReactNode {
  const { colors } = useTheme();
  const { clock } = useServices().adapters;
  const isAnimated = !useIsMotionReduced() && timer.state === 'running';
  const fraction = useSharedValue(getRemainingFraction(timer, clock.getTime()));
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    const now = clock.getTime();
    fraction.set(getRemainingFraction(timer, now));
    if (isAnimated) {
      fraction.set(
        withTiming(0, {
          duration: getRemainingMs(timer, now),
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [clock, fraction, isAnimated, remainingSeconds, timer]);

  const gapLength = useDerivedValue(
    () =>
      Math.round((1 - fraction.get()) * circumference * STEPS_PER_DP) /
      STEPS_PER_DP,
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: gapLength.get(),
  }));
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: thickness,
  };

  return (
    <View aria-hidden style={styles.arc}>
      <Svg width={size} height={size}>
        <Circle {...circle} fill={colors.surface} stroke={colors.timerTrack} />
        <AnimatedCircle
          {...circle}
          animatedProps={animatedProps}
          fill="none"
          stroke={timer.state === 'paused' ? colors.borderStrong : colors.timer}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at 3 o'clock.
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
