import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startPreviewServer } from './support/previewServer';

/** With `filters`, only the files whose path contains one of them. */
function findTestFiles(filters: string[]): string[] {
  return readdirSync(__dirname)
    .map(fileName => join(__dirname, fileName))
    .filter(path => path.endsWith('.test.ts'))
    .filter(
      path =>
        filters.length === 0 || filters.some(filter => path.includes(filter)),
    );
}

async function runTests(): Promise<void> {
  const filters = process.argv.slice(2);
  const testFiles = findTestFiles(filters);
  if (testFiles.length === 0) {
    throw new Error(`No e2e/*.test.ts file matches "${filters.join(' ')}"`);
  }
  const server = await startPreviewServer();
  const testProcess = spawn(
    process.execPath,
    [
      '--import',
      'tsx',
      '--test',
      '--test-concurrency=2',
      '--test-reporter=spec',
      ...testFiles,
    ],
    { stdio: 'inherit', env: { ...process.env, PREVIEW_URL: server.url } },
  );
  const [exitCode] = await once(testProcess, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 1;
}

runTests();
