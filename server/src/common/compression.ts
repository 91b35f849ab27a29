import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { createMiddleware } from 'hono/factory';

/** A smaller body fits in one packet with its headers. */
const MIN_COMPRESSED_BYTES = 1024;

export const compressWithGzip = promisify(gzip);

export function isGzipAccepted(c: Context): boolean {
  return accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: '' }) === 'gzip';
}

/**
 * Hono's `compress` reads the size from Content-Length, which `c.json` does not set. It would pipe
 * even the smallest body through a web stream, which costs more than most handlers.
 */
export const compressJson = createMiddleware(async (c, next) => {
  await next();
  const { status, headers } = c.res;
  const isJson = headers.get('Content-Type')?.startsWith('application/json');
  if (!isJson || headers.has('Content-Encoding') || !isGzipAccepted(c)) {
    return;
  }
  let body = Buffer.from(await c.res.arrayBuffer());
  if (body.length >= MIN_COMPRESSED_BYTES) {
    body = await compressWithGzip(body);
    headers.set('Content-Encoding', 'gzip');
    headers.append('Vary', 'Accept-Encoding');
  }
  // Hono merges a new response into the previous one, through a stream, unless that one is unset.
  c.res = undefined;
  c.res = new Response(body, { status, headers });
});
