import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activateControls, openSampleBoards } from './support/keyboard';

test('a backup is saved and imported by keyboard', async context => {
  const page = await openSampleBoards(context);
  const download = page.waitForEvent('download');
  await activateControls(
    page,
    'Settings',
    'Backup all',
    'Save to Files',
    'Back',
  );

  const fileChooser = page.waitForEvent('filechooser');
  await activateControls(page, 'Import');
  await (await fileChooser).setFiles(await (await download).path());
  await activateControls(page, 'Import');

  await page.getByText('Backup restored').waitFor();
});

test('a board is shared by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Options for Morning routine', 'Share');
  const download = page.waitForEvent('download');

  await activateControls(page, 'Share');

  assert.equal((await download).suggestedFilename(), 'Morning routine.cwboard');
});

test('a board is printed by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(
    page,
    'Options for Morning routine',
    'Print',
    'Cut-out cards',
    'A4',
  );
  const download = page.waitForEvent('download');

  await activateControls(page, 'Save to Files');

  // The preview downloads a PDF as its printable HTML.
  assert.equal((await download).suggestedFilename(), 'Morning routine.html');
});
