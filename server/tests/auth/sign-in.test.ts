import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { ApiClient, countStatuses, runConcurrently } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let email;

beforeEach(() => {
  email = `${randomUUID()}@pepin.test`;
});

const requestCode = (body = {}) => server.api.post('/auth/code', { email, ...body });
const verifyCode = (code) => server.api.post('/auth/verify', { email, code });
const getLastMail = () => server.standIns.mailCatcher.mails.at(-1);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode(body = {}) {
  await requestCode(body);
  return getLastMail().text.match(/\d{6}/)[0];
}

async function requestCodeEachMinute(requestCount) {
  for (let index = 0; index < requestCount; index += 1) {
    await requestCode();
    server.clock.advance({ minutes: 1 });
  }
}

describe('POST /auth/code', () => {
  it('counts an unsent code towards the limits once it has been tried', async () => {
    vi.spyOn(server.context.mailer, 'send').mockImplementationOnce(async ({ text }) => {
      await verifyCode(getWrongCode(text.match(/\d{6}/)[0]));
      throw new Error('The mailbox is full');
    });
    await requestCode();

    expect((await requestCode()).errorCode).toBe('RATE_LIMITED');
  });

  it.each([
    [undefined, /^\d{6} est votre code Pépin$/],
    ['en', /^\d{6} is your Pépin code$/],
  ])('mails six digits when language is %s', async (language, expectedSubject) => {
    await requestCode({ language });

    expect(getLastMail()).toMatchObject({
      to: email,
      subject: expect.stringMatching(expectedSubject),
    });
  });

  it('answers a known address as it answers an unknown one', async () => {
    const user = await server.createUser();

    const known = await requestCode({ email: user.email });
    const unknown = await requestCode();

    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('refuses a second code within 60 seconds and gives the wait', async () => {
    await requestCode();
    server.clock.advance({ seconds: 45 });

    const response = await requestCode();

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '15']);
  });

  it('refuses a sixth code within an hour', async () => {
    await requestCodeEachMinute(5);

    const response = await requestCode();

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '3300']);
  });

  it('sends one code for ten simultaneous requests', async () => {
    const responses = await runConcurrently(10, () => requestCode());

    expect(countStatuses(responses)).toEqual({ 200: 1, 429: 9 });
  });

  it.each(['', 'rider', 'a@pepin.test\r\nBcc: b@pepin.test', 'a@pepin.test, b@pepin.test'])(
    'refuses the address %j',
    async (invalidEmail) => {
      expect((await requestCode({ email: invalidEmail })).errorCode).toBe('INVALID_REQUEST');
    },
  );
});

describe('POST /auth/verify', () => {
  it('returns a token that signs the user in', async () => {
    const { body } = await verifyCode(await receiveCode());

    const response = await new ApiClient(server.url, body.token).get('/me');

    expect(response.body).toMatchObject({ email, fleezBalance: 1000, hasAcceptedTerms: false });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const code = await receiveCode({ email: ` ${email.toUpperCase()} ` });

    expect((await verifyCode(code)).body.user.email).toBe(email);
  });

  it('refuses a wrong code with a 400', async () => {
    const response = await verifyCode(getWrongCode(await receiveCode()));

    expect([response.status, response.errorCode]).toEqual([400, 'CODE_INVALID']);
  });

  it('accepts a code once', async () => {
    const code = await receiveCode();

    const responses = await runConcurrently(3, () => verifyCode(code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 2 });
  });

  it.each([
    [599, undefined],
    [600, 'CODE_EXPIRED'],
  ])('after %i seconds answers with the error %s', async (seconds, expectedErrorCode) => {
    const code = await receiveCode();
    server.clock.advance({ seconds });

    expect((await verifyCode(code)).errorCode).toBe(expectedErrorCode);
  });

  it.each([
    [4, undefined],
    [5, 'CODE_LOCKED'],
  ])(
    'after %i wrong attempts answers with the error %s',
    async (attemptCount, expectedErrorCode) => {
      const code = await receiveCode();
      await runConcurrently(attemptCount, () => verifyCode(getWrongCode(code)));

      expect((await verifyCode(code)).errorCode).toBe(expectedErrorCode);
    },
  );
});
