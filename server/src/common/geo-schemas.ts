import { z } from '@hono/zod-openapi';

import { PointSchema } from './geo.js';

/** `z.coerce.number()` would read an empty query parameter as 0. */
function parseNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const LatitudeParamSchema = z.preprocess(parseNumber, PointSchema.shape.lat);
export const LongitudeParamSchema = z.preprocess(parseNumber, PointSchema.shape.lng);
