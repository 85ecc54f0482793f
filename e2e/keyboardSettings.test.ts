import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl } from './support/controls';
import {
  activateControls,
  openChromebook,
  openSampleBoards,
} from './support/keyboard';
import { PASSCODE, seedPasscode, typeCode } from './support/lock';
import { controlPhone } from './support/previewPage';

const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(
  ' ',
);
const DIGIT_WORDS_PATTERN = new RegExp(`^((${DIGIT_WORDS.join('|')})\\W*){4}$`);

test('a passcode is set by keyboard', async context => {
  const page = await openChromebook(context);
  await activateControls(page, 'Settings', 'Passcode');

  await typeCode(page, PASSCODE);
  await typeCode(page, PASSCODE);

  await page.getByRole('switch', { name: 'Passcode', checked: true }).waitFor();
});

test('child mode is entered and left by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Lock', 'Unlock');
  const words = await page.getByText(DIGIT_WORDS_PATTERN).innerText();

  await typeCode(
    page,
    words
      .match(/[a-z]+/g)
      .map(word => DIGIT_WORDS.indexOf(word))
      .join(''),
  );

  await findControl(page, 'Settings').waitFor();
});

test('a timer is paused with the passcode by keyboard', async context => {
  const page = await openSampleBoards(context);
  await seedPasscode(page);
  await activateControls(page, 'Waiting for dinner', 'Start', 'Pause');

  await typeCode(page, PASSCODE);

  await findControl(page, 'Start').waitFor();
});

test('a passcode reset is requested by keyboard', async context => {
  const page = await openChromebook(context);
  await seedPasscode(page);

  await activateControls(page, 'Unlock', 'Forgot passcode?', 'Start reset');

  await page.getByText(/24 h/).last().waitFor();
});

test('the timer sound is chosen and tested by keyboard', async context => {
  const page = await openChromebook(context);
  await activateControls(page, 'Settings', 'Timer sound');

  await activateControls(page, 'Harp', 'Send a test alert');

  assert.deepEqual(
    await controlPhone(page, ({ notificationScheduler }) =>
      notificationScheduler.pending.map(({ sound }) => sound),
    ),
    ['harp'],
  );
});

test('the theme is changed by keyboard', async context => {
  const page = await openChromebook(context);

  await activateControls(page, 'Settings', 'Dark');

  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
});
