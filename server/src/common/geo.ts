import { z } from '@hono/zod-openapi';
import { distance } from 'geokdbush';

export const PointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Point = z.infer<typeof PointSchema>;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const BboxSchema = z
  .string()
  .regex(/^(-?\d+(\.\d+)?,){3}-?\d+(\.\d+)?$/, 'expected west,south,east,north in degrees')
  .transform((bbox): Bounds => {
    const [west, south, east, north] = bbox.split(',').map(Number);
    return { west, south, east, north };
  })
  .refine(
    ({ west, south, east, north }) => west <= east && south <= north,
    'expected west <= east and south <= north',
  );

export function computeDistanceM(from: Point, to: Point): number {
  return distance(from.lng, from.lat, to.lng, to.lat) * 1000;
}

export function isWithinBounds({ lat, lng }: Point, bounds: Bounds, marginDeg = 0): boolean {
  return (
    lat >= bounds.south - marginDeg &&
    lat <= bounds.north + marginDeg &&
    lng >= bounds.west - marginDeg &&
    lng <= bounds.east + marginDeg
  );
}
