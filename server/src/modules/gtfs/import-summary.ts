import { formatServiceDay } from '../timetables/service-days.js';
import type { TimetableData } from '../timetables/timetable.js';

const SKIP_REASON_LABELS = {
  stopWithoutPosition: 'stops without a valid position',
  tripWithUnknownRoute: 'trips of an unknown route',
  tripWithRepeatedId: 'trips with a repeated trip_id',
  tripWithoutService: 'trips whose service has no date in calendar.txt or calendar_dates.txt',
  tripWithTooFewStops: 'trips with fewer than two stops',
  tripWithUnknownStop: 'trips with an unknown stop',
  tripWithInvalidTimes: 'trips with a missing or malformed time or stop_sequence',
  tripWithBackwardsTimes: 'trips whose times run backwards',
  stopTimeWithUnknownTrip: 'stop times of an unknown trip',
  invalidCalendarRow: 'malformed calendar rows',
  invalidFrequency: 'malformed frequencies',
  transferWithUnknownStop: 'transfers with an unknown or unserved stop',
  conditionalTransfer: 'transfers restricted to a route or trip',
};

export type SkipReason = keyof typeof SKIP_REASON_LABELS;

export interface ImportSummary {
  skippedCounts: Partial<Record<SkipReason, number>>;
  warnings: string[];
}

export function countSkipped(summary: ImportSummary, reason: SkipReason): void {
  summary.skippedCounts[reason] = (summary.skippedCounts[reason] ?? 0) + 1;
}

export function formatSkippedCounts({ skippedCounts }: ImportSummary): string[] {
  const counts: Partial<Record<string, number>> = skippedCounts;
  return Object.entries(SKIP_REASON_LABELS).flatMap(([reason, label]) => {
    const count = counts[reason];
    return count ? [`${label}: ${count}`] : [];
  });
}

export function formatImportSummary(data: TimetableData, summary: ImportSummary): string {
  return [
    `Imported ${data.networkId}`,
    `  Service dates: ${formatServiceDay(data.firstServiceDay)} to ${formatServiceDay(data.lastServiceDay)}`,
    `  Lines: ${data.lines.length}`,
    `  Stops: ${data.stations.length} (${data.platforms.length} platforms)`,
    `  Trips: ${data.trips.gtfsIds.length} (${data.patterns.length} stop patterns)`,
    `  Transfers: ${data.transfers.durationsSec.length}`,
    ...formatSkippedCounts(summary).map((line) => `  Skipped ${line}`),
    ...summary.warnings.map((warning) => `Warning: ${warning}`),
  ].join('\n');
}
