import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';

/** One screen in one state. */
export interface Scene {
  /** Kebab-case and unique; it names the output files. */
  name: string;
  /** Takes a fresh install, at 360×740 in the light theme, to that state. */
  prepare(page: Page): Promise<unknown>;
}

const SCENE_DIRECTORY = join(__dirname, '../screenshots/scenes');

/** The `scenes` export of every file in e2e/screenshots/scenes. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(
      (fileName): Scene[] => require(join(SCENE_DIRECTORY, fileName)).scenes,
    );
}
