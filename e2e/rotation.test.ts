import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { Locator, Page } from 'playwright-core';
import { findControl, pressControls } from './support/controls';
import { openPreview } from './support/openPreview';
import {
  loadSampleBoards,
  seedPreview,
  waitUntilIdle,
} from './support/previewPage';
import { openSchedule } from './support/seedSchedule';

const PORTRAIT = { width: 360, height: 740 };
const LANDSCAPE = { width: 844, height: 390 };
const SCROLL_STEP = 300;
const MAX_SCROLL_COUNT = 60;
/** Longer than the delay between a list's render batches. */
const SCROLL_DELAY_MS = 150;
const ROTATION_DELAY_MS = 2000;

/** Scrolls every scroll view until `row` is rendered, and aligns it with the top. */
async function scrollToRow(page: Page, row: Locator): Promise<void> {
  await waitUntilIdle(page);
  for (
    let scrollCount = 0;
    scrollCount < MAX_SCROLL_COUNT && (await row.count()) === 0;
    scrollCount += 1
  ) {
    // After a wheel event, headless Chromium withholds the idle callbacks that render a list's rows.
    await page.evaluate(
      step =>
        document.querySelectorAll('div').forEach(element => {
          if (getComputedStyle(element).overflowY === 'auto') {
            element.scrollTop += step;
          }
        }),
      SCROLL_STEP,
    );
    await page.waitForTimeout(SCROLL_DELAY_MS);
  }
  // The first alignment can stop at the end of the rendered rows.
  for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) {
    await row.evaluate(element => element.scrollIntoView());
    await page.waitForTimeout(SCROLL_DELAY_MS);
  }
}

/** Clipping by scroll views counts. */
function isInView(row: Locator): Promise<boolean> {
  return row.evaluate(
    element =>
      new Promise<boolean>(resolve =>
        new IntersectionObserver(([entry]) =>
          resolve(entry?.isIntersecting === true),
        ).observe(element),
      ),
  );
}

function createBoards(page: Page): Promise<void> {
  return seedPreview(
    page,
    async ({ services, profileId, getStarterTemplate }) => {
      const { options, items } = getStarterTemplate('schedule', true);
      for (let boardNumber = 1; boardNumber <= 40; boardNumber += 1) {
        await services.boards.createBoard(profileId, {
          options: { ...options, name: `Board ${boardNumber}` },
          items,
        });
      }
    },
  );
}

/** Each function opens a long list and returns a row far down in it. */
const LISTS: Record<string, (page: Page) => Promise<Locator>> = {
  async Home(page) {
    await createBoards(page);
    return findControl(page, 'Board 25');
  },
  async 'Backup all'(page) {
    await createBoards(page);
    await pressControls(page, 'Settings', 'Backup all');
    return page
      .getByText('Board 25', { exact: true })
      .filter({ visible: true });
  },
  async 'the Library'(page) {
    await pressControls(page, 'Library');
    return findControl(page, 'Sunscreen');
  },
  async History(page) {
    await loadSampleBoards(page);
    await pressControls(page, 'History');
    return page.getByRole('heading', {
      name: format(subDays(Date.now(), 6), 'EEEE, MMMM d'),
    });
  },
  async 'the Board Editor'(page) {
    const labels = Array.from(
      { length: 30 },
      (_, index) => `Step ${index + 1}`,
    );
    await openSchedule(page, { name: 'Long day', labels });
    await pressControls(page, 'Back', 'Options for Long day', 'Edit');
    return findControl(page, 'Step 20');
  },
};

for (const [orientation, viewport, rotatedViewport] of [
  ['landscape', PORTRAIT, LANDSCAPE],
  ['portrait', LANDSCAPE, PORTRAIT],
] as const) {
  describe(`a rotation to ${orientation}`, () => {
    for (const [listName, openList] of Object.entries(LISTS)) {
      test(`keeps the top row of ${listName} in view`, async context => {
        const page = await openPreview(context, { viewport });
        const row = await openList(page);
        // A phone's scroll views have no scroll anchoring.
        await page.addStyleTag({ content: '* { overflow-anchor: none; }' });
        await scrollToRow(page, row);

        await page.setViewportSize(rotatedViewport);
        await page.waitForTimeout(ROTATION_DELAY_MS);

        assert.ok(await isInView(row));
      });
    }
  });
}

test('the Library starts at the top when a search is cleared after a rotation', async context => {
  const page = await openPreview(context, { viewport: PORTRAIT });
  await pressControls(page, 'Library');
  await scrollToRow(page, findControl(page, 'Sunscreen'));
  await page.getByRole('textbox').fill('zzzz');
  await page.setViewportSize(LANDSCAPE);
  await waitUntilIdle(page);

  await pressControls(page, 'Clear search');
  await page.waitForTimeout(ROTATION_DELAY_MS);

  assert.equal(await findControl(page, 'Sunscreen').count(), 0);
});
