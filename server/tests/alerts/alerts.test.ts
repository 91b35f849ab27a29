import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { alerts } from '../../src/db/schema/alerts.js';
import { countStatuses, runConcurrently } from '../support/api-client.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { type TestUser, useTestServer } from '../support/test-server.js';

// The clock starts at 08:00 in Paris, 07:00 UTC.
const server = useTestServer();

/** From 08:20, every 2 minutes until 08:58. */
const TRIPS = Array.from({ length: 20 }, (_, index) => {
  const minute = 20 + 2 * index;
  return `Perrache 08:${minute}, Foch 08:${minute + 1}`;
});

let lineCount = 0;

/** Each test gets its own line, so that no delay of an earlier test applies to it. */
async function importDepartures(): Promise<string[]> {
  lineCount += 1;
  await importTestFeed(server.context, { lines: [{ shortName: `M${lineCount}`, trips: TRIPS }] });
  const { body } = await server.api.get('/departures?network=lyon&stopId=lyon-perrache');
  return body.items.map((departure: { departureKey: string }) => departure.departureKey);
}

function postAlert(user: Pick<TestUser, 'post'>, departureKey: string, walkMin = 5) {
  return user.post('/alerts', { networkId: 'lyon', departureKey, walkMin });
}

async function setUpAlert(walkMin = 5) {
  const keys = await importDepartures();
  const user = await server.createUser();
  const { body: alert } = await postAlert(user, keys[0], walkMin);
  return { user, keys, alert };
}

async function listAlerts(user: Pick<TestUser, 'get'>) {
  return (await user.get('/alerts')).body.items;
}

function addDelay(departureKey: string, delayMin: number) {
  return server.api.post('/dev/feed/delay', { networkId: 'lyon', departureKey, delayMin });
}

function cancelDeparture(departureKey: string) {
  return server.api.post('/dev/feed/cancel', { networkId: 'lyon', departureKey });
}

describe('creation', () => {
  it('sets notifyAt to the departure minus the walk minus 2 minutes', async () => {
    const { alert } = await setUpAlert(5);

    expect(alert).toMatchObject({
      status: 'scheduled',
      notifyAt: '2027-01-12T07:13:00.000Z',
      stopId: 'lyon-perrache',
      departure: {
        stopName: 'Perrache',
        direction: 'Foch',
        expectedAt: '2027-01-12T07:20:00.000Z',
      },
    });
  });

  it('fires an alert that is already due', async () => {
    const { alert } = await setUpAlert(18);

    expect(alert.status).toBe('fired');
  });

  it('returns the same alert, with its first walkMin, for a repeated request', async () => {
    const { user, keys, alert } = await setUpAlert(5);

    const response = await postAlert(user, keys[0], 9);

    expect(response).toMatchObject({ status: 200, body: { id: alert.id, walkMin: 5 } });
  });

  it('returns the same alert for another key that resolves to its departure', async () => {
    const { user, keys, alert } = await setUpAlert();

    const response = await postAlert(user, `${keys[0]}~0`);

    expect(response).toMatchObject({ status: 200, body: { id: alert.id } });
  });

  it('refuses a cancelled departure', async () => {
    const { user, keys } = await setUpAlert();
    await cancelDeparture(keys[1]);

    expect((await postAlert(user, keys[1])).errorCode).toBe('DEPARTURE_CANCELLED');
  });

  it('refuses a departure that has left', async () => {
    const { user, keys } = await setUpAlert();
    server.clock.advance({ minutes: 23 });

    expect((await postAlert(user, keys[1])).errorCode).toBe('DEPARTURE_PASSED');
  });

  it.each([
    [{ walkMin: -1 }, 'INVALID_REQUEST'],
    [{ walkMin: 1.5 }, 'INVALID_REQUEST'],
    [{ walkMin: 121 }, 'INVALID_REQUEST'],
    [{ departureKey: 'unknown' }, 'NOT_FOUND'],
    [{ networkId: 'nice' }, 'NETWORK_UNAVAILABLE'],
  ])('answers %j with %s and stores nothing', async (overrides, expectedCode) => {
    const [departureKey] = await importDepartures();
    const user = await server.createUser();

    const body = { networkId: 'lyon', departureKey, walkMin: 5, ...overrides };
    const { errorCode } = await user.post('/alerts', body);

    expect([errorCode, await listAlerts(user)]).toEqual([expectedCode, []]);
  });
});

