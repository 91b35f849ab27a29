import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { importTestFeed } from '../support/gtfs-feed.js';
import { formatJourney } from '../support/journeys.js';
import { importRecords } from '../support/realtime.js';
import { createReport } from '../support/reports.js';
import { useTestServer } from '../support/test-server.js';

const WEST_TO_EAST = 'network=lyon&from=lyon-west&to=lyon-east';

const server = useTestServer({ now: '2027-01-12T07:00:00.000Z' });

async function listJourneys(parameters = '') {
  return (await server.api.get(`/journeys?${WEST_TO_EAST}${parameters}`)).body.items;
}

function publishMessage(overrides = {}) {
  const message = {
    id: 'closure',
    lineIds: ['lyon-metro-a'],
    title: 'Trafic interrompu',
    body: '',
    severity: 'blocking',
    from: '2027-01-12T06:00:00Z',
  };
  return importRecords(server, 'traffic-messages', [{ ...message, ...overrides }]);
}

beforeAll(() =>
  importTestFeed(server.context, {
    stops: { West: [45.75, 4.7], Hub: [45.75, 4.83], East: [45.75, 4.96] },
    lines: [
      {
        shortName: 'A',
        color: 'E8308A',
        trips: ['West 08:05, Hub 08:15, East 08:25', 'West 08:15, Hub 08:25, East 08:35'],
      },
      { shortName: 'B', trips: ['West 08:02, East 08:32'] },
      { shortName: 'C', trips: ['West 08:01, East 08:45'] },
    ],
  }),
);

beforeEach(async () => {
  await importRecords(server, 'traffic-messages', []);
  await importRecords(server, 'departures', []);
});

describe('GET /journeys', () => {
  it('describes each leg, starting now by default', async () => {
    const { body } = await server.api.get('/journeys?network=lyon&from=45.7518,4.7&to=lyon-east');

    expect(body.items[0]).toMatchObject({
      departureAt: '2027-01-12T07:01:00.000Z',
      arrivalAt: '2027-01-12T07:25:00.000Z',
      durationMin: 24,
      walkMin: 4,
      transferCount: 0,
      avoidedLineIds: [],
      extraMin: null,
      legs: [
        {
          kind: 'walk',
          from: { stopId: null, lat: 45.7518 },
          to: { name: 'West' },
          durationMin: 4,
        },
        {
          kind: 'ride',
          line: { id: 'lyon-metro-a', shortName: 'A', mode: 'metro', color: '#E8308A' },
          direction: 'East',
          intermediateStops: [{ name: 'Hub', arrivalAt: '2027-01-12T07:15:00.000Z' }],
          path: [{ lng: 4.7 }, { lng: 4.83 }, { lng: 4.96 }],
          disruptionSeverity: null,
        },
      ],
    });
  });

  it('gives each ride the key of its departure', async () => {
    const [{ legs }] = await listJourneys();

    const { body } = await server.api.get(`/departures/${legs[0].departureKey}`);

    expect(body.departure.scheduledAt).toBe('2027-01-12T07:05:00.000Z');
  });

  it('moves the times with a delay and keeps the id', async () => {
    const [scheduled] = await listJourneys();
    const { departureKey } = scheduled.legs[0];

    await server.api.post('/dev/feed/delay', { networkId: 'lyon', departureKey, delayMin: 3 });

    const [delayed] = await listJourneys();
    expect(formatJourney(delayed)).toBe('A West 08:08 > East 08:28');
    expect(delayed).toMatchObject({ id: scheduled.id, legs: [{ departureKey, delayMin: 3 }] });
  });

  it('answers a search that starts at its destination with an empty walk', async () => {
    const { body } = await server.api.get('/journeys?network=lyon&from=lyon-hub&to=lyon-hub');

    expect(body.items.map(formatJourney)).toEqual(['walk 0 min']);
  });

  it.each(['0001-01-01T00:00:00Z', '9999-12-31T00:00:00Z'])('finds nothing at %s', async (time) => {
    expect(await listJourneys(`&departAt=${time}`)).toEqual([]);
  });

  it.each([
    ['network=lyon&from=lyon-west', 'INVALID_REQUEST'],
    ['network=lyon&from=95,4.7&to=lyon-east', 'INVALID_REQUEST'],
    [`${WEST_TO_EAST}&departAt=tomorrow`, 'INVALID_REQUEST'],
    [
      `${WEST_TO_EAST}&departAt=2027-01-12T07:00:00Z&arriveBy=2027-01-12T08:00:00Z`,
      'INVALID_REQUEST',
    ],
    [`${WEST_TO_EAST}&excludedLineIds=${'lyon-metro-a,'.repeat(21)}`, 'INVALID_REQUEST'],
    [`${WEST_TO_EAST}&excludedLineIds=lyon-metro-z`, 'UNKNOWN_LINE'],
    ['network=lyon&from=lyon-west&to=nice-massena', 'UNKNOWN_STOP'],
    ['network=nice&from=43.7,7.26&to=43.71,7.27', 'NETWORK_UNAVAILABLE'],
  ])('refuses %s with %s', async (query, expectedCode) => {
    expect((await server.api.get(`/journeys?${query}`)).errorCode).toBe(expectedCode);
  });
});

