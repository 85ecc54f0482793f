/**
 * Android reports the camera, pickers, share sheet and permission dialogs as
 * the app going to the background. Calls that open them go through here, so
 * that the lock can tell the two apart.
 */
export interface SystemUiService {
  runWithSystemUi<Result>(operation: () => Promise<Result>): Promise<Result>;
  isSystemUiOpen(): boolean;
}

export function createSystemUiService(): SystemUiService {
  let openCount = 0;
  return {
    async runWithSystemUi(operation) {
      openCount += 1;
      try {
        return await operation();
      } finally {
        openCount -= 1;
      }
    },
    isSystemUiOpen: () => openCount > 0,
  };
}
