import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname } from 'node:path';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript; charset=utf-8',
  '.m4a': 'audio/mp4',
  '.otf': 'font/otf',
  '.png': 'image/png',
  '.wasm': 'application/wasm',
  '.wav': 'audio/wav',
  '.webp': 'image/webp',
};

/** The normalized path of the request's URL; `/` becomes `/index.html`. */
export function getUrlPath(request: IncomingMessage): string {
  const { pathname } = new URL(`http://localhost${request.url}`);
  return pathname === '/' ? '/index.html' : pathname;
}

export async function sendFile(
  response: ServerResponse,
  filePath: string,
): Promise<void> {
  try {
    const content = await readFile(filePath);
    const contentType =
      CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(content);
  } catch {
    response.writeHead(404).end();
  }
}

/** Listens on the loopback interface only. `port` 0 picks a free port. */
export async function startServer(
  listener: RequestListener,
  port: number,
): Promise<RunningServer> {
  const server = createServer(listener).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}/`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
