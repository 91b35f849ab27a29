import { setTimeout as sleep } from 'node:timers/promises';

import type { AppContext } from '../context.js';

export interface RecurringTask {
  name: string;
  intervalMs: number;
  run(context: AppContext): Promise<void>;
}

/** Runs `task` until `signal` aborts. Runs never overlap, and a failed run is logged. */
export async function pollUntilAborted(
  context: AppContext,
  task: RecurringTask,
  signal: AbortSignal,
): Promise<void> {
  let isFailing = false;
  while (!signal.aborted) {
    try {
      await task.run(context);
      isFailing = false;
    } catch (error) {
      // Only the first failure of a series is an error, so that an outage does not flood the log.
      context.logger[isFailing ? 'debug' : 'error']({ error, task: task.name }, 'Task failed');
      isFailing = true;
    }
    await sleep(task.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}
