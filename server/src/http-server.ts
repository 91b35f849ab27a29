import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Hono } from 'hono';

import { OperatorError } from './common/operator-error.js';
import type { AppEnv } from './common/router.js';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** Above the 60 s idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const CONNECTION_BACKLOG = 4096;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and lets the requests in progress finish. */
  close(): Promise<void>;
}

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server.address() is ${address}; expected a TCP address`);
  }
  return address.port;
}

export async function startHttpServer(app: Hono<AppEnv>, port: number): Promise<HttpServer> {
  const handleRequest = getRequestListener(async (request, bindings) => {
    const response = await app.fetch(request, bindings);
    // A route that writes to the Node response returns this marker, but middleware replaces it
    // with a copy that the adapter does not recognise.
    return bindings.outgoing.headersSent ? RESPONSE_ALREADY_SENT : response;
  });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    response.once('close', () => server.listening || server.closeIdleConnections());
    void handleRequest(request, response);
  });
  server.listen({ port, backlog: CONNECTION_BACKLOG });
  await once(server, 'listening').catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on port ${port} (${error.message}). Stop the process that uses it, or set PORT.`,
    );
  });
  return {
    port: getListeningPort(server),
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
