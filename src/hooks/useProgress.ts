import { useCallback, useState } from 'react';
import type { ProgressListener } from '../adapters/zipArchiver';

const STEP_COUNT = 20;

/** A fraction in steps of 5%, so that thousands of reports cause few renders. */
export function useProgress(): [number, ProgressListener] {
  const [stepIndex, setStepIndex] = useState(0);
  const setProgress = useCallback(
    (fraction: number) => setStepIndex(Math.floor(fraction * STEP_COUNT)),
    [],
  );
  return [stepIndex / STEP_COUNT, setProgress];
}
