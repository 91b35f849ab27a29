import { describe, expect, it } from 'vitest';

import { buildGtfsFiles, type TestLine, zipFiles } from '../support/gtfs-feed.js';
import { formatTrips, listPlatformIds } from '../support/timetable-text.js';
import { joinRows, readTestFeed, readZips, TRIP } from './fixtures.js';

const STOPS_HEADER = 'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station';
const ROUTES_HEADER = 'route_id,agency_id,route_short_name,route_type,route_color,route_text_color';
const STATION_ROWS = [
  'S,Bellecour,45.7578,4.832,1,',
  'p1,Bellecour quai 1,45.7579,4.832,0,S',
  'p2,Bellecour quai 2,45.7577,4.832,0,S',
  'e1,Sortie Rue Victor Hugo,45.757,4.832,2,S',
  'p3,Foch,45.769,4.844,0,',
];
const THREE_PLATFORM_LINES = [
  { shortName: 'A', trips: ['p1 08:00, p3 08:02', 'p3 09:00, p2 09:02'] },
];

function readStops(rows: string[], files = {}) {
  return readTestFeed({
    lines: THREE_PLATFORM_LINES,
    files: { 'stops.txt': joinRows(STOPS_HEADER, ...rows), ...files },
  });
}

function readRoute(row: string, networkId = 'ile-de-france') {
  return readTestFeed({ networkId, files: { 'routes.txt': joinRows(ROUTES_HEADER, row) } });
}

describe('stations', () => {
  it('makes one station of a parent and its platforms, without entrances', async () => {
    const { data } = await readStops(STATION_ROWS);

    expect(listPlatformIds(data)).toEqual([['p1', 'p2'], ['p3']]);
    expect(data.stations[0]).toMatchObject({ id: 'lyon-bellecour', lat: 45.7578, lng: 4.832 });
  });

  it('merges same-name platforms that are close together and have no parent', async () => {
    const { data } = await readStops([
      'p1,Église,45.75,4.83',
      'p2,EGLISE,45.751,4.83',
      'p3,Foch,45.7505,4.83',
    ]);

    expect(listPlatformIds(data)).toEqual([['p1', 'p2'], ['p3']]);
  });

  it('keeps distant namesakes apart, with distinct ids', async () => {
    const { data } = await readStops([
      'p1,Mairie,45.75,4.83',
      'p2,Mairie,45.76,4.83',
      'p3,Foch,45.77,4.83',
    ]);

    expect(data.stations.map((station) => station.id)).toEqual([
      'lyon-mairie',
      expect.stringMatching(/^lyon-mairie-[0-9a-f]{6}$/),
      'lyon-foch',
    ]);
  });

  it('strips control characters from a name, and names a nameless stop by its id', async () => {
    const { data } = await readStops(['p1,Foch\0,45.75,4.83', 'p2,,45.76,4.83', 'p3,,45.76,4.83']);

    expect(data.stations.map((station) => station.name)).toEqual(['Foch', 'p2', 'p3']);
  });

  it('leaves out a stop at which no trip calls', async () => {
    const { data } = await readTestFeed({ stops: { Dépôt: [45.7, 4.8] } });

    expect(data.stations.map((station) => station.name)).toEqual([
      'Perrache',
      'Ampère',
      'Bellecour',
    ]);
  });

  it('gives URL-safe ids of at most 64 characters to long names', async () => {
    const name = "Cœur d'Été / ".repeat(10);

    const { data } = await readStops([
      `p1,${name},45.75,4.83`,
      `p2,${name},45.76,4.83`,
      'p3,東,45.77,4.83',
    ]);

    expect(data.stations.map((station) => station.id)).toEqual(
      Array(3).fill(expect.stringMatching(/^lyon-[a-z0-9-]{0,59}$/)),
    );
  });

  it("expands a station's transfer to its platforms, unless a row names them", async () => {
    const transfers = joinRows(
      'from_stop_id,to_stop_id,transfer_type,min_transfer_time',
      'p1,p2,3,',
      'p2,p2,0,',
      'S,S,2,180',
    );

    const { data } = await readStops(STATION_ROWS, { 'transfers.txt': transfers });

    expect(data.transfers).toEqual({
      fromPlatformIndexes: Int32Array.of(0, 0, 1, 1),
      toPlatformIndexes: Int32Array.of(0, 1, 0, 1),
      durationsSec: Int32Array.of(180, -2, 180, -1),
    });
  });

  it('imports two zips whose ids overlap as one network', async () => {
    const buildZip = (line: TestLine, name: string, lat: number) =>
      zipFiles(buildGtfsFiles({ lines: [line], stops: { s2: { lat, lng: 4.8, name } } }));
    const trips = ['Bellecour 08:00, s2 08:09'];

    const { data } = await readZips(
      buildZip({ id: '1', shortName: 'T1', mode: 'tram', trips }, 'Debourg', 45.73),
      buildZip({ id: '1', shortName: 'C3', mode: 'bus', trips }, 'Vaulx', 45.78),
    );

    expect(formatTrips(data)).toEqual([
      'Bellecour 08:00, Debourg 08:09',
      'Bellecour 08:00, Vaulx 08:09',
    ]);
    expect(data.stations.map((station) => station.lineIndexes)).toEqual([[0, 1], [0], [1]]);
  });
});

