import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl } from './support/controls';
import {
  activateControls,
  focusControl,
  openChromebook,
  openSampleBoards,
  typeIntoField,
} from './support/keyboard';

test('a schedule is built, reordered and finished by keyboard', async context => {
  const page = await openChromebook(context);
  await activateControls(page, 'New board', 'Schedule');
  await typeIntoField(page, 'Name', 'Morning');
  await activateControls(
    page,
    'Create board',
    'Library',
    'Wake up',
    'Breakfast',
  );
  await focusControl(page, 'Add 2', 'Shift+Tab');
  await page.keyboard.press('Enter');
  await activateControls(page, 'Options for Breakfast', 'Move up', 'Save');

  await activateControls(page, 'Morning', 'Finish Breakfast', 'Finish Wake up');

  await page.getByText('All done!').waitFor();
});

test('a ready-made board is added by keyboard', async context => {
  const page = await openChromebook(context);

  await activateControls(page, 'New board', 'Bedtime', 'Use this board');

  await findControl(page, /^Finish /).waitFor();
});

test('a step with a photo and a timer is added by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(
    page,
    'Options for Morning routine',
    'Edit',
    'New step',
  );
  await typeIntoField(page, 'Label', 'Feed Milo');

  await activateControls(page, 'Camera', '2 min', 'Save');

  await findControl(page, /^Feed Milo,.*2 min/).waitFor();
});

test('a wait time and a finish picture are changed by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Options for Waiting for dinner', 'Edit');

  await activateControls(page, 'Longer', 'Finish picture', 'Stock', 'Wake up');

  await findControl(page, 'Finish picture, Your choice').waitFor();
});

test('unsaved changes are discarded by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Options for Morning routine', 'Edit');
  await typeIntoField(page, 'Name', 'Evening');

  await activateControls(page, 'Back', 'Discard');

  await findControl(page, 'Options for Morning routine').waitFor();
});

test('boards are reordered by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Options for Morning routine', 'Reorder boards');

  await activateControls(
    page,
    'Options for Morning routine',
    'Move down',
    'Back',
  );

  assert.equal(
    await page
      .getByRole('button', { name: /^Options for/ })
      .first()
      .getAttribute('aria-label'),
    'Options for Waiting for dinner',
  );
});

test('a board is duplicated by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(page, 'Options for Morning routine', 'Duplicate');

  await findControl(page, 'Options for Morning routine (2)').waitFor();
});

test('a board is deleted by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(
    page,
    'Options for Morning routine',
    'Delete',
    'Delete',
  );

  await page.getByText('Board deleted').first().waitFor();
});
