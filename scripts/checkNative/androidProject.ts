import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { TIMER_SOUNDS } from '../../src/domain/types';
import {
  APPLICATION_ID,
  findElements,
  getAppVersion,
  readText,
  readXml,
  resolvePath,
  SOUND_DIRECTORY,
} from './project';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const PRIVATE_BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const OPTIONAL_FEATURES = ['touchscreen', 'microphone', 'camera'];

export function checkAndroidBackup(): void {
  const [application] = findElements(
    readXml(MANIFEST_PATH),
    'manifest/application',
  );
  assert.equal(application?.['android:allowBackup'], 'false');
  assert.equal(
    application?.['android:dataExtractionRules'],
    '@xml/data_extraction_rules',
  );

  const rules = readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
  for (const mode of ['cloud-backup', 'device-transfer']) {
    const domains = findElements(rules, `data-extraction-rules/${mode}/exclude`)
      .filter(rule => rule.path === '.')
      .map(rule => rule.domain);
    for (const domain of PRIVATE_BACKUP_DOMAINS) {
      assert(domains.includes(domain), `${mode} does not exclude ${domain}`);
    }
  }
}

export function checkChromebookSupport(): void {
  const manifest = readXml(MANIFEST_PATH);
  const features = findElements(manifest, 'manifest/uses-feature');
  for (const name of OPTIONAL_FEATURES) {
    const feature = features.find(
      element => element['android:name'] === `android.hardware.${name}`,
    );
    assert(feature?.['android:required'] === 'false', `${name} is required`);
  }

  const [activity] = findElements(manifest, 'manifest/application/activity');
  assert(
    activity && !activity['android:screenOrientation'],
    'MainActivity locks its orientation',
  );
  assert.match(
    readText('android/gradle.properties'),
    /^reactNativeArchitectures=.*x86_64/m,
  );
}

export function checkAndroidBuildSettings(): void {
  const buildScript = readText('android/app/build.gradle');
  const expectedSettings = [
    `namespace = "${APPLICATION_ID}"`,
    `applicationId = "${APPLICATION_ID}"`,
    `versionName = "${getAppVersion()}"`,
    'signingConfig = signingConfigs.release',
  ];
  for (const setting of expectedSettings) {
    assert(buildScript.includes(setting), `build.gradle lacks ${setting}`);
  }

  const properties = readText('android/gradle.properties');
  assert.match(properties, /^edgeToEdgeEnabled=true$/m);
  assert(
    !properties.includes('DAYBIRD_UPLOAD_'),
    'android/gradle.properties holds signing secrets',
  );
}

/** Every XML file parses, and each file resource that one names exists. */
export function checkAndroidResources(): void {
  const files = readdirSync(resolvePath(RESOURCE_DIRECTORY), {
    recursive: true,
    encoding: 'utf8',
  });
  // drawable-hdpi/launch_bird.png defines @drawable/launch_bird.
  const definedNames = files.map(file =>
    file.replace(/^([a-z]+)[^/]*\/(\w+)\..*$/, '@$1/$2'),
  );
  const xmlPaths = files
    .filter(file => file.endsWith('.xml'))
    .map(file => path.join(RESOURCE_DIRECTORY, file));

  for (const xmlPath of [MANIFEST_PATH, ...xmlPaths]) {
    const references = JSON.stringify(readXml(xmlPath)).match(
      // Names that start with abc_ are AppCompat's.
      /@(drawable|mipmap|xml)\/(?!abc_)\w+/g,
    );
    for (const name of references ?? []) {
      assert(definedNames.includes(name), `${xmlPath}: ${name} is missing`);
    }
  }

  const expectedSounds = TIMER_SOUNDS.map(
    sound => `timer_${sound === 'vibrate' ? 'silence' : sound}.wav`,
  );
  assert.deepEqual(
    readdirSync(resolvePath(SOUND_DIRECTORY)).sort(),
    expectedSounds.sort(),
  );
}
