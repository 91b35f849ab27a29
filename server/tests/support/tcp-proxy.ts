import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { getListeningPort } from '../../src/http-server.js';

/** `drop` closes every connection; `stall` keeps them open and forwards nothing, for good. */
type ProxyMode = 'forward' | 'drop' | 'stall' | 'drop-response';

/** Starts a loopback proxy to `targetUrl`. Its `url` is the same address through the proxy. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(client: Socket) {
    const upstream = trackSocket(connect(Number(target.port || 3306), target.hostname));
    client.pipe(upstream);
    if (mode === 'drop-response') {
      upstream.once('data', () => client.destroy());
    } else {
      upstream.pipe(client);
    }
    client.on('close', () => upstream.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === 'drop') {
      client.destroy();
    } else if (mode !== 'stall') {
      forwardConnection(client);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${getListeningPort(server)}`;

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'drop') {
      sockets.forEach((socket) => socket.destroy());
    } else if (mode === 'stall') {
      sockets.forEach((socket) => socket.unpipe());
    }
  }

  return {
    url: url.href.replace(/\/$/, ''),
    setMode,
    async close() {
      setMode('drop');
      await once(server.close(), 'close');
    },
  };
}
