import { useLiveReports } from '@/api/reports';
import type { Report } from '@/api/schemas';
import { matchesFilters, useReportFilters } from '@/stores/filter-store';

interface FilteredReports {
  reports: Report[];
  /** How many live reports the filters leave out. */
  hiddenCount: number;
}

/** The live reports that match the rider's filters: the whole network's, or one line's. */
export function useFilteredReports(lineId?: string): FilteredReports {
  const filters = useReportFilters();
  const liveReports = useLiveReports().data ?? [];
  const candidates =
    lineId === undefined
      ? liveReports
      : liveReports.filter(({ lineIds }) => lineIds.includes(lineId));
  const reports = candidates.filter((report) => matchesFilters(report, filters));
  return { reports, hiddenCount: candidates.length - reports.length };
}
