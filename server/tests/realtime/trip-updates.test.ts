import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { formatTime, getDepartures, listDepartures } from '../support/departures.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { deleteDocuments, importTripUpdates, toUnixTime } from '../support/realtime.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const SKIPPED = { scheduleRelationship: 'SKIPPED' };

function buildEvent(time: string, date?: string) {
  return { time: toUnixTime(time, date) };
}

function buildTripUpdate(tripId: string, ...stopTimeUpdate: object[]) {
  return { trip: { tripId }, stopTimeUpdate };
}

function addTrip(routeId: string, ...stopTimeUpdate: object[]) {
  return { trip: { tripId: 'extra', routeId, scheduleRelationship: 'ADDED' }, stopTimeUpdate };
}

function listAt(stopName: string) {
  return listDepartures(server, `stopId=lyon-${stopName}`);
}

/** The expected times of trip A-1 at its four boarding stops. */
async function listTripTimes() {
  const stopNames = ['perrache', 'bellecour', 'cordeliers', 'foch'];
  const lists = await Promise.all(
    stopNames.map((name) => getDepartures(server, `stopId=lyon-${name}`)),
  );
  return lists
    .map(({ items: [item] }) => (item.cancelled ? 'cancelled' : formatTime(item.expectedAt)))
    .join(', ');
}

beforeAll(() =>
  importTestFeed(server.context, {
    stops: { Foch: [45.8, 4.9], 'Foch north': { lat: 45.8001, lng: 4.9, name: 'Foch' } },
    lines: [
      {
        shortName: 'A',
        trips: ['Perrache 08:10, Bellecour 08:15, Cordeliers 08:20, Foch 08:25, Vaulx 08:30'],
      },
      {
        shortName: 'B',
        trips: [
          'Gerland 07:30, Oullins 07:40',
          'Gerland 09:05, Oullins 09:15',
          'Gerland 24:10, Oullins 24:20',
        ],
      },
      { shortName: 'C', trips: ['Cuire 08:10, Henon 08:20, Cuire 08:40, Croix 08:50'] },
      { shortName: 'E', trips: ['Foch north 12:00, Vaulx 12:10'] },
      { shortName: 'D', trips: ['Vaise 00:00, Valmy 00:05'] },
    ],
    files: {
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nD-1,08:10:00,08:30:00,600',
    },
  }),
);
beforeEach(() => deleteDocuments(server));

