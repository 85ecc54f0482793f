import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl } from './support/controls';
import {
  activateControls,
  openSampleBoards,
  typeIntoField,
} from './support/keyboard';

const ENTRY_PATTERN = /, \d of 5/;

test('a note is added by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'History', ENTRY_PATTERN);

  await typeIntoField(page, 'Note', 'Lost the red car.');
  await activateControls(page, 'Save');

  await findControl(page, /Lost the red car/).waitFor();
});

test('the history is filtered by board by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(
    page,
    'History',
    'Board: All boards',
    'Quick check-in',
  );

  await findControl(page, 'Show all boards').waitFor();
});

test("a feeling's details are opened by keyboard", async context => {
  const page = await openSampleBoards(context);

  await activateControls(page, 'History', '30 days', /^Worried, size/);

  await page.getByText('How big it was').first().waitFor();
});

test('the history is exported by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'History', 'Export history');
  const download = page.waitForEvent('download');

  await activateControls(page, 'All history', 'Save to Files');

  assert.match((await download).suggestedFilename(), /\.csv$/);
});

test('all entries are deleted by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(page, 'History', 'Delete all entries', 'Delete all');

  await page.getByText('No feelings logged yet').first().waitFor();
});
