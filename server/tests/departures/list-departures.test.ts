import { describe, expect, it } from 'vitest';

import { formatDeparture, getDepartures, listDepartures } from '../support/departures.js';
import { importTestFeed, type TestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const AT_BELLECOUR = 'stopId=lyon-bellecour';
const RIDER = 'lat=45.76&lng=4.83';
/** North of the rider. */
const STOPS: TestFeed['stops'] = {
  Bellecour: [45.7609, 4.83], // 100 m: 2 min
  Cordeliers: [45.7636, 4.83], // 400 m: 7 min
  Foch: [45.7673, 4.83], // 812 m
  Vaulx: [45.79, 4.83],
  Perrache: [45.74, 4.83],
};

function importTrips(...trips: TestFeed['lines'][number]['trips']) {
  return importTestFeed(server.context, { stops: STOPS, lines: [{ shortName: 'A', trips }] });
}

function importMetroAndBus() {
  return importTestFeed(server.context, {
    stops: STOPS,
    lines: [
      { shortName: 'A', trips: ['Bellecour 08:05, Vaulx 08:20', 'Bellecour 08:10, Vaulx 08:25'] },
      {
        shortName: 'C3',
        mode: 'bus',
        trips: ['Cordeliers 08:05, Vaulx 08:30', 'Cordeliers 08:07, Vaulx 08:32'],
      },
    ],
  });
}

describe('at a stop', () => {
  it('lists the next 60 minutes in order', async () => {
    await importTrips(
      ...['09:01', '09:00', '08:20', '08:00', '07:59'].map(
        (time) => `Bellecour ${time}, Vaulx 09:30`,
      ),
    );

    expect(await listDepartures(server, AT_BELLECOUR)).toEqual(['A 08:00', 'A 08:20', 'A 09:00']);
  });

  it('marks timetable data as scheduled, with no live mark and no walking time', async () => {
    await importTrips('Bellecour 08:05, Vaulx 08:20');

    expect(await getDepartures(server, AT_BELLECOUR)).toMatchObject({
      source: 'scheduled',
      isStale: false,
      items: [
        {
          stopId: 'lyon-bellecour',
          lineId: 'lyon-metro-a',
          direction: 'Vaulx',
          scheduledAt: '2027-01-12T07:05:00.000Z',
          expectedAt: '2027-01-12T07:05:00.000Z',
          delayMin: 0,
          cancelled: false,
          track: null,
          shortTrain: false,
          airConditioned: null,
          liveUntil: null,
          walkMin: null,
          catchable: null,
        },
      ],
    });
  });

  it.each([
    ['the last call of a trip', 'Vaulx 07:50, Bellecour 08:05'],
    ['a call with no pickup', 'Vaulx 07:50, Bellecour 08:05 (no pickup), Perrache 08:10'],
    ['a trip of another day', { calls: 'Bellecour 08:05, Vaulx 08:20', dates: ['2027-01-13'] }],
  ])('leaves out %s', async (_, trip) => {
    await importTrips(trip);

    expect(await listDepartures(server, AT_BELLECOUR)).toEqual([]);
  });

  it("merges yesterday's trips past 24:00 with today's", async () => {
    await importTrips(
      { calls: 'Bellecour 24:30, Vaulx 24:50', dates: ['2027-01-11'] },
      { calls: 'Bellecour 00:20, Vaulx 00:40', dates: ['2027-01-12'] },
      { calls: 'Bellecour 00:40, Vaulx 01:00', dates: ['2027-01-12'] },
    );
    server.clock.setNow('2027-01-11T23:15:00Z');

    expect(await listDepartures(server, AT_BELLECOUR)).toEqual(['A 00:20', 'A 00:30', 'A 00:40']);
  });

  it.each([
    ['2027-03-28T04:00:00Z', '2027-03-28T04:30:00.000Z'],
    ['2027-10-31T05:00:00Z', '2027-10-31T05:30:00.000Z'],
  ])('counts from noon minus 12 h on the daylight-saving day of %s', async (now, scheduledAt) => {
    await importTrips('Bellecour 06:30, Vaulx 06:50');
    server.clock.setNow(now);

    expect((await getDepartures(server, AT_BELLECOUR)).items).toMatchObject([{ scheduledAt }]);
  });

  it('lists both visits of a trip that passes twice', async () => {
    await importTrips('Bellecour 08:05, Vaulx 08:15, Bellecour 08:25, Perrache 08:30');

    expect(await listDepartures(server, AT_BELLECOUR)).toEqual(['A 08:05', 'A 08:25']);
  });

  it('gives the next first departure when nothing runs', async () => {
    await importTrips({ calls: 'Bellecour 05:10, Vaulx 05:30', dates: ['2027-01-18'] });

    expect(await getDepartures(server, AT_BELLECOUR)).toMatchObject({
      items: [],
      firstDeparture: { scheduledAt: '2027-01-18T04:10:00.000Z' },
    });
  });

  it("gives a train's platform code as its track, and not a bus's", async () => {
    await importTestFeed(server.context, {
      networkId: 'ile-de-france',
      stops: { Nation: { lat: 48.848, lng: 2.396, code: '2' } },
      lines: [
        { shortName: 'A', mode: 'rer', trips: ['Nation 08:05, Vincennes 08:10'] },
        { shortName: '56', mode: 'bus', trips: ['Nation 08:06, Vincennes 08:20'] },
      ],
    });

    const { body } = await server.api.get(
      '/departures?network=ile-de-france&stopId=ile-de-france-nation',
    );

    expect(body.items).toMatchObject([{ track: '2' }, { track: null }]);
  });
});

describe('around a position', () => {
  it('lists each trip once, at its closest stop', async () => {
    await importTrips('Vaulx 07:55, Cordeliers 08:05, Bellecour 08:07, Perrache 08:12');

    const { items } = await getDepartures(server, RIDER);

    expect(items).toMatchObject([{ stopName: 'Bellecour', walkMin: 2 }]);
  });

  it('lists only the next visit of a trip that passes twice', async () => {
    await importTrips('Bellecour 08:05, Vaulx 08:15, Bellecour 08:25, Perrache 08:30');

    expect(await listDepartures(server, RIDER)).toEqual(['A 08:05']);
  });

  it('finds no stop beyond 800 m', async () => {
    await importTrips('Foch 08:05, Vaulx 08:15');

    expect(await getDepartures(server, RIDER)).toMatchObject({
      items: [],
      stopCount: 0,
      firstDeparture: null,
    });
  });

  it.each([
    ['08:04:00', false],
    ['08:06:59', false],
    ['08:07:00', true],
  ])(
    'at 08:00 and 7 min away, marks a departure at %s as catchable: %s',
    async (time, catchable) => {
      await importTrips(`Cordeliers ${time}, Vaulx 08:30`);

      expect((await getDepartures(server, RIDER)).items).toMatchObject([{ walkMin: 7, catchable }]);
    },
  );

  it('measures the walk to the platform and not to the centre of its station', async () => {
    await importTestFeed(server.context, {
      stops: {
        south: { lat: 45.7605, lng: 4.83, name: 'Bellecour' },
        north: { lat: 45.7613, lng: 4.83, name: 'Bellecour' },
      },
      lines: [
        { shortName: 'A', trips: ['south 08:05, Vaulx 08:30', 'north 08:06, Perrache 08:30'] },
      ],
    });

    const { items } = await getDepartures(server, `${AT_BELLECOUR}&${RIDER}`);

    expect(items).toMatchObject([{ walkMin: 1 }, { walkMin: 3 }]);
  });

  it.each([
    ['modes=bus', ['C3 08:05', 'C3 08:07']],
    ['catchableOnly=true', ['A 08:05', 'C3 08:07', 'A 08:10']],
  ])('filters by %s', async (filter, expected) => {
    await importMetroAndBus();

    expect(await listDepartures(server, `${RIDER}&${filter}`)).toEqual(expected);
  });

  it('reports every mode of the area, whatever the filter', async () => {
    await importMetroAndBus();

    expect((await getDepartures(server, `${RIDER}&modes=bus`)).modes).toEqual(['metro', 'bus']);
  });

  it('continues a page between two departures with the same time', async () => {
    await importMetroAndBus();
    const { items, nextCursor } = await getDepartures(server, `${RIDER}&limit=1`);

    const rest = await listDepartures(server, `${RIDER}&cursor=${nextCursor}`);

    expect([...items.map(formatDeparture), ...rest]).toEqual([
      'A 08:05',
      'C3 08:05',
      'C3 08:07',
      'A 08:10',
    ]);
  });

  it('keeps a cursor valid after the first page has left', async () => {
    await importMetroAndBus();
    const { nextCursor } = await getDepartures(server, `${RIDER}&limit=2`);
    server.clock.advance({ minutes: 6 });

    expect(await listDepartures(server, `${RIDER}&cursor=${nextCursor}`)).toEqual([
      'C3 08:07',
      'A 08:10',
    ]);
  });
});

it.each([
  ['network=lyon', 400, 'INVALID_REQUEST'],
  ['network=lyon&lat=45.76', 400, 'INVALID_REQUEST'],
  ['network=lyon&lat=&lng=', 400, 'INVALID_REQUEST'],
  ['network=lyon&lat=91&lng=4', 400, 'INVALID_REQUEST'],
  [`network=lyon&${RIDER}&modes=boat`, 400, 'INVALID_REQUEST'],
  [`network=lyon&${RIDER}&cursor=abc`, 400, 'INVALID_REQUEST'],
  [`network=lyon&${RIDER}&limit=201`, 400, 'INVALID_REQUEST'],
  ['network=lyon&stopId=nice-garibaldi', 400, 'UNKNOWN_STOP'],
  [`network=nice&${RIDER}`, 404, 'NETWORK_UNAVAILABLE'],
])('refuses %s with %i %s', async (query, status, errorCode) => {
  await importMetroAndBus();

  expect(await server.api.get(`/departures?${query}`)).toMatchObject({ status, errorCode });
});
