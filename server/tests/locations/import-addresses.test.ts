import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { importAddresses } from '../../src/modules/locations/import-addresses.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';
import { buildAddressCsv } from './address-csv.js';

const server = useTestServer();
const MERCIERE_CSV = buildAddressCsv(['5;;Rue Mercière;69002;Lyon;4.832;45.763']);
const GRENETTE_CSV = buildAddressCsv(['8;;Rue Grenette;69002;Lyon;4.834;45.762']);
let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'pepin-addresses-'));
  await importTestFeed(server.context, {
    lines: [{ shortName: 'A', mode: 'metro', trips: ['Perrache 08:00, Bellecour 08:02'] }],
  });
});

afterAll(() => rm(directory, { recursive: true }));

async function importFiles(contents: Buffer[], isDemo = false) {
  const sources = contents.map((_, index) => path.join(directory, `${index}.csv`));
  await Promise.all(sources.map((source, index) => writeFile(source, contents[index])));
  return importAddresses(server.context.db, { networkId: 'lyon', sources, isDemo });
}

async function searchAddresses(query: string) {
  await server.refreshStores();
  return (await server.api.get(`/locations?network=lyon&kinds=address&q=${query}`)).body.items;
}

async function listStreetNames() {
  return (await searchAddresses('rue')).map((address) => address.name).sort();
}

it.each([
  ['plain', MERCIERE_CSV],
  ['gzipped', gzipSync(MERCIERE_CSV)],
  ['with a BOM and CRLF', Buffer.from(`\ufeff${String(MERCIERE_CSV).replace('\n', '\r\n')}\r\n`)],
  ['with decimal commas', buildAddressCsv(['5;;Rue Mercière;69002;Lyon;4,832;45,763'])],
])('imports a file that is %s', async (_format, content) => {
  await importFiles([GRENETTE_CSV]);

  await importFiles([content]);

  expect(await searchAddresses('5 rue')).toEqual([
    {
      kind: 'address',
      name: '5 Rue Mercière',
      postcode: '69002',
      city: 'Lyon',
      lat: 45.763,
      lng: 4.832,
    },
  ]);
});

it('merges the files of one import', async () => {
  await importFiles([MERCIERE_CSV, GRENETTE_CSV]);

  expect(await listStreetNames()).toEqual(['Rue Grenette', 'Rue Mercière']);
});

it('counts the rows that it skips', async () => {
  const summary = await importFiles([
    buildAddressCsv([
      '5;;Rue Mercière;69002;Lyon;4.832;45.763',
      '1;;Rue de Rivoli;75004;Paris;2.36;48.85',
      '1;;Voie Ab/12;69002;Lyon;4.832;45.763',
      '7;p2;7P2 Rue Mercière;69002;Lyon;4.832;45.763',
      '6;;Rue Mercière;69002;Lyon;;',
      '6;;Rue Mercière;69 002;Lyon;4.832;45.763',
      'six;;Rue Mercière;69002;Lyon;4.832;45.763',
      '6;;;69002;Lyon;4.832;45.763',
    ]),
  ]);

  expect(summary).toEqual({
    addressCount: 1,
    streetCount: 1,
    outsideNetworkCount: 1,
    placeholderCount: 2,
    invalidCount: 4,
  });
});

it.each([
  ['a missing column', Buffer.from('numero;nom_voie\n1;Rue Neuve'), /header with rep, code_postal/],
  ['truncated gzip data', gzipSync(GRENETTE_CSV).subarray(0, 40), /unexpected end of file/],
  ['Latin-1 text', Buffer.from(String(MERCIERE_CSV), 'latin1'), /utf-8/],
  ['no row', Buffer.alloc(0), /No usable address/],
  ['another city', buildAddressCsv(['1;;Rue Foch;75016;Paris;2.28;48.87']), /1 outside/],
])('refuses a file with %s and keeps the previous addresses', async (_fault, content, message) => {
  await importFiles([MERCIERE_CSV]);

  await expect(importFiles([content])).rejects.toThrow(message);

  expect(await listStreetNames()).toEqual(['Rue Mercière']);
});

it('refuses an import in which one of the files is empty', async () => {
  await expect(importFiles([MERCIERE_CSV, Buffer.alloc(0)])).rejects.toThrow(/No usable.*1\.csv/);
});

it('names a file that does not exist', async () => {
  const request = { networkId: 'lyon', sources: ['absent.csv'], isDemo: false } as const;

  await expect(importAddresses(server.context.db, request)).rejects.toThrow(
    /Cannot read absent.csv/,
  );
});

it('keeps a real import when demo addresses are imported', async () => {
  await importFiles([MERCIERE_CSV]);

  await importFiles([GRENETTE_CSV], true);

  expect(await listStreetNames()).toEqual(['Rue Mercière']);
});

it('keeps exactly one of two concurrent imports', async () => {
  await Promise.all(
    [MERCIERE_CSV, GRENETTE_CSV].map((csv) =>
      importAddresses(server.context.db, { networkId: 'lyon', sources: [csv], isDemo: false }),
    ),
  );

  expect(await listStreetNames()).toHaveLength(1);
});
