import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, readText, runReactNative } from './project';

export interface NativeLibrary {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

export async function listNativeLibraries(): Promise<NativeLibrary[]> {
  const { dependencies } = JSON.parse(await runReactNative(['config']));
  return Object.values(dependencies);
}

export function checkAutolinking(libraries: NativeLibrary[]): string {
  const { dependencies } = JSON.parse(readText('package.json'));
  for (const { name, platforms } of libraries) {
    assert(name in dependencies, `${name} is linked but is a devDependency`);
    assert(platforms.android, `${name} does not link on Android`);
    assert(platforms.ios, `${name} does not link on iOS`);
  }
  return `${libraries.length} libraries`;
}

export async function checkCodegen(
  libraries: NativeLibrary[],
): Promise<string> {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  await runReactNative(['codegen', '--outputPath', codegenDirectory]);
  const generatedNames = readdirSync(
    path.join(codegenDirectory, 'build/generated/ios/ReactCodegen'),
    { recursive: true, encoding: 'utf8' },
  ).map(file => path.basename(file));

  const specNames: string[] = libraries
    .map(({ root }) => JSON.parse(readText(`${root}/package.json`)))
    .filter(({ codegenConfig }) => codegenConfig)
    .filter(({ codegenConfig }) => !codegenConfig.includesGeneratedCode)
    .map(({ codegenConfig }) => codegenConfig.name);
  for (const name of specNames) {
    assert(generatedNames.includes(name), `Codegen skipped the spec ${name}`);
  }
  assert(
    existsSync(path.join(codegenDirectory, 'android')),
    'Codegen wrote nothing for Android',
  );
  return `${specNames.length} specs`;
}
