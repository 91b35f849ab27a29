import { z } from '@hono/zod-openapi';

import { IdSchema, InstantSchema } from '../../common/schemas.js';
import { FLAG_REASONS, LOGGED_ACTIONS, MODERATOR_ACTIONS } from '../../db/schema/moderation.js';
import { ReportSchema } from '../reports/report-schemas.js';
import { AuthorSchema } from '../users/user-schemas.js';

export const FlagReasonSchema = z.enum(FLAG_REASONS).openapi('FlagReason');

export const NewFlagSchema = z.object({ reason: FlagReasonSchema });

export const ItemReferenceSchema = z
  .object({ kind: z.enum(['report', 'comment']), id: IdSchema })
  .openapi('ItemReference');

export const QueueQuerySchema = z.object({
  status: z.enum(['pending', 'reviewed']).default('pending'),
});

/** Parsing removes the position, which a moderator does not need. */
export const ReportContextSchema = z.object(ReportSchema.shape).omit({ lat: true, lng: true });

export const FlaggedItemSchema = z
  .object({
    ...ItemReferenceSchema.shape,
    text: z.string().nullable().describe("The comment's text, or the report's note"),
    createdAt: InstantSchema,
    isHidden: z.boolean(),
    isOwn: z.boolean(),
    author: AuthorSchema,
    isAuthorSuspended: z.boolean(),
    reasons: z.array(z.object({ reason: FlagReasonSchema, count: z.int() })),
    report: ReportContextSchema,
  })
  .openapi('FlaggedItem');

export const NewModerationActionSchema = z
  .object({
    ...ItemReferenceSchema.shape,
    action: z.enum(MODERATOR_ACTIONS),
    isReversal: z.boolean().optional().describe('Required to hide or restore a reviewed item'),
  })
  .openapi('NewModerationAction');

export const LoggedActionSchema = z.object({
  action: z.enum(LOGGED_ACTIONS),
  reportId: IdSchema.nullable(),
  commentId: IdSchema.nullable(),
  createdAt: InstantSchema,
});

export const LogEntrySchema = LoggedActionSchema.extend({
  id: z.int(),
  moderatorName: z.string().nullable(),
});

export const LogQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).optional() });

export type FlagReason = z.infer<typeof FlagReasonSchema>;
export type ItemReference = z.infer<typeof ItemReferenceSchema>;
export type QueueStatus = z.infer<typeof QueueQuerySchema>['status'];
export type FlaggedItem = z.infer<typeof FlaggedItemSchema>;
export type NewModerationAction = z.infer<typeof NewModerationActionSchema>;
export type LogEntry = z.infer<typeof LogEntrySchema>;
