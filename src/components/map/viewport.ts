import type { LatLng, Region } from 'react-native-maps';

import { computeDistanceM } from '@/lib/geo';
import type { Bounds, Coordinates } from '@/lib/geo';
import { projectToWorld, toRegion } from '@/lib/mercator';
import type { Camera, Size } from '@/lib/mercator';

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 18;

const FIT_MARGIN_RATIO = 1.3;
const MIN_FIT_SPAN_DEGREES = 0.004;

/** What the map shows inside its padding. */
export interface Viewport extends Camera {
  size: Size;
}

/** A centre and a zoom level, or points that must all be visible. */
export type MapTarget = { center: Coordinates; zoom: number } | { points: Coordinates[] };

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function fitAxis(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * FIT_MARGIN_RATIO, MIN_FIT_SPAN_DEGREES);
  return { middle: (min + max) / 2, span };
}

export function getTargetRegion(target: MapTarget, size: Size): Region {
  if ('center' in target) {
    return toRegion({ center: projectToWorld(toLatLng(target.center)), zoom: target.zoom }, size);
  }
  const latitudes = fitAxis(target.points.map(({ lat }) => lat));
  const longitudes = fitAxis(target.points.map(({ lng }) => lng));
  return {
    latitude: latitudes.middle,
    longitude: longitudes.middle,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}

export function computeMetersPerPoint(viewport: Viewport): number {
  const { west, south, north } = getBounds(viewport, 0);
  const heightM = computeDistanceM({ lat: south, lng: west }, { lat: north, lng: west });
  return heightM / viewport.size.height;
}

/** The bounds of the viewport with `margin` points added on each side. */
export function getBounds(viewport: Viewport, margin: number): Bounds {
  const { width, height } = viewport.size;
  const region = toRegion(viewport, { width: width + 2 * margin, height: height + 2 * margin });
  return {
    west: region.longitude - region.longitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
}
