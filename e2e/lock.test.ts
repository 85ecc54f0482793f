import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pressControls } from './support/controls';
import { openKeypad, PASSCODE, seedPasscode, typeCode } from './support/lock';
import { openPreview } from './support/openPreview';
import { controlPhone, waitUntilIdle } from './support/previewPage';

test('the keypad takes keyboard digits and Backspace after a mouse click on a key', async context => {
  const page = await openPreview(context);
  await seedPasscode(page);
  await openKeypad(page);
  await pressControls(page, '2');
  await typeCode(page, '49');
  await page.keyboard.press('Backspace');
  await typeCode(page, '68');
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
});

test('the keypad in place of an adult screen takes the keyboard again after a dialog', async context => {
  const page = await openPreview(context);
  await seedPasscode(page);
  await openKeypad(page);
  await typeCode(page, PASSCODE);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Help' }).click();
  await controlPhone(page, ({ appLifecycle }) => {
    appLifecycle.setState('background');
    appLifecycle.setState('foreground');
  });
  await page.getByRole('button', { name: 'Forgot passcode?' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await waitUntilIdle(page);
  await typeCode(page, PASSCODE);
  await page.getByText('Make a board').waitFor();
});

async function openResetDialog(context) {
  const page = await openPreview(context);
  await seedPasscode(page);
  await openKeypad(page);
  await pressControls(page, 'Forgot passcode?');
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  return page;
}

test('the keypad stays visible under the "Forgot passcode?" dialog', async context => {
  const page = await openResetDialog(context);
  assert.ok(await page.getByLabel('5', { exact: true }).isVisible());
});

test('Tab reaches only the buttons of a dialog above the keypad', async context => {
  const page = await openResetDialog(context);
  const focusedLabels = new Set();
  for (let tabCount = 0; tabCount < 8; tabCount += 1) {
    await page.keyboard.press('Tab');
    focusedLabels.add(
      await page.evaluate(() => document.activeElement.ariaLabel),
    );
  }
  focusedLabels.delete(null);
  assert.deepEqual([...focusedLabels].sort(), ['Cancel', 'Start reset']);
});

test('the keypad in an overlay takes the keyboard again after a dialog', async context => {
  const page = await openResetDialog(context);
  await page.keyboard.press('Escape');
  await waitUntilIdle(page);
  await typeCode(page, PASSCODE);
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
});
