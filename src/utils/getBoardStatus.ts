import type { BoardSummary } from '../domain/types';
import { i18n } from '../i18n';
import { formatDuration } from './formatDuration';

/** The line under a board's name while it has no active timer. */
export function getBoardStatus({
  type,
  stepCount,
  finishedStepCount,
  waitSeconds,
}: BoardSummary): string {
  if (type === 'waiting' && waitSeconds !== null) {
    return i18n.t('home.waitStatus', { duration: formatDuration(waitSeconds) });
  }
  if (type !== 'schedule') {
    return i18n.t(`boardTypes.${type}`);
  }
  if (finishedStepCount === 0) {
    return i18n.t('home.stepCount', { count: stepCount });
  }
  return finishedStepCount === stepCount
    ? i18n.t('home.allDone')
    : i18n.t('home.progress', { finishedStepCount, stepCount });
}
