import { eq } from 'drizzle-orm';

import type { RecurringTask } from '../../common/polling.js';
import type { AppContext } from '../../context.js';
import { runWithNamedLock } from '../../db/named-lock.js';
import { jobRuns } from '../../db/schema/operations.js';

/** Runs `job` unless another instance is still running it after `lockTimeoutSec`. */
export async function runJob(
  context: AppContext,
  job: RecurringTask,
  lockTimeoutSec: number,
): Promise<void> {
  await runWithNamedLock(context.database, `job/${job.name}`, lockTimeoutSec, async () => {
    const lastSucceededAt = context.clock.getNow();
    await job.run(context);
    await context.db
      .insert(jobRuns)
      .values({ name: job.name, lastSucceededAt })
      .onDuplicateKeyUpdate({ set: { lastSucceededAt } });
  });
}

export async function runJobIfDue(context: AppContext, job: RecurringTask): Promise<void> {
  const [lastRun] = await context.db.select().from(jobRuns).where(eq(jobRuns.name, job.name));
  const elapsedMs = context.clock.getNow().getTime() - (lastRun?.lastSucceededAt.getTime() ?? 0);
  // elapsedMs is negative after the clock was set back, which must not suspend the job.
  if (Math.abs(elapsedMs) >= job.intervalMs) {
    await runJob(context, job, 0);
  }
}
