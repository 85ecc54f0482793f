import { fireEvent, screen } from '@testing-library/react-native';
import { getStepLabels } from '../support/boards';
import { buildSchedule, buildStockItems } from '../support/boardTemplates';
import {
  AUTOSAVE_MS,
  buildStarterBoard,
  dropRow,
  getRowLabels,
  listMediaFiles,
  openBoardEditor,
  pressRowAction,
  readStoredLabels,
  renderBoardEditor,
  startSchedule,
} from '../support/editor';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  findButton,
  pressButton,
  queryButton,
  typeText,
} from '../support/userActions';

function readBoardRow(app) {
  return app.phone.database.query('SELECT * FROM boards')[0];
}

describe('steps', () => {
  test('acceptance 2: three steps with camera photos play in the dragged order', async () => {
    const app = await renderApp();
    await startSchedule('Swimming');
    for (const label of ['Towel', 'Pool', 'Snack']) {
      await pressButton('New step');
      await typeText('Label', label);
      await pressButton('Camera');
      await pressButton('Save');
    }

    await dropRow(2, 0);
    await pressButton('Save');
    await pressButton('Swimming');

    expect(getStepLabels('to-do')).toEqual(['Snack', 'Towel', 'Pool']);
    expect(listMediaFiles(app)).toHaveLength(3);
    expect(
      screen.getAllByTestId(/^picture-.*\.jpg$/, {
        includeHiddenElements: true,
      }).length,
    ).toBeGreaterThanOrEqual(3);
  });

  test('Move down in the menu reorders a step', async () => {
    await renderBoardEditor();

    await pressRowAction('Wake up', 'Move down');

    expect(getRowLabels()).toEqual(['Breakfast', 'Wake up', 'Brush teeth']);
  });

  test('the Move up accessibility action reorders a step', async () => {
    await renderBoardEditor();

    fireEvent(await findButton('Brush teeth'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(getRowLabels()).toEqual(['Wake up', 'Brush teeth', 'Breakfast']);
  });

  test('a step is deleted only after a confirmation', async () => {
    await renderBoardEditor();

    await pressRowAction('Breakfast', 'Delete');
    await pressButton('Cancel');
    expect(getRowLabels()).toContain('Breakfast');
    await pressRowAction('Breakfast', 'Delete');
    await pressButton('Delete');

    expect(getRowLabels()).toEqual(['Wake up', 'Brush teeth']);
  });

  test('items picked in the library are appended', async () => {
    await renderBoardEditor();
    await pressButton('Library');
    await typeText('Search pictures', 'banana');

    await pressButton('Banana');
    await pressButton('Add 1');

    expect(getRowLabels()).toEqual([
      'Wake up',
      'Breakfast',
      'Brush teeth',
      'Banana',
    ]);
  });

  test('a search with no results leads to a new step with that label', async () => {
    await renderBoardEditor();
    await pressButton('Library');
    await typeText('Search pictures', 'Zumba');

    await pressButton('Create “Zumba”');
    await pressButton('Save');

    expect(getRowLabels()).toContain('Zumba');
  });

  test('a schedule with 30 steps says that it is full and takes no more', async () => {
    await renderBoardEditor(
      buildSchedule({}, buildStockItems('step', Array(30).fill('wake_up'))),
    );

    expect(screen.getByText(/has all 30 steps/)).toBeOnTheScreen();
    expect(queryButton('New step')).toBeNull();
  });

  test('how much to show, the daily reset and a reward are saved', async () => {
    const app = await renderBoardEditor();

    await pressButton('First/Then');
    await pressButton('Start fresh each day');
    await pressButton('Add a reward');
    await pressButton('New reward');
    await typeText('Label', 'Sticker');
    await pressButton('Save');
    await pressButton('Save');

    expect(readBoardRow(app)).toMatchObject({
      visibleStepCount: 2,
      resetPolicy: 'daily',
    });
    expect(readStoredLabels(app, 'choice')).toEqual(['Sticker']);
  });
});

describe('saving', () => {
  test('a double tap on Save makes one board', async () => {
    const app = await renderApp();
    await startSchedule('Swimming');
    const button = await findButton('Save');

    await settle(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(app.phone.database.query('SELECT name FROM boards')).toEqual([
      { name: 'Swimming' },
    ]);
    expect(queryButton('Options for Swimming')).toBeOnTheScreen();
  });

  test('a blank name gets a message and is not stored', async () => {
    const app = await renderBoardEditor();

    await typeText('Name', ' ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(readBoardRow(app).name).toBe('Morning');
  });

  test('a failed save shows a message, keeps what was typed and changes nothing stored', async () => {
    const app = await renderBoardEditor();
    await typeText('Name', 'School');
    await pressRowAction('Wake up', 'Move down');
    await app.advanceTime(AUTOSAVE_MS);
    const expectedTables = app.phone.database.dumpTables();

    app.phone.database.failNextCommit();
    await pressButton('Save');

    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
    expect(app.phone.database.dumpTables()).toEqual(expectedTables);
  });

  test('leaving with changes asks first, and Discard keeps the stored board', async () => {
    await renderBoardEditor();
    await typeText('Name', 'School');

    await pressButton('Back');
    await pressButton('Discard');
    await openBoardEditor('Morning');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning');
  });

  test('leaving after a change was undone asks nothing', async () => {
    await renderBoardEditor();
    await typeText('Name', 'School');
    await typeText('Name', 'Morning');

    await pressButton('Back');

    expect(queryButton('Options for Morning')).toBeOnTheScreen();
  });
});

describe('waiting boards', () => {
  test('the duration and a finish photo are saved', async () => {
    const app = await renderBoardEditor(buildStarterBoard('waiting'));

    await pressButton('10 min');
    await pressButton('Finish picture');
    await pressButton('Gallery');
    await pressButton('Save');

    expect(readBoardRow(app)).toMatchObject({
      waitSeconds: 600,
      waitImageId: null,
      finishImageId: expect.stringMatching(/\.jpg$/),
    });
  });

  test('the standard picture can be put back', async () => {
    const { options, items } = buildStarterBoard('waiting');
    const app = await renderBoardEditor({
      options: { ...options, waitImageId: 'stock:image:breakfast' },
      items,
    });

    await pressButton('Wait picture');
    await pressButton('Use the standard picture');
    await pressButton('Save');

    expect(readBoardRow(app).waitImageId).toBeNull();
  });
});

describe('feelings boards', () => {
  test('the helpers have a list of their own', async () => {
    await renderBoardEditor(buildStarterBoard('scale'));

    await pressButton('Helpers');

    expect(getRowLabels()).toContain('Deep breaths');
    expect(getRowLabels()).not.toContain('Happy');
  });

  test('an own size label survives switching to 3 sizes and back, with a warning in between', async () => {
    const app = await renderBoardEditor(buildStarterBoard('scale'));
    await pressButton('Very big');
    expect(queryButton('Camera')).toBeNull();
    await typeText('Label', 'Volcano');
    await pressButton('Save');

    await pressButton('3 sizes');
    expect(screen.getByText(/^Saving with 3 sizes drops/)).toBeOnTheScreen();
    await pressButton('5 sizes');
    await pressButton('Save');

    expect(readStoredLabels(app, 'size')).toEqual([
      'Tiny',
      'Small',
      'Medium',
      'Big',
      'Volcano',
    ]);
  });
});
