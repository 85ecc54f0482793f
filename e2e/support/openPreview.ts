import { after, type TestContext } from 'node:test';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from './chromium';
import { createPreviewPage, type PreviewOptions } from './previewPage';

const PAGE_TIMEOUT_MS = 180_000;

let browserPromise: Promise<Browser> | undefined;

after(async () => {
  await (await browserPromise)?.close();
});

/** Opens a fresh install. When `test` ends, the page closes and any page error fails it. */
export async function openPreview(
  test: TestContext,
  options?: PreviewOptions,
): Promise<Page> {
  const previewUrl = process.env.PREVIEW_URL;
  if (previewUrl === undefined) {
    throw new Error(
      'PREVIEW_URL is not set. Run the tests with "npm run test:browser".',
    );
  }
  browserPromise ??= launchChromium();
  const { page, assertNoErrors } = await createPreviewPage(
    await browserPromise,
    previewUrl,
    options,
  );
  // page.evaluate() has no timeout of its own, but rejects when the context closes.
  const timeoutId = setTimeout(
    () =>
      page.context().close({
        reason: `The test exceeded PAGE_TIMEOUT_MS (${PAGE_TIMEOUT_MS} ms)`,
      }),
    PAGE_TIMEOUT_MS,
  );
  test.after(async () => {
    clearTimeout(timeoutId);
    await page.context().close();
    assertNoErrors();
  });
  return page;
}
