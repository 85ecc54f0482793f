import { useState } from 'react';
import { useIsLocked } from './useLock';

/** State for an adult's menu on a child's screen: locking clears it. */
export function useUnlockedState<Value>(): [
  Value | null,
  (value: Value | null) => void,
] {
  const isLocked = useIsLocked();
  const [value, setValue] = useState<Value | null>(null);
  if (isLocked && value !== null) {
    setValue(null);
  }
  return [value, setValue];
}
