import { z } from '@hono/zod-openapi';

import { IdSchema, InstantSchema } from '../../common/schemas.js';
import { AlertSchema } from '../alerts/alert-schemas.js';
import { CommentSchema } from '../comments/comment-schemas.js';
import { GameExportSchema } from '../game/game-export.js';
import { FlagReasonSchema, LoggedActionSchema } from '../moderation/moderation-schemas.js';
import { ReportSchema } from '../reports/report-schemas.js';
import { UserSchema } from '../users/user-schemas.js';

const ReportEventSchema = z.object({ reportId: IdSchema, createdAt: InstantSchema });

export const OwnReportsQuerySchema = z.object({ cursor: InstantSchema.optional() });

export const AccountExportSchema = z
  .object({
    exportedAt: InstantSchema,
    user: z.object({
      ...UserSchema.shape,
      termsAcceptedAt: InstantSchema.nullable(),
      suspendedAt: InstantSchema.nullable(),
    }),
    reports: z.array(
      z.object({
        ...ReportSchema.shape,
        receivedAt: InstantSchema,
        deletedAt: InstantSchema.nullable(),
      }),
    ),
    comments: z.array(CommentSchema),
    ...GameExportSchema.shape,
    thanks: z.array(ReportEventSchema),
    resolutionVotes: z.array(ReportEventSchema),
    flags: z.array(
      ReportEventSchema.extend({ commentId: IdSchema.nullable(), reason: FlagReasonSchema }),
    ),
    blocks: z.array(z.object({ id: IdSchema, createdAt: InstantSchema })),
    alerts: z.array(AlertSchema),
    notifications: z.array(z.object({ commentId: IdSchema, readAt: InstantSchema.nullable() })),
    sessions: z.array(z.object({ createdAt: InstantSchema, lastUsedAt: InstantSchema })),
    moderationActionsReceived: z.array(LoggedActionSchema),
    moderationActionsTaken: z.array(LoggedActionSchema),
  })
  .openapi('AccountExport');

export type AccountExport = z.infer<typeof AccountExportSchema>;
