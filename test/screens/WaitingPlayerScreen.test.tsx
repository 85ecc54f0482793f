import { screen } from '@testing-library/react-native';
import * as touchableModule from '../../src/components/Touchable';
import * as layoutModule from '../../src/hooks/useLayout';
import { enterPasscode, queryKeypad, seedPasscode } from '../support/lock';
import {
  getRingLabel,
  openWaitingPlayer,
  WAITING_BOARD_NAME,
} from '../support/timer';
import { pressButton, queryButton } from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

test('a tick re-renders the timer alone', async () => {
  const renderControl = jest.spyOn(touchableModule, 'Touchable');
  const renderScreen = jest.spyOn(layoutModule, 'useLayout');
  const app = await openWaitingPlayer();
  await pressButton('Start');
  await app.advanceTime(3000);
  expect(renderControl).toHaveBeenCalled();
  expect(renderScreen).toHaveBeenCalled();
  jest.clearAllMocks();

  await app.advanceTime(3000);

  expect(getRingLabel()).toBe('0:54 left');
  expect(renderControl).not.toHaveBeenCalled();
  expect(renderScreen).not.toHaveBeenCalled();
});

test('the second tap of a double tap on Start does not pause', async () => {
  const app = await openWaitingPlayer();
  await pressButton('Start');
  await app.advanceTime(200);
  await pressButton('Pause');
  expect(getRingLabel()).toBe('1:00 left');
});

test('"+1 min" adds a minute', async () => {
  const app = await openWaitingPlayer();
  await pressButton('Start');
  await app.advanceTime(1000);
  await pressButton('+1 min');
  expect(getRingLabel()).toBe('1:59 left');
});

test('another duration applies to one wait only', async () => {
  const app = await openWaitingPlayer();
  await pressButton(/^Change the time/);
  await pressButton('10 min');
  await pressButton('Longer');
  await pressButton('Done');
  await pressButton('Start');
  expect(getRingLabel()).toBe('11:00 left');

  await app.advanceTime(1000);
  await pressButton('Cancel');
  expect(getRingLabel()).toBe('1:00 left');
});

test('a tapped choice speaks', async () => {
  const app = await openWaitingPlayer();
  await pressButton('Draw');
  expect(app.phone.audioPlayer.playedNames).toEqual(['draw.m4a']);
});

test('Start says "Time to wait" and the picked choice', async () => {
  const app = await openWaitingPlayer();
  await pressButton('Draw');
  await pressButton('Start');
  await app.advanceTime(2000);
  expect(app.phone.audioPlayer.playedNames.slice(1)).toEqual([
    'prompt_time_to_wait.m4a',
    'prompt_while_i_wait.m4a',
    'draw.m4a',
  ]);
});

test('the last tapped choice stays highlighted after a restart', async () => {
  const app = await openWaitingPlayer();
  await pressButton('Read');
  await pressButton('Start');
  await pressButton('Draw');
  await app.restartApp();
  await pressButton(WAITING_BOARD_NAME);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Draw',
  );
});

test('the screen stays on only while the running timer is visible', async () => {
  const { phone } = await openWaitingPlayer();
  expect(phone.device.isKeptAwake).toBe(false);
  await pressButton('Start');
  expect(phone.device.isKeptAwake).toBe(true);
  await pressButton('Back');
  expect(phone.device.isKeptAwake).toBe(false);
});

test('Home shows the time left', async () => {
  const app = await openWaitingPlayer();
  await pressButton('Start');
  await pressButton('Back');
  await app.advanceTime(3000);
  expect(screen.getByText('0:57 left')).toBeOnTheScreen();
});

describe('when the alert is at risk', () => {
  test('denied notifications show the banner, and the timer runs', async () => {
    const app = await openWaitingPlayer();
    app.phone.notificationScheduler.permission = 'denied';
    await pressButton('Start');
    await app.advanceTime(1000);
    expect(
      screen.getByText(/the alert will only show while the app is open/),
    ).toBeOnTheScreen();
    expect(getRingLabel()).toBe('0:59 left');
  });

  test('denied exact alarms schedule an inexact one and offer the setting', async () => {
    const { phone } = await openWaitingPlayer();
    phone.notificationScheduler.areExactAlarmsAllowed = false;
    await pressButton('Start');
    await pressButton('Turn on');
    expect(phone.notificationScheduler.pending).toMatchObject([
      { isExact: false },
    ]);
    expect(phone.notificationScheduler.openedSettings).toEqual(['exactAlarms']);
  });

  test('a failed schedule call shows a message', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { phone } = await openWaitingPlayer();
    phone.notificationScheduler.failNext('schedule');
    await pressButton('Start');
    expect(
      screen.getByText(/The notification could not be set/),
    ).toBeOnTheScreen();
  });

  test('a start on a full device shows a message and stays idle', async () => {
    const { phone } = await openWaitingPlayer();
    phone.setStorageFull(true);
    await pressButton('Start');
    expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
    expect(queryButton('Start')).toBeOnTheScreen();
  });
});

describe('while locked', () => {
  test.each(['Pause', 'Cancel', '+1 min', 'Turn on'])(
    '"%s" asks for the code and changes nothing',
    async name => {
      const app = await openWaitingPlayer({}, seedPasscode);
      app.phone.notificationScheduler.permission = 'denied';
      await pressButton('Start');
      await app.advanceTime(1000);
      const tables = app.phone.database.dumpTables();

      await pressButton(name);

      expect(queryKeypad()).not.toBeNull();
      expect(app.phone.database.dumpTables()).toEqual(tables);
      expect(app.phone.notificationScheduler.openedSettings).toEqual([]);
    },
  );

  test('the duration opens after the code', async () => {
    await openWaitingPlayer({}, seedPasscode);
    await pressButton(/^Change the time/);
    expect(queryButton('10 min')).toBeNull();
    await enterPasscode();
    expect(queryButton('10 min')).toBeOnTheScreen();
  });
});
