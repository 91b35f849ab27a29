import { buildAlert, replyWithAlerts } from '@jest-support/alert-builders';
import { buildUser } from '@jest-support/builders';
import { installFakeApi } from '@jest-support/fake-api';
import { createFakeServices } from '@jest-support/fake-services';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { startSession } from '@/api/me';

import { registerBackgroundWork } from './background-work';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('./initialize-app', () => ({ initializeApp: async () => undefined }));

function runTask(name: string, data = {}) {
  return new Map(jest.mocked(defineTask).mock.calls).get(name)?.({ data } as never);
}

function setUpDevice() {
  const services = createFakeServices('granted', null);
  startSession({ token: 'test-token', user: buildUser() });
  const api = installFakeApi({ 'GET /alerts': replyWithAlerts([buildAlert()]) });
  registerBackgroundWork(services);
  return { services, api };
}

it('registers the periodic task for every 15 minutes', () => {
  setUpDevice();

  expect(registerTaskAsync).toHaveBeenCalledWith('pepin-periodic-refresh', { minimumInterval: 15 });
});

it.each(['pepin-periodic-refresh', 'pepin-location-session'])(
  'refreshes the notifications from %s, with no component mounted',
  async (taskName) => {
    const { services } = setUpDevice();

    await runTask(taskName);

    expect(services.notifications.schedule).toHaveBeenCalledTimes(1);
  },
);

it('sends no position of the location session', async () => {
  const { api } = setUpDevice();

  await runTask('pepin-location-session', { locations: [{ coords: { latitude: 45.75 } }] });

  expect(api.requests.map(({ route, query, body }) => [route, query, body])).toEqual([
    ['GET /alerts', {}, undefined],
  ]);
});
