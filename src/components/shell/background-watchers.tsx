import type { ReactElement } from 'react';

import { AlertWatcher } from '@/components/alerts/alert-watcher';
import { JourneyHistoryWatcher } from '@/components/journeys/journey-history-watcher';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { DailyBonusWatcher } from '@/components/game/daily-bonus-watcher';
import { PushWatcher } from '@/components/inbox/push-watcher';
import { BlocksWatcher } from '@/components/moderation/blocks-watcher';
import { ReportQueueWatcher } from '@/components/report-queue/report-queue-watcher';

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
