import type { Line } from '../timetables/timetable.js';

/** About 5 m. */
export const BASE_TOLERANCE_DEG = 0.00005;
const COORDINATE_DECIMAL_COUNT = 5;

export type Path = Line['paths'][number];
type Vertex = Path[number];

/** Douglas-Peucker: drops the vertices that lie within `toleranceDeg` of the simplified path. */
export function simplifyPath(path: Path, toleranceDeg: number): Path {
  const keptIndexes = new Set([0, path.length - 1]);
  const spans = [[0, path.length - 1]];
  for (const [first, last] of spans) {
    let farthest = { index: first, distanceDeg: 0 };
    for (let index = first + 1; index < last; index++) {
      const distanceDeg = computeSegmentDistanceDeg(path[index], path[first], path[last]);
      if (distanceDeg > farthest.distanceDeg) farthest = { index, distanceDeg };
    }
    if (farthest.distanceDeg <= toleranceDeg) continue;
    keptIndexes.add(farthest.index);
    spans.push([first, farthest.index], [farthest.index, last]);
  }
  return path
    .filter((_, index) => keptIndexes.has(index))
    .map(([lng, lat]) => [roundCoordinate(lng), roundCoordinate(lat)]);
}

function computeSegmentDistanceDeg([x, y]: Vertex, [startX, startY]: Vertex, end: Vertex): number {
  const [deltaX, deltaY] = [end[0] - startX, end[1] - startY];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (x - startX) * deltaX + (y - startY) * deltaY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

function roundCoordinate(coordinate: number): number {
  return Number(coordinate.toFixed(COORDINATE_DECIMAL_COUNT));
}
