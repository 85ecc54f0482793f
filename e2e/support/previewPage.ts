import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import type { FakePhone } from '../../dev/fakes/fakePhone';
import type { SeedContext } from '../../dev/preview/previewApi';
import type { SampleBoardIds } from '../../dev/sampleData';

const ACTION_TIMEOUT_MS = 30_000;
/** A development server builds the bundle during the first navigation. */
const NAVIGATION_TIMEOUT_MS = 300_000;
const IDLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 600;
const TAP_GUARD_MS = 500;

export interface PreviewOptions extends BrowserContextOptions {
  /** Shows the control panel and notification tray above the app. */
  hasControls?: boolean;
}

export interface PreviewPage {
  page: Page;
  /** Throws after an uncaught error, a console error or a request to another origin. */
  assertNoErrors(): void;
}

/** Resolves when adapters are idle and fonts and images have loaded. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.waitForFunction(() => window.daybirdPreview !== undefined);
  await page.evaluate(
    async ({ idleFrameCount, maxFrameCount }) => {
      const { phone } = window.daybirdPreview;
      let idleCount = 0;
      for (
        let index = 0;
        index < maxFrameCount && idleCount < idleFrameCount;
        index += 1
      ) {
        const { activityCount } = phone;
        await new Promise(requestAnimationFrame);
        const isLoaded =
          document.fonts.status === 'loaded' &&
          Array.from(document.images).every(image => image.complete);
        idleCount =
          isLoaded && phone.activityCount === activityCount ? idleCount + 1 : 0;
      }
    },
    { idleFrameCount: IDLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

/** Waits until a player that has just opened or been tapped accepts a tap. */
export async function waitForTapGuard(page: Page): Promise<void> {
  await waitUntilIdle(page);
  await page.waitForTimeout(TAP_GUARD_MS);
}

/** Restarts the app on the same data. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.reload();
  await waitUntilIdle(page);
}

/**
 * Runs `seed` on the real services, then restarts the app. `seed` runs in the
 * browser, so it can use `argument` but no variable of the calling file.
 */
export async function seedPreview<Result, Argument = undefined>(
  page: Page,
  seed: (context: SeedContext, argument: Argument) => Promise<Result>,
  argument?: Argument,
): Promise<Result> {
  const result = await page.evaluate<Result>(
    `window.daybirdPreview.seed(context => (${seed})(context, ${JSON.stringify(argument)}))`,
  );
  await reloadPreview(page);
  return result;
}

export function loadSampleBoards(page: Page): Promise<SampleBoardIds> {
  return seedPreview(page, context => context.createSampleBoards());
}

/** Runs `action` on the fake phone, in the browser as `seedPreview` does, with the app running. */
export function controlPhone<Result, Argument = undefined>(
  page: Page,
  action: (phone: FakePhone, argument: Argument) => Result | Promise<Result>,
  argument?: Argument,
): Promise<Result> {
  return page.evaluate<Result>(
    `(${action})(window.daybirdPreview.phone, ${JSON.stringify(argument)})`,
  );
}

function collectErrors(page: Page, origin: string): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(
        `console.error: ${message.text()} (${message.location().url})`,
      );
    }
  });
  page.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) {
      errors.push(`Request to another origin: ${url}`);
    }
  });
  return errors;
}

/** Opens a fresh install in a new browser context, which the caller closes. */
export async function createPreviewPage(
  browser: Browser,
  previewUrl: string,
  { hasControls = false, ...contextOptions }: PreviewOptions = {},
): Promise<PreviewPage> {
  const context = await browser.newContext({
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // tsx wraps named functions in __name(), also those that are sent to the browser.
  await context.addInitScript('globalThis.__name = value => value;');
  const page = await context.newPage();
  const errors = collectErrors(page, new URL(previewUrl).origin);

  function assertNoErrors(): void {
    if (errors.length > 0) {
      throw new Error(`The page reported errors:\n${errors.join('\n')}`);
    }
  }

  await page.goto(hasControls ? previewUrl : `${previewUrl}?controls=hidden`);
  if (errors.length > 0) {
    // The page shows the message of a failed build.
    await page.waitForLoadState('networkidle');
    errors.push(await page.innerText('body'));
    assertNoErrors();
  }
  await waitUntilIdle(page);
  return { page, assertNoErrors };
}
