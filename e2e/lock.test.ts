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
