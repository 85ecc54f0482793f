import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../support/boardTemplates';
import {
  finishSteps,
  getStepLabels,
  renderPlayer,
  renderWithBoards,
} from '../support/boards';
import { renderApp } from '../support/renderApp';
import { pressButton, queryButton } from '../support/userActions';

function getBoardNames() {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

async function chooseFromMenu(boardName, action) {
  await pressButton(`Options for ${boardName}`);
  await pressButton(action);
}

test('acceptance 1: a fresh install shows the empty message and no boards', async () => {
  await renderApp();

  expect(screen.getByText('No boards yet')).toBeOnTheScreen();
  expect(queryButton('New board')).toBeOnTheScreen();
  expect(queryButton('Import a board')).toBeOnTheScreen();
  expect(getBoardNames()).toEqual([]);
});

test('a board card shows the progress made in its player', async () => {
  const app = await renderPlayer();
  await finishSteps(app, 'Wake up');

  await pressButton('Back');

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});

test('a board is kept when its deletion is cancelled', async () => {
  await renderWithBoards(buildSchedule());
  await chooseFromMenu('Morning', 'Delete');

  await pressButton('Cancel');

  expect(getBoardNames()).toEqual(['Morning']);
});

test('a confirmed deletion removes the board and its items', async () => {
  const app = await renderWithBoards(buildSchedule());
  await chooseFromMenu('Morning', 'Delete');

  await pressButton('Delete');

  expect(screen.getByText('No boards yet')).toBeOnTheScreen();
  expect(app.phone.database.query('SELECT id FROM board_items')).toEqual([]);
});

test('a duplicate has its own name, the same steps and no progress', async () => {
  const app = await renderPlayer();
  await finishSteps(app, 'Wake up');
  await pressButton('Back');

  await chooseFromMenu('Morning', 'Duplicate');
  await pressButton('Morning (2)');

  expect(getStepLabels('to-do')).toEqual([
    'Wake up',
    'Breakfast',
    'Brush teeth',
  ]);
});

test('a duplicate that cannot be stored shows a message and adds no board', async () => {
  const app = await renderWithBoards(buildSchedule());
  app.phone.database.failNextCommit();

  await chooseFromMenu('Morning', 'Duplicate');

  expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
  expect(app.phone.database.query('SELECT name FROM boards')).toEqual([
    { name: 'Morning' },
  ]);
});

test('a new board order survives a restart', async () => {
  const app = await renderWithBoards(
    buildSchedule(),
    buildSchedule({ name: 'Bedtime' }),
  );
  await chooseFromMenu('Morning', 'Reorder boards');

  await chooseFromMenu('Bedtime', 'Move up');
  await app.restartApp();

  expect(getBoardNames()).toEqual(['Bedtime', 'Morning']);
});

test('locking hides the adult controls', async () => {
  await renderWithBoards(buildSchedule());

  await pressButton('Lock');

  expect(
    queryButton(/^(New board|Import a board|Options for Morning|Settings)$/),
  ).toBeNull();
});
