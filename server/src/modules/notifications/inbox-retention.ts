import { hoursToMilliseconds, subHours } from 'date-fns';
import { and, eq, exists, lt } from 'drizzle-orm';

import type { RecurringTask } from '../../common/polling.js';
import { runInBatches } from '../../db/run-in-batches.js';
import { comments } from '../../db/schema/comments.js';
import { notifications } from '../../db/schema/notifications.js';

const RETENTION_HOURS = 90 * 24;

export const deleteOldNotificationsJob: RecurringTask = {
  name: 'delete-old-notifications',
  intervalMs: hoursToMilliseconds(1),
  async run({ db, clock }) {
    const cutoff = subHours(clock.getNow(), RETENTION_HOURS);
    const oldComment = db
      .select({ id: comments.id })
      .from(comments)
      .where(and(eq(comments.id, notifications.commentId), lt(comments.createdAt, cutoff)));
    await runInBatches((batchSize) =>
      db.delete(notifications).where(exists(oldComment)).limit(batchSize),
    );
  },
};
