import { type ReactNode, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BoardItem } from '../../domain/types';

interface SwipeToFinishProps {
  step: BoardItem;
  onFinish(step: BoardItem): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A shorter movement is a tap or a scroll. */
const ACTIVATION_DISTANCE = 16;
const FINISH_DISTANCE = 80;

/** Finishes `step` when its card is swiped to either side. */
export function SwipeToFinish({
  step,
  onFinish,
  style,
  children,
}: SwipeToFinishProps): ReactNode {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const swipe = useMemo(() => {
    function finishStep(): void {
      onFinish(step);
    }
    return Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
      .onUpdate(({ translationX }) => offset.set(translationX))
      .onEnd(({ translationX }, isCompleted) => {
        offset.set(withTiming(0));
        if (isCompleted && Math.abs(translationX) >= FINISH_DISTANCE) {
          scheduleOnRN(finishStep);
        }
      });
  }, [offset, onFinish, step]);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
