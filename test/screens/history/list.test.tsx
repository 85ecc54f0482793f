import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleChild } from '../../../dev/sampleData';
import { pressSlowly, renderHistory } from '../../support/feelings';
import {
  createOldEntry,
  SAD_ENTRY,
  seedHistory,
} from '../../support/historyData';
import { settle } from '../../support/settle';
import { setTimeZone } from '../../support/time';
import { findButton, pressButton } from '../../support/userActions';

test('the list includes entries from before the window', async () => {
  await renderHistory([createOldEntry(365)]);

  expect(screen.getByText('Tuesday, March 10, 2026')).toBeOnTheScreen();
});

test('the list follows a 24-hour clock', async () => {
  await renderHistory([{ createdAt: Date.UTC(2027, 2, 9, 15, 40) }], {
    seed: (_services, { phone }) =>
      Object.assign(phone.device, { is24HourClock: true }),
  });

  expect(screen.getByText('No helper · 15:40')).toBeOnTheScreen();
});

test('the list loads the next page at its end', async () => {
  await renderHistory(Array.from({ length: 45 }, () => ({})));
  const getList = () =>
    screen.UNSAFE_getAllByProps({ testID: 'history-list' })[0];
  expect(getList().props.sections[0].data).toHaveLength(30);

  await settle(() => fireEvent(getList(), 'endReached'));

  expect(getList().props.sections[0].data).toHaveLength(45);
});

test('the list can be filtered by board', async () => {
  const app = await renderHistory([{}], { scaleEntries: [SAD_ENTRY] });

  await pressSlowly(app, 'Board: All boards', 'Check in');

  expect(screen.getByText('Sad, 2 of 5')).toBeOnTheScreen();
  expect(screen.queryByText(/Angry/)).toBeNull();
});

test('the list drops the filter when its board is deleted', async () => {
  const app = await renderHistory([{}], { scaleEntries: [SAD_ENTRY] });
  await pressSlowly(app, 'Board: All boards', 'Check in');

  await pressSlowly(
    app,
    'Boards',
    'Options for Check in',
    'Delete',
    'Delete',
    'History',
  );

  expect(await findButton('Board: All boards')).toBeOnTheScreen();
  expect(screen.getByText('Angry, 4 of 5')).toBeOnTheScreen();
});

test('one child never sees another’s history', async () => {
  const app = await renderHistory([{}], {
    seed: async services =>
      seedHistory(services, await createSampleChild(services), [SAD_ENTRY]),
  });
  expect(screen.queryByText(/Sad/)).toBeNull();

  await pressSlowly(app, 'Boards', /^Switch child/, 'Sam', 'History');

  expect(screen.getByText('Sad, 2 of 5')).toBeOnTheScreen();
  expect(screen.queryByText(/Angry/)).toBeNull();
});

test('a board with no entries offers all boards', async () => {
  const app = await renderHistory([{}]);
  await pressSlowly(app, 'Board: All boards', 'Check in');

  await pressButton('Show all boards');

  expect(screen.getByText('Angry, 4 of 5')).toBeOnTheScreen();
});

test('the day headings follow a new time zone', async () => {
  const app = await renderHistory([{ createdAt: Date.UTC(2027, 2, 8, 12) }]);

  await app.backgroundApp();
  setTimeZone('America/New_York');
  await app.resumeApp();

  expect(screen.getByText('Monday, March 8')).toBeOnTheScreen();
});
