import { beforeEach, expect, it } from 'vitest';

import { setAirConditioning } from '../../src/modules/departures/air-conditioning.js';
import { buildDepartureRecord, formatDeparture, getDepartures } from '../support/departures.js';
import { importTestFeed, type TestLine } from '../support/gtfs-feed.js';
import { deleteDocuments, importRecords, toInstant } from '../support/realtime.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const FIRST_TRIP =
  'Perrache 08:05, Bellecour 08:10, Foch 08:14-08:15 (no drop-off), Vaulx-en-Velin 08:30';
const LINE_A: TestLine = {
  shortName: 'A',
  trips: [
    FIRST_TRIP,
    'Bellecour 08:12, Perrache 08:17',
    'Bellecour 08:20, Vaulx-en-Velin 08:40',
    'Bellecour 10:30, Vaulx-en-Velin 10:50',
  ],
};

async function getFirstDeparture() {
  return (await getDepartures(server, 'stopId=lyon-bellecour')).items[0];
}

async function getDetail(departureKey: string) {
  return (await server.api.get(`/departures/${departureKey}`)).body;
}

let departureKey: string;

beforeEach(async () => {
  await importTestFeed(server.context, { lines: [LINE_A] });
  await deleteDocuments(server);
  ({ departureKey } = await getFirstDeparture());
});

it('lists the later stops with their arrival times', async () => {
  expect((await getDetail(departureKey)).calls).toMatchObject([
    { stopName: 'Foch', expectedAt: '2027-01-12T07:14:00.000Z', canAlight: false },
    { stopName: 'Vaulx-en-Velin', expectedAt: '2027-01-12T07:30:00.000Z', canAlight: true },
  ]);
});

it('gives the next departure in the same direction', async () => {
  expect(formatDeparture((await getDetail(departureKey)).nextDeparture)).toBe('A 08:20');
});

it('skips a cancelled departure when it gives the next one', async () => {
  const time = toInstant('08:20');
  await importRecords(server, 'departures', [
    buildDepartureRecord({ scheduledAt: time, expectedAt: time, cancelled: true }),
  ]);

  expect(formatDeparture((await getDetail(departureKey)).nextDeparture)).toBe('A 10:30');
});

it('still finds a departure after it has left', async () => {
  server.clock.advance({ hours: 1 });

  expect(formatDeparture((await getDetail(departureKey)).departure)).toBe('A 08:10');
});

it('keeps the key through a delay and a change of track', async () => {
  await importRecords(server, 'departures', [buildDepartureRecord({ track: '4' })]);

  expect((await getDetail(departureKey)).departure).toMatchObject({
    departureKey,
    delayMin: 5,
    track: '4',
  });
});

it('keeps the key through an edition with other trip and route ids', async () => {
  const trips = [{ id: 'new-trip', calls: FIRST_TRIP }, 'Bellecour 08:01, Perrache 08:06'];
  await importTestFeed(server.context, { lines: [{ shortName: 'A', id: 'new-route', trips }] });

  expect(formatDeparture((await getDetail(departureKey)).departure)).toBe('A 08:10');
});

it('gives two keys to two vehicles with the same line, direction and time', async () => {
  const trips = [FIRST_TRIP, 'Bellecour 08:10, Vaulx-en-Velin 08:25'];
  await importTestFeed(server.context, { lines: [{ shortName: 'A', trips }] });
  const { items } = await getDepartures(server, 'stopId=lyon-bellecour');

  const details = [await getDetail(items[0].departureKey), await getDetail(items[1].departureKey)];

  expect(details.map(({ calls }) => calls.length).sort()).toEqual([1, 2]);
});

it.each([
  ['unknown', 404],
  ['lyon-bellecour', 404],
  ['lyon-bellecour~lyon-metro-a~1e400~00000000~0', 404],
  ['lyon-bellecour~lyon-metro-a~added~00000000~0', 404],
  ['lyon-bellecour%20', 400],
])('answers the key %s with %i', async (key, status) => {
  expect((await server.api.get(`/departures/${key}`)).status).toBe(status);
});

it.each([
  { lineValue: true, feedValue: null, expected: true },
  { lineValue: true, feedValue: false, expected: false },
  { lineValue: false, feedValue: null, expected: false },
  { lineValue: null, feedValue: null, expected: null },
])(
  'gives air conditioning $expected when the line has $lineValue and the feed $feedValue',
  async ({ lineValue, feedValue, expected }) => {
    await setAirConditioning(server.context, 'lyon-metro-a', lineValue);
    await importRecords(server, 'departures', [
      buildDepartureRecord({ airConditioned: feedValue }),
    ]);
    await server.refreshStores();

    expect((await getDetail(departureKey)).departure.airConditioned).toBe(expected);
  },
);

it('refuses to store air conditioning for an unknown line', async () => {
  await expect(setAirConditioning(server.context, 'lyon-metro-z', true)).rejects.toThrow(
    'No line has the id lyon-metro-z',
  );
});
