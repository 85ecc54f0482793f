import type { FeelingEntry } from '../../src/domain/types';
import { TAP_GUARD_MS } from './boards';
import { renderApp, type RenderAppOptions, type TestApp } from './renderApp';
import { seedHistory } from './historyData';
import { pressButton } from './userActions';

/** Presses each control, with enough time between them to pass the tap guard. */
export async function pressSlowly(
  app: TestApp,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await pressButton(name);
    await app.advanceTime(TAP_GUARD_MS);
  }
}

export function listSavedEntries({ phone }: Pick<TestApp, 'phone'>): unknown[] {
  return phone.database.query('SELECT * FROM feeling_entries ORDER BY rowid');
}

/** Opens History with `entries` on the board "My feelings" and `scaleEntries` on "Check in". */
export async function renderHistory(
  entries: Partial<FeelingEntry>[],
  {
    scaleEntries = [],
    seed,
    ...options
  }: RenderAppOptions & { scaleEntries?: Partial<FeelingEntry>[] } = {},
): Promise<TestApp> {
  const app = await renderApp({
    ...options,
    async seed(services, context) {
      await seedHistory(services, context.profileId, entries);
      await seedHistory(services, context.profileId, scaleEntries, 'scale');
      await seed?.(services, context);
    },
  });
  await pressButton('History');
  return app;
}
