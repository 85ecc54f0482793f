import { screen } from '@testing-library/react-native';
import { createSampleChild } from '../../dev/sampleData';
import { buildSchedule } from '../support/boardTemplates';
import {
  getRowLabels,
  listMediaFiles,
  openBoardEditor,
  renderBoardEditor,
} from '../support/editor';
import { renderApp } from '../support/renderApp';
import {
  findButton,
  pressButton,
  queryButton,
  typeText,
} from '../support/userActions';

function readLibraryRows(app) {
  return app.phone.database.query(
    'SELECT label, category, profileId FROM library_items',
  );
}

test('acceptance 8: a 10 s recording plays when its step is tapped', async () => {
  const app = await renderBoardEditor();
  await pressButton('Breakfast');
  await pressButton('My voice');
  await app.advanceTime(10_000);
  await pressButton('Stop');
  await pressButton('Save');
  expect(screen.getByText('My voice')).toBeOnTheScreen();
  await pressButton('Save');

  await pressButton('Morning');
  await pressButton('Breakfast');

  const [recording] = app.phone.database.query(
    'SELECT id, durationMs FROM media_assets',
  );
  expect(recording.durationMs).toBe(10_000);
  expect(app.phone.audioPlayer.playingName).toBe(recording.id);
});

test('a stock picture fills in the label and the voice that the preview plays', async () => {
  const app = await renderBoardEditor();
  await pressButton('New step');
  await pressButton('Stock');
  await typeText('Search pictures', 'banana');

  await pressButton('Banana');
  await pressButton('Play');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Banana');
  expect(app.phone.audioPlayer.playingName).toBe('banana.m4a');
});

test('a new label turns the built-in voice off with a notice that can undo it', async () => {
  await renderBoardEditor();
  await pressButton('Breakfast');

  await typeText('Label', 'Porridge');

  expect(await findButton('No sound')).toBeChecked();
  await pressButton('Use it anyway');
  expect(await findButton('Built-in voice')).toBeChecked();
});

test.each([
  ['', 'Add a label or a picture.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])('the label "%s" with no picture gets a message', async (label, message) => {
  await renderBoardEditor();
  await pressButton('New step');

  await typeText('Label', label);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a step's duration shows on its row", async () => {
  await renderBoardEditor();
  await pressButton('Brush teeth');

  await pressButton('2 min');
  await pressButton('Save');

  expect(await findButton('Brush teeth')).toHaveTextContent(/2 min/);
});

test('discarding an item leaves the board as it was and removes the photo', async () => {
  const app = await renderBoardEditor();
  await pressButton('New step');
  await pressButton('Camera');

  await pressButton('Back');
  await pressButton('Discard');

  expect(getRowLabels()).toHaveLength(3);
  expect(listMediaFiles(app)).toEqual([]);
});

describe('"Also save to my library"', () => {
  async function startLibraryStep() {
    await pressButton('New step');
    await typeText('Label', 'Grandma');
    await pressButton('Also save to my library');
  }

  test('stores the item for the only child, with no question about children', async () => {
    const app = await renderBoardEditor();
    await startLibraryStep();
    expect(queryButton('All children')).toBeNull();

    await pressButton(/^Category: /);
    await pressButton('People');
    await pressButton('Save');

    expect(readLibraryRows(app)).toEqual([
      { label: 'Grandma', category: 'people', profileId: 'default' },
    ]);
    expect(getRowLabels()).toContain('Grandma');
  });

  test('can share the item when there are several children', async () => {
    const app = await renderApp({
      async seed(services, { profileId }) {
        await services.boards.createBoard(profileId, buildSchedule());
        await createSampleChild(services);
      },
    });
    await openBoardEditor();
    await startLibraryStep();
    expect(await findButton('This child')).toBeChecked();

    await pressButton('All children');
    await pressButton('Save');

    expect(readLibraryRows(app)).toMatchObject([{ profileId: null }]);
  });

  test('keeps the editor open when the library cannot be written', async () => {
    const app = await renderBoardEditor();
    await startLibraryStep();

    app.phone.database.failNextWrite();
    await pressButton('Save');

    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Grandma');
  });
});
