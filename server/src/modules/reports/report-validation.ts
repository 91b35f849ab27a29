import { ApiError } from '../../common/api-error.js';
import { isWithinBounds } from '../../common/geo.js';
import { NETWORKS } from '../networks/network-registry.js';
import { resolveLine } from '../timetables/timetable-queries.js';
import type { Timetable } from '../timetables/timetable.js';
import type { NewReport, ReportType } from './report-schemas.js';

const MAX_ACCURACY_M = 200;
/** About 10 km around the network's bounds. */
const BOUNDS_MARGIN_DEG = 0.1;

export function validatePosition(report: NewReport): void {
  if (report.accuracyM > MAX_ACCURACY_M) {
    const message = `accuracyM is ${report.accuracyM}; the maximum is ${MAX_ACCURACY_M}`;
    throw new ApiError('POSITION_IMPRECISE', message);
  }
  if (!isWithinBounds(report, NETWORKS[report.networkId].bounds, BOUNDS_MARGIN_DEG)) {
    const message = `lat and lng are outside the network ${report.networkId}`;
    throw new ApiError('POSITION_OUTSIDE_NETWORK', message);
  }
}

/** Returns the note to store, which is null when it is empty. */
export function parseNote(type: ReportType, note: string | null | undefined): string | null {
  if (!note && type === 'lost_item') {
    throw new ApiError('NOTE_REQUIRED', 'note is empty; the type lost_item requires one');
  }
  return note || null;
}

/** Returns the current id of each line, once: a queued report may predate a new feed edition. */
export function resolveLineIds(timetable: Timetable, lineIds: string[]): string[] {
  return [...new Set(lineIds.map((lineId) => resolveLine(timetable, lineId).id))];
}
