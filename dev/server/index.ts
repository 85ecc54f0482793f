import { createConnectMiddleware } from 'metro';
import { getUrlPath, sendFile, startServer } from './httpServer';
import { createMetroConfig } from './metroConfig';
import { BUNDLE_URL_PATH, STATIC_FILE_PATHS } from './staticFiles';

const DEFAULT_PORT = 8082;
const METRO_BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true&lazy=false';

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
  console.log('Building the app. The first build can take a minute.');
  const response = await fetch(new URL(BUNDLE_URL_PATH, server.url));
  const body = await response.text();
  console.log(
    response.ok
      ? 'Ready. Reload the page after a change.'
      : JSON.parse(body).message,
  );
}

startDevelopmentServer().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
