import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl } from './support/controls';
import {
  activateControls,
  openChromebook,
  openSampleBoards,
  typeIntoField,
} from './support/keyboard';
import { seedPreview } from './support/previewPage';

async function openFamily(context) {
  const page = await openSampleBoards(context);
  await seedPreview(page, ({ createSampleChild }) => createSampleChild());
  return page;
}

test('a child is added by keyboard', async context => {
  const page = await openChromebook(context);
  await activateControls(page, 'Settings', 'Children', 'Add a child');
  await typeIntoField(page, 'Name', 'Maya');

  await activateControls(page, 'Fox', 'Reduced motion', 'Save');

  await findControl(page, 'Maya').waitFor();
});

test('the child is switched by keyboard', async context => {
  const page = await openFamily(context);

  await activateControls(page, /^Switch child/, 'Sam');

  await findControl(page, 'Options for Bedtime').waitFor();
});

test('a board is copied to another child by keyboard', async context => {
  const page = await openFamily(context);
  await activateControls(
    page,
    'Options for Morning routine',
    'Copy to other children',
  );

  await activateControls(page, 'Sam', 'Copy');

  await page.getByText('Board copied').first().waitFor();
});

test('a child is deleted by keyboard', async context => {
  const page = await openFamily(context);
  await activateControls(page, 'Settings', 'Children', 'Sam');

  await activateControls(page, 'Delete this child', 'Delete');

  await findControl(page, 'Add a child').waitFor();
  assert.equal(await findControl(page, 'Sam').count(), 0);
});
