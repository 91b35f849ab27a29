import type { LatLng } from 'react-native-maps';

import type { Line, Schemas } from '@/api/schemas';

import { toLatLng } from './viewport';

const MAX_POINT_COUNT = 6_000;

export interface LinePath extends Pick<Line, 'mode' | 'color'> {
  key: string;
  lineId: string;
  coordinates: LatLng[];
}

/** One polyline per path. Past MAX_POINT_COUNT, all paths are thinned evenly and keep their ends. */
export function buildLinePaths(geometries: Schemas['LineGeometry'][]): LinePath[] {
  const pointCount = geometries.flatMap(({ paths }) => paths.flat()).length;
  const stride = Math.ceil(pointCount / MAX_POINT_COUNT);
  return geometries.flatMap(({ paths, ...line }) =>
    paths.map((path, pathIndex) => ({
      ...line,
      key: `${line.lineId}/${pathIndex}`,
      coordinates: path
        .filter((_, index) => index % stride === 0 || index === path.length - 1)
        .map(toLatLng),
    })),
  );
}
