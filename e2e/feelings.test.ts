import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pressControls } from './support/controls';
import { openPreview } from './support/openPreview';
import { loadSampleBoards } from './support/previewPage';

const SAFE_AREA_HEIGHT = 72;

function measureOverflow(page) {
  return page.getByRole('radio', { name: 'None of these' }).evaluate(card => {
    let container = card.parentElement;
    while (getComputedStyle(container).overflowY !== 'auto') {
      container = container.parentElement;
    }
    return container.scrollHeight - container.clientHeight;
  });
}

test('the stock scale needs no scrolling', async context => {
  const page = await openPreview(context);
  await loadSampleBoards(page);
  await pressControls(page, 'Quick check-in');

  for (const [width, height] of [
    [360, 740],
    [360, 740 - SAFE_AREA_HEIGHT],
    [844, 390],
    [820, 1180],
    [1366, 768],
  ]) {
    await page.setViewportSize({ width, height });
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );

    assert.equal(
      await measureOverflow(page),
      0,
      `overflow at ${width}×${height}`,
    );
  }
});
