import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../support/boardTemplates';
import {
  AUTOSAVE_MS,
  getRowLabels,
  listMediaFiles,
  openBoardEditor,
  renderBoardEditor,
  startSchedule,
} from '../support/editor';
import {
  enterPasscode,
  seedPasscode,
  unlockWithPasscode,
} from '../support/lock';
import { renderApp } from '../support/renderApp';
import {
  longPressButton,
  pressButton,
  queryButton,
  typeText,
} from '../support/userActions';

const LAUNCH_SWEEP_MS = 3000;

async function renderProtectedEditor() {
  const app = await renderApp({
    async seed(services, { profileId }) {
      await services.boards.createBoard(profileId, buildSchedule());
      await services.boards.createBoard(
        profileId,
        buildSchedule({ name: 'Evening' }),
      );
      await seedPasscode(services);
    },
  });
  await unlockWithPasscode();
  await openBoardEditor();
  return app;
}

async function lockApp(app) {
  await app.backgroundApp();
  await app.resumeApp();
}

describe('after the process is killed', () => {
  test('behind the camera, both editors reopen with their text and photos', async () => {
    const app = await renderApp();
    await startSchedule('Swimming');
    await pressButton('New step');
    await typeText('Label', 'Towel');
    await pressButton('Camera');
    await pressButton('Save');
    await pressButton('New step');
    await typeText('Label', 'Pool');
    app.phone.appLifecycle.holdNextSystemScreen();
    await pressButton('Camera');

    await app.restartApp();
    await app.advanceTime(LAUNCH_SWEEP_MS);
    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swimming');
    expect(getRowLabels()).toEqual(['Towel', 'Pool']);
    expect(listMediaFiles(app)).toHaveLength(1);
  });

  test('in the background, the last change is kept', async () => {
    const app = await renderBoardEditor();
    await typeText('Name', 'School');

    await app.backgroundApp();
    await app.restartApp();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
  });

  test('a draft stays hidden until the app is unlocked', async () => {
    const app = await renderProtectedEditor();
    await typeText('Name', 'School');
    await app.advanceTime(AUTOSAVE_MS);

    await app.restartApp();
    expect(queryButton('Morning')).toBeOnTheScreen();
    await unlockWithPasscode();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
  });

  test('a discarded draft is not reopened', async () => {
    const app = await renderBoardEditor();
    await typeText('Name', 'School');
    await app.advanceTime(AUTOSAVE_MS);
    await pressButton('Back');
    await pressButton('Discard');

    await app.restartApp();

    expect(queryButton('Save')).toBeNull();
  });
});

describe('after a lock', () => {
  test('the editors reopen even if a child pressed Back on the keypad', async () => {
    const app = await renderProtectedEditor();
    await pressButton('New step');
    await typeText('Label', 'Pool');
    await lockApp(app);

    await pressButton('Back');
    await unlockWithPasscode();
    await pressButton('Save');

    expect(getRowLabels()).toContain('Pool');
  });

  test('a draft with no changes is not reopened', async () => {
    const app = await renderProtectedEditor();
    await lockApp(app);

    await pressButton('Back');
    await unlockWithPasscode();

    expect(queryButton('Save')).toBeNull();
  });

  test("editing another board does not replace the first one's draft", async () => {
    const app = await renderProtectedEditor();
    await typeText('Name', 'School');
    await lockApp(app);
    await pressButton('Back');

    await longPressButton('Evening');
    await enterPasscode();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
    expect(
      screen.getByText('Save or discard these changes first.'),
    ).toBeOnTheScreen();
  });
});

test('a failed draft write does not block the camera', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const app = await renderBoardEditor();
  await pressButton('New step');

  app.phone.database.failNextWrite();
  await pressButton('Camera');

  expect(warn).toHaveBeenCalledWith('persistDrafts failed:', expect.anything());
  expect(listMediaFiles(app)).toHaveLength(1);
});
