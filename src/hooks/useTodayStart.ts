import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { getDayStart } from '../domain/feelingPeriods';
import { useOnResume } from './useOnResume';
import { useServices } from './useServices';

/** The start of the current local day, which changes at midnight. */
export function useTodayStart(): number {
  const { clock } = useServices().adapters;
  const [todayStart, setTodayStart] = useState(() =>
    getDayStart(clock.getTime()),
  );
  const refreshDay = useCallback(
    () => setTodayStart(getDayStart(clock.getTime())),
    [clock],
  );

  useFocusEffect(refreshDay);
  useOnResume(refreshDay);
  useEffect(() => {
    const timeout = setTimeout(
      refreshDay,
      getDayStart(todayStart, 1) - clock.getTime(),
    );
    return () => clearTimeout(timeout);
  }, [clock, refreshDay, todayStart]);

  return todayStart;
}
