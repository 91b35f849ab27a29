import type { Hono } from 'hono';

import { refreshStores, startBackgroundTasks } from './background-tasks.js';
import { exitWithError } from './common/operator-error.js';
import type { AppEnv } from './common/router.js';
import type { AppContext } from './context.js';
import { startHttpServer } from './http-server.js';

export interface Instance {
  port: number;
  stop(): Promise<void>;
}

/** Loads the in-memory stores, then serves `app` and runs the background tasks. */
export async function startInstance(context: AppContext, app: Hono<AppEnv>): Promise<Instance> {
  await refreshStores(context);
  const server = await startHttpServer(app, context.config.PORT);
  const stopBackgroundTasks = startBackgroundTasks(context);
  return {
    port: server.port,
    async stop() {
      const stopping = Promise.all([server.close(), stopBackgroundTasks()]);
      context.reportStreams.closeStreams();
      await stopping;
      await context.database.close();
    },
  };
}

export function stopOnSignal(instance: Instance): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= instance.stop().then(() => process.exit(0), exitWithError);
    });
  }
}