describe('refresh', () => {
  it.each([
    [5, '2027-01-12T07:18:00.000Z'],
    [-3, '2027-01-12T07:10:00.000Z'],
  ])('after a delay of %i min, moves notifyAt to %s', async (delayMin, notifyAt) => {
    const { user, keys } = await setUpAlert();

    await addDelay(keys[0], delayMin);

    expect(await listAlerts(user)).toMatchObject([{ notifyAt, departure: { delayMin } }]);
  });

  it.each([
    [12, 'scheduled'],
    [13, 'fired'],
    [21, 'departed'],
  ])('after %i min, has the status %s', async (minutes, status) => {
    const { user } = await setUpAlert();

    server.clock.advance({ minutes });

    expect(await listAlerts(user)).toMatchObject([{ status }]);
  });

  it.each([
    [49, 1],
    [50, 0],
  ])('after %i min, lists %i alert for a departure at 20 min', async (minutes, expectedCount) => {
    const { user } = await setUpAlert();

    server.clock.advance({ minutes });

    expect(await listAlerts(user)).toHaveLength(expectedCount);
  });

  it('stays fired when a delay follows the notification', async () => {
    const { user, keys } = await setUpAlert();
    server.clock.advance({ minutes: 14 });

    await addDelay(keys[0], 10);

    expect(await listAlerts(user)).toMatchObject([{ status: 'fired' }]);
  });

  it('cancels a fired alert with its departure, and offers the next one', async () => {
    const { user, keys } = await setUpAlert();
    server.clock.advance({ minutes: 14 });
    await listAlerts(user);

    await cancelDeparture(keys[0]);

    expect(await listAlerts(user)).toMatchObject([
      { status: 'cancelled', nextDeparture: { departureKey: keys[1] } },
    ]);
  });

  it('offers, after a missed departure, the first one that the walk allows', async () => {
    const { user } = await setUpAlert(5);

    server.clock.advance({ minutes: 21 });

    expect(await listAlerts(user)).toMatchObject([
      { nextDeparture: { expectedAt: '2027-01-12T07:26:00.000Z' } },
    ]);
  });

  it('keeps the last known delay when the departure leaves the feed', async () => {
    const { user, keys } = await setUpAlert();
    await addDelay(keys[0], 5);
    await listAlerts(user);

    server.standIns.transitFeed.getOverrides('lyon').departures.length = 0;
    await addDelay(keys[1], 1);

    expect((await server.api.get(`/departures/${keys[0]}`)).body.departure.delayMin).toBe(0);
    expect(await listAlerts(user)).toMatchObject([
      { status: 'scheduled', notifyAt: '2027-01-12T07:18:00.000Z' },
    ]);
  });

  it('keeps the last known delay when the departure leaves the timetable', async () => {
    const { user, keys } = await setUpAlert();
    await addDelay(keys[0], 5);
    await listAlerts(user);

    await importDepartures();

    expect(await listAlerts(user)).toMatchObject([
      { status: 'scheduled', notifyAt: '2027-01-12T07:18:00.000Z' },
    ]);
  });

  it('follows the departure on an instance started later', async () => {
    const { user, keys, alert } = await setUpAlert();
    await addDelay(keys[0], 5);

    const sibling = await server.startSibling();
    onTestFinished(() => sibling.stop());

    expect(await listAlerts(user.connectTo(sibling.url))).toMatchObject([
      { id: alert.id, notifyAt: '2027-01-12T07:18:00.000Z' },
    ]);
  });
});

describe('the free limit', () => {
  it('creates 2 alerts from 20 simultaneous requests over two instances', async () => {
    const keys = await importDepartures();
    const user = await server.createUser();
    const sibling = await server.startSibling();
    onTestFinished(() => sibling.stop());
    const clients = [user, user.connectTo(sibling.url)];

    const responses = await runConcurrently(20, (i) => postAlert(clients[i % 2], keys[i]));

    expect(countStatuses(responses)).toEqual({ 201: 2, 403: 18 });
    expect(await listAlerts(user)).toHaveLength(2);
  });

  it('does not count an alert that has fired', async () => {
    const { user, keys } = await setUpAlert();
    await postAlert(user, keys[10]);
    server.clock.advance({ minutes: 13 });

    expect((await postAlert(user, keys[11])).status).toBe(201);
  });

  it('does not apply to a subscriber, whose alerts outlast premium', async () => {
    const keys = await importDepartures();
    const user = await server.createUser({ isPremium: true });
    await runConcurrently(4, (index) => postAlert(user, keys[index]));

    await user.post('/dev/billing/revoke');

    expect(await listAlerts(user)).toHaveLength(4);
    expect((await postAlert(user, keys[4])).errorCode).toBe('ALERT_LIMIT_REACHED');
  });
});

describe('deletion', () => {
  it('removes the alert from the list', async () => {
    const { user, alert } = await setUpAlert();

    await user.delete(`/alerts/${alert.id}`);

    expect(await listAlerts(user)).toEqual([]);
  });

  it("neither shows nor deletes another user's alert", async () => {
    const { alert } = await setUpAlert();
    const otherUser = await server.createUser();

    const { status } = await otherUser.delete(`/alerts/${alert.id}`);

    expect([status, await listAlerts(otherUser)]).toEqual([404, []]);
  });

  it.each([
    [3, 1],
    [4, 0],
  ])('after %i hours, the retention job leaves %i row', async (hours, expectedRowCount) => {
    const { user } = await setUpAlert();
    server.clock.advance({ hours });

    await server.runJobs();

    expect(await server.context.db.$count(alerts, eq(alerts.userId, user.id))).toBe(
      expectedRowCount,
    );
  });
});
