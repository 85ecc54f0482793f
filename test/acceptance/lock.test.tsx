import { screen } from '@testing-library/react-native';
import {
  enterPasscode,
  getLockState,
  queryKeypad,
  renderLockedApp,
  unlockWithPasscode,
  WRONG_PASSCODE,
} from '../support/lock';
import {
  longPressButton,
  pressButton,
  queryButton,
} from '../support/userActions';

const HOUR_MS = 3_600_000;

test('acceptance 9: editing a board while locked asks for the passcode and refuses a wrong one', async () => {
  await renderLockedApp();
  await longPressButton('Morning routine');
  expect(queryKeypad()).toBeOnTheScreen();

  await enterPasscode(WRONG_PASSCODE);
  expect(screen.getByText('Wrong passcode. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Edit board')).toBeNull();

  await enterPasscode();
  expect(screen.getByText('Edit board')).toBeOnTheScreen();
});

test('acceptance 10: a reset is not offered after 23 h, and sets a new passcode after 24 h', async () => {
  const app = await renderLockedApp();
  await pressButton('Unlock');
  await pressButton('Forgot passcode?');
  await pressButton('Start reset');

  await app.killApp();
  await app.advanceTime(23 * HOUR_MS);
  await app.restartApp();
  await pressButton('Unlock');
  expect(screen.getByText(/new passcode in 1 h 0 min/)).toBeOnTheScreen();
  expect(queryButton('Set a new passcode')).toBeNull();

  await app.advanceTime(HOUR_MS);
  await pressButton('Unlock');
  await pressButton('Set a new passcode');
  await enterPasscode('9021');
  await enterPasscode('9021');

  await app.restartApp();
  await unlockWithPasscode('9021');
  expect(getLockState()).toBe('unlocked');
});
