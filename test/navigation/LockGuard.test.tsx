import { screen } from '@testing-library/react-native';
import {
  enterPasscode,
  getLockState,
  queryKeypad,
  renderLockedApp,
  renderUnlockedApp,
} from '../support/lock';
import type { TestApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  longPressButton,
  pressButton,
  queryButton,
  typeText,
} from '../support/userActions';

const HIDDEN = { includeHiddenElements: true };

async function lockByLeaving(app: TestApp) {
  await app.backgroundApp();
  await app.resumeApp();
}

async function lockInItemEditor() {
  const app = await renderUnlockedApp();
  await longPressButton('Morning routine');
  await typeText('Name', 'School morning');
  await pressButton('New step');
  await lockByLeaving(app);
  return app;
}

test('locked Home has no tabs and no editing controls', async () => {
  await renderLockedApp();
  expect(
    queryButton(/^(Settings|Library|History|New board|Options for .*)$/),
  ).toBeNull();
});

test('a rotation keeps the app locked', async () => {
  const app = await renderLockedApp();
  await app.resizeWindow({ width: 740, height: 360 });
  expect(getLockState()).toBe('locked');
});

test('the app is locked when a notification opens it', async () => {
  const app = await renderUnlockedApp();
  await pressButton('Waiting for dinner');
  await pressButton('Start');
  const { notificationScheduler } = app.phone;
  await app.killApp();
  await app.advanceTime(2 * 3_600_000);
  notificationScheduler.press(notificationScheduler.scheduledIds[0]!);
  await app.restartApp();
  expect(screen.getByRole('heading', { name: "Time's up" })).toBeOnTheScreen();
  await app.advanceTime(2000);
  await pressButton('Done');
  expect(getLockState()).toBe('locked');
});

test('an opened file waits behind the keypad', async () => {
  const app = await renderLockedApp();
  await settle(() =>
    app.phone.fileExchange.openFile({
      name: 'notes.cwboard',
      bytes: new Uint8Array([1, 2, 3]),
    }),
  );
  expect(screen.queryByText("This file can't be opened", HIDDEN)).toBeNull();
  await enterPasscode();
  expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
});

test.each(['Library', 'History', 'Settings'])(
  'locking on the %s tab returns to Home',
  async tabName => {
    const app = await renderUnlockedApp();
    await pressButton(tabName);
    await lockByLeaving(app);
    expect(queryButton('Morning routine')).toBeOnTheScreen();
    expect(queryKeypad()).toBeNull();
  },
);

test('locking unmounts every adult screen of the stack, and shows one keypad', async () => {
  await lockInItemEditor();
  expect(screen.queryByText('Edit board', HIDDEN)).toBeNull();
  expect(screen.getAllByText('For grown-ups', HIDDEN)).toHaveLength(1);
});

test('unlocking returns to the editor with its draft', async () => {
  const app = await renderUnlockedApp();
  await longPressButton('Morning routine');
  await typeText('Name', 'School morning');
  await lockByLeaving(app);
  await enterPasscode();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('School morning');
});

test.each([
  ["the keypad's Back", () => pressButton('Back')],
  ['Android Back', (app: TestApp) => app.pressBack()],
])('%s leads past every adult screen to Home', async (_name, goBack) => {
  await goBack(await lockInItemEditor());
  expect(queryKeypad()).toBeNull();
  expect(getLockState()).toBe('locked');
});
