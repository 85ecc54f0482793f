import { screen } from '@testing-library/react-native';
import { createSampleChild } from '../../dev/sampleData';
import { renderApp } from '../support/renderApp';
import {
  countSounds,
  createWaitingBoard,
  getRingLabel,
  openTimedSchedule,
  openWaitingPlayer,
  updateProfile,
} from '../support/timer';
import { pressButton, queryButton } from '../support/userActions';

test('acceptance 4: a timer sounds after the app is swiped away, and reopening shows "Time\'s up"', async () => {
  const app = await openWaitingPlayer({ waitSeconds: 60 });
  await pressButton('Start');
  await app.killApp();

  await app.advanceTime(59_999);
  expect(app.phone.notificationScheduler.fired).toEqual([]);
  await app.advanceTime(1);
  expect(app.phone.notificationScheduler.displayed).toMatchObject([
    { title: "Time's up", sound: 'chime', hasSounded: true },
  ]);

  await app.restartApp();
  expect(screen.getByRole('heading', { name: "Time's up" })).toBeOnTheScreen();
  expect(countSounds(app.phone)).toEqual({ inApp: 0, notification: 1 });
});

test('acceptance 5: a 120 s timer shows 90 s after 30 s in the background', async () => {
  const app = await openWaitingPlayer({ waitSeconds: 120 });
  await pressButton('Start');

  await app.backgroundApp();
  await app.advanceTime(30_000);
  await app.resumeApp();

  expect(
    screen.getByTestId('countdown-digits', { hidden: true }),
  ).toHaveTextContent('1:30');
});

test('acceptance 6: a paused timer fires no notification, and resumes from the same time', async () => {
  const app = await openWaitingPlayer({ waitSeconds: 60 });
  await pressButton('Start');
  await app.advanceTime(5000);

  await pressButton('Pause');
  await app.backgroundApp();
  await app.advanceTime(300_000);
  await app.resumeApp();
  expect(app.phone.notificationScheduler.fired).toEqual([]);
  expect(getRingLabel()).toBe('Paused, 0:55 left');

  await pressButton('Start');
  expect(getRingLabel()).toBe('0:55 left');
});

test('a step timer shows its step at zero, and leaves the step for the child to finish', async () => {
  const app = await openTimedSchedule();
  await pressButton('Start timer');

  await app.advanceTime(10_000);
  expect(screen.getByRole('heading', { name: "Time's up" })).toBeOnTheScreen();
  // One on the step's card, and one in the finish above it.
  expect(screen.getAllByText('Brush teeth', { hidden: true })).toHaveLength(2);
  expect(countSounds(app.phone)).toEqual({ inApp: 1, notification: 0 });

  await app.advanceTime(1000);
  await pressButton('Done');
  expect(queryButton('Finish Brush teeth')).toBeOnTheScreen();
});

test('finishing a step early cancels its timer', async () => {
  const app = await openTimedSchedule();
  await pressButton('Start timer');

  await pressButton('Finish Brush teeth');
  await app.advanceTime(20_000);

  expect(countSounds(app.phone)).toEqual({ inApp: 0, notification: 0 });
});

test("another child's timer ends with the sound and a neutral notice", async () => {
  const app = await renderApp({
    seed: async services => {
      const boardId = await createWaitingBoard(
        services,
        await createSampleChild(services),
        {
          finishImageId: 'stock:image:draw',
        },
      );
      await services.timers.startTimer({
        boardId,
        stepItemId: null,
        durationSeconds: 10,
      });
    },
  });

  await app.advanceTime(12_000);

  expect(screen.getByText('A timer has finished')).toBeOnTheScreen();
  expect(screen.queryByText(/Time's up|Sam|At the doctor/)).toBeNull();
  expect(
    screen.queryByTestId('picture-stock:image:draw', { hidden: true }),
  ).toBeNull();
  expect(app.phone.audioPlayer.playedNames).toEqual(['timer_chime.wav']);
});

test('a child with the countdown hidden sees no digits in the player or on Home', async () => {
  await openWaitingPlayer({}, (services, { profileId }) =>
    updateProfile(services, profileId, { isCountdownVisible: false }),
  );
  await pressButton('Start');
  expect(screen.queryByTestId('countdown-digits', { hidden: true })).toBeNull();

  await pressButton('Back');
  expect(screen.getByText('Timer running')).toBeOnTheScreen();
  expect(screen.queryByText(/\d:\d\d/)).toBeNull();
});
