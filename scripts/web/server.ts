import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { CONTENT_SECURITY_POLICY } from './contentSecurityPolicy';

export const LOOPBACK = '127.0.0.1';

/** Files whose names hold a hash of their contents. */
const IMMUTABLE = /^\/(_expo|assets)\//;

/** Serves a web build on loopback. Every route gets the same page. */
export async function serve(folder: string, port: number): Promise<Server> {
  const files = sirv(folder, {
    // Looks files up at each request, so that a rebuild needs no restart.
    dev: true,
    etag: true,
    single: true,
    setHeaders(response, path) {
      const caching = IMMUTABLE.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
      response.setHeader('Cache-Control', caching);
      // A worker takes its policy from this header, not from the page's.
      response.setHeader(
        'Content-Security-Policy',
        `${CONTENT_SECURITY_POLICY}; frame-ancestors 'none'`,
      );
      response.setHeader('X-Content-Type-Options', 'nosniff');
    },
  });
  const server = createServer(files).listen(port, LOOPBACK);
  await once(server, 'listening');
  return server;
}
