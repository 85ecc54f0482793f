import { screen } from '@testing-library/react-native';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { createWaitingBoard } from '../support/timer';
import { pressButton, queryButton } from '../support/userActions';

async function openTimerSound(seed?: RenderAppOptions['seed']) {
  const app = await renderApp({ seed });
  await pressButton('Settings');
  await pressButton('Timer sound');
  return app;
}

const denyNotifications: RenderAppOptions['seed'] = (_services, { phone }) => {
  phone.notificationScheduler.permission = 'denied';
};

test('a preview plays the sound without choosing it', async () => {
  const { phone } = await openTimerSound();
  await pressButton('Preview Harp');
  expect(phone.audioPlayer.playedNames).toEqual(['timer_harp.wav']);
  expect(screen.getByRole('radio', { name: 'Chime' })).toBeChecked();
});

test('choosing a sound reschedules a running timer', async () => {
  const { phone } = await openTimerSound(async (services, { profileId }) => {
    const boardId = await createWaitingBoard(services, profileId);
    await services.timers.startTimer({
      boardId,
      stepItemId: null,
      durationSeconds: 60,
    });
  });
  await pressButton('Harp');
  expect(phone.notificationScheduler.pending).toMatchObject([
    { sound: 'harp' },
  ]);
});

test('the test alert is a notification with the chosen sound', async () => {
  const app = await openTimerSound();
  await pressButton('Bell');
  await pressButton('Send a test alert');
  await app.backgroundApp();
  await app.advanceTime(5000);
  expect(app.phone.notificationScheduler.displayed).toMatchObject([
    { title: 'Test alert', sound: 'bell' },
  ]);
});

test('the test alert says when notifications are off', async () => {
  await openTimerSound(denyNotifications);
  await pressButton('Send a test alert');
  expect(
    screen.getByText('Turn on notifications to get a test alert.'),
  ).toBeOnTheScreen();
});

test('denied notifications offer the system setting', async () => {
  const { phone } = await openTimerSound(denyNotifications);
  await pressButton('Turn on notifications');
  expect(phone.notificationScheduler.openedSettings).toEqual(['notifications']);
});

test('the permission state is read again on resume', async () => {
  const app = await openTimerSound(denyNotifications);
  await app.backgroundApp();
  app.phone.notificationScheduler.permission = 'granted';
  await app.resumeApp();
  expect(queryButton('Turn on notifications')).toBeNull();
});

test('the test alert first plays the sound in the app', async () => {
  const { phone } = await openTimerSound();
  await pressButton('Send a test alert');
  expect(phone.audioPlayer.playedNames).toEqual(['timer_chime.wav']);
});
