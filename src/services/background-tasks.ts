import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { LOCATION_SESSION_TASK } from './location-session';

const PERIODIC_TASK = 'pepin-periodic-refresh';

// The shortest interval that Android accepts. Both systems treat it as a minimum.
const PERIODIC_INTERVAL_MIN = 15;

interface BackgroundHandlers {
  onPeriodicRefresh: () => Promise<void>;
  onLocationUpdate: () => Promise<void>;
}

/** Call it while the bundle loads: the OS can start a task without mounting any component. */
export function defineBackgroundTasks(handlers: BackgroundHandlers): Promise<void> {
  defineTask(LOCATION_SESSION_TASK, () => handlers.onLocationUpdate());
  defineTask(PERIODIC_TASK, () =>
    handlers.onPeriodicRefresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(PERIODIC_TASK, { minimumInterval: PERIODIC_INTERVAL_MIN });
}
