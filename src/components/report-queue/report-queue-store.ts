import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApiErrorCode } from '@/api/api-error';
import type { NewReport } from '@/api/report-detail';
import { subscribeToSignOut, useSession } from '@/stores/session-store';

/** Its times are on the device's clock. */
export interface QueuedReport {
  userId: string;
  report: NewReport;
  createdAtMs: number;
  retryAtMs: number;
}

export interface DroppedReport extends Pick<NewReport, 'id' | 'type'> {
  userId: string;
  /** Null when the report ran out of time without a refusal. */
  errorCode: ApiErrorCode | null;
}

interface ReportQueue {
  /** Oldest first. */
  queued: QueuedReport[];
  dropped: DroppedReport[];
}

const EMPTY_QUEUE: ReportQueue = { queued: [], dropped: [] };

export const useReportQueueStore = create<ReportQueue>()(
  persist(() => EMPTY_QUEUE, {
    name: 'pepin-report-queue',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

subscribeToSignOut(() => useReportQueueStore.setState(EMPTY_QUEUE));

/** The signed-in rider's entries only. */
export function useOwnReportQueue(): ReportQueue {
  const userId = useSession()?.userId;
  const { queued, dropped } = useReportQueueStore();
  return {
    queued: queued.filter((entry) => entry.userId === userId),
    dropped: dropped.filter((entry) => entry.userId === userId),
  };
}

export function enqueueReport(entry: QueuedReport): void {
  useReportQueueStore.setState(({ queued }) => ({ queued: [...queued, entry] }));
}

export function postponeReport(reportId: string, retryAtMs: number): void {
  useReportQueueStore.setState(({ queued }) => ({
    queued: queued.map((entry) => (entry.report.id === reportId ? { ...entry, retryAtMs } : entry)),
  }));
}

export function dequeueReport(reportId: string): void {
  useReportQueueStore.setState(({ queued }) => ({
    queued: queued.filter(({ report }) => report.id !== reportId),
  }));
}

/** Replaces the entry with a notice, which holds neither its position nor its note. */
export function dropReport({ userId, report }: QueuedReport, errorCode: ApiErrorCode | null): void {
  useReportQueueStore.setState(({ queued, dropped }) => ({
    queued: queued.filter((entry) => entry.report.id !== report.id),
    dropped: [...dropped, { userId, id: report.id, type: report.type, errorCode }],
  }));
}

export function dismissDroppedReport(reportId: string): void {
  useReportQueueStore.setState(({ dropped }) => ({
    dropped: dropped.filter(({ id }) => id !== reportId),
  }));
}
