import { ALERT_TEST_NOW, buildAlert, replyWithAlerts } from '@jest-support/alert-builders';
import { buildUser } from '@jest-support/builders';
import { failWithNetworkError, installFakeApi } from '@jest-support/fake-api';
import { createFakeNotifications, createFakeServices } from '@jest-support/fake-services';

import type { Alert } from '@/api/alerts';
import { endSession, startSession } from '@/api/me';
import { queryClient } from '@/api/query-client';
import type { Services } from '@/services/services';

import { pollAlerts, synchronizeAlerts } from './synchronize-alerts';

let services: Services;

/** `time` is UTC, one hour behind Paris. */
function toInstant(time: string) {
  return `2027-01-12T${time}.000Z`;
}

function setTime(time: string) {
  jest.setSystemTime(new Date(toInstant(time)));
}

function serveAlerts(alerts: Alert[], serverTime = new Date().toISOString()) {
  return installFakeApi({ 'GET /alerts': replyWithAlerts(alerts, serverTime) });
}

async function synchronizeWith(alerts: Alert[], serverTime?: string) {
  serveAlerts(alerts, serverTime);
  await synchronizeAlerts(services);
}

/** Keeps only what is saved on the device. */
async function relaunchWith(alerts: Alert[]) {
  queryClient.clear();
  services = createFakeServices('granted', null);
  serveAlerts(alerts);
  await synchronizeAlerts(services, true);
}

function listScheduledTimes() {
  const { calls } = jest.mocked(services.notifications.schedule).mock;
  return calls.map(([, fireAtMs]) => new Date(fireAtMs).toISOString().slice(11, 19));
}

function listPresentedTitles() {
  return jest.mocked(services.notifications.present).mock.calls.map(([{ title }]) => title);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(ALERT_TEST_NOW), doNotFake: ['nextTick', 'setImmediate'] });
  services = createFakeServices('granted', null);
  startSession({ token: 'test-token', user: buildUser() });
});

afterEach(() => jest.useRealTimers());

describe('the leave notification', () => {
  it('names the departure, its delay, its track and the age of its data', async () => {
    await synchronizeWith([buildAlert({ departure: { delayMin: 3, track: '2' } })]);

    expect(services.notifications.schedule).toHaveBeenCalledWith(
      {
        id: 'alert-1',
        channel: 'alerts',
        title: 'Partez maintenant',
        body: 'Ligne A vers Perrache, 08:20 · +3 min · Bellecour · Voie 2 · 5 min à pied · Mis à jour à 08:00',
        path: '/departures/key-1',
      },
      Date.parse('2027-01-12T07:13:00Z'),
    );
  });

  it.each([
    ['07:14:00', ['07:13:00']],
    ['07:14:01', ['07:13:00', '07:14:01']],
    ['07:12:00', ['07:13:00']],
    ['07:10:00', ['07:13:00', '07:10:00']],
  ])('when notifyAt moves from 07:13:00 to %s, is scheduled for %j', async (time, expected) => {
    await synchronizeWith([buildAlert()]);

    await synchronizeWith([buildAlert({ notifyAt: toInstant(time) })]);

    expect(listScheduledTimes()).toEqual(expected);
  });

  it('is rescheduled by the second of two slips of 40 s', async () => {
    await synchronizeWith([buildAlert()]);

    await synchronizeWith([buildAlert({ notifyAt: toInstant('07:13:40') })]);
    await synchronizeWith([buildAlert({ notifyAt: toInstant('07:14:20') })]);

    expect(listScheduledTimes()).toEqual(['07:13:00', '07:14:20']);
  });

  it('fires at once, and once only, when an earlier train makes it due', async () => {
    await synchronizeWith([buildAlert()]);
    setTime('07:11:00');
    serveAlerts([buildAlert({ status: 'fired', notifyAt: toInstant('07:10:00') })]);

    await Promise.all([synchronizeAlerts(services), synchronizeAlerts(services)]);

    expect(listPresentedTitles()).toEqual(['Partez maintenant']);
  });

  it('is not scheduled again by a delay that follows it', async () => {
    await synchronizeWith([buildAlert()]);
    setTime('07:13:30');

    await synchronizeWith([buildAlert({ status: 'fired', notifyAt: toInstant('07:18:00') })]);

    expect([listScheduledTimes(), listPresentedTitles()]).toEqual([['07:13:00'], []]);
  });

  it.each([
    ['07:05:00', '07:18:00'],
    ['06:55:00', '07:08:00'],
  ])('on a phone that shows %s at 07:00:00, is scheduled for its %s', async (time, expected) => {
    setTime(time);

    await synchronizeWith([buildAlert()], ALERT_TEST_NOW);

    expect(listScheduledTimes()).toEqual([expected]);
  });

  it('is submitted again once exact alarms are granted', async () => {
    jest.mocked(services.notifications.canScheduleExactly).mockResolvedValueOnce(false);
    await synchronizeWith([buildAlert()]);

    await synchronizeWith([buildAlert()]);

    expect(listScheduledTimes()).toEqual(['07:13:00', '07:13:00']);
  });

  it('stays with the OS when the network fails', async () => {
    await synchronizeWith([buildAlert()]);
    installFakeApi({ 'GET /alerts': failWithNetworkError });

    await synchronizeAlerts(services);

    expect(services.notifications.cancel).not.toHaveBeenCalled();
  });
});

