import type { Point } from '@/lib/mercator';

const MIN_BLOCK_PX = 26;
// Lengths are in Web Mercator units: 1e-6 is about 27 m in France.
const MIN_BLOCK_LENGTH = 3e-6;
const MIN_PARK_LENGTH = 6e-6;
const MAX_PARK_LENGTH = 16e-6;
const PARK_SHARE = 0.022;
const BUILT_UP_SHARE = 0.4;
const MAX_CUT_ANGLE_RAD = 0.7;
const MARGIN_PX = 8;

export interface CityLayout {
  parks: Point[][];
  builtUpBlocks: Point[][];
  /** `lengthPx` is the size of the block that the road divides: larger blocks get wider roads. */
  roads: { points: Point[]; lengthPx: number }[];
}

/** A stable pseudo-random number from 0 to 1. */
function getRandomRatio(seed: number, salt: number): number {
  const value = Math.sin(seed * 9127.13 + salt * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

function listEdges(polygon: Point[]): { from: Point; to: Point; length: number }[] {
  return polygon.map((from, index) => {
    const to = polygon[(index + 1) % polygon.length] ?? from;
    return { from, to, length: Math.hypot(to.x - from.x, to.y - from.y) };
  });
}

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Cuts a convex polygon along the line through `origin` whose normal has this angle. */
function cutPolygon(
  polygon: Point[],
  origin: Point,
  angleRad: number,
): [Point[], Point[], Point[]] {
  const getSide = ({ x, y }: Point): number =>
    (x - origin.x) * Math.cos(angleRad) + (y - origin.y) * Math.sin(angleRad);
  const [left, right, cut]: [Point[], Point[], Point[]] = [[], [], []];
  for (const { from, to } of listEdges(polygon)) {
    const [fromSide, toSide] = [getSide(from), getSide(to)];
    (fromSide < 0 ? left : right).push(from);
    if (fromSide < 0 !== toSide < 0) {
      const crossing = interpolatePoint(from, to, fromSide / (fromSide - toSide));
      left.push(crossing);
      right.push(crossing);
      cut.push(crossing);
    }
  }
  return [left, right, cut];
}

function isOutside(polygon: Point[], topLeft: Point, bottomRight: Point, margin: number): boolean {
  return (
    polygon.every(({ x }) => x < topLeft.x - margin) ||
    polygon.every(({ x }) => x > bottomRight.x + margin) ||
    polygon.every(({ y }) => y < topLeft.y - margin) ||
    polygon.every(({ y }) => y > bottomRight.y + margin)
  );
}

/** Halves the world into blocks again and again, so that zooming in reveals smaller streets. */
export function buildCityLayout(topLeft: Point, bottomRight: Point, worldSize: number): CityLayout {
  const layout: CityLayout = { parks: [], builtUpBlocks: [], roads: [] };
  const minLength = Math.max(MIN_BLOCK_PX / worldSize, MIN_BLOCK_LENGTH);

  function divideBlock(polygon: Point[], seed: number): void {
    if (isOutside(polygon, topLeft, bottomRight, MARGIN_PX / worldSize)) {
      return;
    }
    const { from, to, length } = listEdges(polygon).reduce((longest, edge) =>
      edge.length > longest.length ? edge : longest,
    );
    const hasParkSize = length > MIN_PARK_LENGTH && length < MAX_PARK_LENGTH;
    if (hasParkSize && getRandomRatio(seed, 1) < PARK_SHARE) {
      layout.parks.push(polygon);
      return;
    }
    if (length < minLength) {
      if (getRandomRatio(seed, 2) < BUILT_UP_SHARE) {
        layout.builtUpBlocks.push(polygon);
      }
      return;
    }
    // Cubing keeps most streets square to their block, and makes a few diagonal.
    const skewRad = MAX_CUT_ANGLE_RAD * (2 * getRandomRatio(seed, 3) - 1) ** 3;
    const [left, right, cut] = cutPolygon(
      polygon,
      interpolatePoint(from, to, 0.35 + 0.3 * getRandomRatio(seed, 4)),
      Math.atan2(to.y - from.y, to.x - from.x) + skewRad,
    );
    layout.roads.push({ points: cut, lengthPx: length * worldSize });
    divideBlock(left, getRandomRatio(seed, 5));
    divideBlock(right, getRandomRatio(seed, 6));
  }

  divideBlock(
    [
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 1 },
      { x: 0, y: 1 },
    ],
    0.5,
  );
  return layout;
}
