import type { Page } from 'playwright-core';
import { findControl, pressControls } from '../../support/controls';
import { controlPhone } from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

function createLibraryScene(
  name: string,
  prepare: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    async prepare(page) {
      await page.getByRole('tab', { name: 'Library' }).click();
      await prepare(page);
    },
  };
}

export const scenes: Scene[] = [
  createLibraryScene('library-all', page =>
    page.getByRole('button', { name: 'Wake up' }).waitFor(),
  ),
  createLibraryScene('library-search', page =>
    page.getByLabel('Search pictures').fill('toilet'),
  ),
  createLibraryScene('library-no-results', page =>
    page.getByLabel('Search pictures').fill('Zither lesson'),
  ),
  createLibraryScene('library-no-own-items', page =>
    page.getByRole('radio', { name: 'My items' }).click(),
  ),
  createLibraryScene('library-item', page =>
    page.getByRole('button', { name: 'Wake up' }).click(),
  ),
  createLibraryScene('library-own-item', async page => {
    const label = 'Put the wet towel in the wash!';
    await pressControls(page, 'New item', 'Gallery');
    await page.getByRole('textbox', { name: 'Label' }).fill(label);
    await pressControls(page, 'Save');
    await page.getByText('Saved to your library').waitFor();
    await page.getByText('Saved to your library').waitFor({ state: 'hidden' });
    await pressControls(page, label);
  }),
  createLibraryScene('library-item-category', page =>
    pressControls(page, 'New item', /^Category:/),
  ),
  createLibraryScene('capture-stock-picker', async page => {
    await page.getByRole('button', { name: 'New item' }).click();
    await page.getByRole('button', { name: 'Stock' }).click();
  }),
  createLibraryScene('capture-recording', async page => {
    await page.getByRole('button', { name: 'New item' }).click();
    await page.getByRole('radio', { name: 'My voice' }).click();
    await page.getByRole('meter').waitFor();
  }),
  createLibraryScene('capture-microphone-denied', async page => {
    await controlPhone(page, phone => phone.permissions.deny('microphone'));
    await pressControls(page, 'New item', 'My voice');
    await findControl(page, 'Open settings').waitFor();
  }),
  createLibraryScene('capture-permission-denied', async page => {
    await controlPhone(page, phone => phone.permissions.deny('camera'));
    await page.getByRole('button', { name: 'New item' }).click();
    await page.getByRole('button', { name: 'Camera' }).click();
  }),
];
