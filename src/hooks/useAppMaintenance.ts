import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { setIsReducedBySystem } from '../store/motionStore';
import { useThemeStore } from '../store/themeStore';
import { runDetached } from '../utils/logError';
import { useSettings } from './queries/settingsQueries';
import { useDailyResetCheck } from './useDailyResetCheck';
import { useDailyResetPolling } from './useDailyResetPolling';
import { useOnResume } from './useOnResume';
import { useServices } from './useServices';

/** Lets Home's first queries run before the sweep. */
const LAUNCH_SWEEP_DELAY_MS = 2000;

/** App-wide work that belongs to no screen. */
export function useAppMaintenance(): void {
  const { media } = useServices();
  const { theme } = useSettings();

  useOnResume(useDailyResetCheck());
  useDailyResetPolling();

  useEffect(() => useThemeStore.setState({ preference: theme }), [theme]);

  useEffect(() => {
    runDetached(
      'isReduceMotionEnabled',
      AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedBySystem),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedBySystem,
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const timeout = setTimeout(media.sweepUnreferenced, LAUNCH_SWEEP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [media]);
}
