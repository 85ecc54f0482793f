import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  activateControls,
  focusControl,
  openChromebook,
  openSampleBoards,
} from './support/keyboard';
import { seedPasscode } from './support/lock';
import { waitUntilIdle } from './support/previewPage';

test('the focused control has a visible ring', async context => {
  const page = await openChromebook(context);

  await focusControl(page, 'New board');

  assert.match(
    await page.evaluate(() => getComputedStyle(document.activeElement).outline),
    /solid 3px/,
  );
});

test('Escape closes a menu', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Options for Morning routine');

  await page.keyboard.press('Escape');

  await page.getByText('Duplicate').waitFor({ state: 'detached' });
});

test('closing a menu returns the focus to its button', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Options for Morning routine');

  await page.keyboard.press('Escape');
  await waitUntilIdle(page);

  assert.equal(
    await page.evaluate(() => document.activeElement.ariaLabel),
    'Options for Morning routine',
  );
});

test('Tab skips the keypad while a dialog covers it', async context => {
  const page = await openChromebook(context);
  await seedPasscode(page);
  await activateControls(page, 'Unlock', 'Forgot passcode?');

  await assert.rejects(focusControl(page, '5'), /did not reach/);
});
