import { createConnectMiddleware } from 'metro';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { getUrlPath, sendFile, startServer } from './httpServer';
import { createMetroConfig } from './metroConfig';
import { BUNDLE_URL_PATH, STATIC_FILE_PATHS } from './staticFiles';

const DEFAULT_PORT = 8082;
const METRO_BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true&lazy=false';

/** Returns the message for the terminal. `fetch` would time out on a slow machine. */
async function buildBundle(serverUrl: string): Promise<string> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    get(new URL(BUNDLE_URL_PATH, serverUrl), resolve).on('error', reject);
  });
  const body = await text(response);
  return response.statusCode === 200
    ? 'Ready. Reload the page after a change.'
    : JSON.parse(body).message;
}

async function startDevelopmentServer(): Promise<void> {
  const { metroServer } = await createConnectMiddleware(createMetroConfig());
  const server = await startServer(
    (request, response) => {
      const urlPath = getUrlPath(request);
      const staticFilePath = STATIC_FILE_PATHS.get(urlPath);
      if (staticFilePath !== undefined) {
        sendFile(response, staticFilePath);
        return;
      }
      if (urlPath === BUNDLE_URL_PATH) {
        request.url = METRO_BUNDLE_URL;
      }
      metroServer.processRequest(request, response, () =>
        response.writeHead(404).end(),
      );
    },
    Number(process.env.PORT ?? DEFAULT_PORT),
  );
  console.log(`Daybird preview: ${server.url}`);
  console.log('Building the app. The first build can take a few minutes.');
  console.log(await buildBundle(server.url));
}

startDevelopmentServer().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
