import { randomUUID } from 'node:crypto';

import { and, desc, gt, inArray } from 'drizzle-orm';

import type { CoreContext } from '../../src/context.js';
import type { Transaction } from '../../src/db/database.js';
import { comments } from '../../src/db/schema/comments.js';
import { type ReportRow, reports } from '../../src/db/schema/reports.js';
import { thanks } from '../../src/db/schema/thanks.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { computeExpiresAt } from '../../src/modules/reports/report-lifetime.js';
import type { ReportType } from '../../src/modules/reports/report-schemas.js';
import { changeReport } from '../../src/modules/reports/report-writes.js';

interface DemoDiscussion {
  thankCount: number;
  thread: { text: string; parentIndex?: number }[];
}

const DEMO_DISCUSSIONS: Partial<Record<ReportType, DemoDiscussion>> = {
  incident: {
    thankCount: 6,
    thread: [
      { text: 'Je confirme, les agents font sortir tout le monde du quai.' },
      { text: 'Ils annoncent une heure de reprise ?', parentIndex: 0 },
      { text: 'Pas avant vingt minutes, d’après le conducteur.', parentIndex: 1 },
      { text: 'Dans l’autre sens, ça roule au ralenti.' },
    ],
  },
  delay: { thankCount: 2, thread: [{ text: 'Pareil une station plus loin.' }] },
  crowding: { thankCount: 3, thread: [{ text: 'Un peu plus de place en tête de rame.' }] },
  works: { thankCount: 4, thread: [] },
  lost_item: {
    thankCount: 1,
    thread: [
      { text: 'C’est sûrement la mienne ! L’accueil ferme à quelle heure ?' },
      { text: 'À 19 h en semaine.', parentIndex: 0 },
    ],
  },
};

async function insertDiscussion(
  tx: Transaction,
  report: ReportRow,
  { thankCount, thread }: DemoDiscussion,
  riders: UserRow[],
  now: Date,
): Promise<Partial<ReportRow>> {
  const otherRiders = riders.filter((rider) => rider.id !== report.userId);
  for (const rider of otherRiders.slice(0, thankCount)) {
    await tx.insert(thanks).values({ reportId: report.id, userId: rider.id, createdAt: now });
  }
  const commentIds = thread.map(() => randomUUID());
  const intervalMs = (now.getTime() - report.createdAt.getTime()) / (thread.length + 1);
  for (const [index, { text, parentIndex }] of thread.entries()) {
    await tx.insert(comments).values({
      id: commentIds[index],
      reportId: report.id,
      userId: otherRiders[otherRiders.length - 1 - index].id,
      parentId: parentIndex === undefined ? null : commentIds[parentIndex],
      sequenceNumber: index,
      text,
      createdAt: new Date(report.createdAt.getTime() + intervalMs * (index + 1)),
    });
  }
  return {
    thankCount,
    commentCount: thread.length,
    expiresAt: computeExpiresAt(report.type, report.createdAt, thankCount),
  };
}

/** Adds thanks and a thread to the newest of the fresh demo reports of each type and network. */
export async function seedDemoDiscussions(context: CoreContext, riders: UserRow[]): Promise<void> {
  const now = context.clock.getNow();
  const riderIds = riders.map((rider) => rider.id);
  const demoReports = await context.db
    .select()
    .from(reports)
    .where(and(inArray(reports.userId, riderIds), gt(reports.expiresAt, now)))
    .orderBy(desc(reports.createdAt));
  const seededKeys = new Set<string>();
  for (const { id, networkId, type } of demoReports) {
    const key = `${networkId}/${type}`;
    const discussion = DEMO_DISCUSSIONS[type];
    if (discussion && !seededKeys.has(key)) {
      seededKeys.add(key);
      await changeReport(context, { reportId: id, actorId: riderIds[0] }, (tx, report) =>
        insertDiscussion(tx, report, discussion, riders, now),
      );
    }
  }
}
