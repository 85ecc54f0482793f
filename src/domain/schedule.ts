import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { moveElement } from '../utils/moveElement';
import type { BoardItem, VisibleStepCount } from './types';

const DAILY_RESET_HOUR = 3;

export type StepProgress = Pick<BoardItem, 'done' | 'doneAt' | 'isSkipped'>;

export const NO_PROGRESS: StepProgress = {
  done: false,
  doneAt: null,
  isSkipped: false,
};
export const SKIPPED_PROGRESS: StepProgress = {
  ...NO_PROGRESS,
  isSkipped: true,
};

export function getDoneProgress(now: number): StepProgress {
  return { done: true, doneAt: now, isSkipped: false };
}

export function isStepFinished(step: BoardItem): boolean {
  return step.done || step.isSkipped;
}

export function hasProgressBetween(
  steps: readonly BoardItem[],
  startAt: number,
  endAt: number,
): boolean {
  return steps.some(
    ({ doneAt }) => doneAt !== null && doneAt >= startAt && doneAt <= endAt,
  );
}

interface ScheduleView {
  /** Undefined when every step is finished. */
  currentStep: BoardItem | undefined;
  /** The visible steps after `currentStep`; skipped ones stay, crossed out. */
  nextSteps: BoardItem[];
  /** Done steps, and skipped steps that the routine has passed. */
  finishedSteps: BoardItem[];
}

/**
 * Keeps the step whose timer is active current, and so its ring in sight, when
 * an earlier step is put back or added.
 */
export function promoteTimedStep(
  steps: BoardItem[],
  timedStepId: string | null,
): BoardItem[] {
  const timedIndex = steps.findIndex(
    step => step.id === timedStepId && !isStepFinished(step),
  );
  const currentIndex = steps.findIndex(step => !isStepFinished(step));
  return timedIndex === -1
    ? steps
    : moveElement(steps, timedIndex, currentIndex);
}

/** `steps` must be in playing order. */
export function getScheduleView(
  steps: readonly BoardItem[],
  visibleStepCount: VisibleStepCount,
): ScheduleView {
  const currentIndex = steps.findIndex(step => !isStepFinished(step));
  if (currentIndex === -1) {
    return { currentStep: undefined, nextSteps: [], finishedSteps: [...steps] };
  }
  const laterSteps = steps.slice(currentIndex + 1);
  return {
    currentStep: steps[currentIndex],
    // "Then" is a promise, so First/Then never offers a skipped step.
    nextSteps:
      visibleStepCount === null
        ? laterSteps.filter(step => !step.done)
        : laterSteps
            .filter(step => !isStepFinished(step))
            .slice(0, visibleStepCount - 1),
    finishedSteps: steps.filter(
      (step, index) =>
        step.done ||
        (step.isSkipped && (index < currentIndex || visibleStepCount !== null)),
    ),
  };
}

/** The latest 03:00 local time that is not after `now`. */
export function getRoutineDayStart(now: number): number {
  const today = startOfDay(now);
  const todayStart = setHours(today, DAILY_RESET_HOUR).getTime();
  return todayStart <= now
    ? todayStart
    : setHours(subDays(today, 1), DAILY_RESET_HOUR).getTime();
}

/** The reward that the child works for: the chosen one, or the only one on offer. */
export function findReward(
  rewards: readonly BoardItem[],
  rewardItemId: string | null,
): BoardItem | undefined {
  return rewards.length === 1
    ? rewards[0]
    : rewards.find(reward => reward.id === rewardItemId);
}
