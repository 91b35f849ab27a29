import { describe, expect, it } from 'vitest';

import { listLineBranches } from '../../src/modules/lines/line-branches.js';
import { findLineDetail, listLineGeometries } from '../../src/modules/lines/line-service.js';
import { buildTestTimetable, type TestFeed } from '../support/gtfs-feed.js';

const STOPS: TestFeed['stops'] = {
  A: [45.7, 4.8],
  B: [45.71, 4.805],
  C: [45.72, 4.8],
  D: [45.73, 4.805],
  E: [45.74, 4.8],
  X: [45.72, 4.83],
};

/** Each route is a string of one-letter stops. */
function buildLine(routes: string[], files = {}) {
  const trips = routes.map((route) => [...route].map((stop) => `${stop} 08:00`).join(', '));
  return buildTestTimetable({ stops: STOPS, lines: [{ shortName: 'L', trips }], files });
}

function buildShapeFiles(points: number[][]) {
  const rows = points.map(([lng, lat], sequence) => `shape,${lat},${lng},${sequence}`).reverse();
  return {
    'trips.txt': 'route_id,service_id,trip_id,shape_id\nL,daily,L-1,shape',
    'shapes.txt': ['shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence', ...rows].join('\n'),
  };
}

describe('branches', () => {
  it.each([
    ['return trips and short turns', ['BC', 'ABCD', 'DCBA'], ['ABCD']],
    ['express trips that skip different stops', ['ABDE', 'ACE'], ['ABCDE']],
    ['overlapping sections', ['ABCD', 'EDC'], ['ABCDE']],
    ['a fork', ['ABCD', 'XBA'], ['ABCD', 'ABX']],
    ['a loop', ['ABCA'], ['ABC']],
    ['another route between the same ends', ['ABCDEX', 'APQRSX'], ['ABCDEX', 'APQRSX']],
  ])('orders the stops of a line with %s', async (_, routes, expectedBranches) => {
    const timetable = await buildLine(routes);

    const branches = listLineBranches(timetable, timetable.lines[0]);

    expect(
      branches.map((branch) => branch.map((index) => timetable.stations[index].name).join('')),
    ).toEqual(expectedBranches);
  });

  it('names a stop that tells apart two branches with the same termini', async () => {
    const timetable = await buildLine(['ABCDEX', 'APQRSX']);

    const detail = findLineDetail(timetable, 'lyon-metro-l');

    expect(detail?.branches.map((branch) => branch.via)).toEqual(['D', 'R']);
  });
});

describe('geometry', () => {
  it('draws each track once, without the chord of an express trip', async () => {
    const { lines } = await buildLine(['ABC', 'CBA', 'AC']);

    expect(lines[0].paths).toEqual([
      [
        [4.8, 45.7],
        [4.805, 45.71],
        [4.8, 45.72],
      ],
    ]);
  });

  it('draws a non-stop train through the stations of the line whose track it shares', async () => {
    const { lines } = await buildTestTimetable({
      networkId: 'ile-de-france',
      stops: { Paris: [48.84, 2.37], Yerres: [48.71, 2.48], Melun: [48.53, 2.49] },
      lines: [
        { shortName: 'D', mode: 'rer', trips: ['Paris 08:00, Yerres 08:20, Melun 08:50'] },
        { shortName: 'R', mode: 'transilien', trips: ['Paris 08:00, Melun 08:25'] },
      ],
    });

    expect(lines[1].paths).toEqual([
      [
        [2.37, 48.84],
        [2.48, 48.71],
        [2.49, 48.53],
      ],
    ]);
  });

  it('draws each arm of a fork', async () => {
    const { lines } = await buildLine(['ABC', 'ABX']);

    expect(lines[0].paths.map((path) => path.length).sort()).toEqual([2, 3]);
  });

  it('follows shapes.txt and drops aligned points', async () => {
    const shape = [
      [4.8, 45.7],
      [4.8, 45.705],
      [4.8, 45.71],
      [4.805, 45.71],
    ];

    const { lines } = await buildLine(['AB'], buildShapeFiles(shape));

    expect(lines[0].paths).toEqual([
      [
        [4.8, 45.7],
        [4.8, 45.71],
        [4.805, 45.71],
      ],
    ]);
  });

  it('caps the points of a network at 3,000', async () => {
    const wave = Array.from({ length: 12_000 }, (_, index) => [
      4.8 + 0.002 * Math.sin(index / 3),
      45.5 + index * 0.0001,
    ]);
    const timetable = await buildLine(['AB'], buildShapeFiles(wave));

    const [{ paths }] = listLineGeometries(timetable);

    expect(timetable.lines[0].paths[0].length).toBeGreaterThan(3000);
    expect(paths[0].length).toBeLessThanOrEqual(3000);
  });
});
