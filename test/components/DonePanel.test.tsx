import { screen } from '@testing-library/react-native';
import { finishSteps, renderPlayer } from '../support/boards';
import { buildSchedule } from '../support/boardTemplates';

function countEmptySlots() {
  return screen.queryAllByTestId('empty-slot').length;
}

test('a short routine has a slot for each remaining step', async () => {
  const app = await renderPlayer();

  await finishSteps(app, 'Wake up');

  expect(countEmptySlots()).toBe(2);
});

test('a routine that is too long for the panel has only the next slot', async () => {
  const { options, items } = buildSchedule();

  await renderPlayer({ options, items: [...items, ...items] });

  expect(countEmptySlots()).toBe(1);
});
