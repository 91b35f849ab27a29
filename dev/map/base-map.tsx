import type { ReactElement } from 'react';

import { getWorldSize } from '@/lib/mercator';
import type { Point, Size } from '@/lib/mercator';

const LAND_COLOR = '#212e41';
const BUILT_UP_COLOR = '#263247';
const PARK_COLOR = '#243f44';
const ROAD_COLOR = '#4c596b';
const MIN_DISTRICT_ZOOM = 10;
const MAX_DISTRICT_ZOOM = 13;
const DISTRICT_SIZE_PX = 150;
const MIN_STREET_SPACING_PX = 14;
const PARK_SHARE = 0.07;
const BUILT_UP_SHARE = 0.5;

interface BaseMapProps {
  /** The world position of the view's top left corner. */
  origin: Point;
  zoom: number;
  size: Size;
}

/** A stable pseudo-random number from 0 to 1 for a grid node. */
function hashNode(column: number, row: number, seed: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7 + seed * 74.7) * 43758.5453;
  return value - Math.floor(value);
}

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

function toPath(...points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function drawStreets(fromEdge: [Point, Point], toEdge: [Point, Point], count: number): string {
  return Array.from({ length: count }, (_, index) => {
    const ratio = (index + 1) / (count + 1);
    return toPath(interpolatePoint(...fromEdge, ratio), interpolatePoint(...toEdge, ratio));
  }).join('');
}

/** A generated street pattern. It gives the map a scale and depicts no real place. */
export function BaseMap({ origin, zoom, size }: BaseMapProps): ReactElement {
  const districtZoom = Math.min(Math.max(Math.round(zoom), MIN_DISTRICT_ZOOM), MAX_DISTRICT_ZOOM);
  const districtSize = DISTRICT_SIZE_PX / getWorldSize(districtZoom);
  const worldSize = getWorldSize(zoom);
  const districtPx = districtSize * worldSize;
  const firstColumn = Math.floor(origin.x / districtSize) - 1;
  const firstRow = Math.floor(origin.y / districtSize) - 1;
  const maxStreetCount = Math.floor(districtPx / MIN_STREET_SPACING_PX);

  const getNode = (column: number, row: number): Point => ({
    x: ((column + 0.7 * hashNode(column, row, 1)) * districtSize - origin.x) * worldSize,
    y: ((row + 0.7 * hashNode(column, row, 2)) * districtSize - origin.y) * worldSize,
  });
  const getStreetCount = (column: number, row: number, seed: number): number =>
    Math.min(3 + Math.floor(6 * hashNode(column, row, seed)), maxStreetCount);

  const paths = { parks: '', builtUp: '', avenues: '', streets: '' };
  for (let column = firstColumn; column <= firstColumn + size.width / districtPx + 2; column++) {
    for (let row = firstRow; row <= firstRow + size.height / districtPx + 2; row++) {
      const topLeft = getNode(column, row);
      const topRight = getNode(column + 1, row);
      const bottomRight = getNode(column + 1, row + 1);
      const bottomLeft = getNode(column, row + 1);
      const outline = toPath(topLeft, topRight, bottomRight, bottomLeft);
      const landUse = hashNode(column, row, 3);
      paths.avenues += toPath(bottomLeft, topLeft, topRight);
      if (landUse < PARK_SHARE) {
        paths.parks += outline;
        continue;
      }
      paths.builtUp += landUse > BUILT_UP_SHARE ? outline : '';
      paths.streets +=
        drawStreets(
          [topLeft, topRight],
          [bottomLeft, bottomRight],
          getStreetCount(column, row, 4),
        ) +
        drawStreets([topLeft, bottomLeft], [topRight, bottomRight], getStreetCount(column, row, 5));
    }
  }

  return (
    <svg {...size} aria-hidden style={{ position: 'absolute', background: LAND_COLOR }}>
      <path d={paths.builtUp} fill={BUILT_UP_COLOR} />
      <path d={paths.parks} fill={PARK_COLOR} />
      <path d={paths.streets} fill="none" stroke={ROAD_COLOR} strokeWidth={0.7} opacity={0.35} />
      <path d={paths.avenues} fill="none" stroke={ROAD_COLOR} strokeWidth={1.6} opacity={0.55} />
    </svg>
  );
}