it.each([
  [
    'matches by stop when there is no stop_sequence',
    [{ stopId: 'Bellecour', departure: buildEvent('08:17') }],
    '08:10, 08:17, 08:22, 08:27',
  ],
  [
    'matches by stop_sequence when there is no stop',
    [{ stopSequence: 3, departure: { delay: 60 } }],
    '08:10, 08:15, 08:21, 08:26',
  ],
  [
    'prefers the stop to a stop_sequence that disagrees',
    [{ stopId: 'Foch', stopSequence: 1, departure: { delay: 60 } }],
    '08:10, 08:15, 08:20, 08:26',
  ],
  [
    'prefers the time to a delay that disagrees',
    [{ stopId: 'Foch', departure: { ...buildEvent('08:27'), delay: 600 } }],
    '08:10, 08:15, 08:20, 08:27',
  ],
  [
    'reads a time of 0 as absent',
    [{ stopId: 'Foch', departure: { time: 0, delay: 180 } }],
    '08:10, 08:15, 08:20, 08:28',
  ],
  [
    'uses the arrival when the departure is empty',
    [{ stopId: 'Foch', arrival: buildEvent('08:26:30'), departure: {} }],
    '08:10, 08:15, 08:20, 08:26:30',
  ],
  [
    'carries a delay across a skipped stop, and not the skip',
    [
      { stopId: 'Perrache', departure: { delay: 120 } },
      { stopId: 'Bellecour', ...SKIPPED },
    ],
    '08:12, cancelled, 08:22, 08:27',
  ],
  [
    'ends a delay at an explicit delay of 0',
    [
      { stopId: 'Perrache', departure: { delay: 120 } },
      { stopId: 'Foch', departure: { delay: 0 } },
    ],
    '08:12, 08:17, 08:22, 08:25',
  ],
  [
    'ends a delay at a stop with no data',
    [
      { stopId: 'Perrache', departure: { delay: 120 } },
      { stopId: 'Cordeliers', scheduleRelationship: 'NO_DATA' },
    ],
    '08:12, 08:17, 08:20, 08:25',
  ],
  [
    'keeps a stop that is both timed and skipped',
    [
      { stopId: 'Foch', departure: buildEvent('08:26') },
      { stopId: 'Foch', ...SKIPPED },
    ],
    '08:10, 08:15, 08:20, 08:26',
  ],
  [
    'moves the stops before an early one, to keep their order',
    [{ stopId: 'Cordeliers', departure: buildEvent('08:13') }],
    '08:03, 08:08, 08:13, 08:18',
  ],
  [
    'ignores a delay of three hours',
    [{ stopId: 'Perrache', departure: { delay: 10_800 } }],
    '08:10, 08:15, 08:20, 08:25',
  ],
  [
    'ignores an advance of two hours',
    [{ stopId: 'Perrache', departure: buildEvent('06:10') }],
    '08:10, 08:15, 08:20, 08:25',
  ],
  [
    'follows a call to another platform of its station',
    [{ stopId: 'Foch north', stopSequence: 4, departure: buildEvent('08:26') }],
    '08:10, 08:15, 08:20, 08:26',
  ],
  [
    'keeps a skip when a detour calls at another platform',
    [
      { stopId: 'Foch north', stopSequence: 9, departure: buildEvent('08:22') },
      { stopId: 'Foch', ...SKIPPED },
    ],
    '08:10, 08:15, 08:20, cancelled',
  ],
  [
    'ignores a stop that the trip does not serve',
    [{ stopId: 'Gerland', departure: { delay: 60 } }],
    '08:10, 08:15, 08:20, 08:25',
  ],
])('%s', async (_, stopTimeUpdates, expected) => {
  await importTripUpdates(server, [buildTripUpdate('A-1', ...stopTimeUpdates)]);

  expect(await listTripTimes()).toBe(expected);
});

it.each([
  [
    'cancels every call of a cancelled trip',
    [{ trip: { tripId: 'A-1', scheduleRelationship: 'CANCELED' } }],
    'cancelled, cancelled, cancelled, cancelled',
  ],
  [
    'applies a delay given for the whole trip',
    [{ trip: { tripId: 'A-1' }, delay: 60 }],
    '08:11, 08:16, 08:21, 08:26',
  ],
  [
    'keeps the first update of a repeated trip',
    [
      { trip: { tripId: 'A-1' }, delay: 60 },
      { trip: { tripId: 'A-1' }, delay: 600 },
    ],
    '08:11, 08:16, 08:21, 08:26',
  ],
  [
    "leaves today's run alone when start_date is tomorrow",
    [{ trip: { tripId: 'A-1', startDate: '20270113' }, delay: 60 }],
    '08:10, 08:15, 08:20, 08:25',
  ],
])('%s', async (_, tripUpdates, expected) => {
  await importTripUpdates(server, tripUpdates);

  expect(await listTripTimes()).toBe(expected);
});

it('neither cancels nor doubles a trip when the feed has only an unknown one', async () => {
  await importTripUpdates(server, [
    buildTripUpdate('unknown', { stopId: 'Bellecour', departure: buildEvent('08:17') }),
  ]);

  expect(await listAt('bellecour')).toEqual(['A 08:15']);
});

it("matches an update with no start_date to yesterday's trip past midnight", async () => {
  server.clock.setNow('2027-01-12T23:05:00Z');
  await importTripUpdates(server, [
    buildTripUpdate('B-3', { stopId: 'Gerland', departure: { delay: 120 } }),
  ]);

  expect(await listAt('gerland')).toEqual(['B 00:10 at 00:12']);
});

it('lists a late and an early vehicle by expected time, whatever their scheduled time', async () => {
  await importTripUpdates(server, [
    buildTripUpdate('B-1', { stopId: 'Gerland', departure: buildEvent('08:04') }),
    buildTripUpdate('B-2', { stopId: 'Gerland', departure: buildEvent('08:58') }),
  ]);

  expect(await listAt('gerland')).toEqual(['B 07:30 at 08:04', 'B 09:05 at 08:58']);
});

