import type { Db } from '../../db/database.js';
import { runTransaction } from '../../db/transaction.js';
import { formatServiceDay, getServiceDay } from '../timetables/service-days.js';
import { loadTimetable, lockTimetable, saveTimetable } from '../timetables/timetable-storage.js';
import { assignEntityIds } from './assign-entity-ids.js';
import { buildTimetable, type BuiltTimetable, type ImportOptions } from './build-timetable.js';

interface ImportResult extends BuiltTimetable {
  /** False when demo data would have replaced a real timetable. */
  isSaved: boolean;
}

/** Replaces a network's timetable in one transaction: a failure leaves the previous one intact. */
export async function importGtfs(
  db: Db,
  options: ImportOptions,
  now = new Date(),
): Promise<ImportResult> {
  const { data, summary } = await buildTimetable(options);
  if (data.lastServiceDay < getServiceDay(now)) {
    const lastDate = formatServiceDay(data.lastServiceDay);
    summary.warnings.push(`service ended on ${lastDate}, so riders will see no departure`);
  }

  const isSaved = await runTransaction(db, async (tx) => {
    // The ids depend on the previous edition, so it is read under the lock.
    await lockTimetable(tx, data.networkId);
    const previous = (await loadTimetable(tx, data.networkId))?.data;
    if (previous && !previous.isDemo && data.isDemo) {
      return false;
    }
    if (previous) {
      assignEntityIds(data, previous);
    }
    await saveTimetable(tx, data, now);
    return true;
  });
  return { data, summary, isSaved };
}
