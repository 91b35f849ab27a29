import { subMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import { computeDistanceM } from '../../common/geo.js';
import type { CoreContext } from '../../context.js';
import { isDuplicateKeyError } from '../../db/database-errors.js';
import type { Transaction } from '../../db/database.js';
import { type ReportRow, reports } from '../../db/schema/reports.js';
import { runTransaction } from '../../db/transaction.js';
import { awardContributionBadges } from '../badges/badge-service.js';
import { resolveStation } from '../timetables/timetable-queries.js';
import { lockUser } from '../users/user-service.js';
import { enforceReportLimits } from './report-limits.js';
import { assertReportNotHidden } from './report-queries.js';
import { roundCoordinate } from './report-retention.js';
import type { NewReport } from './report-schemas.js';
import { parseNote, resolveLineIds, validatePosition } from './report-validation.js';
import { changeReport, insertReport } from './report-writes.js';

/** Further from the stop, a name beside the pin would tell where its author lives or works. */
const AT_STOP_RADIUS_M = 100;

async function insertNewReport(
  context: CoreContext,
  tx: Transaction,
  userId: string,
  report: NewReport,
): Promise<void> {
  validatePosition(report);
  const note = parseNote(report.type, report.note);
  const timetable = context.timetables.get(report.networkId);
  const lineIds = resolveLineIds(timetable, report.lineIds);
  const station = report.stopId ? resolveStation(timetable, report.stopId) : undefined;
  const receivedAt = context.clock.getNow();
  await enforceReportLimits(tx, userId, receivedAt);

  const values = {
    id: report.id,
    userId,
    networkId: report.networkId,
    type: report.type,
    stopId: station?.id,
    stopName: station?.name,
    lat: report.lat,
    lng: report.lng,
    isAtStop: station !== undefined && computeDistanceM(report, station) <= AT_STOP_RADIUS_M,
    note,
    createdAt: subMilliseconds(receivedAt, report.ageMs ?? 0),
    receivedAt,
  };
  await insertReport(tx, values, lineIds);
}

/** `isNew` is false when the user has already sent this id; nothing is then checked or written. */
export async function createReport(
  context: CoreContext,
  userId: string,
  report: NewReport,
): Promise<{ isNew: boolean }> {
  try {
    return await runTransaction(context.db, async (tx) => {
      await lockUser(tx, userId);
      const [existing] = await tx.select().from(reports).where(eq(reports.id, report.id));
      if (existing?.userId === userId) {
        return { isNew: false };
      }
      await insertNewReport(context, tx, userId, report);
      return { isNew: true };
    });
  } catch (error) {
    throw isDuplicateKeyError(error)
      ? new ApiError('REPORT_ID_TAKEN', `id ${report.id} belongs to another user's report`)
      : error;
  }
}

function assertAuthor(report: ReportRow, userId: string): void {
  if (report.userId !== userId) {
    throw new ApiError('FORBIDDEN', `Only the author can change report ${report.id}`);
  }
}

export async function updateReportNote(
  context: CoreContext,
  userId: string,
  reportId: string,
  note: string | null,
): Promise<void> {
  await changeReport(context, { reportId, actorId: userId }, (_tx, report) => {
    assertAuthor(report, userId);
    // A moderator reviews the text that was flagged.
    assertReportNotHidden(report);
    return { note: parseNote(report.type, note) };
  });
}

export async function deleteReport(
  context: CoreContext,
  userId: string,
  reportId: string,
): Promise<void> {
  await awardContributionBadges(context.db, userId);
  await changeReport(context, { reportId, actorId: userId }, (_tx, report) => {
    assertAuthor(report, userId);
    return {
      deletedAt: context.clock.getNow(),
      note: null,
      lat: roundCoordinate(report.lat),
      lng: roundCoordinate(report.lng),
      isPositionRounded: true,
    };
  });
}
