import { act } from '@testing-library/react-native';
import type { FakePhone } from '../../dev/fakes/fakePhone';
import { flushTasks } from './time';

const IDLE_ROUND_COUNT = 2;
const MAX_ROUND_COUNT = 200;

let observedPhone: FakePhone | undefined;

export function observePhone(phone: FakePhone): void {
  observedPhone = phone;
}

/**
 * Runs `action`, then renders until the app has stopped calling its adapters.
 * The clock does not move.
 */
export async function settle(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  let idleRoundCount = 0;
  for (let roundIndex = 0; idleRoundCount < IDLE_ROUND_COUNT; roundIndex += 1) {
    if (roundIndex === MAX_ROUND_COUNT) {
      throw new Error(
        `The app still calls its adapters after ${MAX_ROUND_COUNT} renders`,
      );
    }
    const activityCount = observedPhone?.activityCount;
    await act(flushTasks);
    idleRoundCount =
      observedPhone?.activityCount === activityCount ? idleRoundCount + 1 : 0;
  }
}
