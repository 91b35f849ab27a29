import { eq } from 'drizzle-orm';

import { enforceRateLimit, type RateLimit } from '../../common/rate-limit.js';
import type { CoreContext } from '../../context.js';
import { alerts } from '../../db/schema/alerts.js';
import { sessions } from '../../db/schema/auth.js';
import { comments } from '../../db/schema/comments.js';
import { blocks, flags, moderationActions } from '../../db/schema/moderation.js';
import { notifications } from '../../db/schema/notifications.js';
import { reports } from '../../db/schema/reports.js';
import { resolutionVotes } from '../../db/schema/resolution-votes.js';
import { thanks } from '../../db/schema/thanks.js';
import type { UserRow } from '../../db/schema/users.js';
import { serializeAlert } from '../alerts/serialize-alert.js';
import { readComments } from '../comments/comment-queries.js';
import { exportGameData } from '../game/game-export.js';
import { selectReports, serializeReport } from '../reports/report-queries.js';
import { serializeUser } from '../users/user-service.js';
import { type AccountExport, AccountExportSchema } from './account-schemas.js';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'exports', maxCount: 10, windowSec: 600 };

export async function exportAccount(context: CoreContext, user: UserRow): Promise<AccountExport> {
  await enforceRateLimit(context, EXPORT_RATE_LIMIT, user.id);
  const { db, clock } = context;
  const now = clock.getNow();
  const reportRows = await selectReports(db, eq(reports.userId, user.id));
  const alertRows = await db.select().from(alerts).where(eq(alerts.userId, user.id));
  const storedData = {
    exportedAt: now,
    user: { ...user, ...serializeUser(user) },
    reports: reportRows.map((row) => ({ ...row, ...serializeReport(row, now) })),
    comments: await readComments(context, user.id, eq(comments.userId, user.id)),
    ...(await exportGameData(context, user)),
    thanks: await db.select().from(thanks).where(eq(thanks.userId, user.id)),
    resolutionVotes: await db
      .select()
      .from(resolutionVotes)
      .where(eq(resolutionVotes.userId, user.id)),
    flags: await db.select().from(flags).where(eq(flags.userId, user.id)),
    blocks: await db.select().from(blocks).where(eq(blocks.userId, user.id)),
    alerts: alertRows.map((row) => serializeAlert(context, row)),
    notifications: await db.select().from(notifications).where(eq(notifications.userId, user.id)),
    sessions: await db.select().from(sessions).where(eq(sessions.userId, user.id)),
    moderationActionsReceived: await db
      .select()
      .from(moderationActions)
      .where(eq(moderationActions.authorId, user.id)),
    moderationActionsTaken: await db
      .select()
      .from(moderationActions)
      .where(eq(moderationActions.moderatorId, user.id)),
  } satisfies Record<keyof AccountExport, unknown>;
  // JSON turns dates into instants. The schema then drops every column that it does not list,
  // such as token hashes and the ids of other users.
  return AccountExportSchema.parse(JSON.parse(JSON.stringify(storedData)));
}
