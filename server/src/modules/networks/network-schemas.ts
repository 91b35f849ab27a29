import { z } from '@hono/zod-openapi';

import { ModeSchema, NetworkIdSchema } from './network-registry.js';

export const NetworkQuerySchema = z.object({ network: NetworkIdSchema });

export const NetworkSchema = z
  .object({
    id: NetworkIdSchema,
    name: z.string(),
    center: z.object({ lat: z.number(), lng: z.number() }),
    bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
    modes: z.array(ModeSchema),
    isAvailable: z.boolean().describe('Whether a timetable has been imported'),
    isDemo: z.boolean().describe('Whether that timetable is sample data'),
  })
  .openapi('Network');
