import { describe, expect, it } from 'vitest';

import { assignEntityIds } from '../../src/modules/gtfs/assign-entity-ids.js';
import { indexTimetable } from '../../src/modules/timetables/index-timetable.js';
import { findLine, findStation } from '../../src/modules/timetables/timetable-queries.js';
import type { TimetableData } from '../../src/modules/timetables/timetable.js';
import type { TestFeed } from '../support/gtfs-feed.js';
import { readTestFeed, TRIP } from './fixtures.js';

async function importEditions(...editions: Partial<TestFeed>[]) {
  let previous: TimetableData | undefined;
  for (const edition of editions) {
    const { data } = await readTestFeed(edition);
    assignEntityIds(data, previous);
    previous = data;
  }
  return indexTimetable(previous as TimetableData, 'test', new Date(0));
}

/** One line through stops given as `[stop_id, name, latitude]`. */
function buildEdition(...stops: [string, string, number][]): TestFeed {
  return {
    stops: Object.fromEntries(stops.map(([id, name, lat]) => [id, { name, lat, lng: 4.83 }])),
    lines: [
      { shortName: 'A', trips: [`${stops.map(([id]) => `${id} 08:00`).join(', ')}, End 09:00`] },
    ],
  };
}

describe('a new edition', () => {
  it.each([
    ['is renumbered and moves', ['9', 'Gare Saint-Paul', 45.703]],
    ['is renamed and keeps its stop_id', ['1', 'Opéra', 45.701]],
    ['is renumbered and reworded', ['9', 'Saint-Paul - Gare SNCF', 45.701]],
    ['is renumbered and renamed where it stands', ['9', 'Opéra', 45.7001]],
  ])('keeps the id of a station that %s', async (_, stop) => {
    const timetable = await importEditions(
      buildEdition(['1', 'Gare Saint-Paul', 45.7]),
      buildEdition(stop),
    );

    expect(timetable.stations[0].id).toBe('lyon-gare-saint-paul');
  });

  it("does not give a station's id to a distant namesake", async () => {
    const timetable = await importEditions(
      buildEdition(['1', 'Mairie', 45.7]),
      buildEdition(['1', 'Mairie', 45.9], ['2', 'Mairie', 45.7]),
    );

    expect(findStation(timetable, 'lyon-mairie')?.lat).toBe(45.7);
  });

  it('resolves both ids of two stations that merge', async () => {
    const timetable = await importEditions(
      buildEdition(['1', 'Jet d’eau', 45.7], ['2', 'Mendès France', 45.701]),
      buildEdition(['1', 'Jet d’eau', 45.7], ['2', 'Jet d’eau', 45.701]),
    );

    expect(findStation(timetable, 'lyon-mendes-france')?.id).toBe('lyon-jet-d-eau');
  });

  it('still resolves a station that is no longer served, two editions later', async () => {
    const withoutFoch = buildEdition(['2', 'Cusset', 45.9]);

    const timetable = await importEditions(
      buildEdition(['1', 'Foch', 45.7]),
      withoutFoch,
      withoutFoch,
    );

    expect(findStation(timetable, 'lyon-foch')).toMatchObject({ name: 'Foch', lineIndexes: [] });
  });

  it('gives its id back to a station that returns', async () => {
    const withFoch = buildEdition(['1', 'Foch', 45.7]);

    const timetable = await importEditions(withFoch, buildEdition(['2', 'Cusset', 45.9]), withFoch);

    expect(timetable.stations[0].id).toBe('lyon-foch');
  });

  it.each([
    ['changes its route_id', { id: 'new', shortName: 'A', trips: [TRIP] }],
    ['is renamed', { id: 'A', shortName: 'MA', trips: [TRIP] }],
  ])('keeps the id of a line that %s', async (_, line) => {
    const timetable = await importEditions({}, { lines: [line] });

    expect(timetable.lines[0].id).toBe('lyon-metro-a');
  });

  it('tells namesake lines apart by their stops when their route ids swap', async () => {
    const stops = { N1: [45.8, 4.8], N2: [45.81, 4.8], S1: [45.7, 4.8], S2: [45.71, 4.8] };
    const buildLines = (northId: string, southId: string) => [
      { id: northId, shortName: 'Soir', trips: ['N1 22:00, N2 22:10'] },
      { id: southId, shortName: 'Soir', trips: ['S1 22:00, S2 22:10'] },
    ];

    const timetable = await importEditions(
      { stops, lines: buildLines('1', '2') },
      { stops, lines: buildLines('2', '1') },
    );

    expect(findLine(timetable, 'lyon-metro-soir')?.termini).toEqual(['N1', 'N2']);
  });

  it('still resolves a line that no longer runs', async () => {
    const timetable = await importEditions({}, { lines: [{ shortName: 'B', trips: [TRIP] }] });

    expect(findLine(timetable, 'lyon-metro-a')).toMatchObject({
      shortName: 'A',
      patternIndexes: [],
    });
  });

  it('keeps the ids of a sample network, whose positions are approximate', async () => {
    const timetable = await importEditions(
      { ...buildEdition(['1', 'Foch', 45.7]), isDemo: true },
      buildEdition(['9', 'Foch', 45.71]),
    );

    expect(timetable.stations[0].id).toBe('lyon-foch');
  });
});
