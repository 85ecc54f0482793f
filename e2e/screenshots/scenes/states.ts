import type { Page } from 'playwright-core';
import { pressControls } from '../../support/controls';
import {
  controlPhone,
  loadSampleBoards,
  reloadPreview,
  seedPreview,
} from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

/** Another connection's open transaction makes each of the app's queries wait. */
function stallQueries(page: Page): Promise<unknown> {
  return controlPhone(page, async ({ database }) =>
    (await database.openDriver()).execute('BEGIN'),
  );
}

function failQueries(page: Page): Promise<unknown> {
  return controlPhone(page, ({ database }) => {
    for (const tableName of [
      'board_items',
      'feeling_entries',
      'library_items',
    ]) {
      database.query(`ALTER TABLE ${tableName} RENAME TO missing_${tableName}`);
    }
  });
}

const SCREEN_BUTTONS = {
  player: 'Morning routine',
  library: 'Library',
  history: 'History',
};
const FAULTS = { loading: stallQueries, error: failQueries };

const queryScenes = Object.entries(SCREEN_BUTTONS).flatMap(
  ([screenName, label]) =>
    Object.entries(FAULTS).map(([stateName, causeFault]): Scene => ({
      name: `state-${screenName}-${stateName}`,
      async prepare(page) {
        await loadSampleBoards(page);
        await causeFault(page);
        await pressControls(page, label);
      },
    })),
);

export const scenes: Scene[] = [
  ...queryScenes,
  {
    name: 'state-home-error',
    async prepare(page) {
      await seedPreview(page, ({ createSampleChild }) => createSampleChild());
      await failQueries(page);
      await pressControls(page, /^Switch child/, 'Sam');
    },
  },
  {
    name: 'state-launch-error',
    async prepare(page) {
      await controlPhone(page, async ({ database }) =>
        (await database.openDriver()).execute('PRAGMA user_version = 99'),
      );
      await reloadPreview(page);
    },
  },
  {
    name: 'state-crash',
    async prepare(page) {
      await loadSampleBoards(page);
      await controlPhone(page, ({ database }) => {
        // React logs the error that this scene causes on purpose.
        console.error = console.info;
        database.query("UPDATE board_items SET imageId = x'00'");
      });
      await pressControls(page, 'Morning routine');
    },
  },
];
