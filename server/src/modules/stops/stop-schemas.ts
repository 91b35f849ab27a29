import { z } from '@hono/zod-openapi';

import { LatitudeParamSchema, LongitudeParamSchema } from '../../common/geo-schemas.js';
import { BboxSchema } from '../../common/geo.js';
import { ModeSchema, NetworkIdSchema } from '../networks/network-registry.js';

const DEFAULT_RADIUS_M = 300;
const MAX_RADIUS_M = 5000;

export const StopSchema = z
  .object({
    id: z.string(),
    networkId: NetworkIdSchema,
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    lineIds: z.array(z.string()).describe('Rail first. Empty for a stop that is no longer served'),
    modes: z.array(ModeSchema),
    distanceM: z.int().optional().describe('To the nearest platform, when lat and lng were sent'),
  })
  .openapi('Stop');

export const StopQuerySchema = z.object({
  network: NetworkIdSchema,
  lat: LatitudeParamSchema.optional(),
  lng: LongitudeParamSchema.optional(),
  radiusM: z.coerce.number().positive().max(MAX_RADIUS_M).default(DEFAULT_RADIUS_M),
  bbox: BboxSchema.optional(),
});

export type Stop = z.infer<typeof StopSchema>;
export type StopQuery = z.infer<typeof StopQuerySchema>;
