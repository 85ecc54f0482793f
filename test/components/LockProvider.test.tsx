import { fireEvent, screen } from '@testing-library/react-native';
import { finishSteps, openPlayer } from '../support/boards';
import { allowConsoleErrors } from '../support/consoleErrors';
import {
  enterPasscode,
  getLockState,
  queryKeypad,
  renderLockedApp,
  renderUnlockedApp,
} from '../support/lock';
import { renderApp, type TestApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  longPressButton,
  pressButton,
  queryButton,
} from '../support/userActions';

const MINUTE_MS = 60_000;

async function leaveAndResume(app: TestApp) {
  await app.backgroundApp();
  await app.resumeApp();
}

describe('the lock button', () => {
  test('a fresh install never locks by itself', async () => {
    const app = await renderApp();
    await leaveAndResume(app);
    await app.advanceTime(6 * MINUTE_MS);
    expect(getLockState()).toBe('unlocked');
  });

  test('without a passcode it turns child mode on, which outlasts a restart', async () => {
    const app = await renderApp();
    await pressButton('Lock');
    await app.restartApp();
    expect(getLockState()).toBe('locked');
  });

  test('it locks even when child mode cannot be saved', async () => {
    const app = await renderApp();
    app.phone.setStorageFull(true);
    await pressButton('Lock');
    expect(screen.getByText(/child mode could not be saved/)).toBeOnTheScreen();
    await leaveAndResume(app);
    expect(getLockState()).toBe('locked');
  });

  test('with a passcode it writes nothing', async () => {
    const app = await renderUnlockedApp();
    const { writeCount } = app.phone.database;
    await pressButton('Lock');
    expect(getLockState()).toBe('locked');
    expect(app.phone.database.writeCount).toBe(writeCount);
  });
});

describe('the end of an unlock', () => {
  test('a restart locks', async () => {
    const app = await renderUnlockedApp();
    await app.restartApp();
    expect(getLockState()).toBe('locked');
  });

  test('the crash screen locks', async () => {
    allowConsoleErrors(/Simulated render failure/);
    await renderUnlockedApp();
    const pickImportFile = jest
      .spyOn(require('../../src/hooks/usePickImportFile'), 'usePickImportFile')
      .mockImplementation(() => {
        throw new Error('Simulated render failure');
      });
    await pressButton('Settings');
    pickImportFile.mockRestore();
    await pressButton('Back to boards');
    expect(getLockState()).toBe('locked');
  });

  test('the background locks', async () => {
    const app = await renderUnlockedApp();
    await app.backgroundApp();
    expect(getLockState()).toBe('locked');
  });

  test('five idle minutes lock', async () => {
    const app = await renderUnlockedApp();
    await app.advanceTime(5 * MINUTE_MS - 1);
    expect(getLockState()).toBe('unlocked');
    await app.advanceTime(1);
    expect(getLockState()).toBe('locked');
  });

  test('a touch on Home extends the unlock', async () => {
    const app = await renderUnlockedApp();
    await app.advanceTime(4 * MINUTE_MS);
    fireEvent(screen.getByText('Daybird'), 'touchStart');
    await app.advanceTime(4 * MINUTE_MS);
    expect(getLockState()).toBe('unlocked');
  });

  test('typing in an editor extends the unlock', async () => {
    const app = await renderUnlockedApp();
    await longPressButton('Morning routine');
    await app.advanceTime(4 * MINUTE_MS);
    fireEvent(screen.getByLabelText('Name'), 'change');
    await app.advanceTime(4 * MINUTE_MS);
    expect(screen.getByText('Edit board')).toBeOnTheScreen();
  });

  test('a touch in a player does not extend the unlock', async () => {
    const app = await renderUnlockedApp();
    await pressButton('Morning routine');
    await app.advanceTime(4 * MINUTE_MS);
    fireEvent(screen.getByText('To Do'), 'touchStart');
    await app.advanceTime(MINUTE_MS);
    expect(getLockState()).toBe('locked');
  });

  test('setting the clock back does not extend the unlock', async () => {
    const app = await renderUnlockedApp();
    await app.advanceTime(4 * MINUTE_MS);
    app.phone.clock.advance(-3 * MINUTE_MS);
    await app.advanceTime(MINUTE_MS);
    expect(getLockState()).toBe('locked');
  });

  test('locking closes an open confirmation', async () => {
    const app = await renderUnlockedApp();
    await pressButton('Options for Morning routine');
    await pressButton('Delete');
    await leaveAndResume(app);
    expect(queryButton('Delete')).toBeNull();
  });
});

