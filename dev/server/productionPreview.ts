import { runBuild } from 'metro';
import { cp, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import {
  getUrlPath,
  type RunningServer,
  sendFile,
  startServer,
} from './httpServer';
import { createMetroConfig } from './metroConfig';
import { BUNDLE_URL_PATH, STATIC_FILE_PATHS } from './staticFiles';

/** Writes a minified static site. `entryFile` is relative to the project root. */
export async function buildPreview(
  entryFile: string,
  outputDirectory: string,
): Promise<void> {
  const { code, assets = [] } = await runBuild(createMetroConfig(), {
    entry: entryFile,
    platform: 'web',
    assets: true,
  });
  const assetFiles = assets.flatMap(asset =>
    asset.files.map((file): [string, string] => [
      `${asset.httpServerLocation}/${basename(file)}`,
      file,
    ]),
  );
  await rm(outputDirectory, { recursive: true, force: true });
  for (const [urlPath, filePath] of [...STATIC_FILE_PATHS, ...assetFiles]) {
    await cp(filePath, join(outputDirectory, urlPath));
  }
  await writeFile(join(outputDirectory, BUNDLE_URL_PATH), code);
}

/** Serves the output of `buildPreview` on a free loopback port. */
export function servePreview(outputDirectory: string): Promise<RunningServer> {
  return startServer(
    (request, response) =>
      sendFile(response, join(outputDirectory, getUrlPath(request))),
    0,
  );
}
