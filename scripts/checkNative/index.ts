/** Checks all of the phone builds that needs neither Android's SDK nor Xcode. */
import { rmSync } from 'node:fs';
import { checkAndroidPermissions } from './androidPermissions';
import {
  checkAndroidBackup,
  checkAndroidBuildSettings,
  checkAndroidResources,
  checkChromebookSupport,
} from './androidProject';
import { checkBundle, checkBundledAssets } from './bundles';
import {
  checkIosBuildSettings,
  checkIosPrivacy,
  checkIosResources,
} from './iosProject';
import {
  checkAutolinking,
  checkCodegen,
  listNativeLibraries,
} from './nativeLibraries';
import { OUTPUT_DIRECTORY } from './project';

/** Throws on failure, and may return a summary to print. */
type Check = () => void | string | Promise<string>;

async function runChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const libraries = await listNativeLibraries();
  const checks: Record<string, Check> = {
    Autolinking: () => checkAutolinking(libraries),
    'Android permissions': () => checkAndroidPermissions(libraries),
    'Android backup and transfer': checkAndroidBackup,
    'Android build settings': checkAndroidBuildSettings,
    'Android resources': checkAndroidResources,
    'Chromebook support': checkChromebookSupport,
    'iOS privacy': checkIosPrivacy,
    'iOS build settings': checkIosBuildSettings,
    'iOS resources': checkIosResources,
    Codegen: () => checkCodegen(libraries),
    'Android bundle': () => checkBundle('android'),
    'iOS bundle': () => checkBundle('ios'),
    'Bundled assets': checkBundledAssets,
  };

  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      const summary = await runCheck();
      console.log(`PASS ${name}${summary ? `: ${summary}` : ''}`);
    } catch (error) {
      console.error(`FAIL ${name}: ${error}`);
      process.exitCode = 1;
    }
  }
}

runChecks().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
