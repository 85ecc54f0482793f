import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findStaleFlexBases } from './support/findStaleFlexBases';
import { findViolations, installAxe } from './support/findViolations';
import { openPreview } from './support/openPreview';
import { loadScenes } from './support/scenes';

/** From the upright phone, each pair of neighbours is a rotation or a resize. */
const VIEWPORTS = [
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 360, height: 740 },
];

describe('every scene', { concurrency: 2 }, () => {
  for (const scene of loadScenes()) {
    test(scene.name, { concurrency: 1 }, async context => {
      const page = await openPreview(context);
      await scene.prepare(page);
      await installAxe(page);

      await context.test(
        'has no serious or critical axe-core violation in either theme',
        async () => {
          assert.deepEqual(await findViolations(page, 'light'), []);
          assert.deepEqual(await findViolations(page, 'dark'), []);
        },
      );

      await context.test('changes no flex basis on rotation', async () => {
        assert.deepEqual(await findStaleFlexBases(page, VIEWPORTS), []);
      });
    });
  }
});
