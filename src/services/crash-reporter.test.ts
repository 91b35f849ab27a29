import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions(dsn: string | undefined) {
  createSentryCrashReporter(dsn);
  return jest.mocked(Sentry.init).mock.calls[0]?.[0];
}

it('disables Sentry without a DSN', () => {
  expect(getSentryOptions(undefined)?.enabled).toBe(false);
});

it('removes the user and the request from an event', () => {
  const event = {
    type: undefined,
    message: 'crash',
    user: { email: 'rider@pepin.test' },
    request: { url: 'https://api.pepin.test/stops?lat=45.75' },
  };

  const sentEvent = getSentryOptions('https://key@sentry.test/1')?.beforeSend?.(event, {});

  expect(sentEvent).toEqual({ message: 'crash' });
});
