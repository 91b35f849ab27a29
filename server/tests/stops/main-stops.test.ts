import { expect, it } from 'vitest';

import { importTestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('lists the stops of the whole network, interchanges first', async () => {
  await importTestFeed(server.context, {
    lines: [
      { shortName: 'A', trips: ['Perrache 08:00, Bellecour 08:02'] },
      { shortName: 'D', trips: ['Valmy 08:00, Bellecour 08:05'] },
    ],
  });

  const { body } = await server.api.get('/main-stops?network=lyon');

  expect(body.items.map((stop) => stop.name)).toEqual(['Bellecour', 'Perrache', 'Valmy']);
});
