import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { importRealtime } from '../../src/modules/realtime/import-realtime.js';
import type { FeedKind } from '../../src/modules/realtime/transit-feed.js';
import { runCli } from '../support/cli.js';
import { buildDepartureRecord, getDepartures, listDepartures } from '../support/departures.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import {
  deleteDocuments,
  encodeGtfsRealtime,
  toInstant,
  writeFeedFile,
} from '../support/realtime.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const AT_BELLECOUR = 'stopId=lyon-bellecour';
const FEED = {
  lines: [
    {
      shortName: 'A',
      trips: [
        'Bellecour 08:10, Foch 08:15, Vaulx-en-Velin 08:30',
        'Bellecour 08:10, Perrache 08:15',
      ],
    },
  ],
};
const DELAY_CAPTURE = encodeGtfsRealtime([{ tripUpdate: { trip: { tripId: 'A-1' }, delay: 120 } }]);
const ALERT_CAPTURE = encodeGtfsRealtime([
  { alert: { headerText: { translation: [{ text: 'Grève' }] } } },
]);

async function importFile(fileName: string, content: Uint8Array | string, kind?: FeedKind) {
  const filePath = await writeFeedFile(fileName, content);
  const summary = await importRealtime(server.context, { networkId: 'lyon', filePath, kind });
  await server.refreshStores();
  return summary;
}

function importRecord(overrides = {}) {
  return importFile('departures.json', JSON.stringify([buildDepartureRecord(overrides)]));
}

beforeEach(async () => {
  await importTestFeed(server.context, FEED);
  await deleteDocuments(server);
});

describe('JSON records', () => {
  it.each([
    ['API ids', {}],
    ['GTFS ids', { stopId: 'Bellecour', lineId: 'A' }],
    ['a shortened direction', { direction: 'Vaulx' }],
    ['a UTC offset', { scheduledAt: '2027-01-12T08:10:00+01:00' }],
  ])('delay the departure that they name with %s', async (_, overrides) => {
    await importRecord(overrides);

    expect(await listDepartures(server, AT_BELLECOUR)).toEqual(['A 08:10', 'A 08:10 at 08:15']);
  });

  it('carry the delay and the vehicle downstream, and not the track', async () => {
    await importRecord({ track: 'B', shortTrain: true, airConditioned: true });

    expect((await getDepartures(server, 'stopId=lyon-foch')).items).toMatchObject([
      { delayMin: 5, shortTrain: true, airConditioned: true, track: null },
    ]);
  });

  it('are ignored when their direction fits two departures', async () => {
    const { counts } = await importRecord({ direction: 'e' });

    expect(counts).toMatchObject({ updatedTrips: 0, unmatchedUpdates: 1 });
  });

  it('are counted when the timetable has no such departure', async () => {
    const { counts } = await importRecord({ scheduledAt: toInstant('08:11') });

    expect(counts).toMatchObject({ updatedTrips: 0, unmatchedUpdates: 1 });
  });
});

it('counts what it ignores in a capture', async () => {
  const tripUpdates = [
    { trip: { tripId: 'A-1' }, stopTimeUpdate: [{ stopId: 'Foch', departure: { delay: 20_000 } }] },
    { trip: { tripId: 'A-1' }, delay: 60 },
    { trip: { tripId: 'A-2' }, stopTimeUpdate: [{ stopId: 'Unknown', departure: { delay: 60 } }] },
    { trip: { tripId: 'unknown' }, delay: 60 },
  ];

  const { counts } = await importFile(
    'feed.pb',
    encodeGtfsRealtime(tripUpdates.map((tripUpdate) => ({ tripUpdate }))),
  );

  expect(counts).toMatchObject({
    implausibleDelays: 1,
    repeatedTrips: 1,
    unmatchedStops: 1,
    unmatchedUpdates: 1,
  });
});

it('keeps the trip updates when it imports alerts', async () => {
  await importFile('trips.pb', DELAY_CAPTURE);

  await importFile('alerts.pb', ALERT_CAPTURE);

  expect(await listDepartures(server, AT_BELLECOUR)).toContain('A 08:10 at 08:12');
});

it('does not report a read of the traffic messages after trip updates alone', async () => {
  await importFile('trips.pb', DELAY_CAPTURE);

  expect((await server.api.get('/traffic-messages?network=lyon')).body.updatedAt).toBeNull();
});

it.each([
  [undefined, ['trip-updates', 'alerts']],
  ['alerts' as const, ['alerts']],
])('imports a header-only feed with kind %s as empty %j', async (kind, kinds) => {
  expect(await importFile('empty.pb', encodeGtfsRealtime([]), kind)).toMatchObject({ kinds });
});

it.each([
  ['HTML', 'feed.pb', '<!doctype html><title>502</title>', 'Cannot import'],
  ['no bytes', 'feed.pb', '', 'header is missing'],
  ['truncated bytes', 'feed.pb', DELAY_CAPTURE.subarray(0, -3), 'index out of range'],
  [
    'a differential feed',
    'feed.pb',
    encodeGtfsRealtime([], { incrementality: 'DIFFERENTIAL' }),
    'expected FULL_DATASET',
  ],
  ['a JSON object', 'feed.json', '{}', 'not an array of records'],
  [
    'an invalid record',
    'feed.json',
    JSON.stringify([buildDepartureRecord({ expectedAt: '08:15' })]),
    'record 0.expectedAt is invalid',
  ],
])('refuses %s and keeps the stored data', async (_, fileName, content, message) => {
  await importFile('trips.pb', DELAY_CAPTURE);

  await expect(importFile(fileName, content)).rejects.toThrow(message);

  await server.refreshStores();
  expect(await listDepartures(server, AT_BELLECOUR)).toContain('A 08:10 at 08:12');
});

it('refuses a file past the size limit', async () => {
  await expect(importFile('feed.pb', Buffer.alloc(15_000_001))).rejects.toThrow(
    'the maximum is 15000000',
  );
});

it('serves the stored data from another instance', async () => {
  await importFile('trips.pb', DELAY_CAPTURE);

  const sibling = await server.startSibling();
  onTestFinished(sibling.stop);

  expect(await listDepartures(sibling, AT_BELLECOUR)).toContain('A 08:10 at 08:12');
});

it('applies the stored data to a new edition of the timetable', async () => {
  await importFile('trips.pb', DELAY_CAPTURE);

  await importTestFeed(server.context, {
    lines: [{ shortName: '1', trips: ['Bellecour 08:05, Foch 08:09'] }, ...FEED.lines],
  });
  await server.refreshStores();

  expect(await listDepartures(server, AT_BELLECOUR)).toEqual([
    '1 08:05',
    'A 08:10',
    'A 08:10 at 08:12',
  ]);
});

it('imports a file through the import-realtime command', async () => {
  const filePath = await writeFeedFile('departures.json', JSON.stringify([buildDepartureRecord()]));

  await runCli(server, 'import-realtime', 'lyon', filePath);

  await server.refreshStores();
  expect(await listDepartures(server, AT_BELLECOUR)).toContain('A 08:10 at 08:15');
});
