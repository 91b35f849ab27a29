import { z } from '@hono/zod-openapi';

import { createNameSchema, createTextSchema, IdSchema } from '../../common/schemas.js';
import { MascotIdSchema } from '../users/user-schemas.js';

const MAX_PACK_NAME_LENGTH = 24;

export const PlayerSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    mascotId: MascotIdSchema,
    crownsMonth: z.int(),
  })
  .openapi('Player');

export const PackSummarySchema = z
  .object({
    id: IdSchema,
    name: z.string(),
    crownsMonth: z.int(),
    memberCount: z.int(),
    maxMemberCount: z.int(),
  })
  .openapi('PackSummary');

export const RankedPackSchema = PackSummarySchema.extend({ rank: z.int() }).openapi('RankedPack');

export const PackSchema = PackSummarySchema.extend({
  rank: z.int().nullable().describe('Null without a crown this month'),
  memberIds: z.array(IdSchema),
  members: z.array(PlayerSchema),
}).openapi('Pack');

export const NewPackSchema = z
  .strictObject({ name: createNameSchema(3, MAX_PACK_NAME_LENGTH) })
  .openapi('NewPack');

export const PackQuerySchema = z.object({
  q: createTextSchema(0, MAX_PACK_NAME_LENGTH).optional(),
});

export type PackSummary = z.infer<typeof PackSummarySchema>;
export type Pack = z.infer<typeof PackSchema>;
