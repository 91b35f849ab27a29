import type { ReactElement } from 'react';

import { AlertWatcher } from '@/components/alerts/alert-watcher';
import { JourneyHistoryWatcher } from '@/components/journeys/journey-history-watcher';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { StoredIdWatcher } from '@/components/favorites/stored-id-watcher';
import { DailyBonusWatcher } from '@/components/game/daily-bonus-watcher';
import { PushWatcher } from '@/components/inbox/push-watcher';
import { BlocksWatcher } from '@/components/moderation/blocks-watcher';
import { OfflineDataWatcher } from '@/components/offline/offline-data-watcher';
import { ReportQueueWatcher } from '@/components/report-queue/report-queue-watcher';
import { LineStatusWatcher } from '@/components/traffic/line-status-watcher';

import { LiveReportsWatcher } from './live-reports-watcher';
import { PositionWatcher } from './position-watcher';
import { SessionWatcher } from './session-watcher';

/** Components that work on every screen, once a network is chosen. */
export function BackgroundWatchers(): ReactElement {
  return (
    <>
      <SessionWatcher />
      <PositionWatcher />
      <LiveReportsWatcher />
      <LineStatusWatcher />
      <StoredIdWatcher />
      <OfflineDataWatcher />
      <ReportQueueWatcher />
      <BlocksWatcher />
      <PushWatcher />
      <AlertWatcher />
      <JourneyHistoryWatcher />
      <DailyBonusWatcher />
      <BadgeCelebration />
    </>
  );
}
