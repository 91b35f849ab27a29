import type { Clock } from '../src/common/clock.js';
import type { Logger } from '../src/common/logger.js';
import { createSmtpMailer } from '../src/common/mailer.js';
import { readConfig } from '../src/config.js';
import { type AppContext, createAppContext } from '../src/context.js';
import { openDatabase } from '../src/db/database.js';
import { createHttpTransitFeed } from '../src/modules/realtime/http-transit-feed.js';
import { FakePushService } from './fake-push-service.js';
import type { MailCatcher } from './mail-catcher.js';
import { StandInFeed } from './stand-in-feed/stand-in-feed.js';

/** What the /dev routes and the tests control in place of the outside world. */
export interface StandIns {
  clock: Clock & { setNow(now: Date): void };
  mailCatcher: MailCatcher;
  push: FakePushService;
  transitFeed: StandInFeed;
}

export function createStandIns(clock: StandIns['clock'], mailCatcher: MailCatcher): StandIns {
  return { clock, mailCatcher, push: new FakePushService(), transitFeed: new StandInFeed() };
}

export function createDevContext(
  standIns: StandIns,
  environment: NodeJS.ProcessEnv,
  logger: Logger,
): AppContext {
  const config = readConfig({
    SMTP_URL: standIns.mailCatcher.url,
    MAIL_FROM: 'connexion@pepin.example',
    ...environment,
  });
  return createAppContext({
    config,
    logger,
    database: openDatabase(config.DATABASE_URL),
    clock: standIns.clock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    push: standIns.push,
    transitFeed:
      config.REALTIME_FEEDS.length > 0
        ? createHttpTransitFeed(config.REALTIME_FEEDS)
        : standIns.transitFeed,
  });
}
