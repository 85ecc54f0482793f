import { screen } from '@testing-library/react-native';
import { renderHistory } from '../../support/feelings';
import { findButton, pressButton, typeText } from '../../support/userActions';

const LANDSCAPE = { width: 844, height: 390 };

test('an open feeling stays open after a rotation', async () => {
  const app = await renderHistory([{}]);
  await pressButton(/^Angry, size/);

  await app.resizeWindow(LANDSCAPE);

  expect(screen.getByText('How big it was')).toBeOnTheScreen();
});

test('the board filter stays open after a rotation', async () => {
  const app = await renderHistory([{}]);
  await pressButton('Board: All boards');

  await app.resizeWindow(LANDSCAPE);

  expect(screen.getByText('Show feelings from')).toBeOnTheScreen();
});

test('the counts stay expanded after a rotation', async () => {
  const app = await renderHistory(
    Array.from({ length: 8 }, (_, index) => ({
      feelingLabel: `Feeling ${index}`,
    })),
  );
  await pressButton('Show all 8');

  await app.resizeWindow(LANDSCAPE);

  expect(await findButton('Show fewer')).toBeOnTheScreen();
});

test('a note keeps its text after a rotation', async () => {
  const app = await renderHistory([{}]);
  await pressButton(/^Angry, 4 of 5\./);
  await typeText('Note', 'After the bus');

  await app.resizeWindow(LANDSCAPE);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the bus');
});
