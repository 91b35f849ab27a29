import { useEffect, useEffectEvent, useRef } from 'react';

import { STATUS_REFRESH_INTERVAL_MS, useLineStatuses } from '@/api/line-statuses';
import { useLiveReports } from '@/api/reports';
import { useIsForeground } from '@/hooks/use-is-foreground';

const MIN_REFETCH_INTERVAL_MS = 5_000;
// Every phone of a network gets the same stream event; the jitter spreads their requests.
const MAX_JITTER_MS = 2_000;

/** Refetches the line statuses once for each burst of changes to the live reports. */
export function LineStatusWatcher(): null {
  const { data: reports } = useLiveReports();
  const { dataUpdatedAt, errorUpdatedAt, refetch } = useLineStatuses();
  const isForeground = useIsForeground();
  const pendingTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleRefetch = useEffectEvent(() => {
    const elapsedMs = Date.now() - Math.max(dataUpdatedAt, errorUpdatedAt);
    const delayMs = Math.max(MIN_REFETCH_INTERVAL_MS - Math.max(elapsedMs, 0), 0);
    pendingTimer.current ??= setTimeout(
      () => {
        pendingTimer.current = undefined;
        void refetch();
      },
      delayMs + Math.random() * MAX_JITTER_MS,
    );
  });

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const interval = setInterval(() => scheduleRefetch(), STATUS_REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      clearTimeout(pendingTimer.current);
      pendingTimer.current = undefined;
    };
  }, [isForeground]);

  useEffect(() => {
    if (isForeground && reports !== undefined) {
      scheduleRefetch();
    }
  }, [isForeground, reports]);

  return null;
}
