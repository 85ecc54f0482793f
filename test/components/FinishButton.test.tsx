import { screen } from '@testing-library/react-native';
import { finishSteps, renderPlayer } from '../support/boards';
import { pressButton, queryButton } from '../support/userActions';

test('the check mark fills before the step moves', async () => {
  await renderPlayer();

  await pressButton('Finish Wake up');

  expect(queryButton('Finish Wake up')).toBeBusy();
});

test('the check mark clears when its step cannot be stored', async () => {
  const app = await renderPlayer();
  app.phone.setStorageFull(true);

  await finishSteps(app, 'Wake up');

  expect(queryButton('Finish Wake up')).not.toBeBusy();
});

test('a step is stored when the child leaves right after the tap', async () => {
  const app = await renderPlayer();
  await pressButton('Finish Wake up');

  await pressButton('Back');
  await app.advanceTime(500);

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});
