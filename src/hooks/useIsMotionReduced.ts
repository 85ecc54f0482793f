import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCurrentProfile } from './queries/profileQueries';

/** True when the current child's setting or the system's asks for less motion. */
export function useIsMotionReduced(): boolean {
  const { isMotionReduced } = useCurrentProfile();
  // Reanimated reads the system setting once, at launch.
  const [isReducedBySystem, setIsReducedBySystem] =
    useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedBySystem,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced || isReducedBySystem;
}
