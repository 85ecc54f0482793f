import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from 'react';

/**
 * Mounts `children` in a later render, which a tap can interrupt, so that the
 * rest of the screen shows first.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
