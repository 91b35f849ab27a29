import simplify from 'simplify-js';

import type { Line } from '../timetables/timetable.js';

/** About 5 m. */
export const BASE_TOLERANCE_DEG = 0.00005;
const COORDINATE_DECIMAL_COUNT = 5;

export type Path = Line['paths'][number];

/** Drops the vertices that lie within `toleranceDeg` of the simplified path. */
export function simplifyPath(path: Path, toleranceDeg: number): Path {
  const points = path.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDeg, true).map(({ x, y }) => [
    roundCoordinate(x),
    roundCoordinate(y),
  ]);
}

function roundCoordinate(coordinate: number): number {
  return Number(coordinate.toFixed(COORDINATE_DECIMAL_COUNT));
}
