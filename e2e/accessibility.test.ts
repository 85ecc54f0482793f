import axe from 'axe-core';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { openPreview } from './support/openPreview';
import { waitUntilIdle } from './support/previewPage';
import { loadScenes } from './support/scenes';

/** One line for each element with a serious or critical violation. */
function findViolations(page) {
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

describe('axe-core', { concurrency: 2 }, () => {
  for (const scene of loadScenes()) {
    test(`${scene.name} has no serious or critical violation in either theme`, async context => {
      const page = await openPreview(context);
      await scene.prepare(page);
      await page.evaluate(axe.source);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle(page);
        assert.deepEqual(await findViolations(page), []);
      }
    });
  }
});
