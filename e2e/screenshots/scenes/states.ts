import type { Page } from 'playwright-core';
import { pressControls } from '../../support/controls';
import {
  controlPhone,
  loadSampleBoards,
  reloadPreview,
  seedPreview,
} from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

function stallQueries(page: Page): Promise<unknown> {
  return controlPhone(page, ({ database }) => {
    database.stalledSqlPattern = /board_items|feeling_entries|library_items/;
  });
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

/** The launch loads the current child's boards, so Home's states need another child. */
const homeScenes = Object.entries(FAULTS).map(
  ([stateName, causeFault]): Scene => ({
    name: `state-home-${stateName}`,
    async prepare(page) {
      await seedPreview(page, ({ createSampleChild }) => createSampleChild());
      await causeFault(page);
      await pressControls(page, /^Switch child/, 'Sam');
    },
  }),
);

export const scenes: Scene[] = [
  ...queryScenes,
  ...homeScenes,
  {
    name: 'state-launch-loading',
    // A stall does not survive a reload, so it is set before the retry of a failed launch.
    async prepare(page) {
      await controlPhone(page, ({ database }) => {
        database.isUnreadable = true;
      });
      await reloadPreview(page);
      await controlPhone(page, ({ database }) => {
        database.isUnreadable = false;
        database.stalledSqlPattern = /./;
      });
      await pressControls(page, 'Retry');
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
