import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { decompress } from 'wawoff2';
import { FONTS_DIRECTORY } from './paths';
import { writeFileIfChanged } from './writeFileIfChanged';

/**
 * Android resolves `fontFamily` by file name and iOS by PostScript name, so
 * each file is named after its PostScript name.
 */
const FONT_WEIGHTS = {
  'Metropolis-Medium': 500,
  'Metropolis-SemiBold': 600,
  'Metropolis-Bold': 700,
};

export async function generateFonts(): Promise<void> {
  await mkdir(FONTS_DIRECTORY, { recursive: true });
  // Sequential: decompress returns a view of memory that its next call reuses.
  for (const [postScriptName, weight] of Object.entries(FONT_WEIGHTS)) {
    const sourcePath = require.resolve(
      `@fontsource/metropolis/files/metropolis-latin-${weight}-normal.woff2`,
    );
    const font = await decompress(await readFile(sourcePath));
    await writeFileIfChanged(
      path.join(FONTS_DIRECTORY, `${postScriptName}.otf`),
      Buffer.from(font),
    );
  }
}
