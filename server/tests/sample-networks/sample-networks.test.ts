import { beforeAll, expect, it } from 'vitest';

import { SAMPLE_NETWORKS } from '../../dev/sample-networks/definitions/index.js';
import { listSampleStations } from '../../dev/sample-networks/sample-network.js';
import { seedSampleNetworks } from '../../dev/sample-networks/seed-sample-networks.js';
import { NETWORK_IDS, NETWORKS } from '../../src/modules/networks/network-registry.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

beforeAll(() => seedSampleNetworks(server.context));

it.each(NETWORK_IDS)('gives %s at least five demo lines, in every mode of the network', (id) => {
  const { isDemo, lines } = server.context.timetables.get(id);

  expect(isDemo).toBe(true);
  expect(lines.length).toBeGreaterThanOrEqual(5);
  expect([...new Set(lines.map((line) => line.mode))]).toEqual(NETWORKS[id].modes);
});

it.each(SAMPLE_NETWORKS)('imports each station of $id as one stop', (network) => {
  const importedNames = server.context.timetables.get(network.id).stations.map(({ name }) => name);

  expect(importedNames).toContain(network.centralStopName);
  expect(importedNames.sort()).toEqual(
    listSampleStations(network)
      .map(({ name }) => name)
      .sort(),
  );
});

it('makes the sample addresses searchable', async () => {
  await server.refreshStores();

  const response = await server.api.get('/locations?network=lyon&q=8 place de fourviere');

  expect(response.body.items[0].name).toBe('8 Place de Fourvière');
});

it('does not import an unchanged network again', async () => {
  const { version } = server.context.timetables.get('lyon');

  await seedSampleNetworks(server.context);

  expect(server.context.timetables.get('lyon').version).toBe(version);
});

it('keeps a real import, even when the sample network has changed', async () => {
  await importTestFeed(server.context, {
    networkId: 'toulon',
    lines: [{ shortName: '40', mode: 'bus', trips: ['Espaluns 08:00, Mont Faron 08:20'] }],
  });
  await server.context.database.pool.query('DELETE FROM dev_sample_digests');

  await seedSampleNetworks(server.context);

  expect(server.context.timetables.get('toulon').lines).toMatchObject([{ shortName: '40' }]);
});
