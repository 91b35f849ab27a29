import { z } from '@hono/zod-openapi';

import { createListSchema, IdSchema, InstantSchema } from '../../common/schemas.js';
import { ALERT_STATUSES } from '../../db/schema/alerts.js';
import { DepartureKeySchema } from '../departures/departure-key.js';
import { DepartureSchema, DepartureStatusSchema } from '../departures/departure-schemas.js';
import { NetworkIdSchema } from '../networks/network-registry.js';

const MAX_WALK_MIN = 120;

export const NewAlertSchema = z
  .object({
    networkId: NetworkIdSchema,
    departureKey: DepartureKeySchema,
    walkMin: z.int().min(0).max(MAX_WALK_MIN),
  })
  .openapi('NewAlert');
export type NewAlert = z.infer<typeof NewAlertSchema>;

const AlertDepartureSchema = DepartureSchema.pick({
  stopName: true,
  line: true,
  direction: true,
  scheduledAt: true,
  expectedAt: true,
  delayMin: true,
  track: true,
  liveUntil: true,
}).extend(DepartureStatusSchema.pick({ source: true, updatedAt: true }).shape);

export const AlertSchema = z
  .object({
    id: IdSchema,
    userId: IdSchema,
    ...NewAlertSchema.shape,
    stopId: IdSchema,
    lineId: IdSchema,
    notifyAt: InstantSchema,
    status: z.enum(ALERT_STATUSES).describe('`cancelled` means that the departure was cancelled'),
    departure: AlertDepartureSchema,
    nextDeparture: DepartureSchema.pick({ departureKey: true, expectedAt: true })
      .nullable()
      .describe('The next one that the rider can catch. Null while the alert is `scheduled`'),
  })
  .openapi('Alert');
export type Alert = z.infer<typeof AlertSchema>;

export const AlertListSchema = createListSchema(AlertSchema)
  .extend({ freeLimit: z.int().describe('The most `scheduled` alerts without premium') })
  .openapi('AlertList');
