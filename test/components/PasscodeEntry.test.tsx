import { screen } from '@testing-library/react-native';
import {
  enterPasscode,
  enterSpelledDigits,
  getLockState,
  PASSCODE,
  queryKeypad,
  readSpelledDigits,
  seedChildMode,
  seedPasscode,
  WRONG_PASSCODE,
} from '../support/lock';
import { renderApp } from '../support/renderApp';
import { pressButton, queryButton, typeText } from '../support/userActions';

const CODE_FIELD = /digits entered/;
const RESET_NOTICE = /A passcode reset was requested/;
const DAY_MS = 86_400_000;

beforeEach(() =>
  jest.spyOn(console, 'warn').mockImplementation(() => undefined),
);

async function openKeypad(
  seed: NonNullable<Parameters<typeof renderApp>[0]>['seed'] = seedPasscode,
) {
  const app = await renderApp({ seed });
  await pressButton('Unlock');
  return app;
}

async function requestReset() {
  await pressButton('Forgot passcode?');
  await pressButton('Start reset');
}

async function enterFiveWrongCodes() {
  for (let index = 0; index < 5; index += 1) {
    await typeText(CODE_FIELD, WRONG_PASSCODE);
  }
}

test('the delete key removes the last digit', async () => {
  await openKeypad();
  await enterPasscode('249');
  await pressButton('Delete last digit');
  await enterPasscode('68');
  expect(getLockState()).toBe('unlocked');
});

test('a hardware keyboard enters the code, and other characters are ignored', async () => {
  await openKeypad();
  await typeText(CODE_FIELD, `a${PASSCODE}`);
  expect(getLockState()).toBe('unlocked');
});

test('the code field takes the focus without the soft keyboard', async () => {
  await openKeypad();
  expect(screen.getByLabelText(CODE_FIELD).props).toMatchObject({
    autoFocus: true,
    showSoftInputOnFocus: false,
  });
});

test('a keypad under a dialog takes no keyboard input', async () => {
  await openKeypad();
  await pressButton('Forgot passcode?');
  expect(
    screen.queryByLabelText(CODE_FIELD, { includeHiddenElements: true }),
  ).toBeNull();
});

test('rotation keeps the entered digits', async () => {
  const app = await openKeypad();
  await enterPasscode('24');
  await app.resizeWindow({ width: 740, height: 360 });
  await enterPasscode('68');
  expect(getLockState()).toBe('unlocked');
});

test('five wrong codes block entry, with a countdown', async () => {
  const app = await openKeypad();
  await enterFiveWrongCodes();
  await app.advanceTime(15_000);
  await typeText(CODE_FIELD, PASSCODE);
  expect(
    screen.getByText('Too many tries. Try again in 45 s.'),
  ).toBeOnTheScreen();
  expect(queryButton('2')).toBeDisabled();
});

test('the right code unlocks after the block', async () => {
  const app = await openKeypad();
  await enterFiveWrongCodes();
  await app.advanceTime(60_000);
  await enterPasscode();
  expect(getLockState()).toBe('unlocked');
});

test('the right code unlocks when storage is full', async () => {
  const app = await openKeypad();
  app.phone.setStorageFull(true);
  await enterPasscode();
  expect(getLockState()).toBe('unlocked');
});

describe('child mode', () => {
  test('the spelled-out digits unlock', async () => {
    await openKeypad(seedChildMode);
    await enterSpelledDigits();
    expect(getLockState()).toBe('unlocked');
  });

  test('other digits are refused and bring a new challenge', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    await openKeypad(seedChildMode);
    random.mockReturnValue(0.99);
    await enterPasscode('1111');
    random.mockRestore();
    expect(readSpelledDigits()).toBe('9876');
  });
});

describe('reset', () => {
  test('cancelling the explanation requests nothing', async () => {
    await openKeypad();
    await pressButton('Forgot passcode?');
    expect(screen.getByText(/a reset takes 24 hours/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(queryButton('Forgot passcode?')).toBeOnTheScreen();
  });

  test('a pending reset shows on Home', async () => {
    await openKeypad();
    await requestReset();
    await pressButton('Back');
    expect(screen.getByText(RESET_NOTICE)).toBeOnTheScreen();
  });

  test('the right code cancels the request', async () => {
    const app = await openKeypad();
    await requestReset();
    await enterPasscode();
    await app.restartApp();
    expect(screen.queryByText(RESET_NOTICE)).toBeNull();
  });

  test('leaving the new passcode form keeps the app locked', async () => {
    const app = await openKeypad();
    await requestReset();
    app.phone.clock.advance(DAY_MS);
    await app.restartApp();
    await pressButton('Unlock');
    await pressButton('Set a new passcode');
    await pressButton('Back');
    expect(getLockState()).toBe('locked');
  });
});

describe('a missing keystore entry', () => {
  function openKeypadWithoutEntry() {
    return openKeypad(async (services, { phone }) => {
      await seedPasscode(services);
      phone.passcodeStorage.hash = null;
    });
  }

  test('the spelled-out digits lead to a new passcode', async () => {
    const app = await openKeypadWithoutEntry();
    await enterSpelledDigits();
    await enterPasscode('9021');
    await enterPasscode('9021');
    expect(getLockState()).toBe('unlocked');
    expect(app.phone.passcodeStorage.hash).not.toBeNull();
  });

  test('the new passcode can be declined', async () => {
    await openKeypadWithoutEntry();
    await enterSpelledDigits();
    await pressButton('Not now');
    expect(getLockState()).toBe('unlocked');
  });
});

describe('an unreadable keystore entry', () => {
  function openUnreadableKeypad() {
    return openKeypad(async (services, { phone }) => {
      await seedPasscode(services);
      phone.passcodeStorage.isUnreadable = true;
    });
  }

  test('Retry shows the keypad once the entry is readable', async () => {
    const app = await openUnreadableKeypad();
    expect(queryKeypad()).toBeNull();
    app.phone.passcodeStorage.isUnreadable = false;
    await pressButton('Retry');
    expect(queryKeypad()).toBeOnTheScreen();
  });

  test('the 24-hour reset replaces it', async () => {
    const app = await openUnreadableKeypad();
    await requestReset();
    app.phone.clock.advance(DAY_MS);
    await app.restartApp();
    await pressButton('Unlock');
    await pressButton('Set a new passcode');
    await enterPasscode('9021');
    await enterPasscode('9021');
    expect(getLockState()).toBe('unlocked');
  });
});
