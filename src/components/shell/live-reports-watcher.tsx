import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { refetchFailedQueries } from '@/api/query-client';
import { openReportStream } from '@/api/report-stream';
import { getLiveReportsQuery } from '@/api/reports';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useNetworkId } from '@/stores/preferences-store';

const POLL_INTERVAL_MS = 3_000;

/** Keeps live reports current: by the event stream, or by polling while the stream is down. */
export function LiveReportsWatcher(): null {
  const networkId = useNetworkId();
  const isForeground = useIsForeground();
  const isOnline = useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
  const [isStreamConnected, setIsStreamConnected] = useState(false);

  // TanStack Query pauses the interval in the background.
  const { isSuccess: isServerReachable } = useQuery({
    ...getLiveReportsQuery(networkId),
    refetchInterval: isStreamConnected ? false : POLL_INTERVAL_MS,
  });

  const canStream = isForeground && isOnline && isServerReachable;
  useEffect(
    () => (canStream ? openReportStream(networkId, setIsStreamConnected) : undefined),
    [canStream, networkId],
  );

  useEffect(() => {
    if (isServerReachable) {
      refetchFailedQueries();
    }
  }, [isServerReachable]);

  return null;
}
