import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import { PROJECT_ROOT } from '../../dev/server/staticFiles';
import { launchChromium } from '../support/chromium';
import { createPreviewPage, waitUntilIdle } from '../support/previewPage';
import { startPreviewServer } from '../support/previewServer';
import { loadScenes, type Scene } from '../support/scenes';
import { writeContactSheet } from './contactSheet';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'output/screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { name: 'phone', width: 360, height: 740 },
  { name: 'landscape', width: 844, height: 390 },
  { name: 'tablet', width: 820, height: 1180 },
  { name: 'chromebook', width: 1366, height: 768 },
];
/** Longer than the app's layout transitions. */
const TRANSITION_MS = 350;

type Viewport = (typeof VIEWPORTS)[number];

async function captureVariants(
  page: Page,
  sceneName: string,
  viewports: Viewport[],
): Promise<void> {
  const rows: string[][] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const paths: string[] = [];
    for (const { name, width, height } of viewports) {
      const path = join(
        OUTPUT_DIRECTORY,
        sceneName,
        `${name}-${colorScheme}.png`,
      );
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(TRANSITION_MS);
      await waitUntilIdle(page);
      await page.screenshot({ path });
      paths.push(path);
    }
    rows.push(paths);
  }
  const sheetPath = join(OUTPUT_DIRECTORY, `${sceneName}.png`);
  await writeContactSheet(rows, sheetPath);
  console.log(relative(process.cwd(), sheetPath));
}

async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  viewports: Viewport[],
): Promise<void> {
  const { page, assertNoErrors } = await createPreviewPage(browser, previewUrl);
  try {
    await scene.prepare(page);
    await page.mouse.move(0, 0);
    await captureVariants(page, scene.name, viewports);
    assertNoErrors();
  } catch (error) {
    const path = join(OUTPUT_DIRECTORY, scene.name, 'failure.png');
    await page.screenshot({ path });
    console.error(
      `Scene "${scene.name}" failed; see ${relative(process.cwd(), path)}\n${error}`,
    );
    process.exitCode = 1;
  } finally {
    await page.context().close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals: nameFilters } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string', multiple: true } },
  });
  const viewports = VIEWPORTS.filter(
    ({ name }) => values.size?.includes(name) ?? true,
  );
  const scenes = loadScenes().filter(
    ({ name }) =>
      nameFilters.length === 0 ||
      nameFilters.some(filter => name.includes(filter)),
  );
  if (scenes.length === 0 || viewports.length === 0) {
    throw new Error(
      `No scene or size matches "${process.argv.slice(2).join(' ')}"`,
    );
  }

  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    for (const scene of scenes) {
      await captureScene(browser, server.url, scene, viewports);
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();
