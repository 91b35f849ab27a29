import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useServices } from '@/services/services-context';
import { showToast } from '@/ui/toast-store';

import { flushReportQueue } from './report-delivery';
import { useReportQueueStore } from './report-queue-store';
import { useReportQueueStrings } from './report-queue.i18n';

const RETRY_INTERVAL_MS = 3_000;

/** Retries the queued reports while the app is in the foreground. */
export function ReportQueueWatcher(): null {
  const t = useReportQueueStrings();
  const { crashReporter } = useServices();
  const isForeground = useIsForeground();
  const hasQueuedReports = useReportQueueStore((state) => state.queued.length > 0);

  const flushQueue = useEffectEvent(() => {
    flushReportQueue().then((count) => {
      if (count > 0) {
        showToast(t('delivered', { count }), 'success');
      }
    }, crashReporter.captureError);
  });

  useEffect(() => {
    if (!isForeground || !hasQueuedReports) {
      return undefined;
    }
    flushQueue();
    const timer = setInterval(() => flushQueue(), RETRY_INTERVAL_MS);
    const unsubscribe = onlineManager.subscribe(() => flushQueue());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isForeground, hasQueuedReports]);

  return null;
}
