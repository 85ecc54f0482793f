import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import type { NativeLibrary } from './nativeLibraries';
import { findElements, parseXml, readXml, type XmlElement } from './project';

/** All that a release build may request, without `android.permission.`. */
const USED_PERMISSIONS = [
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];
const MANIFEST_NAME = 'AndroidManifest.xml';

function findPermissions(manifest: XmlElement): XmlElement[] {
  return [
    ...findElements(manifest, 'manifest/uses-permission'),
    ...findElements(manifest, 'manifest/uses-permission-sdk-23'),
  ];
}

function getPermissionName(permission: XmlElement): string {
  return String(permission['android:name']).replace('android.permission.', '');
}

function readArchivedManifest(aarPath: string): XmlElement {
  const files = unzipSync(readFileSync(aarPath), {
    filter: ({ name }) => name === MANIFEST_NAME,
  });
  const manifest = files[MANIFEST_NAME];
  assert(manifest, `${aarPath} has no ${MANIFEST_NAME}`);
  return parseXml(strFromU8(manifest), aarPath);
}

/** Covers the library's own manifest and those of the AARs that it ships. */
function readLibraryManifests({ platforms }: NativeLibrary): XmlElement[] {
  const directory = platforms.android?.sourceDir;
  if (!directory) {
    return [];
  }
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return [
    ...files
      .filter(file => /^src\/main\/AndroidManifest\w*\.xml$/.test(file))
      .map(file => readXml(path.join(directory, file))),
    ...files
      .filter(file => /^libs\/.*\.aar$/.test(file))
      .map(file => readArchivedManifest(path.join(directory, file))),
  ];
}

/** Applies the manifest merger's rule: the union, less `tools:node="remove"`. */
export function checkAndroidPermissions(libraries: NativeLibrary[]): string {
  const appPermissions = ['main', 'release'].flatMap(sourceSet =>
    findPermissions(readXml(`android/app/src/${sourceSet}/${MANIFEST_NAME}`)),
  );
  const libraryPermissions = libraries
    .flatMap(readLibraryManifests)
    .flatMap(findPermissions);
  const removedNames = appPermissions
    .filter(permission => permission['tools:node'] === 'remove')
    .map(getPermissionName);
  const mergedNames = [...appPermissions, ...libraryPermissions]
    .map(getPermissionName)
    .filter(name => !removedNames.includes(name));
  assert.deepEqual([...new Set(mergedNames)].sort(), USED_PERMISSIONS);

  const scheduleExactAlarm = appPermissions.find(
    permission => getPermissionName(permission) === 'SCHEDULE_EXACT_ALARM',
  );
  assert.equal(scheduleExactAlarm?.['android:maxSdkVersion'], '32');
  return `${USED_PERMISSIONS.length} used, ${removedNames.length} removed`;
}
