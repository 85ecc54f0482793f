import { screen } from '@testing-library/react-native';
import { finishSteps, getStepLabels, openPlayer } from '../support/boards';
import { buildRewardSchedule } from '../support/boardTemplates';
import { renderApp } from '../support/renderApp';
import { pressButtons, queryButton } from '../support/userActions';

const TWO_MINUTES_MS = 120_000;

/** Opens a daily board at 02:59. */
async function renderBeforeReset(rewardKeys: string[] = []) {
  const app = await renderApp({
    now: new Date(2027, 2, 10, 2, 59).getTime(),
    seed: (services, { profileId }) =>
      services.boards.createBoard(
        profileId,
        buildRewardSchedule(rewardKeys, { resetPolicy: 'daily' }),
      ),
  });
  await openPlayer(app, 'Morning');
  return app;
}

test('a board that stays open is reset after 03:00', async () => {
  const app = await renderBeforeReset();
  await finishSteps(app, 'Wake up');

  await app.advanceTime(TWO_MINUTES_MS);

  expect(getStepLabels('to-do')).toEqual([
    'Wake up',
    'Breakfast',
    'Brush teeth',
  ]);
});

test('Home shows the reset while it stays open', async () => {
  const app = await renderBeforeReset();
  await finishSteps(app, 'Wake up');
  await app.pressBack();

  await app.advanceTime(TWO_MINUTES_MS);

  expect(screen.getByText('3 steps')).toBeOnTheScreen();
});

test('the reset does not speak the first step', async () => {
  const app = await renderBeforeReset();
  await finishSteps(app, 'Wake up');

  await app.advanceTime(TWO_MINUTES_MS);

  expect(app.phone.audioPlayer.playedNames).not.toContain('wake_up.m4a');
});

test('the reset does not ask for a reward aloud', async () => {
  const app = await renderBeforeReset(['read', 'draw']);
  await pressButtons('Read', "Let's go");
  const playedCount = app.phone.audioPlayer.playedNames.length;

  await app.advanceTime(TWO_MINUTES_MS);

  expect(queryButton('Draw')).toBeOnTheScreen();
  expect(app.phone.audioPlayer.playedNames).toHaveLength(playedCount);
});
