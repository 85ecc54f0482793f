import { join } from 'node:path';
import type { RunningServer } from '../../dev/server/httpServer';
import { buildPreview, servePreview } from '../../dev/server/productionPreview';
import { PREVIEW_ENTRY_FILE, PROJECT_ROOT } from '../../dev/server/staticFiles';

/** Builds and serves the production preview, unless PREVIEW_URL names a running server. */
export async function startPreviewServer(): Promise<RunningServer> {
  if (process.env.PREVIEW_URL !== undefined) {
    return { url: process.env.PREVIEW_URL, close: async () => undefined };
  }
  const outputDirectory = join(PROJECT_ROOT, 'output/preview');
  console.log('Building the production preview.');
  await buildPreview(PREVIEW_ENTRY_FILE, outputDirectory);
  return servePreview(outputDirectory);
}
