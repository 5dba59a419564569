import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import compression from 'compression';
import sirv from 'sirv';

// A stand-in for publish/nginx.conf. One contract test holds both to the same paths and headers.

const BACKEND_FILE = /^\/(catalog|sounds)\//;
const HIDDEN_FILE = /\/(\.|%2e)/i;
const CONTENT_TYPES: Record<string, string> = { '.json': 'application/json', '.mid': 'audio/midi' };
const INSTALL_ID = /^[\w-]{1,64}$/;
const EVENTS = ['play_started', 'import_done', 'output_connected'];

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

export interface AnalyticsEvent {
  readonly install: string;
  readonly event: string;
}

export interface BackendOptions {
  /** Folders that hold `catalog/` or `sounds/`, now or later. The first with a file serves it. */
  readonly dirs: readonly string[];
  onAnalytics?(event: AnalyticsEvent): void;
}

export interface Backend {
  /** The backend's address, without a trailing slash. */
  readonly url: string;
  close(): Promise<void>;
}

function setFileHeaders(response: ServerResponse, pathname: string): void {
  const extension = path.extname(pathname);
  const lasting = extension === '.pack';
  response.setHeader('Content-Type', CONTENT_TYPES[extension] ?? 'application/octet-stream');
  response.setHeader('Accept-Ranges', 'bytes');
  response.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** `otherwise` gets the requests that are not the backend's, which by default are answered 404. */
export function backendHandler({ dirs, onAnalytics }: BackendOptions) {
  const folders = dirs.map((dir) => sirv(dir, { dev: true, etag: true, extensions: [] }));
  const compress = compression({
    filter: (request, response) =>
      !request.headers.range &&
      Object.values(CONTENT_TYPES).includes(String(response.getHeader('Content-Type'))),
  }) as Middleware;

  return (request: IncomingMessage, response: ServerResponse, otherwise?: () => void): void => {
    const [pathname = '', query] = (request.url ?? '').split('?');
    const answer = (status: number): void => {
      response.removeHeader('Content-Type');
      response.removeHeader('Cache-Control');
      response.writeHead(status).end();
    };
    if (pathname !== '/analytics' && !BACKEND_FILE.test(pathname)) {
      return otherwise ? otherwise() : answer(404);
    }
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'If-None-Match, Range');
    response.setHeader('Access-Control-Expose-Headers', 'ETag, Content-Range');
    response.setHeader('Access-Control-Max-Age', '86400');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    if (request.method === 'OPTIONS') return answer(204);

    if (pathname === '/analytics') {
      const { install = '', event = '' } = Object.fromEntries(new URLSearchParams(query));
      if (request.method !== 'POST') return answer(405);
      if (!INSTALL_ID.test(install) || !EVENTS.includes(event)) return answer(400);
      onAnalytics?.({ install, event });
      return answer(204);
    }

    if (request.method !== 'GET' && request.method !== 'HEAD') return answer(405);
    if (HIDDEN_FILE.test(pathname)) return answer(404);
    setFileHeaders(response, pathname);
    const serveFrom = (index: number): void => {
      const folder = folders[index];
      if (folder) folder(request, response, () => serveFrom(index + 1));
      else answer(404);
    };
    compress(request, response, () => serveFrom(0));
  };
}

/** Listens on loopback only. With no `port` it takes a free one. */
export async function startBackend(
  options: BackendOptions & { readonly port?: number },
): Promise<Backend> {
  const server = createServer(backendHandler(options)).listen(options.port ?? 0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
