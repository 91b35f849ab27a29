import { beforeAll, describe, expect, it } from 'vitest';

import { importTestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeAll(() =>
  importTestFeed(server.context, {
    stops: { Perrache: [45.75, 4.82], Bellecour: [45.757, 4.832] },
    lines: [
      { shortName: '10', mode: 'bus', trips: ['Bellecour 08:00, Oullins 08:20'] },
      { id: 'east', shortName: '9', mode: 'bus', trips: ['Bron 08:00, Mi-Plaine 08:20'] },
      { id: 'west', shortName: '9', mode: 'bus', trips: ['Tassin 08:00, Craponne 08:20'] },
      { shortName: 'A', color: 'C8102E', trips: ['Perrache 08:00, Bellecour 08:04'] },
    ],
  }),
);

describe('GET /lines', () => {
  it('lists lines by mode and number, with termini for namesakes only', async () => {
    const { items } = (await server.api.get('/lines?network=lyon')).body;

    expect(items.map(({ shortName, termini }) => [shortName, termini])).toEqual([
      ['A', undefined],
      ['9', ['Bron', 'Mi-Plaine']],
      ['9', ['Tassin', 'Craponne']],
      ['10', undefined],
    ]);
  });

  it.each(['/lines', '/line-geometries'])('answers 304 to the current ETag of %s', async (path) => {
    const { headers } = await server.api.get(`${path}?network=lyon`);

    const { status } = await server.api.get(`${path}?network=lyon`, {
      'If-None-Match': headers.get('ETag'),
    });

    expect(status).toBe(304);
  });

  it.each([
    ['/lines', 400, 'INVALID_REQUEST'],
    ['/lines?network=nantes', 400, 'INVALID_REQUEST'],
    ['/lines?network=nice', 404, 'NETWORK_UNAVAILABLE'],
    ['/lines/lyon-metro-z', 404, 'NOT_FOUND'],
    ['/lines/nice-tram-l1', 404, 'NOT_FOUND'],
    ['/lines/constructor', 404, 'NOT_FOUND'],
  ])('answers %s with %i %s', async (path, status, errorCode) => {
    expect(await server.api.get(path)).toMatchObject({ status, errorCode });
  });
});

describe('GET /lines/:id', () => {
  it('returns the line with its stops and their connections', async () => {
    const { body } = await server.api.get('/lines/lyon-metro-a');

    expect(body).toMatchObject({
      networkId: 'lyon',
      mode: 'metro',
      color: '#C8102E',
      termini: ['Perrache', 'Bellecour'],
      stops: [
        { id: 'lyon-perrache', name: 'Perrache', connectionLineIds: [] },
        { id: 'lyon-bellecour', name: 'Bellecour', connectionLineIds: ['lyon-bus-10'] },
      ],
      branches: [{ stopIds: ['lyon-perrache', 'lyon-bellecour'] }],
    });
  });
});

describe('GET /line-geometries', () => {
  it('draws rail lines through their stops and leaves out buses', async () => {
    const { items } = (await server.api.get('/line-geometries?network=lyon')).body;

    expect(items).toEqual([
      {
        lineId: 'lyon-metro-a',
        mode: 'metro',
        color: '#C8102E',
        paths: [
          [
            { lat: 45.75, lng: 4.82 },
            { lat: 45.757, lng: 4.832 },
          ],
        ],
      },
    ]);
  });
});
