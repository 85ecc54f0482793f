import type { TimerState } from '../domain/types';
import { i18n } from '../i18n';
import { formatCountdown } from './formatDuration';

/** `remainingSeconds` is null when the child's countdown digits are hidden. */
export function getTimerStatusText(
  state: TimerState,
  remainingSeconds: number | null,
): string {
  if (state === 'finished') {
    return i18n.t('timer.timesUp');
  }
  if (remainingSeconds === null) {
    return i18n.t(`timer.${state === 'idle' ? 'ready' : state}`);
  }
  const time = formatCountdown(remainingSeconds);
  return state === 'paused'
    ? i18n.t('timer.pausedTimeLeft', { time })
    : i18n.t('timer.timeLeft', { time });
}