it('matches the second visit of a stop by its time', async () => {
  await importTripUpdates(server, [
    buildTripUpdate('C-1', { stopId: 'Cuire', departure: buildEvent('08:42') }),
  ]);

  expect(await listAt('cuire')).toEqual(['C 08:10', 'C 08:40 at 08:42']);
});

it('matches one run of a frequency-based trip by start_time', async () => {
  await importTripUpdates(server, [{ trip: { tripId: 'D-1', startTime: '08:20:00' }, delay: 60 }]);

  expect(await listAt('vaise')).toEqual(['D 08:10', 'D 08:20 at 08:21']);
});

it('never marks a cancelled departure as catchable', async () => {
  await importTripUpdates(server, [buildTripUpdate('A-1', { stopId: 'Perrache', ...SKIPPED })]);

  const { items } = await getDepartures(server, 'lat=45.7578&lng=4.832');

  expect(items).toMatchObject([{ stopName: 'Perrache', cancelled: true, catchable: false }]);
});

it('gives no live mark to the calls before the first prediction', async () => {
  await importTripUpdates(server, [
    buildTripUpdate('A-1', { stopId: 'Foch', departure: { delay: 60 } }),
  ]);

  expect((await getDepartures(server, 'stopId=lyon-bellecour')).items).toMatchObject([
    { liveUntil: null },
  ]);
});

it.each([
  ['07:58:00', '2027-01-12T07:00:00.000Z', false],
  ['07:57:59', '2027-01-12T06:59:59.000Z', true],
  ['09:00:00', '2027-01-12T07:02:00.000Z', false],
])('at 08:00, keeps a feed stamped %s live until %s', async (time, liveUntil, isStale) => {
  await importTripUpdates(server, [{ trip: { tripId: 'A-1' }, delay: 0 }], {
    timestamp: toUnixTime(time),
  });

  expect(await getDepartures(server, 'stopId=lyon-bellecour')).toMatchObject({
    source: 'realtime',
    isStale,
    items: [{ liveUntil }],
  });
});

it('replaces every earlier update with a header-only feed', async () => {
  await importTripUpdates(server, [{ trip: { tripId: 'A-1' }, delay: 60 }]);

  await importTripUpdates(server, []);

  expect(await listAt('bellecour')).toEqual(['A 08:15']);
});

describe('an added trip', () => {
  const FOCH_CALL = { stopId: 'Foch', arrival: buildEvent('08:12') };

  it('is listed at its known stops, towards its last one', async () => {
    await importTripUpdates(server, [
      addTrip(
        'A',
        { stopId: 'Unknown', departure: buildEvent('08:02') },
        { stopId: 'Bellecour', departure: buildEvent('08:05') },
        FOCH_CALL,
      ),
    ]);

    expect((await getDepartures(server, 'stopId=lyon-bellecour')).items).toMatchObject([
      { lineId: 'lyon-metro-a', direction: 'Foch', expectedAt: '2027-01-12T07:05:00.000Z' },
      { direction: 'Vaulx' },
    ]);
  });

  it('is ignored on an unknown line', async () => {
    await importTripUpdates(server, [
      addTrip('Z', { stopId: 'Bellecour', departure: buildEvent('08:05') }, FOCH_CALL),
    ]);

    expect(await listAt('bellecour')).toEqual(['A 08:15']);
  });

  it('keeps its key when it slips and its first stop leaves the feed', async () => {
    await importTripUpdates(server, [
      addTrip(
        'A',
        { stopId: 'Perrache', departure: buildEvent('08:01') },
        { stopId: 'Bellecour', departure: buildEvent('08:05') },
        FOCH_CALL,
      ),
    ]);
    const [{ departureKey }] = (await getDepartures(server, 'stopId=lyon-bellecour')).items;

    await importTripUpdates(server, [
      addTrip('A', { stopId: 'Bellecour', departure: buildEvent('08:08') }, FOCH_CALL),
    ]);

    const { body } = await server.api.get(`/departures/${departureKey}`);
    expect(body.departure.expectedAt).toBe('2027-01-12T07:08:00.000Z');
  });
});
