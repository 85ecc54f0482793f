import { screen } from '@testing-library/react-native';
import {
  listSavedEntries,
  pressSlowly,
  renderHistory,
} from '../../support/feelings';
import { createOldEntry, SAD_ENTRY } from '../../support/historyData';
import { pressButton } from '../../support/userActions';

test('an entry is deleted only after confirmation', async () => {
  const app = await renderHistory([{}, SAD_ENTRY]);

  await pressButton('Delete Angry, 4 of 5, 9:00 AM');
  expect(listSavedEntries(app)).toHaveLength(2);
  await pressButton('Delete');

  expect(listSavedEntries(app)).toMatchObject([SAD_ENTRY]);
  expect(screen.queryByText(/Angry/)).toBeNull();
});

test('deleting all entries leaves the empty state', async () => {
  const app = await renderHistory([{}], { scaleEntries: [SAD_ENTRY] });

  await pressSlowly(app, 'Delete all entries', 'Delete all');

  expect(screen.getByText('No feelings logged yet')).toBeOnTheScreen();
});

test('deleting all entries names the filtered board and spares the others', async () => {
  const app = await renderHistory([{}, createOldEntry(100)], {
    scaleEntries: [SAD_ENTRY],
  });

  await pressSlowly(
    app,
    'Board: All boards',
    'My feelings',
    'Delete all entries',
  );
  expect(screen.getByText('Delete all 2 entries?')).toBeOnTheScreen();
  expect(screen.getByText(/^Every entry from “My feelings”/)).toBeOnTheScreen();
  await pressButton('Delete all');

  expect(listSavedEntries(app)).toMatchObject([SAD_ENTRY]);
});
