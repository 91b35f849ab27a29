import { minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';

import { ApiError, isTransientError } from '@/api/api-error';
import { sendReport } from '@/api/report-detail';
import type { NewReport } from '@/api/report-detail';
import { getCachedSnapshot } from '@/api/reports';
import { useSessionStore } from '@/stores/session-store';

import {
  dequeueReport,
  dropReport,
  enqueueReport,
  postponeReport,
  useReportQueueStore,
} from './report-queue-store';
import type { QueuedReport } from './report-queue-store';

const MAX_QUEUE_AGE_MS = minutesToMilliseconds(10);

/** Sends the report, and queues it after a network error, a timeout or a 5xx. */
export async function deliverReport(report: NewReport): Promise<'sent' | 'queued'> {
  const userId = useSessionStore.getState().session?.userId;
  const createdAtMs = Date.now();
  try {
    await sendReport(report);
    return 'sent';
  } catch (error) {
    if (userId === undefined || !isTransientError(error)) {
      throw error;
    }
    enqueueReport({ userId, report, createdAtMs, retryAtMs: 0 });
    return 'queued';
  }
}

function handleSendError(entry: QueuedReport, error: ApiError): void {
  // After a 401 the same rider may sign in again, and a captive portal is not the server's refusal.
  const isRetryable =
    isTransientError(error) || ['UNAUTHENTICATED', 'UNEXPECTED_RESPONSE'].includes(error.code);
  if (isRetryable) {
    return;
  }
  const retryAtMs = Date.now() + secondsToMilliseconds(error.retryAfterS ?? Infinity);
  if (retryAtMs < entry.createdAtMs + MAX_QUEUE_AGE_MS) {
    postponeReport(entry.report.id, retryAtMs);
  } else if (error.code === 'REPORT_DELETED') {
    dequeueReport(entry.report.id);
  } else {
    dropReport(entry, error.code);
  }
}

/** True when an earlier attempt reached the server and only its response was lost. */
function isAlreadyLive({ id, networkId }: NewReport): boolean {
  return getCachedSnapshot(networkId)?.items.some((report) => report.id === id) ?? false;
}

/** Resolves to whether the server has the report. */
async function processEntry(entry: QueuedReport): Promise<boolean> {
  const { userId, report, createdAtMs, retryAtMs } = entry;
  const ageMs = Math.max(Date.now() - createdAtMs, 0);
  if (isAlreadyLive(report)) {
    dequeueReport(report.id);
    return true;
  }
  if (ageMs > MAX_QUEUE_AGE_MS) {
    dropReport(entry, null);
    return false;
  }
  if (userId !== useSessionStore.getState().session?.userId || Date.now() < retryAtMs) {
    return false;
  }
  try {
    await sendReport({ ...report, ageMs });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    handleSendError(entry, error);
    return false;
  }
  dequeueReport(report.id);
  return true;
}

let isFlushing = false;

/** Tries each queued report once, oldest first. Resolves to the number delivered. */
export async function flushReportQueue(): Promise<number> {
  if (isFlushing) {
    return 0;
  }
  isFlushing = true;
  let deliveredCount = 0;
  try {
    for (const entry of useReportQueueStore.getState().queued) {
      deliveredCount += Number(await processEntry(entry));
    }
  } finally {
    isFlushing = false;
  }
  return deliveredCount;
}
