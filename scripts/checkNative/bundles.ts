import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  readText,
  resolvePath,
  runCommand,
  runReactNative,
} from './project';

type PhonePlatform = 'android' | 'ios';

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|e2e|scripts|test)\/|node_modules\/(sql\.js|react-native-web)\//;

/** The same binary that the Gradle and Xcode builds run. */
function getHermesCompilerPath(): string {
  const directory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return resolvePath(
    'node_modules/hermes-compiler/hermesc',
    directory,
    'hermesc',
  );
}

function listBundledModules(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readText(sourceMapPath),
  );
  return sources.map(source =>
    path.relative(PROJECT_DIRECTORY, resolvePath(source)),
  );
}

interface Bytecode {
  /** Relative to the project. */
  modules: string[];
  megabytes: number;
}

/** Bundles `entryFile` and compiles it into `directory`, as a release build does. */
export async function buildBytecode(
  platform: PhonePlatform,
  entryFile: string,
  directory: string,
): Promise<Bytecode> {
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(directory, { recursive: true });

  // A release build leaves minification to Hermes.
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);
  await runCommand(getHermesCompilerPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {
    modules: listBundledModules(sourceMapPath),
    megabytes: statSync(bytecodePath).size / 1e6,
  };
}

export async function checkBundle(platform: PhonePlatform): Promise<string> {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const { modules, megabytes } = await buildBytecode(
    platform,
    'index.js',
    directory,
  );
  assert(modules.includes('App.tsx'), 'The source map does not list App.tsx');
  assert.deepEqual(
    modules.filter(module => FORBIDDEN_MODULE_PATTERN.test(module)),
    [],
  );
  return `${modules.length} modules, ${megabytes.toFixed(2)} MB of Hermes bytecode`;
}

function listFileNames(directory: string): string[] {
  return readdirSync(path.join(OUTPUT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

/**
 * Android names a resource by its path in lower case without punctuation, so
 * one asset can silently overwrite another. iOS keeps the paths.
 */
export function checkBundledAssets(): string {
  const assetCount = listFileNames('ios/assets/src').length;
  const resourceCount = listFileNames('android').filter(name =>
    name.startsWith('src_'),
  ).length;
  assert.equal(
    resourceCount,
    assetCount,
    `${assetCount} assets became ${resourceCount} Android resources`,
  );
  return `${assetCount} files`;
}
