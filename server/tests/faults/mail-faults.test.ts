import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { startTcpProxy } from '../support/tcp-proxy.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let proxy;
let instance;
let email;

beforeEach(async () => {
  proxy = await startTcpProxy(server.standIns.mailCatcher.url);
  instance = await server.startSibling({ SMTP_URL: proxy.url });
  email = `${randomUUID()}@pepin.test`;
});

afterEach(async () => {
  await proxy.close();
  await instance.stop();
});

describe.each(['drop', 'stall'])('when the connections to the SMTP server %s', (mode) => {
  it('answers 503 with the code of a mail failure', async () => {
    proxy.setMode(mode);

    const response = await instance.api.post('/auth/code', { email });

    expect([response.status, response.errorCode]).toEqual([503, 'MAIL_UNAVAILABLE']);
  });

  it('sends a code as soon as the server is back, with no wait', async () => {
    proxy.setMode(mode);
    await instance.api.post('/auth/code', { email });

    proxy.setMode('forward');
    await instance.api.post('/auth/code', { email });

    expect(server.standIns.mailCatcher.mails.at(-1).to).toBe(email);
  });
});
