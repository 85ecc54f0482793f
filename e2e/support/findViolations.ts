import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { waitUntilIdle } from './previewPage';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** One line for each element with a serious or critical axe-core violation. */
export async function findViolations(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run('#app, [aria-modal]', {
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.slice(0, 200)} ${failureSummary}`,
        ),
      );
  });
}

export async function installAxe(page: Page): Promise<void> {
  await page.evaluate(axe.source);
}
