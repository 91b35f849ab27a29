import type { Clock } from './common/clock.js';
import type { Logger } from './common/logger.js';
import type { Mailer } from './common/mailer.js';
import type { Config } from './config.js';
import type { Database, Db } from './db/database.js';
import { AirConditioningStore } from './modules/departures/air-conditioning.js';
import { StandingsCache } from './modules/game/standings-cache.js';
import { AddressStore } from './modules/locations/address-store.js';
import type { PushService } from './modules/notifications/push-service.js';
import { RealtimeStore } from './modules/realtime/realtime-store.js';
import type { TransitFeed } from './modules/realtime/transit-feed.js';
import { LiveReportStore } from './modules/reports/live-report-store.js';
import { ReportStreamHub } from './modules/reports/report-stream-hub.js';
import { TimetableStore } from './modules/timetables/timetable-store.js';

interface CoreDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
}

/** What an entry point hands in: the real implementations in production, stand-ins in dev/. */
export interface AppDependencies extends CoreDependencies {
  config: Config;
  mailer: Mailer;
  push: PushService;
  transitFeed: TransitFeed;
}

/** What the server and the CLI share. The stores cache data whose only source is MySQL. */
export interface CoreContext extends CoreDependencies {
  db: Db;
  standings: StandingsCache;
  timetables: TimetableStore;
  realtime: RealtimeStore;
  airConditioning: AirConditioningStore;
  addresses: AddressStore;
  liveReports: LiveReportStore;
}

export interface AppContext extends CoreContext, AppDependencies {
  reportStreams: ReportStreamHub;
}

export function createCoreContext(dependencies: CoreDependencies): CoreContext {
  const { db } = dependencies.database;
  const timetables = new TimetableStore(db);
  return {
    ...dependencies,
    db,
    standings: new StandingsCache(db, dependencies.clock),
    addresses: new AddressStore(db),
    timetables,
    realtime: new RealtimeStore(db, timetables),
    airConditioning: new AirConditioningStore(db),
    liveReports: new LiveReportStore(db, dependencies.clock),
  };
}

export function createAppContext(dependencies: AppDependencies): AppContext {
  const core = createCoreContext(dependencies);
  const { MAX_STREAM_COUNT } = dependencies.config;
  const reportStreams = new ReportStreamHub(core.liveReports, core.clock, MAX_STREAM_COUNT);
  return { ...dependencies, ...core, reportStreams };
}
