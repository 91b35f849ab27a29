import { beforeAll, beforeEach, expect, it } from 'vitest';

import { importTestFeed } from '../support/gtfs-feed.js';
import {
  deleteDocuments,
  encodeGtfsRealtime,
  importDocument,
  importRecords,
  toInstant,
  toUnixTime,
} from '../support/realtime.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function toText(text: string) {
  return { translation: [{ text }] };
}

function importAlerts(...overrides: object[]) {
  const entities = overrides.map((override) => ({
    alert: { informedEntity: [{ routeId: 'A' }], headerText: toText('Travaux'), ...override },
  }));
  return importDocument(server, 'alerts', encodeGtfsRealtime(entities));
}

function buildRecord(id: string, overrides = {}) {
  const from = toInstant('07:00');
  return {
    id,
    lineIds: ['lyon-metro-a'],
    title: 'Travaux',
    body: '',
    severity: 'info',
    from,
    to: null,
    ...overrides,
  };
}

async function getMessages(query = '') {
  return (await server.api.get(`/traffic-messages?network=lyon${query}`)).body;
}

async function listMessageIds(query = '') {
  return (await getMessages(query)).items.map(({ id }: { id: string }) => id);
}

beforeAll(() =>
  importTestFeed(server.context, {
    lines: [
      { shortName: 'A', trips: ['Perrache 08:05, Bellecour 08:10'] },
      { shortName: 'D', trips: ['Bellecour 08:10, Vaise 08:20'] },
    ],
  }),
);
beforeEach(() => deleteDocuments(server));

it('says that no feed has been read', async () => {
  expect(await getMessages()).toEqual({
    items: [],
    source: 'unavailable',
    updatedAt: null,
    isStale: true,
  });
});

it('says that nothing is announced after a header-only feed', async () => {
  await importAlerts();

  expect(await getMessages()).toEqual({
    items: [],
    source: 'realtime',
    updatedAt: '2027-01-12T07:00:00.000Z',
    isStale: false,
  });
});

it('is stale once the last read is more than 10 min old', async () => {
  await importAlerts();

  server.clock.advance({ minutes: 11 });

  expect((await getMessages()).isStale).toBe(true);
});

it('lists current messages by severity, then upcoming ones, and no past one', async () => {
  await importRecords(server, 'traffic-messages', [
    buildRecord('upcoming', { severity: 'blocking', from: toInstant('21:00') }),
    buildRecord('past', { to: toInstant('08:00') }),
    buildRecord('info'),
    buildRecord('blocking', { severity: 'blocking' }),
    buildRecord('warning', { severity: 'warning' }),
  ]);

  expect(await listMessageIds()).toEqual(['blocking', 'warning', 'info', 'upcoming']);
});

it("lists a line's messages and those of the whole network", async () => {
  await importRecords(server, 'traffic-messages', [
    buildRecord('line-a'),
    buildRecord('line-d', { lineIds: ['D'] }),
    buildRecord('network', { lineIds: [] }),
    buildRecord('unknown-line', { lineIds: ['Z'] }),
  ]);

  expect(await listMessageIds('&lineId=lyon-metro-d')).toEqual(['line-d', 'network']);
});

it('refuses an unknown line', async () => {
  const response = await server.api.get('/traffic-messages?network=lyon&lineId=nice-tram-1');

  expect(response).toMatchObject({ status: 400, errorCode: 'UNKNOWN_LINE' });
});

it.each([
  ['<p>Ligne <b>A</b> coup&eacute;e</p><p>Bus &amp; tram</p>', 'Ligne A coupée\n\nBus & tram'],
  ['retard < 5 min', 'retard < 5 min'],
  ['Attente <5 min, trajet >20 min', 'Attente <5 min, trajet >20 min'],
  ['Dimanche\nLigne A', 'Dimanche\nLigne A'],
  ['<a href="https://transit.example">Détails</a><script>run()</script>', 'Détails'],
])('turns the description %j into plain text', async (html, body) => {
  await importAlerts({ descriptionText: toText(html) });

  expect((await getMessages()).items).toMatchObject([{ body }]);
});

it.each([
  [
    [
      { text: 'Works', language: 'en' },
      { text: 'Travaux', language: 'fr-FR' },
    ],
    'Travaux',
  ],
  [[{ text: 'Works', language: 'en' }, { text: 'Travaux' }], 'Travaux'],
  [[{ text: '  TR/T2/Coupe/2BX ARTS-GARE' }], 'Ligne coupée à Pl. Europe ce matin.'],
  [[], 'Ligne coupée à Pl. Europe ce matin.'],
])('titles an alert whose header is %j', async (translation, title) => {
  await importAlerts({
    headerText: { translation },
    descriptionText: toText('Ligne coupée à Pl. Europe ce matin.Reprise à midi.'),
  });

  expect((await getMessages()).items).toMatchObject([{ title }]);
});

it.each([
  [{ effect: 'NO_SERVICE' }, 'blocking'],
  [{ effect: 'DETOUR' }, 'warning'],
  [{ effect: 'ADDITIONAL_SERVICE' }, 'info'],
  [{}, 'info'],
  [{ effect: 'UNKNOWN_EFFECT', severityLevel: 'SEVERE' }, 'blocking'],
  [{ effect: 'NO_SERVICE', informedEntity: [{ trip: { tripId: 'A-1' } }] }, 'warning'],
])('rates %j as %s', async (alert, severity) => {
  await importAlerts(alert);

  expect((await getMessages()).items).toMatchObject([{ severity }]);
});

it.each([
  [{ stopId: 'Bellecour' }, ['lyon-metro-a', 'lyon-metro-d']],
  [{ stopId: 'Bellecour', routeId: 'D' }, ['lyon-metro-d']],
  [{ trip: { tripId: 'D-1' } }, ['lyon-metro-d']],
  [{ agencyId: 'Operator' }, []],
])('derives the lines of %j', async (selector, lineIds) => {
  await importAlerts({ informedEntity: [selector] });

  expect((await getMessages()).items).toMatchObject([{ lineIds }]);
});

it('gives the next period of an alert that is between two', async () => {
  await importAlerts({
    activePeriod: [
      { start: toUnixTime('21:00'), end: toUnixTime('23:00') },
      { start: toUnixTime('05:00'), end: toUnixTime('07:00') },
    ],
  });

  expect((await getMessages()).items).toMatchObject([
    { from: '2027-01-12T20:00:00.000Z', to: '2027-01-12T22:00:00.000Z', isActive: false },
  ]);
});
