import { beforeAll, describe, expect, it } from 'vitest';

import { inventDepartures } from '../../dev/stand-in-feed/invent-departures.js';
import { buildSampleGtfs } from '../../dev/sample-networks/build-sample-gtfs.js';
import { LYON } from '../../dev/sample-networks/definitions/lyon.js';
import { importGtfs } from '../../src/modules/gtfs/import-gtfs.js';
import { getDepartures, listDepartures } from '../support/departures.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { importTripUpdates } from '../support/realtime.js';
import { useTestServer } from '../support/test-server.js';

const AT_BELLECOUR = 'stopId=lyon-bellecour';

describe('on a sample network', () => {
  const server = useTestServer();

  beforeAll(async () => {
    await importGtfs(server.context.db, {
      networkId: 'lyon',
      zips: [buildSampleGtfs(LYON)],
      isDemo: true,
    });
    await server.refreshStores();
    await server.runJobs();
  });

  async function changeDeparture(action: string, index: number, body = {}) {
    const before = (await getDepartures(server, AT_BELLECOUR)).items[index];
    const { departureKey } = before;
    await server.api.post(`/dev/feed/${action}`, { networkId: 'lyon', departureKey, ...body });
    return { before, after: (await server.api.get(`/departures/${departureKey}`)).body };
  }

  it('says that its data is a demo', async () => {
    expect(await getDepartures(server, AT_BELLECOUR)).toMatchObject({
      source: 'demo',
      isStale: false,
    });
  });

  it('gives a trip the same record at a later read', () => {
    const timetable = server.context.timetables.get('lyon');
    const laterRecords = inventDepartures(timetable, new Date('2027-01-12T07:10:00Z'));

    const records = inventDepartures(timetable, new Date('2027-01-12T07:00:00Z'));

    expect(laterRecords).toContainEqual(records.at(-1));
  });

  it('moves a departure by exactly the added delay', async () => {
    const { before, after } = await changeDeparture('delay', 3, { delayMin: 5 });

    expect(Date.parse(after.departure.expectedAt) - Date.parse(before.expectedAt)).toBe(300_000);
  });

  it('cancels a departure and the rest of its trip', async () => {
    const { after } = await changeDeparture('cancel', 8);

    expect([after.departure.cancelled, after.calls.at(-1).cancelled]).toEqual([true, true]);
  });

  it('leaves the traffic messages stale while it fails', async () => {
    await server.api.post('/dev/feed/failure', { networkId: 'lyon', isFailing: true });

    const { body } = await server.api.get('/traffic-messages?network=lyon');

    await server.api.post('/dev/feed/failure', { networkId: 'lyon', isFailing: false });
    expect(body).toMatchObject({ isStale: true, updatedAt: '2027-01-12T07:00:00.000Z' });
  });
});

describe('on a real timetable that replaced a sample network', () => {
  const server = useTestServer();
  const lines = [
    { shortName: 'A', trips: ['Bellecour 08:10, Foch 08:15', 'Bellecour 08:20, Foch 08:25'] },
    { shortName: 'B', trips: ['Gerland 08:10, Oullins 08:15'] },
  ];

  beforeAll(async () => {
    await importTestFeed(server.context, { lines, isDemo: true });
    await server.runJobs();
    await importTestFeed(server.context, { lines });
  });

  it('invents no message and drops those of the sample', async () => {
    await server.runJobs();

    expect((await server.api.get('/traffic-messages?network=lyon')).body).toMatchObject({
      items: [],
      source: 'unavailable',
    });
  });

  it('leaves imported trip updates alone', async () => {
    await importTripUpdates(server, [{ trip: { tripId: 'A-1' }, delay: 120 }]);

    await server.runJobs();

    expect(await listDepartures(server, AT_BELLECOUR)).toEqual(['A 08:10 at 08:12', 'A 08:20']);
  });
});
