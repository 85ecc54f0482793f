import { runModalController } from '../../../src/adapters/native/runModalController';
import { setPlatform } from './support/platform';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('cancelled'))],
])('on iOS a call that %s settles 600 ms later', async (_name, present) => {
  setPlatform('ios');
  const onSettled = jest.fn();
  runModalController(present).then(onSettled, onSettled);

  await jest.advanceTimersByTimeAsync(599);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalled();
});

test('on Android the result is returned without a delay', async () => {
  setPlatform('android');

  expect(await runModalController(async () => 'picked')).toBe('picked');
});
