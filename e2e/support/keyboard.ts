import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { Page } from 'playwright-core';
import { getNamePattern } from './controls';
import { openPreview } from './openPreview';
import {
  loadSampleBoards,
  waitForTapGuard,
  waitUntilIdle,
} from './previewPage';

const MAX_TAB_COUNT = 150;

export function openChromebook(context: TestContext): Promise<Page> {
  return openPreview(context, { viewport: { width: 1366, height: 768 } });
}

export async function openSampleBoards(context: TestContext): Promise<Page> {
  const page = await openChromebook(context);
  await loadSampleBoards(page);
  return page;
}

/** Presses `key` until the control named `label` has the focus. */
export async function focusControl(
  page: Page,
  label: string | RegExp,
  key: 'Tab' | 'Shift+Tab' = 'Tab',
): Promise<void> {
  const pattern = typeof label === 'string' ? getNamePattern(label) : label;
  await waitUntilIdle(page);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press(key);
    const name = await page.evaluate(() => document.activeElement?.ariaLabel);
    if (pattern.test(name ?? '')) {
      return;
    }
  }
  assert.fail(`${MAX_TAB_COUNT} presses of ${key} did not reach "${label}"`);
}

/** Tabs to each control in turn and presses Enter. */
export async function activateControls(
  page: Page,
  ...labels: (string | RegExp)[]
): Promise<void> {
  for (const label of labels) {
    await focusControl(page, label);
    await page.keyboard.press('Enter');
    await waitForTapGuard(page);
  }
}

/** Replaces the field's text. */
export async function typeIntoField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await focusControl(page, label);
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(text);
}
