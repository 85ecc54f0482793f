import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import { FakePhone } from '../../dev/fakes/fakePhone';
import type { FakeHost } from '../../dev/fakes/host';
import { installFakeTimers } from './time';

/** How long every sound plays. */
export const SOUND_DURATION_MS = 500;

export interface TestPhoneOptions {
  /** Defaults to `getDefaultNow()`. */
  now?: number | Date;
}

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Wednesday 10 March 2027, 09:00 in the current time zone. */
export function getDefaultNow(): Date {
  return new Date(2027, 2, 10, 9);
}

/** The file name behind the value of a `require()` call for a picture or sound. */
export function getAssetName(asset: unknown): string {
  return basename((asset as { testUri: string }).testUri);
}

function createJestHost(sqlJs: SqlJsStatic): FakeHost {
  return {
    sqlJs,
    getAssetName,
    readSample: async name =>
      new Uint8Array(readFileSync(join(__dirname, '../../dev/samples', name))),
    getFileUri: path => `file://${encodeURI(path)}`,
    getPrintableImageUri: async media =>
      media.kind === 'bundled'
        ? `file:///assets/${getAssetName(media.asset)}`
        : `data:image/jpeg;base64,${Buffer.from(media.bytes).toString('base64')}`,
    playSound: () =>
      new Promise(resolve => setTimeout(resolve, SOUND_DURATION_MS)),
    chooseFile: async () => null,
    deliverFile: () => undefined,
  };
}

/** A phone with a fresh install. Also installs Jest's fake timers and sets their time. */
export async function createTestPhone({
  now = getDefaultNow(),
}: TestPhoneOptions = {}): Promise<FakePhone> {
  sqlJsPromise ??= initSqlJs();
  const sqlJs = await sqlJsPromise;
  installFakeTimers(now);
  return new FakePhone(createJestHost(sqlJs));
}
