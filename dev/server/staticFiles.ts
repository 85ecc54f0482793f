import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');
export const PREVIEW_ENTRY_FILE = 'dev/index.tsx';
export const BUNDLE_URL_PATH = '/preview.js';

const FONT_NAMES = [
  'Metropolis-Medium',
  'Metropolis-SemiBold',
  'Metropolis-Bold',
];

const PROJECT_PATHS: [urlPath: string, projectPath: string][] = [
  ['/index.html', 'dev/public/index.html'],
  ['/preview.css', 'dev/public/preview.css'],
  ['/wasm/sql.wasm', 'node_modules/sql.js/dist/sql-wasm-browser.wasm'],
  [
    '/wasm/lottie.wasm',
    'node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm',
  ],
  ...FONT_NAMES.map((name): [string, string] => [
    `/fonts/${name}.otf`,
    `src/assets/generated/fonts/${name}.otf`,
  ]),
];

/** The files that the page needs besides the bundle and its assets, by URL path. */
export const STATIC_FILE_PATHS = new Map(
  PROJECT_PATHS.map(([urlPath, projectPath]) => [
    urlPath,
    join(PROJECT_ROOT, projectPath),
  ]),
);
