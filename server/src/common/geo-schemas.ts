import { z } from '@hono/zod-openapi';

import { type Point, PointSchema } from './geo.js';

/** `z.coerce.number()` would read an empty query parameter as 0. */
function parseNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const LatitudeParamSchema = z.preprocess(parseNumber, PointSchema.shape.lat);
export const LongitudeParamSchema = z.preprocess(parseNumber, PointSchema.shape.lng);

export const OptionalPointQuerySchema = z
  .object({ lat: LatitudeParamSchema, lng: LongitudeParamSchema })
  .partial()
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'expected both lat and lng, or neither',
  );

export function readOptionalPoint({ lat, lng }: Partial<Point>): Point | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
