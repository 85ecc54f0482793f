import { screen } from '@testing-library/react-native';
import {
  ALL_STEPS,
  finishSteps,
  getStepLabels,
  queryAnimation,
  renderPlayer,
  resetSchedule,
} from '../support/boards';
import { enterSpelledDigits } from '../support/lock';
import { pressButton, queryButton } from '../support/userActions';

async function markNotToday(label) {
  await pressButton('Change of plan');
  await pressButton(`${label}, Mark “Not today”`);
}

test('a step marked "Not today" stays in sight, crossed out', async () => {
  await renderPlayer();

  await markNotToday('Breakfast');

  expect(getStepLabels('to-do')).toEqual([
    'Wake up',
    'Breakfast, Not today',
    'Brush teeth',
  ]);
  expect(screen.getByText('Breakfast')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('a step marked "Not today" counts as finished', async () => {
  const app = await renderPlayer();
  await markNotToday('Breakfast');

  await finishSteps(app, 'Wake up', 'Brush teeth');

  expect(queryAnimation()).toBeOnTheScreen();
});

test('the next reset restores the step', async () => {
  await renderPlayer();
  await markNotToday('Breakfast');

  await resetSchedule();

  expect(getStepLabels('to-do')).toEqual(ALL_STEPS);
});

test('the list asks for the code while locked', async () => {
  await renderPlayer();
  await pressButton('Lock');

  await pressButton('Change of plan');

  expect(screen.getByText('For grown-ups')).toBeOnTheScreen();
  expect(queryButton('Breakfast, Mark “Not today”')).toBeNull();
});

test('one code is enough to mark a step while locked', async () => {
  await renderPlayer();
  await pressButton('Lock');
  await pressButton('Change of plan');
  await enterSpelledDigits();

  await pressButton('Breakfast, Mark “Not today”');

  expect(queryButton('Breakfast, Not today')).toBeOnTheScreen();
});

test('the last step can be put back during the celebration', async () => {
  const app = await renderPlayer();
  await finishSteps(app, ...ALL_STEPS);

  await pressButton('Change of plan');
  await pressButton('Brush teeth, Put back in To Do');

  expect(queryButton('Finish Brush teeth')).toBeOnTheScreen();
});
