import { pollAlerts, synchronizeAlerts } from '@/components/alerts/synchronize-alerts';
import { presentPushMessages } from '@/components/inbox/present-push-messages';
import { initializeApp } from '@/initialize-app';
import { defineBackgroundTasks } from '@/services/background-tasks';
import type { Services } from '@/services/services';

type BackgroundJob = (services: Services) => Promise<void>;

function fetchPushMessages(services: Services): Promise<void> {
  presentPushMessages(services);
  return services.push.fetchPending();
}

/** Run when the OS allows it, at best every 15 minutes, signed in or not. */
const PERIODIC_JOBS: BackgroundJob[] = [synchronizeAlerts, fetchPushMessages];

async function runJobs(services: Services, jobs: BackgroundJob[]): Promise<void> {
  await initializeApp(services);
  await Promise.all(jobs.map((job) => job(services)));
}

/** Each phone entry point calls it while its bundle loads. */
export function registerBackgroundWork(services: Services): void {
  defineBackgroundTasks({
    onPeriodicRefresh: () => runJobs(services, PERIODIC_JOBS),
    onLocationUpdate: () => runJobs(services, [pollAlerts]),
  }).catch(services.crashReporter.captureError);
}