describe('lines', () => {
  it('merges the routes of one name that share most of their stops', async () => {
    const { data } = await readTestFeed({
      lines: [
        { id: 'outbound', shortName: 'A', trips: [TRIP] },
        { id: 'inbound', shortName: 'A', trips: ['Foch 09:00, Bellecour 09:02, Ampère 09:04'] },
      ],
    });

    expect(data.lines).toMatchObject([
      { id: 'lyon-metro-a', gtfsRouteIds: ['outbound', 'inbound'], hasNamesake: false },
    ]);
  });

  it('keeps apart routes of one name that share few stops', async () => {
    const { data } = await readTestFeed({
      lines: [
        { id: 'north', shortName: 'Soir', trips: [TRIP] },
        { id: 'south', shortName: 'Soir', trips: ['Perrache 22:00, Oullins 22:10, Irigny 22:20'] },
      ],
    });

    expect(data.lines).toMatchObject([
      { hasNamesake: true, termini: ['Perrache', 'Bellecour'] },
      { hasNamesake: true, termini: ['Perrache', 'Irigny'] },
    ]);
  });

  it('keeps apart routes of one name from two agencies', async () => {
    const { data } = await readTestFeed({
      lines: ['r1', 'r2'].map((id) => ({ id, shortName: '1', trips: [TRIP] })),
      files: { 'routes.txt': joinRows(ROUTES_HEADER, 'r1,Operator,1,3', 'r2,Other,1,3') },
    });

    expect(data.lines).toHaveLength(2);
  });

  it.each([
    ['ile-de-france', 'RER,B,2', 'rer'],
    ['ile-de-france', 'Operator,L,2', 'transilien'],
    ['ile-de-france', 'Operator,C1,6', 'tram'],
    ['bordeaux', 'Operator,BAT3,4', 'bus'],
    ['lyon', 'Operator,F1,7', 'metro'],
    ['lyon', 'Operator,C3,11', 'bus'],
    ['nice', 'Operator,C32,715', 'bus'],
    ['rouen', 'Operator,T1,0', 'bus'],
    ['toulon', 'Operator,Faron,6', 'bus'],
  ])('maps the %s route %s to %s', async (networkId, route, expectedMode) => {
    const { data, summary } = await readRoute(`A,${route}`, networkId);

    expect(data.lines[0].mode).toBe(expectedMode);
    expect(summary.warnings).toEqual([]);
  });

  it('warns about an unknown route_type', async () => {
    const { summary } = await readRoute('A,Operator,A,42');

    expect(summary.warnings).toEqual(['route_type "42" is unknown; its routes are buses']);
  });

  it.each([
    ['empty', ',', '#5A6472', '#FFFFFF'],
    ['white', 'FFFFFF,000000', '#5A6472', '#FFFFFF'],
    ['lower-case', '3f2682,ffffff', '#3F2682', '#FFFFFF'],
    ['low-contrast', 'FFCD00,FFFFFF', '#FFCD00', '#000000'],
    ['readable', 'FCE000,93007C', '#FCE000', '#93007C'],
  ])('makes a readable badge of %s colours', async (_, colors, color, textColor) => {
    const { data } = await readRoute(`A,Operator,A,3,${colors}`);

    expect(data.lines[0]).toMatchObject({ color, textColor });
  });

  it.each([
    ['rer', '', 'Bellecour', null],
    ['rer', '148220', 'Bellecour', null],
    ['rer', 'QAVE', 'Bellecour', 'QAVE'],
    ['bus', 'INSA', 'INSA', null],
    ['bus', 'A | Centre  ville', 'Centre ville', null],
  ] as const)('reads the %s headsign "%s"', async (mode, headsign, direction, missionCode) => {
    const { data } = await readTestFeed({
      networkId: 'ile-de-france',
      lines: [{ shortName: 'A', mode, trips: [{ calls: TRIP, headsign }] }],
    });

    expect(data.patterns[0]).toMatchObject({ direction, missionCode });
  });
});
