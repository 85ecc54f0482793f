import { screen } from '@testing-library/react-native';
import { renderHistory } from '../../support/feelings';
import { createOldEntry, SAD_ENTRY } from '../../support/historyData';
import { findButton, pressButton } from '../../support/userActions';

test('each feeling shows its count and average size', async () => {
  await renderHistory([{ size: 4 }, { size: 5 }, SAD_ENTRY]);

  expect(screen.getByText('Average size 3.7 of 5')).toBeOnTheScreen();
  expect(await findButton('Angry, size 4.5 of 5, 2 times')).toBeOnTheScreen();
});

test('30 days counts what 7 days leaves out', async () => {
  await renderHistory([createOldEntry(10)]);
  expect(screen.getByText('No feelings in the last 7 days')).toBeOnTheScreen();

  await pressButton('30 days');

  expect(screen.getByText('1 feeling')).toBeOnTheScreen();
});

test('the charts have text alternatives', async () => {
  await renderHistory([{}, { createdAt: Date.UTC(2027, 2, 9, 23) }]);

  expect(
    screen.getByLabelText(
      'Time of day. Morning: 1, Midday: 0, Afternoon: 0, Evening: 0, Night: 1',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      /^Feelings per day\. March 4: 0, .* March 9: 1, March 10: 1$/,
    ),
  ).toBeOnTheScreen();
});

test('a feeling opens its sizes and helpers', async () => {
  await renderHistory([
    { helperLabel: 'Hug' },
    { helperLabel: 'Hug', size: 5 },
    { ...SAD_ENTRY, helperLabel: 'Hug' },
  ]);

  await pressButton(/^Angry, size/);

  expect(
    screen.getByLabelText(
      'How big it was. 1 of 5: 0, 2 of 5: 0, 3 of 5: 0, 4 of 5: 1, 5 of 5: 1',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Hug, 2 times')).toBeOnTheScreen();
});

test('the window and the headings move on at midnight', async () => {
  const app = await renderHistory([{}, createOldEntry(6)], {
    now: Date.UTC(2027, 2, 10, 23, 59, 59),
  });
  expect(screen.getByText('2 feelings')).toBeOnTheScreen();

  await app.advanceTime(1000);

  expect(screen.getByText('1 feeling')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday, March 10')).toBeOnTheScreen();
});
