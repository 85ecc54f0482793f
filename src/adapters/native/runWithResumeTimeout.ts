import { Platform } from 'react-native';
import type { Unsubscribe } from '../../domain/types';
import { appLifecycle } from './appLifecycle';

/**
 * Runs a library call that starts an Android activity and may never settle.
 * Resolves with null once the app has been back in the foreground for
 * `timeoutMs` with no result. On iOS there is no timeout.
 */
export async function runWithResumeTimeout<Result>(
  startActivity: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  if (Platform.OS !== 'android') {
    return startActivity();
  }
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;
  const expiry = new Promise<null>(resolve => {
    unsubscribe = appLifecycle.subscribe(state => {
      clearTimeout(timeout);
      if (state === 'foreground') {
        timeout = setTimeout(() => resolve(null), timeoutMs);
      }
    });
  });
  try {
    return await Promise.race([startActivity(), expiry]);
  } finally {
    clearTimeout(timeout);
    unsubscribe?.();
  }
}
