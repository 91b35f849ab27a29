import type { ReactElement } from 'react';

import { getWorldSize } from '@/lib/mercator';
import type { Point, Size } from '@/lib/mercator';
import { colors } from '@/ui/tokens';

import { buildCityLayout } from './city-blocks';

const BUILT_UP_COLOR = '#263247';
const PARK_COLOR = '#254645';
const ROAD_CLASSES = [
  { minLengthPx: 0, maxLengthPx: 70, width: 0.8, color: '#2d3a4e' },
  { minLengthPx: 70, maxLengthPx: 240, width: 1.4, color: '#344155' },
  { minLengthPx: 240, maxLengthPx: Infinity, width: 3, color: '#3a475b' },
];

interface BaseMapProps {
  /** The world position of the view's top left corner. */
  origin: Point;
  zoom: number;
  size: Size;
}

/** A generated street pattern. It gives the map a scale and depicts no real place. */
export function BaseMap({ origin, zoom, size }: BaseMapProps): ReactElement {
  const worldSize = getWorldSize(zoom);
  const corner = { x: origin.x + size.width / worldSize, y: origin.y + size.height / worldSize };
  const { parks, builtUpBlocks, roads } = buildCityLayout(origin, corner, worldSize);

  const formatPoint = ({ x, y }: Point): string =>
    `${((x - origin.x) * worldSize).toFixed(1)} ${((y - origin.y) * worldSize).toFixed(1)}`;
  const toPath = (shapes: Point[][]): string =>
    shapes.map((points) => `M${points.map(formatPoint).join('L')}`).join('');

  return (
    <svg {...size} aria-hidden style={{ position: 'absolute', background: colors.mapLand }}>
      <path d={toPath(builtUpBlocks)} fill={BUILT_UP_COLOR} />
      <path d={toPath(parks)} fill={PARK_COLOR} />
      {ROAD_CLASSES.map(({ minLengthPx, maxLengthPx, width, color }) => (
        <path
          key={color}
          d={toPath(
            roads
              .filter(({ lengthPx }) => lengthPx >= minLengthPx && lengthPx < maxLengthPx)
              .map(({ points }) => points),
          )}
          fill="none"
          stroke={color}
          strokeWidth={width}
        />
      ))}
    </svg>
  );
}
