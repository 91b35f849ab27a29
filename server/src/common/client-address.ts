import type { Context } from 'hono';

import type { AppEnv } from './router.js';

/** Each trusted proxy appends one address to X-Forwarded-For; the client wrote any before them. */
export function getClientAddress(c: Context<AppEnv>): string {
  const socketAddress = c.env.incoming.socket.remoteAddress ?? 'unknown';
  const proxyCount = c.var.context.config.TRUSTED_PROXY_COUNT;
  if (proxyCount === 0) {
    return socketAddress;
  }
  return c.req.header('X-Forwarded-For')?.split(',').at(-proxyCount)?.trim() ?? socketAddress;
}
