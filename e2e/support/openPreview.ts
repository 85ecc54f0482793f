import { after, type TestContext } from 'node:test';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from './chromium';
import { createPreviewPage, type PreviewOptions } from './previewPage';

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
  test.after(async () => {
    await page.context().close();
    assertNoErrors();
  });
  return page;
}
