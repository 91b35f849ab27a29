import { createApp } from './app.js';
import { systemClock } from './common/clock.js';
import { createLogger } from './common/logger.js';
import { createSmtpMailer } from './common/mailer.js';
import { exitWithError } from './common/operator-error.js';
import { readConfig } from './config.js';
import { createAppContext } from './context.js';
import { openDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate-database.js';
import { startInstance, stopOnSignal } from './instance.js';
import { inboxPushService } from './modules/notifications/push-service.js';
import { createHttpTransitFeed } from './modules/realtime/http-transit-feed.js';

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const context = createAppContext({
    config,
    database: openDatabase(config.DATABASE_URL),
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    push: inboxPushService,
    transitFeed: createHttpTransitFeed(config.REALTIME_FEEDS),
  });
  await migrateDatabase(context.database);
  const instance = await startInstance(context, createApp(context));
  stopOnSignal(instance);
  context.logger.info({ port: instance.port }, 'Listening');
}

await startServer().catch(exitWithError);
