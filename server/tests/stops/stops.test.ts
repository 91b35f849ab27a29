import { beforeAll, describe, expect, it } from 'vitest';

import { importTestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeAll(() =>
  importTestFeed(server.context, {
    stops: {
      Bellecour: [45.757, 4.83],
      Ampère: [45.755, 4.83],
      Cordeliers: [45.758, 4.83],
      Vaulx: [45.79, 4.92],
    },
    lines: [
      { shortName: 'C3', mode: 'bus', trips: ['Bellecour 08:00, Cordeliers 08:02, Vaulx 08:20'] },
      { shortName: 'A', trips: ['Ampère 08:00, Bellecour 08:02'] },
    ],
  }),
);

async function listStops(query: string) {
  return (await server.api.get(`/stops?${query}`)).body.items;
}

describe('GET /stops', () => {
  it('lists the stops within the radius, nearest first', async () => {
    const stops = await listStops('network=lyon&lat=45.758&lng=4.83&radiusM=300');

    expect(stops).toMatchObject([
      { name: 'Cordeliers', distanceM: 0 },
      { name: 'Bellecour', distanceM: 111 },
    ]);
  });

  it('lists the stops in a bounding box, rail and interchanges first', async () => {
    const stops = await listStops('network=lyon&bbox=4.8,45.7,4.9,45.8');

    expect(stops).toMatchObject([
      { name: 'Bellecour' },
      { name: 'Ampère' },
      { name: 'Cordeliers' },
    ]);
  });

  it('caps a bounding box at 150 stops', async () => {
    const calls = Array.from({ length: 160 }, (_, index) => `Stop${index} 08:00`).join(', ');
    const stops = Object.fromEntries(
      Array.from({ length: 160 }, (_, index) => [`Stop${index}`, [43.7 + index / 1000, 7.2]]),
    );
    const lines = [{ shortName: '1', trips: [calls] }];
    await importTestFeed(server.context, { networkId: 'nice', stops, lines });

    expect(await listStops('network=nice&bbox=-180,-90,180,90')).toHaveLength(150);
  });

  it.each([
    '',
    '&lat=45.7',
    '&lat=&lng=',
    '&lat=91&lng=4.8',
    '&lat=NaN&lng=4.8',
    '&lat=45.7&lng=4.8&radiusM=0',
    '&lat=45.7&lng=4.8&radiusM=5001',
    '&bbox=4.9,45.7,4.8,45.8',
    '&bbox=4.8,45.7,4.9,45.8&lat=45.7&lng=4.8',
  ])('refuses the query "%s"', async (query) => {
    const response = await server.api.get(`/stops?network=lyon${query}`);

    expect(response).toMatchObject({ status: 400, errorCode: 'INVALID_REQUEST' });
  });
});

describe('GET /stops/:id', () => {
  it('returns the stop with its lines, rail first', async () => {
    const { body } = await server.api.get('/stops/lyon-bellecour');

    expect(body).toEqual({
      id: 'lyon-bellecour',
      networkId: 'lyon',
      name: 'Bellecour',
      lat: 45.757,
      lng: 4.83,
      lineIds: ['lyon-metro-a', 'lyon-bus-c3'],
      modes: ['metro', 'bus'],
    });
  });

  it('returns a stop of an earlier edition, with no line', async () => {
    const importTrip = (trip: string) =>
      importTestFeed(server.context, {
        networkId: 'lille',
        lines: [{ shortName: '1', trips: [trip] }],
      });
    await importTrip('Rihour 08:00, Fives 08:02, Marbrerie 08:04');
    await importTrip('Rihour 08:00, Fives 08:02');

    const { body } = await server.api.get('/stops/lille-marbrerie');

    expect(body).toMatchObject({ name: 'Marbrerie', lineIds: [] });
  });

  it('answers 404 to an unknown id', async () => {
    const response = await server.api.get('/stops/lyon-unknown');

    expect(response).toMatchObject({ status: 404, errorCode: 'NOT_FOUND' });
  });
});