describe("the app's own file picker", () => {
  async function openPicker() {
    const app = await renderUnlockedApp();
    await pressButton('Settings');
    const closePicker = app.phone.appLifecycle.holdNextSystemScreen();
    await pressButton('Import');
    expect(app.phone.appLifecycle.getState()).toBe('background');
    return { app, closePicker };
  }

  test('does not lock when the foreground is reported before its result', async () => {
    const { closePicker } = await openPicker();
    await settle(closePicker);
    expect(getLockState()).toBe('unlocked');
  });

  test('does not lock when its result comes before the foreground', async () => {
    const app = await renderUnlockedApp();
    jest
      .spyOn(app.phone.appLifecycle, 'showSystemScreen')
      .mockImplementation(async getResult => {
        app.phone.appLifecycle.setState('background');
        return getResult();
      });
    await pressButton('Settings');
    await pressButton('Import');
    await app.resumeApp();
    expect(getLockState()).toBe('unlocked');
  });

  test('locks in the background where it does not pause the app, as on iOS', async () => {
    const app = await renderUnlockedApp();
    jest
      .spyOn(app.phone.appLifecycle, 'isPausedBySystemUi')
      .mockReturnValue(false);
    await pressButton('Settings');
    await pressButton('Import');
    expect(getLockState()).toBe('locked');
  });

  test('locks after five minutes, although no JS timer ran', async () => {
    const { app, closePicker } = await openPicker();
    await app.advanceTime(5 * MINUTE_MS);
    await settle(closePicker);
    expect(getLockState()).toBe('locked');
  });
});

describe('an adult action in a player', () => {
  async function authorizeReset() {
    const app = await renderLockedApp();
    await openPlayer(app, 'Morning routine');
    await finishSteps(app, 'Wake up');
    await pressButton('Reset');
    await enterPasscode();
    expect(queryButton('Start again')).toBeOnTheScreen();
    return app;
  }

  test('leaves the app locked', async () => {
    await authorizeReset();
    await pressButton('Start again');
    expect(getLockState()).toBe('locked');
  });

  test('asks for the code again the next time', async () => {
    await authorizeReset();
    await pressButton('Cancel');
    await pressButton('Reset');
    expect(queryKeypad()).toBeOnTheScreen();
  });

  test('changes nothing when the keypad is left', async () => {
    const app = await renderLockedApp();
    await pressButton('Morning routine');
    const { writeCount } = app.phone.database;
    await pressButton('Change of plan');
    expect(queryKeypad()).toBeOnTheScreen();
    await app.pressBack();
    expect(queryKeypad()).toBeNull();
    expect(app.phone.database.writeCount).toBe(writeCount);
  });

  test('loses its confirmation in the background', async () => {
    await leaveAndResume(await authorizeReset());
    expect(queryButton('Start again')).toBeNull();
  });

  test('loses its sheet after five minutes', async () => {
    const app = await renderLockedApp();
    await pressButton('Waiting for dinner');
    await pressButton(/^Change/);
    await enterPasscode();
    expect(queryButton('Done')).toBeOnTheScreen();
    await app.advanceTime(5 * MINUTE_MS);
    expect(queryButton('Done')).toBeNull();
  });
});