it('announces, once, a cancellation that follows the leave notification', async () => {
  const nextDeparture = { departureKey: 'key-2', expectedAt: toInstant('07:25:00') };
  await synchronizeWith([buildAlert()]);
  setTime('07:14:00');
  await synchronizeWith([buildAlert({ status: 'fired' })]);

  await synchronizeWith([buildAlert({ status: 'cancelled', nextDeparture })]);
  await synchronizeWith([buildAlert({ status: 'cancelled', nextDeparture })]);

  expect(jest.mocked(services.notifications.present).mock.calls).toMatchObject([
    [{ body: 'Ligne A vers Perrache, 08:20 : ce départ est supprimé. Le suivant part à 08:25.' }],
  ]);
});

describe('after a restart', () => {
  it('submits a pending notification again, for the time last scheduled', async () => {
    await synchronizeWith([buildAlert()]);

    await relaunchWith([buildAlert({ notifyAt: toInstant('07:13:40') })]);

    expect(listScheduledTimes()).toEqual(['07:13:00']);
  });

  it('does not repeat a notification that fired while the app was closed', async () => {
    await synchronizeWith([buildAlert()]);
    setTime('07:15:00');

    await relaunchWith([buildAlert({ status: 'fired' })]);

    expect(listPresentedTitles()).toEqual([]);
  });

  it('cancels the notifications of alerts that the server no longer has, and no other', async () => {
    jest.mocked(services.notifications.listScheduledIds).mockResolvedValue(['alert-9', 'reply-1']);

    await synchronizeWith([]);

    expect(jest.mocked(services.notifications.cancel).mock.calls).toEqual([['alert-9']]);
  });
});

describe('with notifications denied', () => {
  beforeEach(() => {
    services.notifications = createFakeNotifications('denied');
  });

  it('schedules nothing, and still follows the departure', async () => {
    await synchronizeWith([buildAlert()]);

    expect(listScheduledTimes()).toEqual([]);
    expect(services.locationSession.start).toHaveBeenCalled();
  });

  it('schedules the notification once they are granted', async () => {
    await synchronizeWith([buildAlert()]);
    services.notifications = createFakeNotifications('granted');

    await synchronizeWith([buildAlert()]);

    expect(listScheduledTimes()).toEqual(['07:13:00']);
  });
});

describe('the lock screen and the location session', () => {
  it('show the departure on the clock of the phone', async () => {
    setTime('07:05:00');

    await synchronizeWith([buildAlert({ departure: { delayMin: -2 } })], ALERT_TEST_NOW);

    expect(jest.mocked(services.lockScreen.setDepartures).mock.lastCall?.[0]).toMatchObject([
      {
        instructionText: 'Partez à 08:13',
        delayText: '2 min d’avance',
        staleText: 'Pas d’info depuis 08:00',
        departureAtMs: Date.parse('2027-01-12T07:25:00Z'),
        staleAtMs: Date.parse('2027-01-12T07:07:00Z'),
      },
    ]);
  });

  it('end at departure, even offline', async () => {
    await synchronizeWith([buildAlert()]);
    installFakeApi({ 'GET /alerts': failWithNetworkError });
    setTime('07:20:01');

    await pollAlerts(services);

    expect(services.lockScreen.setDepartures).toHaveBeenLastCalledWith([]);
    expect(services.locationSession.stop).toHaveBeenCalledTimes(1);
  });

  it('end on a cancellation', async () => {
    await synchronizeWith([buildAlert()]);

    await synchronizeWith([buildAlert({ status: 'cancelled' })]);

    expect(services.lockScreen.setDepartures).toHaveBeenLastCalledWith([]);
    expect(services.locationSession.stop).toHaveBeenCalledTimes(1);
  });
});

it('clears the device on sign-out', async () => {
  await synchronizeWith([buildAlert()]);
  endSession();

  await synchronizeAlerts(services);

  expect(services.notifications.cancelAll).toHaveBeenCalled();
  expect(services.lockScreen.setDepartures).toHaveBeenLastCalledWith([]);
  expect(services.locationSession.stop).toHaveBeenCalled();
});

it.each([
  ['an alert, 30 s', [buildAlert()], '07:00:30', 1],
  ['an alert, 5 s', [buildAlert()], '07:00:05', 0],
  ['no alert, 30 s', [], '07:00:30', 0],
])('polls only when useful: %s after a response', async (_, alerts, time, expectedCount) => {
  await synchronizeWith(alerts);
  setTime(time);
  const api = serveAlerts(alerts);

  await pollAlerts(services);

  expect(api.requests).toHaveLength(expectedCount);
});
