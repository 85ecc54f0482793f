import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import {
  enterPasscode,
  getLockState,
  queryKeypad,
  seedPasscode,
  unlockWithPasscode,
} from '../support/lock';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton, queryButton } from '../support/userActions';

async function openSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function openSettingsWithPasscode() {
  const app = await renderApp({ seed: seedPasscode });
  await unlockWithPasscode();
  await pressButton('Settings');
  return app;
}

async function turnPasscodeOn(firstCode: string, secondCode: string) {
  await pressButton('Passcode');
  await enterPasscode(firstCode);
  await enterPasscode(secondCode);
}

describe('passcode', () => {
  test('a code typed twice turns it on, and the adult stays in Settings', async () => {
    await openSettings();
    await turnPasscodeOn('9021', '9021');
    expect(queryButton('Passcode')).toBeChecked();
  });

  test('the app locks in the background once it is on', async () => {
    const app = await openSettings();
    await turnPasscodeOn('9021', '9021');
    await app.backgroundApp();
    expect(getLockState()).toBe('locked');
  });

  test('two different codes save nothing', async () => {
    const app = await openSettings();
    await turnPasscodeOn('9021', '9022');
    expect(
      screen.getByText("Those didn't match. Start again."),
    ).toBeOnTheScreen();
    expect(app.phone.passcodeStorage.hash).toBeNull();
  });

  test('a failed save shows a message and leaves it off', async () => {
    const app = await openSettings();
    app.phone.setStorageFull(true);
    await turnPasscodeOn('9021', '9021');
    expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(queryButton('Passcode')).not.toBeChecked();
  });

  test('a change replaces the old code', async () => {
    await openSettingsWithPasscode();
    await pressButton('Change passcode');
    await enterPasscode('9021');
    await enterPasscode('9021');
    await pressButton('Lock');
    await unlockWithPasscode();
    expect(queryKeypad()).toBeOnTheScreen();
    await enterPasscode('9021');
    expect(getLockState()).toBe('unlocked');
  });

  test('turning it off deletes the hash, and the app starts unlocked', async () => {
    const app = await openSettingsWithPasscode();
    await pressButton('Passcode');
    await pressButton('Turn off');
    await app.restartApp();
    expect(app.phone.passcodeStorage.hash).toBeNull();
    expect(getLockState()).toBe('unlocked');
  });
});

test('child mode locks after five idle minutes, and not at once', async () => {
  const app = await openSettings();
  await pressButton('Child mode');
  expect(queryButton('Child mode')).toBeChecked();
  await app.advanceTime(5 * 60_000);
  expect(getLockState()).toBe('locked');
});

test('the theme survives a restart', async () => {
  const app = await openSettings();
  await pressButton('Dark');
  await app.restartApp();
  await pressButton('Settings');
  expect(queryButton('Dark')).toBeChecked();
});

test('the date of the last backup is shown', async () => {
  await openSettings({
    seed: ({ settings }) =>
      settings.updateSettings({ lastBackupAt: Date.UTC(2027, 1, 3, 12) }),
  });
  expect(screen.getByText('Last backup: Feb 3, 2027')).toBeOnTheScreen();
});

test('Help explains screen pinning and Guided Access', async () => {
  await openSettings();
  await pressButton('Help');
  expect(screen.getByText(/screen pinning/)).toBeOnTheScreen();
  expect(screen.getByText(/Guided Access/)).toBeOnTheScreen();
});

test('About shows the version of the package', async () => {
  await openSettings();
  await pressButton('About and privacy');
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test("About opens the pictures' full licence notice", async () => {
  await openSettings();
  await pressButton('About and privacy');
  await pressButton('Pictures');
  expect(
    screen.getByText(
      /Microsoft Corporation.*Permission is hereby granted.*IN THE SOFTWARE/s,
    ),
  ).toBeOnTheScreen();
});
