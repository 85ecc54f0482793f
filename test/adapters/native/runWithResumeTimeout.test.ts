import { runWithResumeTimeout } from '../../../src/adapters/native/runWithResumeTimeout';
import { emitAppStatuses } from './support/appState';
import { setPlatform } from './support/platform';

const TIMEOUT_MS = 1000;

/** Returns a mock that receives the result of a call that never settles. */
function startPendingCall() {
  const onResult = jest.fn();
  runWithResumeTimeout(() => new Promise(jest.fn()), TIMEOUT_MS).then(onResult);
  return onResult;
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
});

afterEach(() => jest.useRealTimers());

test('returns the result of a call that settles', async () => {
  expect(await runWithResumeTimeout(async () => 'ok', TIMEOUT_MS)).toBe('ok');
});

test('returns null after timeoutMs back in the foreground', async () => {
  const onResult = startPendingCall();
  emitAppStatuses('background', 'active');
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(onResult).toHaveBeenCalledWith(null);
});

test('keeps waiting while the app is in the background again', async () => {
  const onResult = startPendingCall();
  emitAppStatuses('background', 'active', 'background');
  await jest.advanceTimersByTimeAsync(10 * TIMEOUT_MS);
  expect(onResult).not.toHaveBeenCalled();
});
