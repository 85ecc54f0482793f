import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimerTarget } from '../../domain/waitTimer';
import { useTimerMutation } from '../../hooks/queries/timerQueries';
import { useLayout } from '../../hooks/useLayout';
import { useAdultAction } from '../../hooks/useLock';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import { useTimer } from '../../hooks/useTimer';
import type { TimerService } from '../../services/timerService';
import { spacing, touchTargets } from '../../theme';
import { Button } from '../Button';

interface TimerControlsProps {
  target: TimerTarget;
  /** Shown beside Start while the timer is idle. */
  idleAccessory?: ReactNode;
  /** Called once an idle timer has started, and not for a resumed one. */
  onStart?(): void;
}

const COOLDOWN_MS = 500;
const MIN_BUTTON_WIDTH = 100;

/** Start is open to a child; the other buttons ask for the code while locked. */
export function TimerControls({
  target,
  idleAccessory,
  onStart,
}: TimerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { boardId, stepItemId } = target;
  const { state } = useTimer(boardId, stepItemId);
  const { mutate } = useTimerMutation();
  const runAsAdult = useAdultAction();
  const { guardTap, startCooldown } = useTapCooldown(COOLDOWN_MS);
  const previousState = useRef(state);
  const isActive = state === 'running' || state === 'paused';
  const isStep = stepItemId !== null;
  const { fontScale } = useLayout();
  const wideStyle = [
    styles.button,
    { flexBasis: MIN_BUTTON_WIDTH * fontScale },
  ];

  // Each state puts another button under the finger of a double tap.
  useLayoutEffect(() => {
    if (previousState.current !== state) {
      previousState.current = state;
      startCooldown();
    }
  }, [startCooldown, state]);

  function runGuarded(action: (timers: TimerService) => Promise<void>): void {
    guardTap(() => runAsAdult(() => mutate(action)));
  }

  function startTimer(): void {
    mutate(timers => timers.startTimer(target), {
      onSuccess: state === 'idle' ? () => onStart?.() : undefined,
    });
  }

  return (
    <View style={styles.row}>
      {!isActive && idleAccessory}
      {isActive && (
        <Button
          variant="outlined"
          label={t('common.cancel')}
          icon={X}
          onPress={() => runGuarded(timers => timers.cancelTimer(boardId))}
          style={wideStyle}
        />
      )}
      {isActive && !isStep && (
        <Button
          variant="outlined"
          label={t('timer.addMinute')}
          onPress={() => runGuarded(timers => timers.extendTimer(boardId))}
          style={styles.button}
        />
      )}
      {state === 'running' ? (
        <Button
          variant="contrast"
          label={t('timer.pause')}
          icon={Pause}
          onPress={() => runGuarded(timers => timers.pauseTimer(boardId))}
          style={wideStyle}
        />
      ) : (
        <Button
          variant={isStep ? 'contrast' : 'accent'}
          size={isActive ? 'regular' : 'child'}
          label={isStep && !isActive ? t('timer.startStep') : t('timer.start')}
          icon={Play}
          onPress={() => guardTap(startTimer)}
          style={[wideStyle, !isActive && styles.mainButton]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minHeight: touchTargets.child,
    paddingHorizontal: spacing.sm,
  },
  mainButton: { flexGrow: 8 },
});
