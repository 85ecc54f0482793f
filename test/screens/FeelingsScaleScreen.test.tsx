import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../support/boards';
import { listSavedEntries, pressSlowly } from '../support/feelings';
import { buildFeelingsBoard } from '../support/historyData';
import { findButton, pressButton } from '../support/userActions';

const SIZE = 'Big, 4 of 5';

async function renderScale(...taps: string[]) {
  const app = await renderPlayer(buildFeelingsBoard('scale'));
  for (const name of taps) {
    await pressButton(name);
  }
  return app;
}

test.each([
  ['Angry', SIZE, 'Cuddle'],
  ['Cuddle', SIZE, 'Angry'],
  ['Angry', 'Cuddle', SIZE],
])('three quick taps save an entry: %s, %s, %s', async (...taps) => {
  const app = await renderScale(...taps);

  expect(listSavedEntries(app)).toMatchObject([
    { feelingLabel: 'Angry', size: 4, sizeLevels: 5, helperLabel: 'Cuddle' },
  ]);
  expect(screen.getByText('Thank you for telling me')).toBeOnTheScreen();
});

test('a board without helpers still offers "None of these"', async () => {
  const { options, items } = buildFeelingsBoard('scale');
  const app = await renderPlayer({
    options,
    items: items.filter(item => item.role !== 'helper'),
  });

  await pressSlowly(app, 'Sad', SIZE, 'None of these');

  expect(listSavedEntries(app)).toMatchObject([
    { feelingLabel: 'Sad', helperLabel: null },
  ]);
});

test('a repeat of the third tap does not press Done', async () => {
  await renderScale('Angry', SIZE, 'Cuddle', 'Done');

  expect(screen.getByText('Thank you for telling me')).toBeOnTheScreen();
});

test('leaving the summary saves no second entry', async () => {
  const app = await renderScale('Angry', SIZE, 'Cuddle');

  await app.backgroundApp();
  await app.resumeApp();
  await app.pressBack();

  expect(listSavedEntries(app)).toHaveLength(1);
});

test('a failed save shows a message and keeps the choices for another try', async () => {
  const app = await renderScale('Angry', SIZE);
  app.phone.database.failNextWrite();

  await pressSlowly(app, 'Cuddle');
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
  await pressSlowly(app, 'Cuddle');

  expect(listSavedEntries(app)).toMatchObject([
    { feelingLabel: 'Angry', size: 4, helperLabel: 'Cuddle' },
  ]);
});

describe('leaving early', () => {
  test('Back after a feeling and a size saves them', async () => {
    const app = await renderScale('Angry', SIZE, 'Back');

    expect(listSavedEntries(app)).toMatchObject([
      { feelingLabel: 'Angry', size: 4, helperLabel: null },
    ]);
    expect(await findButton('Check in')).toBeOnTheScreen();
  });

  test('Back after only a feeling saves nothing', async () => {
    const app = await renderScale('Angry', 'Back');

    expect(listSavedEntries(app)).toEqual([]);
  });

  test('with full storage the first Back keeps the choices and the second leaves', async () => {
    const app = await renderScale('Angry', SIZE);
    app.phone.setStorageFull(true);

    await app.pressBack();
    expect(await findButton('Angry')).toBeChecked();
    await app.pressBack();

    expect(await findButton('Check in')).toBeOnTheScreen();
  });

  test('the background saves an entry, which a later helper completes', async () => {
    const app = await renderScale('Angry', SIZE);
    const createdAt = Date.now();

    await app.backgroundApp();
    expect(listSavedEntries(app)).toMatchObject([{ helperLabel: null }]);
    await app.advanceTime(60_000);
    await app.resumeApp();
    await pressButton('Cuddle');

    expect(listSavedEntries(app)).toMatchObject([
      { helperLabel: 'Cuddle', createdAt },
    ]);
  });

  test('the same feeling after 10 minutes in the background is a new entry', async () => {
    const app = await renderScale('Angry', SIZE);
    await app.backgroundApp();
    await app.advanceTime(10 * 60_000);
    await app.resumeApp();

    await pressSlowly(app, 'Angry', SIZE, 'Cuddle');

    expect(listSavedEntries(app)).toMatchObject([
      { helperLabel: null },
      { helperLabel: 'Cuddle' },
    ]);
  });

  test('a save that failed in the background is retried before the scale is cleared', async () => {
    const app = await renderScale('Angry', SIZE);
    app.phone.setStorageFull(true);
    await app.backgroundApp();
    await app.advanceTime(10 * 60_000);
    app.phone.setStorageFull(false);

    await app.resumeApp();

    expect(listSavedEntries(app)).toMatchObject([{ feelingLabel: 'Angry' }]);
  });

  test('another feeling after the background leaves the saved entry as it was', async () => {
    const app = await renderScale('Angry', SIZE);
    await app.backgroundApp();
    await app.resumeApp();

    await pressSlowly(app, 'Happy', 'Cuddle');

    expect(listSavedEntries(app)).toMatchObject([
      { feelingLabel: 'Angry', helperLabel: null },
      { feelingLabel: 'Happy', helperLabel: 'Cuddle' },
    ]);
  });
});
