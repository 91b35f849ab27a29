import { describe, expect, it } from 'vitest';

import { importTestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const lines = [{ shortName: 'A', trips: ['Gare 08:00, Mairie 08:02'] }];

describe('GET /networks', () => {
  it('lists ten networks, unavailable until their import', async () => {
    const { items } = (await server.api.get('/networks')).body;

    expect(items).toHaveLength(10);
    expect(items).toContainEqual({
      id: 'toulon',
      name: 'Toulon',
      center: { lat: 43.1242, lng: 5.928 },
      bounds: { south: 42.98, west: 5.75, north: 43.23, east: 6.26 },
      modes: ['bus'],
      isAvailable: false,
      isDemo: false,
    });
  });

  it.each([
    ['lyon', true],
    ['nice', false],
  ] as const)('marks %s as available, with isDemo %s', async (networkId, isDemo) => {
    await importTestFeed(server.context, { networkId, isDemo, lines });

    const { items } = (await server.api.get('/networks')).body;

    expect(items).toContainEqual(
      expect.objectContaining({ id: networkId, isAvailable: true, isDemo }),
    );
  });
});
