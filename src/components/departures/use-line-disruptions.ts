import { useLiveReports } from '@/api/reports';
import type { Report } from '@/api/schemas';
import { useTrafficMessages } from '@/api/traffic-messages';
import type { TrafficMessage } from '@/api/traffic-messages';

export interface LineDisruptions {
  blockingMessage?: TrafficMessage;
  /** Newest first. */
  reports: Report[];
}

/** Returns a function that gives what is currently known against a line. */
export function useLineDisruptions(): (lineId: string) => LineDisruptions {
  const reports = useLiveReports().data ?? [];
  const messages = useTrafficMessages().data?.items ?? [];
  const blockingMessages = messages.filter(
    ({ severity, isActive }) => isActive && severity === 'blocking',
  );
  return (lineId) => ({
    blockingMessage: blockingMessages.find(({ lineIds }) => lineIds.includes(lineId)),
    reports: reports.filter(({ lineIds, isResolved }) => !isResolved && lineIds.includes(lineId)),
  });
}
