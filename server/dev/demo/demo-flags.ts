import { and, eq, gt, inArray } from 'drizzle-orm';

import type { AppContext } from '../../src/context.js';
import { rateLimits } from '../../src/db/schema/operations.js';
import { reports } from '../../src/db/schema/reports.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { createComment } from '../../src/modules/comments/comment-service.js';
import { flagItem } from '../../src/modules/moderation/flag-service.js';
import type { FlagReason } from '../../src/modules/moderation/moderation-schemas.js';

/** A `commentText` of null flags the report itself. */
const DEMO_FLAGS: { commentText: string | null; reasons: FlagReason[] }[] = [
  {
    commentText: 'Tickets à moitié prix, écrivez-moi vite sur bons-plans.example !',
    reasons: ['spam', 'spam', 'other'],
  },
  { commentText: 'Apprends à lire un écran avant de poster, franchement.', reasons: ['abuse'] },
  { commentText: null, reasons: ['false_information', 'false_information'] },
];

/** Fills the moderation queue from one of the fresh demo reports. */
export async function seedDemoFlags(context: AppContext, riders: UserRow[]): Promise<void> {
  const { db, clock } = context;
  const riderIds = riders.map((rider) => rider.id);
  const isFreshAnomaly = and(eq(reports.type, 'anomaly'), gt(reports.expiresAt, clock.getNow()));
  const [report] = await db
    .select()
    .from(reports)
    .where(and(inArray(reports.userId, riderIds), isFreshAnomaly))
    .orderBy(reports.networkId)
    .limit(1);
  if (!report) {
    return;
  }
  // Frequent restarts would otherwise exhaust the demo riders' rate limits.
  await db.delete(rateLimits);
  const [commenterId, ...flaggerIds] = riderIds.filter((id) => id !== report.userId);
  for (const { commentText: text, reasons } of DEMO_FLAGS) {
    const created = text && (await createComment(context, commenterId, report.id, { text }));
    const kind = created ? 'comment' : 'report';
    const id = created ? created.comment.id : report.id;
    for (const [index, reason] of reasons.entries()) {
      await flagItem(context, flaggerIds[index], { kind, id }, reason);
    }
  }
}
