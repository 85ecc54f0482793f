import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist, type PlistObject } from 'plist';
import {
  APPLICATION_ID,
  findElements,
  FONT_DIRECTORY,
  getAppVersion,
  readText,
  readXml,
  resolvePath,
  SOUND_DIRECTORY,
} from './project';

/** The fields read here, across the object types of project.pbxproj. */
interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, unknown>;
}

const DEPLOYMENT_TARGET = '15.5';
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ACCESSED_API_CATEGORIES = [
  'DiskSpace',
  'FileTimestamp',
  'SystemBootTime',
  'UserDefaults',
];

function readPlist(fileName: string): PlistObject {
  return parsePlist(readText(`ios/Daybird/${fileName}`)) as PlistObject;
}

function readXcodeObjects(): Record<string, XcodeObject> {
  const source = readText('ios/Daybird.xcodeproj/project.pbxproj');
  return parseXcodeProject(source).objects as Record<string, XcodeObject>;
}

function listProjectFiles(directory: string): string[] {
  return readdirSync(resolvePath(directory)).map(name =>
    resolvePath(directory, name),
  );
}

export function checkIosPrivacy(): void {
  const info = readPlist('Info.plist');
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(usageKeys.sort(), USAGE_KEYS);
  for (const key of usageKeys) {
    assert(info[key], `${key} is empty`);
  }
  assert(!info.UIFileSharingEnabled, 'UIFileSharingEnabled is on');

  const manifest = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  const categories = (manifest.NSPrivacyAccessedAPITypes as PlistObject[]).map(
    api => api.NSPrivacyAccessedAPIType,
  );
  assert.deepEqual(
    categories.sort(),
    ACCESSED_API_CATEGORIES.map(name => `NSPrivacyAccessedAPICategory${name}`),
  );
}

export function checkIosBuildSettings(): void {
  const objects = Object.values(readXcodeObjects());
  const expectedSettings = {
    CODE_SIGN_ENTITLEMENTS: 'Daybird/Daybird.entitlements',
    IPHONEOS_DEPLOYMENT_TARGET: DEPLOYMENT_TARGET,
    MARKETING_VERSION: getAppVersion(),
    PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
    TARGETED_DEVICE_FAMILY: '1,2',
  };
  for (const [name, expectedValue] of Object.entries(expectedSettings)) {
    const values = objects.flatMap(
      object => object.buildSettings?.[name] ?? [],
    );
    assert.deepEqual([...new Set(values.map(String))], [expectedValue]);
  }

  assert(
    readText('ios/Podfile').includes(`platform :ios, '${DEPLOYMENT_TARGET}'`),
    `The Podfile's platform is not ${DEPLOYMENT_TARGET}`,
  );
  assert.deepEqual(readPlist('Daybird.entitlements'), {
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  const info = readPlist('Info.plist');
  assert(
    info.UIApplicationSceneManifest,
    'Info.plist has no UIApplicationSceneManifest, which the iOS 27 SDK requires',
  );
  const orientations = info.UISupportedInterfaceOrientations;
  assert(
    Array.isArray(orientations) && orientations.length === 4,
    'Info.plist does not allow all four orientations',
  );
}

/** The app bundle gets each font and sound, and nothing that is missing. */
export function checkIosResources(): void {
  const objects = readXcodeObjects();
  const copiedPaths = Object.values(objects)
    .filter(object => object.isa === 'PBXResourcesBuildPhase')
    .flatMap(phase => phase.files ?? [])
    .map(buildFileId => {
      const file = objects[objects[buildFileId]?.fileRef ?? ''];
      assert(file?.path, `The build file ${buildFileId} refers to no file`);
      return resolvePath('ios', file.path);
    });
  const fontPaths = listProjectFiles(FONT_DIRECTORY);
  const expectedPaths = [
    ...fontPaths,
    ...listProjectFiles(SOUND_DIRECTORY),
    ...[
      'Images.xcassets',
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
    ].map(name => resolvePath('ios/Daybird', name)),
  ];
  assert.deepEqual(copiedPaths.sort(), expectedPaths.sort());
  assert.deepEqual(
    new Set(readPlist('Info.plist').UIAppFonts as string[]),
    new Set(fontPaths.map(fontPath => path.basename(fontPath))),
  );

  const storyboard = readXml('ios/Daybird/LaunchScreen.storyboard');
  const assetSets = [
    'AppIcon.appiconset',
    ...findElements(storyboard, 'document/resources/image').map(
      ({ name }) => `${name}.imageset`,
    ),
    ...findElements(storyboard, 'document/resources/namedColor').map(
      ({ name }) => `${name}.colorset`,
    ),
  ];
  for (const assetSet of assetSets) {
    assert(
      existsSync(resolvePath('ios/Daybird/Images.xcassets', assetSet)),
      `Images.xcassets lacks ${assetSet}`,
    );
  }
}
