import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNamePattern } from './support/controls';
import { PASSCODE, typeCode } from './support/lock';
import { openPreview } from './support/openPreview';
import { loadSampleBoards, waitUntilIdle } from './support/previewPage';

const CHROMEBOOK = { viewport: { width: 1366, height: 768 } };
const MAX_TAB_COUNT = 150;
const TAP_GUARD_MS = 550;

/** Presses `key` until the control named `label` has the focus. */
async function focusControl(page, label, key = 'Tab') {
  await waitUntilIdle(page);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press(key);
    if (
      getNamePattern(label).test(
        await page.evaluate(() => document.activeElement.ariaLabel),
      )
    ) {
      return;
    }
  }
  assert.fail(`${MAX_TAB_COUNT} presses of ${key} did not reach "${label}"`);
}

async function pressControls(page, ...labels) {
  for (const label of labels) {
    await focusControl(page, label);
    await page.keyboard.press('Enter');
    await page.waitForTimeout(TAP_GUARD_MS);
  }
}

async function typeIntoField(page, label, text) {
  await focusControl(page, label);
  await page.keyboard.type(text);
}

async function openSampleBoards(context) {
  const page = await openPreview(context, CHROMEBOOK);
  await loadSampleBoards(page);
  return page;
}

test('the focused control has a visible ring', async context => {
  const page = await openPreview(context, CHROMEBOOK);

  await focusControl(page, 'New board');

  assert.match(
    await page.evaluate(() => getComputedStyle(document.activeElement).outline),
    /solid 3px/,
  );
});

test('a schedule is built, reordered and finished by keyboard', async context => {
  const page = await openPreview(context, CHROMEBOOK);
  await pressControls(page, 'New board', 'Schedule');
  await typeIntoField(page, 'Name', 'Morning');
  await pressControls(page, 'Create board', 'Library', 'Wake up', 'Breakfast');
  await focusControl(page, 'Add 2', 'Shift+Tab');
  await page.keyboard.press('Enter');
  await pressControls(page, 'Options for Breakfast', 'Move up', 'Save');

  await pressControls(page, 'Morning', 'Finish Breakfast', 'Finish Wake up');

  await page.getByText('All done!').waitFor();
});

test('a finished step is put back by keyboard', async context => {
  const page = await openSampleBoards(context);

  await pressControls(
    page,
    'Morning routine',
    'Finish Wake up',
    'Change of plan',
    'Wake up, Put back in To Do',
  );

  await page.getByRole('button', { name: 'Finish Wake up' }).waitFor();
});

test('a wait is started and paused by keyboard', async context => {
  const page = await openSampleBoards(context);

  await pressControls(page, 'Waiting for dinner', 'Draw', 'Start', 'Pause');

  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Pause' }).count(), 0);
});

test('a feeling is logged by keyboard', async context => {
  const page = await openSampleBoards(context);

  await pressControls(
    page,
    'Quick check-in',
    'Angry',
    'Big, 4 of 5',
    'Headphones',
  );

  await page.getByText('Thank you for telling me').waitFor();
});

test('a passcode is set by keyboard', async context => {
  const page = await openPreview(context, CHROMEBOOK);
  await pressControls(page, 'Settings', 'Passcode');

  await typeCode(page, PASSCODE);
  await typeCode(page, PASSCODE);

  await page.getByRole('switch', { name: 'Passcode', checked: true }).waitFor();
});

test('a backup is saved and imported by keyboard', async context => {
  const page = await openSampleBoards(context);
  const download = page.waitForEvent('download');
  await pressControls(page, 'Settings', 'Backup all', 'Save to Files', 'Back');

  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, 'Import');
  await (await fileChooser).setFiles(await (await download).path());
  await pressControls(page, 'Import');

  await page.getByText('Backup restored').waitFor();
});

test('Escape closes a menu', async context => {
  const page = await openSampleBoards(context);
  await pressControls(page, 'Options for Morning routine');

  await page.keyboard.press('Escape');

  await page.getByText('Duplicate').waitFor({ state: 'detached' });
});
