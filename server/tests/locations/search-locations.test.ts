import { beforeAll, describe, expect, it } from 'vitest';

import { importAddresses } from '../../src/modules/locations/import-addresses.js';
import { importTestFeed } from '../support/gtfs-feed.js';
import { useTestServer } from '../support/test-server.js';
import { buildAddressCsv } from './address-csv.js';

const server = useTestServer();

function writeTrip(...stopNames: string[]) {
  return stopNames.map((name, index) => `${name} 08:${10 + index}`).join(', ');
}

beforeAll(async () => {
  await importTestFeed(server.context, {
    networkId: 'ile-de-france',
    lines: [
      {
        shortName: '4',
        mode: 'metro',
        trips: [writeTrip("Gare de l'Est", 'Châtelet', 'Saint-Michel', 'Montparnasse Bienvenüe')],
      },
      {
        shortName: '14',
        mode: 'metro',
        trips: [writeTrip('Gare Saint-Lazare', 'Châtelet', 'Bercy', 'Stalingrad')],
      },
      { shortName: 'A', mode: 'rer', trips: [writeTrip('La Défense', 'Châtelet - Les Halles')] },
      { shortName: 'T3a', mode: 'tram', trips: [writeTrip('Porte Dorée', 'Didot')] },
      {
        id: 'bus-4',
        shortName: '4',
        mode: 'bus',
        trips: [writeTrip('Saint-Lazare', 'Sacré-Cœur', 'Église du Sacré-Cœur', 'Gare Est Poste')],
      },
    ],
  });
  await importAddresses(server.context.db, {
    networkId: 'ile-de-france',
    isDemo: false,
    sources: [
      buildAddressCsv([
        '10;;Rue de Rivoli;75004;Paris 4e Arrondissement;2.361;48.851',
        '12;;Rue de Rivoli;75004;Paris 4e Arrondissement;2.362;48.852',
        '12;b;Rue de Rivoli;75004;Paris 4e Arrondissement;2.363;48.853',
        '99;;Rue de Rivoli;75001;Paris 1er Arrondissement;2.335;48.863',
        '7;;Rue du 4 Septembre;75002;Paris 2e Arrondissement;2.34;48.869',
        '3;;Boulevard Saint-Michel;75005;Paris 5e Arrondissement;2.344;48.853',
        '1;;Voie Ab/12;75012;Paris 12e Arrondissement;2.39;48.84',
      ]),
    ],
  });
  await server.refreshStores();
});

async function searchLocations(q: string, parameters = {}) {
  const query = new URLSearchParams({ network: 'ile-de-france', q, ...parameters });
  return (await server.api.get(`/locations?${query}`)).body.items;
}

describe('stops', () => {
  it.each([
    ['chatelet', 'Châtelet'],
    ['st lazare', 'Gare Saint-Lazare'],
    ['Saint-Lazare', 'Gare Saint-Lazare'],
    ['gare de l est', "Gare de l'Est"],
    ["gare de l'est", "Gare de l'Est"],
    ['gare de l’est', "Gare de l'Est"],
    ['sacre coeur', 'Sacré-Cœur'],
    ['SACRÉ CŒUR', 'Sacré-Cœur'],
    ['montp', 'Montparnasse Bienvenüe'],
    ['stal', 'Stalingrad'],
    ['halles', 'Châtelet - Les Halles'],
    ['defense', 'La Défense'],
    ['gare de bercy', 'Bercy'],
    ['metro saint michel', 'Saint-Michel'],
    ['pte doree', 'Porte Dorée'],
  ])('ranks first for %j the stop %j', async (query, expectedName) => {
    expect((await searchLocations(query))[0]).toMatchObject({ kind: 'stop', name: expectedName });
  });

  it.each([
    ['a missing letter', 'chatlet', 'Châtelet'],
    ['an extra letter', 'chattelet', 'Châtelet'],
    ['a wrong letter', 'chatelat', 'Châtelet'],
    ['swapped letters', 'chtaelet', 'Châtelet'],
    ['a typo in an unfinished word', 'monpar', 'Montparnasse Bienvenüe'],
    ['a missing space', 'stlazare', 'Gare Saint-Lazare'],
    ['a letter for a space', 'portexdoree', 'Porte Dorée'],
    ['a typo in a short word', "gare ed l'est", "Gare de l'Est"],
    ['an extra space', 'mont parnasse', 'Montparnasse Bienvenüe'],
  ])('tolerates %s', async (_typo, query, expectedName) => {
    expect((await searchLocations(query))[0].name).toBe(expectedName);
  });

  it('lists the lines of a stop', async () => {
    expect((await searchLocations('chatelet'))[0]).toMatchObject({
      id: 'ile-de-france-chatelet',
      lineIds: ['ile-de-france-metro-4', 'ile-de-france-metro-14'],
      landmarkName: null,
    });
  });
});

