import type { ReactNode } from 'react';
import type { BoardItem } from '../../domain/types';
import { getStepTarget } from '../../domain/waitTimer';
import { TimerRing } from '../TimerRing';

interface StepTimerRingProps {
  step: BoardItem;
  /** The side of the square, in dp. */
  size: number;
}

/** The picture of a step that has a duration, inside its ring. */
export function StepTimerRing({ step, size }: StepTimerRingProps): ReactNode {
  const target = getStepTarget(step);
  return (
    target && <TimerRing target={target} imageId={step.imageId} size={size} />
  );
}
