import { screen } from '@testing-library/react-native';
import { readFixture } from '../support/archive';
import { renderWithBoards } from '../support/boards';
import { buildSchedule } from '../support/boardTemplates';
import {
  AUTOSAVE_MS,
  getRowLabels,
  listMediaFiles,
  openBoardEditor,
  renderBoardEditor,
  startSchedule,
} from '../support/editor';
import { holdFileWrites } from '../support/holdFileWrites';
import {
  enterPasscode,
  seedPasscode,
  unlockWithPasscode,
} from '../support/lock';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  longPressButton,
  pressButton,
  pressButtons,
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

  test('a change that found storage full is kept once there is space', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const app = await renderBoardEditor();
    app.phone.setStorageFull(true);
    await typeText('Name', 'School');
    await app.backgroundApp();
    app.phone.setStorageFull(false);
    await app.resumeApp();

    await app.restartApp();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
  });

  test('a file that launches the app is offered once the draft is saved', async () => {
    const app = await renderBoardEditor();
    await typeText('Name', 'School');
    await app.backgroundApp();
    await app.killApp();
    app.phone.fileExchange.openFile(readFixture());
    await app.restartApp();

    await pressButton('Save');

    expect(queryButton('Import')).toBeOnTheScreen();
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

test('a photo outlasts a new Android activity behind the camera', async () => {
  const app = await renderBoardEditor();
  await pressButton('New step');
  await typeText('Label', 'Pool');
  const closeCamera = app.phone.appLifecycle.holdNextSystemScreen();
  await pressButton('Camera');

  await app.recreateActivity();
  await settle(closeCamera);
  await pressButtons('Save', 'Save');

  expect(
    app.phone.database.query(
      "SELECT imageId FROM board_items WHERE label = 'Pool'",
    ),
  ).toEqual([{ imageId: expect.any(String) }]);
});

test('a board picture that arrives after its board was left does not go to the next board', async () => {
  const app = await renderWithBoards(
    buildSchedule(),
    buildSchedule({ name: 'Evening' }),
  );
  await openBoardEditor();
  await pressButton(/^Board picture/);
  const resumeWrites = holdFileWrites(app.phone);
  await pressButton('Gallery');
  await app.pressBack();
  await pressButton('Back');
  await openBoardEditor('Evening');

  await settle(resumeWrites);
  await pressButton('Save');

  expect(
    app.phone.database.query('SELECT DISTINCT coverImageId FROM boards'),
  ).toEqual([{ coverImageId: null }]);
});