describe('an excluded line', () => {
  it('costs the minutes by which the arrival is later', async () => {
    const [best] = await listJourneys('&excludedLineIds=lyon-metro-a');

    expect([formatJourney(best), best.extraMin]).toEqual(['B West 08:02 > East 08:32', 7]);
  });

  it('costs the minutes by which the departure is earlier when arriving by a time', async () => {
    const [best] = await listJourneys(
      '&excludedLineIds=lyon-metro-a&arriveBy=2027-01-12T07:40:00Z',
    );

    expect([formatJourney(best), best.extraMin]).toEqual(['B West 08:02 > East 08:32', 13]);
  });
});

describe('a disrupted line', () => {
  const listAvoidedLineIds = async (parameters = '') =>
    (await listJourneys(parameters)).flatMap((journey) => journey.avoidedLineIds);

  it('gets a way round it in second place when a message blocks it', async () => {
    await publishMessage();

    const [best, detour] = await listJourneys();

    expect(best.legs[0].disruptionSeverity).toBe('blocking');
    expect(formatJourney(detour)).toBe('B West 08:02 > East 08:32');
    expect(detour).toMatchObject({ avoidedLineIds: ['lyon-metro-a'], extraMin: 7 });
  });

  it('is avoided on the way round another one', async () => {
    await publishMessage({ lineIds: ['lyon-metro-a', 'lyon-metro-b'] });

    const [, detour] = await listJourneys();

    expect(formatJourney(detour)).toBe('C West 08:01 > East 08:45');
  });

  it.each([
    ['is only a warning', { severity: 'warning' }],
    ['starts after the ride', { from: '2027-01-12T09:00:00Z' }],
    ['ends before the ride', { to: '2027-01-12T07:03:00Z' }],
    ['is about another line', { lineIds: ['lyon-metro-c'] }],
  ])('gets no way round when the message %s', async (_, overrides) => {
    await publishMessage(overrides);

    expect(await listAvoidedLineIds()).toEqual([]);
  });

  // Reports stay in the database, so each case runs on a day of its own.
  it.each([
    ['incident', '2027-02-01', '2027-02-01', ['lyon-metro-a']],
    ['crowding', '2027-02-02', '2027-02-02', []],
    ['incident', '2027-02-03', '2027-02-04', []],
  ])('with a report of %s on %s, on %s avoids %j', async (type, reportDate, date, expected) => {
    server.clock.setNow(`${reportDate}T07:00:00Z`);
    await createReport(await server.createUser(), { type, lineIds: ['lyon-metro-a'] });

    expect(await listAvoidedLineIds(`&departAt=${date}T07:00:00Z`)).toEqual(expected);
  });
});
