import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../support/boards';
import { pressSlowly } from '../support/feelings';
import { buildFeelingsBoard } from '../support/historyData';

test('acceptance 7: a logged feeling shows in History with today’s date', async () => {
  const app = await renderPlayer(buildFeelingsBoard('feelings'));

  await pressSlowly(
    app,
    'Angry',
    'Next',
    'Big, 4 of 5',
    'Next',
    'Deep breaths',
    'Confirm',
    'Done',
    'History',
  );

  expect(screen.getByText('Today, March 10')).toBeOnTheScreen();
  expect(screen.getByText('Angry, 4 of 5')).toBeOnTheScreen();
  expect(screen.getByText('Deep breaths · 9:00 AM')).toBeOnTheScreen();
});

test('an open History shows a feeling that is logged later', async () => {
  const app = await renderPlayer(buildFeelingsBoard('scale'));
  await pressSlowly(app, 'Back', 'History');
  expect(screen.getByText('No feelings logged yet')).toBeOnTheScreen();

  await pressSlowly(
    app,
    'Boards',
    'Check in',
    'Sad',
    'Tiny, 1 of 5',
    'None of these',
    'Done',
    'History',
  );

  expect(screen.getByText('Sad, 1 of 5')).toBeOnTheScreen();
});
