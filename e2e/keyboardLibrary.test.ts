import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl } from './support/controls';
import {
  activateControls,
  openChromebook,
  typeIntoField,
} from './support/keyboard';
import { controlPhone } from './support/previewPage';

test('a voice is recorded and saved by keyboard', async context => {
  const page = await openChromebook(context);
  await activateControls(page, 'Library', 'New item');
  await typeIntoField(page, 'Label', 'Grandma');

  await activateControls(page, 'My voice');
  await page.getByText(/0:01 of/).waitFor();
  await activateControls(page, 'Stop', 'Save');

  await page.getByText('Saved to your library').first().waitFor();
  assert.deepEqual(
    await controlPhone(page, ({ database }) =>
      database.query(
        'SELECT kind FROM media_assets JOIN library_items ON audioId = media_assets.id',
      ),
    ),
    [{ kind: 'audio' }],
  );
});

test('a stock item is found and played by keyboard', async context => {
  const page = await openChromebook(context);
  await activateControls(page, 'Library');
  await typeIntoField(page, 'Search pictures', 'breakfast');

  await activateControls(page, 'Breakfast', 'Play sound');

  assert.match(
    await controlPhone(page, phone => phone.audioPlayer.playedNames.at(-1)),
    /breakfast/,
  );
});

test('a stock item is customized by keyboard', async context => {
  const page = await openChromebook(context);
  await activateControls(page, 'Library', 'Wake up', 'Make my own version');
  await typeIntoField(page, 'Label', 'Rise and shine');

  await activateControls(page, 'Gallery', 'Save');

  await findControl(page, 'Rise and shine').waitFor();
});
