import { z } from '@hono/zod-openapi';

import { createListSchema, IdSchema, InstantSchema } from '../../common/schemas.js';
import { CommentKindSchema } from '../comments/comment-schemas.js';
import { ReportTypeSchema } from '../reports/report-schemas.js';
import { MascotIdSchema } from '../users/user-schemas.js';

const NotificationIdParamSchema = z.coerce.number().int().min(0);

const NotificationSchema = z
  .object({
    id: z.int().describe("Increases with each of a user's notifications"),
    kind: CommentKindSchema,
    reportId: IdSchema,
    reportType: ReportTypeSchema,
    stopName: z.string().nullable(),
    commentId: IdSchema,
    author: z.object({ displayName: z.string(), mascotId: MascotIdSchema }),
    text: z.string(),
    createdAt: InstantSchema,
    isRead: z.boolean(),
  })
  .openapi('Notification');

export const InboxSchema = createListSchema(NotificationSchema)
  .extend({ unreadCount: z.int().describe('In the whole inbox') })
  .openapi('Inbox');

export const InboxQuerySchema = z.object({
  after: NotificationIdParamSchema.optional().describe('Only notifications with a greater id'),
  cursor: NotificationIdParamSchema.optional(),
});

export const ReadMarkSchema = z.object({
  upToId: z.int().min(0),
  reportId: IdSchema.optional().describe('Marks only the notifications of this report'),
});

export type Inbox = z.infer<typeof InboxSchema>;
export type InboxQuery = z.infer<typeof InboxQuerySchema>;
export type ReadMark = z.infer<typeof ReadMarkSchema>;
