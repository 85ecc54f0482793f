import { screen } from '@testing-library/react-native';
import { buildSchedule, buildStockItems } from '../support/boardTemplates';
import {
  getRowLabels,
  openBoardEditor,
  renderBoardEditor,
} from '../support/editor';
import { enterPasscode, renderUnlockedApp } from '../support/lock';
import {
  pressButton,
  pressButtons,
  queryButton,
  typeText,
} from '../support/userActions';

async function selectAndCreate() {
  await pressButtons('Library', 'Wake up');
  await typeText('Search pictures', 'Zither');
  await pressButton('Create “Zither”');
}

test('creating an item also adds the selection', async () => {
  await renderBoardEditor(buildSchedule({}, []));

  await selectAndCreate();
  await pressButton('Save');

  expect(getRowLabels()).toEqual(['Wake up', 'Zither']);
});

test('no item is created when the selection fills the board', async () => {
  await renderBoardEditor(
    buildSchedule({}, buildStockItems('step', Array(29).fill('bath'))),
  );

  await selectAndCreate();

  expect(
    screen.getByText('There is room for 1 more on this board.'),
  ).toBeOnTheScreen();
});

test('the selection outlives a lock', async () => {
  const app = await renderUnlockedApp();
  await openBoardEditor('Morning routine');
  await pressButtons('Library', 'Wake up');

  await app.backgroundApp();
  await app.resumeApp();
  await enterPasscode();

  expect(queryButton('Add 1')).toBeOnTheScreen();
});
