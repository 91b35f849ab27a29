import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';
import { and, eq, gt, inArray } from 'drizzle-orm';

import type { CoreContext } from '../../src/context.js';
import type { Transaction } from '../../src/db/database.js';
import { reports } from '../../src/db/schema/reports.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { runTransaction } from '../../src/db/transaction.js';
import { NETWORK_IDS } from '../../src/modules/networks/network-registry.js';
import type { ReportType } from '../../src/modules/reports/report-schemas.js';
import { insertReport } from '../../src/modules/reports/report-writes.js';
import { getPlatformStation } from '../../src/modules/timetables/timetable-queries.js';
import type { Timetable } from '../../src/modules/timetables/timetable.js';

/** About 35 m, so that a pin stands beside its stop as a rider would. */
const PIN_OFFSET_DEG = 0.0003;

/** `routeFraction` is the stop's position along the line, from 0 to 1. */
type DemoReport = [
  type: ReportType,
  lineIndex: number,
  routeFraction: number,
  ageMin: number,
  note: string | null,
];

const DEMO_REPORTS: DemoReport[] = [
  ['incident', 1, 0.5, 2, 'Panne de signalisation, plus rien ne circule dans ce sens.'],
  ['incident', 1, 0.35, 6, 'On nous demande de descendre, reprise annoncée dans 20 min.'],
  ['delay', 1, 0.7, 9, null],
  ['delay', 3, 0.45, 4, 'À l’arrêt depuis cinq minutes, portes ouvertes.'],
  ['crowding', 0, 0.3, 7, 'Quai bondé, j’ai dû en laisser passer deux.'],
  ['crowding', 3, 0.65, 14, null],
  ['works', 4, 0.4, 180, 'Accès principal fermé, passez par l’autre côté.'],
  ['anomaly', 0, 0.6, 22, 'Les écrans n’affichent plus les prochains passages.'],
  ['lost_item', 2, 0.5, 95, 'Écharpe verte trouvée sur un siège, déposée à l’accueil.'],
];

async function insertNetworkReports(
  tx: Transaction,
  timetable: Timetable,
  riders: UserRow[],
  now: Date,
): Promise<void> {
  for (const [index, [type, lineIndex, routeFraction, ageMin, note]] of DEMO_REPORTS.entries()) {
    const line = timetable.lines[lineIndex];
    const { platformIndexes } = timetable.patterns[line.patternIndexes[0]];
    const position = Math.floor(platformIndexes.length * routeFraction);
    const station = getPlatformStation(timetable, platformIndexes[position]);
    const createdAt = subMinutes(now, ageMin);
    const values = {
      id: randomUUID(),
      userId: riders[index].id,
      networkId: timetable.networkId,
      type,
      stopId: station.id,
      stopName: station.name,
      lat: station.lat + PIN_OFFSET_DEG * Math.sin(index),
      lng: station.lng + PIN_OFFSET_DEG * Math.cos(index),
      isAtStop: true,
      note,
      createdAt,
      receivedAt: createdAt,
    };
    await insertReport(tx, values, [line.id]);
  }
}

/** Replaces the active demo reports of each sample network. A real network gets none. */
export async function seedDemoReports(context: CoreContext, riders: UserRow[]): Promise<void> {
  const now = context.clock.getNow();
  const isByDemoRider = inArray(
    reports.userId,
    riders.map((rider) => rider.id),
  );
  await runTransaction(context.db, async (tx) => {
    for (const networkId of NETWORK_IDS) {
      const isActive = and(eq(reports.networkId, networkId), gt(reports.expiresAt, now));
      await tx.delete(reports).where(and(isByDemoRider, isActive));
      const timetable = context.timetables.get(networkId);
      if (timetable.isDemo) {
        await insertNetworkReports(tx, timetable, riders, now);
      }
    }
  });
}
