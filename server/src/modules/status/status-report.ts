import { formatDistanceStrict, hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { JOBS } from '../../background-tasks.js';
import type { CoreContext } from '../../context.js';
import { jobRuns } from '../../db/schema/operations.js';
import { findOldestPendingFlagAt } from '../moderation/moderation-queue.js';
import { NETWORK_IDS } from '../networks/network-registry.js';
import { listDocumentMetadata } from '../realtime/document-storage.js';
import { formatServiceDay, getServiceDay } from '../timetables/service-days.js';

const MIN_REMAINING_SERVICE_DAYS = 7;
const JOB_GRACE_MS = minutesToMilliseconds(5);
const MAX_FLAG_AGE_MS = hoursToMilliseconds(24);

export interface StatusEntry {
  subject: string;
  detail: string;
  needsAttention: boolean;
}

function formatAge(instant: Date, now: Date): string {
  return formatDistanceStrict(instant, now, { addSuffix: true });
}

function listTimetableEntries({ timetables }: CoreContext, now: Date): StatusEntry[] {
  return NETWORK_IDS.map((networkId) => {
    const subject = `timetable ${networkId}`;
    const timetable = timetables.find(networkId);
    if (!timetable) {
      return { subject, detail: 'not imported', needsAttention: false };
    }
    const { lastServiceDay } = timetable;
    return {
      subject,
      detail: `service until ${formatServiceDay(lastServiceDay)}`,
      needsAttention: lastServiceDay - getServiceDay(now) < MIN_REMAINING_SERVICE_DAYS,
    };
  });
}

async function listFeedEntries({ db }: CoreContext, now: Date): Promise<StatusEntry[]> {
  const documents = await listDocumentMetadata(db);
  return documents.map(({ networkId, kind, updatedAt, failedAt }) => ({
    subject: `feed ${networkId} ${kind}`,
    detail: `updated ${formatAge(updatedAt, now)}${failedAt ? ', last read failed' : ''}`,
    needsAttention: failedAt !== null,
  }));
}

async function listJobEntries({ db }: CoreContext, now: Date): Promise<StatusEntry[]> {
  const runs = await db.select().from(jobRuns);
  return JOBS.map(({ name, intervalMs }) => {
    const subject = `job ${name}`;
    const lastSucceededAt = runs.find((run) => run.name === name)?.lastSucceededAt;
    if (!lastSucceededAt) {
      return { subject, detail: 'never succeeded', needsAttention: true };
    }
    // An instance that restarts just before a job is due waits one more interval.
    const maxAgeMs = 2 * intervalMs + JOB_GRACE_MS;
    return {
      subject,
      detail: `succeeded ${formatAge(lastSucceededAt, now)}`,
      needsAttention: now.getTime() - lastSucceededAt.getTime() > maxAgeMs,
    };
  });
}

async function getFlagEntry({ db }: CoreContext, now: Date): Promise<StatusEntry> {
  const subject = 'oldest pending flag';
  const flaggedAt = await findOldestPendingFlagAt(db);
  if (!flaggedAt) {
    return { subject, detail: 'none', needsAttention: false };
  }
  const needsAttention = now.getTime() - flaggedAt.getTime() > MAX_FLAG_AGE_MS;
  return { subject, detail: formatAge(flaggedAt, now), needsAttention };
}

export async function listStatusEntries(context: CoreContext): Promise<StatusEntry[]> {
  await context.timetables.refresh();
  const now = context.clock.getNow();
  return [
    ...listTimetableEntries(context, now),
    ...(await listFeedEntries(context, now)),
    ...(await listJobEntries(context, now)),
    await getFlagEntry(context, now),
  ];
}
