import type { LatLng, Region } from 'react-native-maps';

export const TILE_SIZE = 256;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `center` is in Web Mercator units: the world spans 0 to 1 on both axes. */
export interface Camera {
  center: Point;
  zoom: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectToWorld({ latitude, longitude }: LatLng): Point {
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function getLatitude(worldY: number): number {
  return (Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) * 180) / Math.PI;
}

/** The position of a world point in a north-up viewport, from its top left corner. */
export function projectToViewport(worldPoint: Point, camera: Camera, size: Size): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (worldPoint.x - camera.center.x) * worldSize + size.width / 2,
    y: (worldPoint.y - camera.center.y) * worldSize + size.height / 2,
  };
}

export function toRegion({ center, zoom }: Camera, size: Size): Region {
  const worldSize = getWorldSize(zoom);
  const north = getLatitude(center.y - size.height / worldSize / 2);
  const south = getLatitude(center.y + size.height / worldSize / 2);
  return {
    latitude: (north + south) / 2,
    longitude: (center.x - 0.5) * 360,
    latitudeDelta: north - south,
    longitudeDelta: (size.width / worldSize) * 360,
  };
}

/** The closest camera that shows the whole region. */
export function toCamera(region: Region, size: Size): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const top = projectToWorld({ latitude: latitude + latitudeDelta / 2, longitude });
  const bottom = projectToWorld({ latitude: latitude - latitudeDelta / 2, longitude });
  const worldSize = Math.min((size.width * 360) / longitudeDelta, size.height / (bottom.y - top.y));
  return {
    center: { x: top.x, y: (top.y + bottom.y) / 2 },
    zoom: Math.log2(worldSize / TILE_SIZE),
  };
}
