import { useCallback, useState } from 'react';
import type { ProgressListener } from '../adapters/zipArchiver';

/** A fraction in whole percents, so that thousands of reports cause few renders. */
export function useProgress(): [number, ProgressListener] {
  const [percent, setPercent] = useState(0);
  const setProgress = useCallback(
    (fraction: number) => setPercent(Math.floor(fraction * 100)),
    [],
  );
  return [percent / 100, setProgress];
}
