import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { findControl, pressControls } from '../../support/controls';
import {
  controlPhone,
  loadSampleBoards,
  seedPreview,
} from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/archives');
const LONGEST_NAME = 'Wwwwwwwwwwwwwwwwwwwwwwwwwwwwww and swims';

async function openBoardAction(
  page: Page,
  boardName: string,
  action: 'Share' | 'Print',
): Promise<void> {
  await pressControls(page, `Options for ${boardName}`);
  await pressControls(page, action);
}

async function openBackup(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressControls(page, 'Backup all');
}

async function chooseFixture(page: Page, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, 'Import a board');
  await (await fileChooser).setFiles(join(FIXTURE_DIRECTORY, fileName));
}

function loadFamily(page: Page): Promise<unknown> {
  return seedPreview(page, async context => {
    await context.createSampleBoards();
    await context.createSampleChild();
  });
}

/** A schedule with the longest name and labels, whose first photo is missing. */
function loadLongestBoard(page: Page): Promise<unknown> {
  return seedPreview(
    page,
    ({ services, profileId, getStarterTemplate }, name) => {
      const { options, items } = getStarterTemplate('schedule', true);
      return services.boards.createBoard(profileId, {
        options: { ...options, name },
        items: items.map((item, index) => ({
          ...item,
          label:
            index % 2 === 0
              ? name.slice(0, 30)
              : 'Put the wet towel in the wash',
          imageId: index === 0 ? 'missing.jpg' : item.imageId,
          durationSeconds: 90,
        })),
      });
    },
    LONGEST_NAME,
  );
}

export const scenes: Scene[] = [
  {
    name: 'share-board',
    async prepare(page) {
      await loadSampleBoards(page);
      await openBoardAction(page, 'Morning routine', 'Share');
    },
  },
  {
    name: 'share-missing-media-and-failure',
    async prepare(page) {
      await loadLongestBoard(page);
      await openBoardAction(page, LONGEST_NAME, 'Share');
      await controlPhone(page, phone =>
        phone.fileExchange.failNext('saveFile'),
      );
      await pressControls(page, 'Save to Files');
    },
  },
  {
    name: 'backup-load-error',
    async prepare(page) {
      await controlPhone(page, phone =>
        phone.database.query('DROP TABLE library_items'),
      );
      await openBackup(page);
      await findControl(page, 'Retry').waitFor();
    },
  },
  { name: 'backup-empty', prepare: openBackup },
  {
    name: 'backup-progress',
    async prepare(page) {
      await loadFamily(page);
      await openBackup(page);
      await controlPhone(page, phone => {
        phone.zipArchiver.createZip = (_source, _target, onProgress) =>
          new Promise(() => onProgress(0.4));
      });
      await pressControls(page, 'Share');
    },
  },
  {
    name: 'backup-question',
    async prepare(page) {
      await loadFamily(page);
      await openBackup(page);
      await controlPhone(page, phone => {
        phone.fileExchange.isShareResultKnown = false;
      });
      await pressControls(page, 'Share');
      await page.getByText('Did you send the backup?').waitFor();
    },
  },
  {
    name: 'backup-choose-child',
    async prepare(page) {
      await loadFamily(page);
      await openBackup(page);
      await pressControls(page, 'Back up: All children');
    },
  },
  {
    name: 'import-opening',
    async prepare(page) {
      await controlPhone(page, phone => {
        phone.zipArchiver.extractZip = (_source, _target, onProgress) =>
          new Promise(() => onProgress(0.4));
      });
      await chooseFixture(page, 'valid_minimal.cwboard');
    },
  },
  {
    name: 'import-board',
    prepare: page => chooseFixture(page, 'valid_minimal.cwboard'),
  },
  {
    name: 'import-backup',
    async prepare(page) {
      await loadFamily(page);
      await openBackup(page);
      const download = page.waitForEvent('download');
      await pressControls(page, 'Save to Files');
      await download;
      await page.getByText('File saved').waitFor();
      await controlPhone(page, ({ fileExchange }) =>
        fileExchange.savedFiles.forEach(file => fileExchange.openFile(file)),
      );
      await page.getByText('File saved').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'import-bad-file',
    prepare: page => chooseFixture(page, 'invalid_missing_media.cwboard'),
  },
  {
    name: 'import-storage-full',
    async prepare(page) {
      await chooseFixture(page, 'valid_minimal.cwboard');
      await page.getByText('Swim lesson').waitFor();
      await controlPhone(page, phone => phone.setStorageFull(true));
      await pressControls(page, 'Import');
    },
  },
  {
    name: 'print-strip',
    async prepare(page) {
      await loadSampleBoards(page);
      await openBoardAction(page, 'Morning routine', 'Print');
    },
  },
  {
    name: 'print-cards',
    async prepare(page) {
      await loadSampleBoards(page);
      await openBoardAction(page, 'Quick check-in', 'Print');
      await page.getByRole('radio', { name: 'Cut-out cards' }).click();
    },
  },
  {
    name: 'print-longest-labels',
    async prepare(page) {
      await loadLongestBoard(page);
      await openBoardAction(page, LONGEST_NAME, 'Print');
      await page.getByRole('radio', { name: 'Cut-out cards' }).click();
    },
  },
  {
    name: 'print-empty',
    async prepare(page) {
      await seedPreview(page, ({ services, profileId, getStarterTemplate }) => {
        const { options } = getStarterTemplate('schedule', false);
        return services.boards.createBoard(profileId, {
          options: { ...options, name: 'Weekend' },
          items: [],
        });
      });
      await openBoardAction(page, 'Weekend', 'Print');
    },
  },
];
