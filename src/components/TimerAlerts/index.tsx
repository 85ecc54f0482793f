import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { findNextFinish } from '../../domain/waitTimer';
import { useProfiles } from '../../hooks/queries/profileQueries';
import { useSettings } from '../../hooks/queries/settingsQueries';
import { useServices } from '../../hooks/useServices';
import { FinishOverlay } from './FinishOverlay';

/** Runs the timers, and shows the finished ones above any screen, one at a time. */
export function TimerAlerts(): ReactNode {
  const { adapters, timers } = useServices();
  const { timerSound } = useSettings();
  const profileCount = useProfiles().length;
  const [pressedId, setPressedId] = useState<string | null>(null);
  const timer = useStore(
    timers.store,
    useShallow(snapshot => findNextFinish(snapshot.timers, pressedId)),
  );

  useEffect(() => timers.startMonitoring(), [timers]);

  // A notification's sound and text depend on these two values.
  useEffect(() => {
    timers.reconcile();
  }, [timers, timerSound, profileCount]);

  useEffect(
    () => adapters.notificationScheduler.subscribeToPresses(setPressedId),
    [adapters],
  );

  return timer && <FinishOverlay key={timer.boardId} timer={timer} />;
}
