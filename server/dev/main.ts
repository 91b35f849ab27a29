import { createLogger } from '../src/common/logger.js';
import { exitWithError } from '../src/common/operator-error.js';
import { migrateDatabase } from '../src/db/migrate-database.js';
import { startInstance, stopOnSignal } from '../src/instance.js';
import { AdjustableClock } from './adjustable-clock.js';
import { createDevApp } from './dev-app.js';
import { createDatabase, DEV_DATABASE_URL } from './dev-database.js';
import { startMailCatcher } from './mail-catcher.js';
import { seedDatabase } from './seed-database.js';
import { createDevContext, createStandIns } from './stand-ins.js';
import { TEST_LOGINS } from './test-logins.js';

async function startDevServer(): Promise<void> {
  const mailCatcher = await startMailCatcher(({ to, subject }) => {
    console.log(`Mail to ${to}: ${subject}`);
  });
  const standIns = createStandIns(new AdjustableClock(), mailCatcher);
  const environment = { ...process.env, DATABASE_URL: DEV_DATABASE_URL };
  const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
  const context = createDevContext(standIns, environment, logger);

  await createDatabase(DEV_DATABASE_URL);
  await migrateDatabase(context.database);
  await seedDatabase(context);

  const instance = await startInstance(context, createDevApp(context, standIns));
  stopOnSignal(instance);
  console.log(`Test logins: ${TEST_LOGINS.map((login) => login.email).join(', ')}`);
  console.log(`API listening on http://localhost:${instance.port}`);
}

await startDevServer().catch(exitWithError);
