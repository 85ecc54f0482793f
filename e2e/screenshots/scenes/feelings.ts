import type { Page } from 'playwright-core';
import { findControl } from '../../support/controls';
import {
  controlPhone,
  loadSampleBoards,
  seedPreview,
  waitForTapGuard,
} from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

const SIZE_STEP = ['How I feel', 'Angry', 'Next', 'Big, 4 of 5'];
const SCALE = ['Quick check-in', 'Angry', 'Big, 4 of 5'];

async function pressControlsWithDelay(
  page: Page,
  names: (string | RegExp)[],
): Promise<void> {
  for (const name of names) {
    await findControl(page, name).click();
    await waitForTapGuard(page);
  }
}

async function loadLongestLabels(page: Page): Promise<void> {
  await seedPreview(
    page,
    async ({ services, profileId, getStarterTemplate }) => {
      const labels: Record<string, string> = {
        Angry: 'W'.repeat(30),
        Sad: '',
        Worried: 'Butterflies inside of my tummy',
        Big: 'As big as the whole wide world',
        Cuddle: 'Cuddle my teddy under the desk',
      };
      for (const type of ['feelings', 'scale'] as const) {
        const { options, items } = getStarterTemplate(type, true);
        await services.boards.createBoard(profileId, {
          options: { ...options, name: type },
          items: items.map(item => ({
            ...item,
            label: labels[item.label] ?? item.label,
          })),
        });
      }
    },
  );
}

async function loadWithFullStorage(page: Page): Promise<void> {
  await loadSampleBoards(page);
  await controlPhone(page, phone => phone.setStorageFull(true));
}

async function loadOldEntries(page: Page): Promise<void> {
  await seedPreview(page, async ({ phone, createSampleBoards }) => {
    await createSampleBoards();
    phone.clock.advance(10 * 24 * 3_600_000);
  });
}

async function loadNamedChildren(page: Page): Promise<void> {
  await seedPreview(
    page,
    async ({ services, profileId, createSampleBoards }) => {
      await createSampleBoards();
      const options = {
        imageId: null,
        isVoiceEnabled: true,
        isMotionReduced: false,
        isCountdownVisible: true,
      };
      await services.profiles.saveProfile(profileId, {
        ...options,
        name: 'Alexandria Catherine',
      });
      await services.profiles.saveProfile(null, { ...options, name: 'Jo' });
    },
  );
}

async function pressInNewestEntry(page: Page, name: RegExp): Promise<void> {
  await loadSampleBoards(page);
  await findControl(page, 'History').click();
  await page.getByRole('button', { name }).first().click();
}

function createScene(
  name: string,
  controlNames: (string | RegExp)[],
  loadData: (page: Page) => Promise<unknown> = loadSampleBoards,
): Scene {
  return {
    name,
    async prepare(page) {
      await loadData(page);
      await pressControlsWithDelay(page, controlNames);
    },
  };
}

const LONGEST_ENTRY = ['scale', /^W{30}$/, /4 of 5$/, /^Cuddle/];

export const scenes: Scene[] = [
  createScene('feelings-feeling', SIZE_STEP.slice(0, 2)),
  createScene('feelings-size', SIZE_STEP),
  createScene('feelings-helper', [...SIZE_STEP, 'Next', 'Headphones']),
  createScene('feelings-summary', [...SCALE, 'Deep breaths']),
  createScene('feelings-summary-no-helper', [...SCALE, 'None of these']),
  createScene(
    'feelings-summary-longest-labels',
    LONGEST_ENTRY,
    loadLongestLabels,
  ),
  createScene('feelings-breathing', [
    ...SCALE,
    'Deep breaths',
    'Breathe with me',
  ]),
  createScene('feelings-counting', [...SCALE, 'Count to ten', 'Count with me']),
  createScene('feelings-scale', SCALE),
  createScene(
    'feelings-storage-full',
    [...SCALE, 'Cuddle'],
    loadWithFullStorage,
  ),
  createScene('feelings-longest-labels', ['scale'], loadLongestLabels),
  {
    name: 'history-empty',
    prepare: page => pressControlsWithDelay(page, ['History']),
  },
  createScene('history-week', ['History']),
  createScene('history-month', ['History', '30 days']),
  createScene('history-two-children', ['History'], loadNamedChildren),
  createScene('history-period-empty', ['History'], loadOldEntries),
  createScene('history-feeling', ['History', '30 days', /^Worried, size/]),
  createScene('history-filter', ['History', 'Board: All boards']),
  createScene('history-board-empty', [
    'History',
    'Board: All boards',
    'Quick check-in',
  ]),
  createScene('history-note', [
    ...SCALE,
    'Cuddle',
    'Done',
    'History',
    /^Angry, 4 of 5\. Cuddle/,
  ]),
  {
    name: 'history-note-too-long',
    async prepare(page) {
      await pressInNewestEntry(page, /^\w+, \d of 5\./);
      await page
        .getByRole('textbox', { name: 'Note' })
        .fill('The bus was late and loud. '.repeat(20));
    },
  },
  {
    name: 'history-delete-entry',
    prepare: page => pressInNewestEntry(page, /^Delete \w+, \d of 5/),
  },
  createScene('history-delete-all', ['History', 'Delete all entries']),
  createScene('history-export', ['History', 'Export history']),
  createScene(
    'history-longest-labels',
    [...LONGEST_ENTRY, 'Done', 'History'],
    loadLongestLabels,
  ),
];
