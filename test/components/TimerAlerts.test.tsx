import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp, type TestApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  countSounds,
  createWaitingBoard,
  openWaitingPlayer,
} from '../support/timer';
import { pressButton, queryButton, typeText } from '../support/userActions';

const COOLDOWN_MS = 1000;

/** Launches on Home with one running timer per finish picture, ending 10 s apart. */
function launchWithTimers(...finishImageKeys: string[]): Promise<TestApp> {
  return renderApp({
    seed: async (services, { profileId }) => {
      for (const [index, key] of finishImageKeys.entries()) {
        const boardId = await createWaitingBoard(services, profileId, {
          name: key,
          finishImageId: `stock:image:${key}`,
        });
        await services.timers.startTimer({
          boardId,
          stepItemId: null,
          durationSeconds: 10 * (index + 1),
        });
      }
    },
  });
}

function queryPicture(key: string) {
  return screen.queryByTestId(`picture-stock:image:${key}`, { hidden: true });
}

function queryFinish() {
  return screen.queryByText('Waiting is finished.');
}

async function pressDone(app: TestApp) {
  await app.advanceTime(COOLDOWN_MS);
  await pressButton('Done');
}

afterEach(() => jest.restoreAllMocks());

test('Done returns the player to its start', async () => {
  const app = await openWaitingPlayer({ waitSeconds: 10 });
  await pressButton('Start');
  await app.advanceTime(10_000);
  await pressDone(app);
  expect(queryFinish()).toBeNull();
  expect(screen.getByRole('timer', { name: '0:10 left' })).toBeOnTheScreen();
});

test('a finish above a form keeps what was typed', async () => {
  const app = await launchWithTimers('draw');
  await pressButton('Settings');
  await pressButton(/Children/);
  await pressButton(/Add a child/);
  await typeText('Name', 'Robin');

  await app.advanceTime(10_000);
  expect(queryFinish()).toBeOnTheScreen();
  await pressDone(app);

  expect(screen.getByDisplayValue('Robin')).toBeOnTheScreen();
});

test('a tap that is already on its way does not dismiss the finish', async () => {
  const app = await launchWithTimers('draw');
  await app.advanceTime(10_000);
  await pressButton('Done');
  expect(queryFinish()).toBeOnTheScreen();
});

test('the finish is announced to screen readers', async () => {
  const app = await launchWithTimers('draw');
  await app.advanceTime(10_000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Time's up. Waiting is finished.",
  );
});

test('several finishes show one after the other', async () => {
  const app = await launchWithTimers('draw', 'read');
  await app.advanceTime(20_000);
  expect(queryPicture('draw')).not.toBeNull();
  await pressDone(app);
  expect(queryPicture('read')).not.toBeNull();
});

test("tapping a notification launches into that board's finish", async () => {
  const app = await launchWithTimers('draw', 'read');
  const scheduler = app.phone.notificationScheduler;
  await app.killApp();
  await app.advanceTime(20_000);

  scheduler.press(scheduler.displayed[1]!.id);
  await app.restartApp();

  expect(queryPicture('read')).not.toBeNull();
});

test('the finish shows and closes when storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const app = await launchWithTimers('draw');
  app.phone.setStorageFull(true);
  await app.advanceTime(10_000);
  expect(queryFinish()).toBeOnTheScreen();
  await pressDone(app);
  expect(queryButton('Done')).toBeNull();
});

test("a timer that ends behind one of the app's system screens sounds once and shows on return", async () => {
  const app = await launchWithTimers('draw');
  await pressButton('Settings');
  const closePicker = app.phone.appLifecycle.holdNextSystemScreen();
  await pressButton(/^Import/);

  await app.advanceTime(15_000);
  await settle(closePicker);
  await app.advanceTime(COOLDOWN_MS);

  expect(queryFinish()).toBeOnTheScreen();
  expect(countSounds(app.phone)).toEqual({ inApp: 0, notification: 1 });
});
