import { screen } from '@testing-library/react-native';
import { finishSteps, openPlayer, renderPlayer } from '../support/boards';
import { buildRewardSchedule } from '../support/boardTemplates';
import { openBoardEditor } from '../support/editor';
import {
  pressButton,
  pressButtons,
  queryButton,
  typeText,
} from '../support/userActions';

/** Timed steps, with Tablet as the only reward. */
function renderSchedule() {
  const { options, items } = buildRewardSchedule(['tablet']);
  return renderPlayer({
    options,
    items: items.map(item =>
      item.role === 'step' ? { ...item, durationSeconds: 600 } : item,
    ),
  });
}

async function addRewardAndReopen(app) {
  await app.pressBack();
  await openBoardEditor();
  await pressButtons(/^Add a reward/, 'Pick from the library');
  await typeText('Search pictures', 'bubbles');
  await pressButtons('Bubbles', 'Add 1', 'Save');
  await openPlayer(app, /^Morning/);
}

test('before the routine starts, a second reward brings the choice', async () => {
  const app = await renderSchedule();

  await addRewardAndReopen(app);

  expect(screen.getByText('Pick your reward')).toBeOnTheScreen();
});

test('mid-routine, the child keeps the first reward', async () => {
  const app = await renderSchedule();
  await finishSteps(app, 'Wake up');

  await addRewardAndReopen(app);

  expect(queryButton('My reward: Tablet')).toBeOnTheScreen();
});

test('the choice does not hide a running step timer', async () => {
  const app = await renderSchedule();
  await pressButton('Start timer');

  await addRewardAndReopen(app);

  expect(queryButton('Pause')).toBeOnTheScreen();
});
