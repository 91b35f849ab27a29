import { z } from '@hono/zod-openapi';

import { IdSchema, InstantSchema } from '../../common/schemas.js';
import { NetworkIdSchema } from '../networks/network-registry.js';

/** Most severe first. */
export const SEVERITIES = ['blocking', 'warning', 'info'] as const;
export const SeveritySchema = z.enum(SEVERITIES).openapi('Severity');
export type Severity = z.infer<typeof SeveritySchema>;

const TrafficMessageSchema = z
  .object({
    id: z.string(),
    lineIds: z.array(IdSchema).describe('Empty when the message is about the whole network'),
    title: z.string(),
    body: z.string(),
    severity: SeveritySchema,
    from: InstantSchema,
    to: InstantSchema.nullable(),
    isActive: z.boolean().describe('False while `from` is in the future'),
  })
  .openapi('TrafficMessage');
export type TrafficMessage = z.infer<typeof TrafficMessageSchema>;

export interface ActivePeriod {
  from: Date;
  to: Date | null;
}

/** A feed's message with its lines resolved. Its periods are sorted by start. */
export type MatchedTrafficMessage = Omit<TrafficMessage, 'from' | 'to' | 'isActive'> & {
  periods: ActivePeriod[];
};

export const TrafficMessageQuerySchema = z.object({
  network: NetworkIdSchema,
  lineId: IdSchema.optional(),
});
export type TrafficMessageQuery = z.infer<typeof TrafficMessageQuerySchema>;

export const TrafficMessageListSchema = z
  .object({
    items: z.array(TrafficMessageSchema),
    source: z.enum(['realtime', 'demo', 'unavailable']),
    updatedAt: InstantSchema.nullable().describe('Null until a feed has been read'),
    isStale: z.boolean().describe('The feed is failing or old: an empty list proves nothing'),
  })
  .openapi('TrafficMessageList');
export type TrafficMessageList = z.infer<typeof TrafficMessageListSchema>;
