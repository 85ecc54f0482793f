declare const setProcessTimeZone: (timeZone: string) => void;

const FRAME_MS = 16;
const MIN_STEP_MS = 250;
const MAX_STEP_COUNT = 30;

/** When the running `advanceTimers` call ends, in `jest.now()` time. */
let advanceEndsAt = 0;

/** Applies until the end of the test. The default is UTC. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

/** Frames are sparse early in a long advance, which keeps a two-hour animation cheap. */
function requestFrame(callback: (time: number) => void): number {
  const delayMs = Math.max(
    FRAME_MS,
    Math.floor((advanceEndsAt - jest.now()) / 8),
  );
  return Number(setTimeout(() => callback(performance.now()), delayMs));
}

export function installFakeTimers(now: number | Date): void {
  advanceEndsAt = 0;
  jest.useFakeTimers({
    now,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
  globalThis.requestAnimationFrame = requestFrame;
}

/** Splits `durationMs` into steps, so that the caller can render between them. */
export async function advanceTimers(
  durationMs: number,
  advanceStep: (stepMs: number) => Promise<void>,
): Promise<void> {
  const stepMs = Math.max(MIN_STEP_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
  advanceEndsAt = jest.now() + durationMs;
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await advanceStep(Math.min(stepMs, remainingMs));
  }
  advanceEndsAt = 0;
}

/** Runs pending promise chains and due timers. The clock does not move. */
export async function flushTasks(): Promise<void> {
  jest.advanceTimersByTime(0);
  await new Promise(resolve => setImmediate(resolve));
}
