import { z } from '@hono/zod-openapi';

import { IdSchema, InstantSchema } from '../../common/schemas.js';
import { BADGE_CODES } from '../../db/schema/badges.js';

export const BadgeCodeSchema = z.enum(BADGE_CODES).openapi('BadgeCode');

export const BadgeSchema = z
  .object({
    id: IdSchema,
    userId: IdSchema,
    code: BadgeCodeSchema,
    earnedAt: InstantSchema,
    acknowledgedAt: InstantSchema.nullable(),
  })
  .openapi('Badge');

const BadgeProgressSchema = z
  .object({
    code: BadgeCodeSchema,
    progress: z.int(),
    target: z.int(),
    earnedAt: InstantSchema.nullable(),
    isNew: z.boolean().describe('Earned and not yet acknowledged'),
  })
  .openapi('BadgeProgress');

export const AchievementsSchema = z
  .object({
    reportCount: z.int(),
    receivedThankCount: z.int(),
    streakDayCount: z.int(),
    items: z.array(BadgeProgressSchema),
  })
  .openapi('Achievements');

export type Badge = z.infer<typeof BadgeSchema>;
export type Achievements = z.infer<typeof AchievementsSchema>;
