import { screen } from '@testing-library/react-native';
import { createSampleBoards } from '../../dev/sampleData';
import { renderApp } from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

test('renderApp resolves with Home loaded', async () => {
  await renderApp();

  expect(screen.getByText('No boards yet')).toBeOnTheScreen();
});

test('seeded boards survive restartApp', async () => {
  const app = await renderApp({
    seed: (services, { profileId }) =>
      createSampleBoards(services, profileId, Date.now()),
  });

  await app.restartApp();

  expect(screen.getByText('Morning routine')).toBeOnTheScreen();
});

test('advanceTime moves the clock by exactly its argument', async () => {
  const app = await renderApp();
  const startTime = app.phone.clock.getTime();

  await app.advanceTime(DAY_MS);

  expect(app.phone.clock.getTime() - startTime).toBe(DAY_MS);
});
