import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';

/** Leaves an identical file untouched, so that Metro's cache stays valid. */
export async function writeFileIfChanged(
  filePath: string,
  content: Buffer,
): Promise<void> {
  if (existsSync(filePath) && content.equals(await readFile(filePath))) {
    return;
  }
  await writeFile(filePath, content);
}
