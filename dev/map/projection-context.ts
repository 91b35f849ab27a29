import { createContext, useContext } from 'react';
import type { LatLng } from 'react-native-maps';

import type { Point } from '@/lib/mercator';

export const ProjectionContext = createContext<(coordinate: LatLng) => Point>(() => ({
  x: 0,
  y: 0,
}));

/** Returns the function that converts a coordinate to pixels in the map view. */
export function useProjection(): (coordinate: LatLng) => Point {
  return useContext(ProjectionContext);
}
