import { setMaxListeners } from 'node:events';

import { pollUntilAborted, type RecurringTask } from './common/polling.js';
import type { AppContext } from './context.js';
import { deletePastAlertsJob } from './modules/alerts/alert-retention.js';
import { deleteExpiredCredentialsJob } from './modules/auth/credential-retention.js';
import { refreshAirConditioningTask } from './modules/departures/air-conditioning.js';
import { openPredictionsJob, settleGamesJob } from './modules/game/game-jobs.js';
import { runJobIfDue } from './modules/jobs/job-runner.js';
import { refreshLocationIndexesTask } from './modules/locations/location-service.js';
import { deleteOldNotificationsJob } from './modules/notifications/inbox-retention.js';
import { pollTransitFeedJob } from './modules/realtime/poll-transit-feed.js';
import { refreshRealtimeTask } from './modules/realtime/realtime-store.js';
import { applyReportRetentionJob } from './modules/reports/report-retention.js';
import { broadcastReportsTask } from './modules/reports/report-stream-hub.js';
import { refreshTimetablesTask } from './modules/timetables/timetable-store.js';

/** Run on every instance: each brings one in-memory store up to date with MySQL. */
const STORE_REFRESH_TASKS: RecurringTask[] = [
  refreshTimetablesTask,
  refreshRealtimeTask,
  refreshAirConditioningTask,
  refreshLocationIndexesTask,
  broadcastReportsTask,
];

/** Run on one instance at a time. Each is idempotent and catches up after downtime. */
export const JOBS: RecurringTask[] = [
  pollTransitFeedJob,
  deleteExpiredCredentialsJob,
  applyReportRetentionJob,
  deletePastAlertsJob,
  deleteOldNotificationsJob,
  settleGamesJob,
  openPredictionsJob,
];

export async function refreshStores(context: AppContext): Promise<void> {
  for (const task of STORE_REFRESH_TASKS) {
    await task.run(context);
  }
}

/** Returns a function that stops the tasks and waits for the runs in progress. */
export function startBackgroundTasks(context: AppContext): () => Promise<void> {
  const jobTasks = JOBS.map((job) => ({ ...job, run: () => runJobIfDue(context, job) }));
  const tasks = [...STORE_REFRESH_TASKS, ...jobTasks];
  const controller = new AbortController();
  setMaxListeners(tasks.length, controller.signal);
  const loops = tasks.map((task) => pollUntilAborted(context, task, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