describe('lines', () => {
  it.each([
    ['14', ['ile-de-france-metro-14']],
    ['4', ['ile-de-france-metro-4', 'ile-de-france-bus-4']],
    ['bus 4', ['ile-de-france-bus-4']],
    ['M4', ['ile-de-france-metro-4']],
    ['RER A', ['ile-de-france-rer-a']],
    ['ligne a', ['ile-de-france-rer-a']],
    ['t3', ['ile-de-france-tram-t3a']],
    ['métro', ['ile-de-france-metro-4', 'ile-de-france-metro-14']],
    ['4 rue de rivoli', []],
  ])('finds for %j the lines %j', async (query, expectedIds) => {
    const lines = await searchLocations(query, { kinds: 'line' });

    expect(lines.map((line) => line.id)).toEqual(expectedIds);
  });
});

describe('addresses', () => {
  it.each([
    ['12 rue de rivoli', '12 Rue de Rivoli', '75004'],
    ['12 r rivoli', '12 Rue de Rivoli', '75004'],
    ['12, rue de Rivoli, Paris', '12 Rue de Rivoli', '75004'],
    ['12 rue de rivoli paris 4e', '12 Rue de Rivoli', '75004'],
    ['12 rue de rivoli 750', '12 Rue de Rivoli', '75004'],
    ['rue de rivoli 12', '12 Rue de Rivoli', '75004'],
    ['12 rue de rivolli', '12 Rue de Rivoli', '75004'],
    ['12 bis rue de rivoli', '12 bis Rue de Rivoli', '75004'],
    ['12b rivoli', '12 bis Rue de Rivoli', '75004'],
    ['12 ter rue de rivoli', '12 Rue de Rivoli', '75004'],
    ['99 rue de rivoli', '99 Rue de Rivoli', '75001'],
    ['rue de Rivoli 75004', 'Rue de Rivoli', '75004'],
    ['rue de Rivoli 75001', 'Rue de Rivoli', '75001'],
    ['500 rue de rivoli', 'Rue de Rivoli', '75004'],
    ['rue du quatre septembre', 'Rue du 4 Septembre', '75002'],
    ['rue du 4 septembre', 'Rue du 4 Septembre', '75002'],
    ['7 rue du 4 septembre', '7 Rue du 4 Septembre', '75002'],
    ['3 bd st michel', '3 Boulevard Saint-Michel', '75005'],
  ])('resolves %j to %j in %s', async (query, name, postcode) => {
    expect((await searchLocations(query))[0]).toMatchObject({ kind: 'address', name, postcode });
  });

  it('returns the position and the city of a house number', async () => {
    expect((await searchLocations('12 rue de rivoli'))[0]).toMatchObject({
      lat: 48.852,
      lng: 2.362,
      city: 'Paris 4e',
    });
  });

  it('leaves addresses out when only stops are requested', async () => {
    expect(await searchLocations('rivoli', { kinds: 'stop' })).toEqual([]);
  });
});

describe('namesakes', () => {
  beforeAll(async () => {
    await importTestFeed(server.context, {
      networkId: 'lyon',
      stops: {
        'Mairie#west': { lat: 45.76, lng: 4.7, name: 'Mairie' },
        Château: [45.761, 4.705],
        'Mairie#east': { lat: 45.76, lng: 4.9, name: 'Mairie' },
        Stade: [45.761, 4.905],
      },
      lines: [
        { shortName: '1', mode: 'bus', trips: [writeTrip('Mairie#west', 'Château')] },
        { shortName: '2', mode: 'bus', trips: [writeTrip('Mairie#east', 'Stade')] },
      ],
    });
  });

  it.each([
    [4.71, ['Château', 'Stade']],
    [4.89, ['Stade', 'Château']],
  ])('names a landmark for each, nearest to longitude %d first', async (lng, expectedNames) => {
    const stops = await searchLocations('mairie', { network: 'lyon', lat: 45.76, lng });

    expect(stops.map((stop) => stop.landmarkName)).toEqual(expectedNames);
  });
});

it.each(['', '   ', '%_\\', '🚇', 'zzzzzz', 'voie ab', '75004', 'constructor'])(
  'finds nothing for %j',
  async (query) => {
    expect(await searchLocations(query)).toEqual([]);
  },
);

it.each([
  'network=ile-de-france',
  'network=atlantis&q=gare',
  `network=ile-de-france&q=${'a'.repeat(101)}`,
  'network=ile-de-france&q=gare&kinds=airport',
  'network=ile-de-france&q=gare&lat=48.8',
  'network=ile-de-france&q=gare&lat=91&lng=2',
])('refuses the query %s', async (query) => {
  expect((await server.api.get(`/locations?${query}`)).errorCode).toBe('INVALID_REQUEST');
});

it('refuses a network that has no timetable', async () => {
  const response = await server.api.get('/locations?network=toulon&q=gare');

  expect(response.errorCode).toBe('NETWORK_UNAVAILABLE');
});
