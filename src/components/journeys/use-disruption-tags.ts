import type { ComponentProps } from 'react';

import type { RideLeg } from '@/api/journeys';
import { useTrafficMessages } from '@/api/traffic-messages';
import type { TrafficMessage } from '@/api/traffic-messages';
import { useLineDisruptions } from '@/components/departures/use-line-disruptions';
import { useLineStrings } from '@/components/line/line.i18n';
import { SEVERITY_STYLES } from '@/components/line/traffic-message-card';
import type { Tag } from '@/ui/tag';

import { useJourneyStrings } from './journeys.i18n';

export type TagContent = ComponentProps<typeof Tag>;
type Severity = TrafficMessage['severity'];

/** Most severe first. */
const SEVERITIES: Severity[] = ['blocking', 'warning', 'info'];

/** Returns a function that gives the official badge and the live report count of some rides. */
export function useDisruptionTags(): (legs: RideLeg[]) => TagContent[] {
  const t = useJourneyStrings();
  const tLine = useLineStrings();
  const getLineDisruptions = useLineDisruptions();
  const messages = useTrafficMessages().data?.items ?? [];

  /** The search knows the messages planned for the ride; the list knows those published since. */
  function listSeverities({
    lineId,
    departureAt,
    disruptionSeverity,
  }: RideLeg): (Severity | null)[] {
    const currentMessages = messages.filter(
      ({ isActive, lineIds, to }) =>
        isActive && lineIds.includes(lineId) && (!to || to > departureAt),
    );
    return [disruptionSeverity, ...currentMessages.map((message) => message.severity)];
  }

  function listOfficialTags(legs: RideLeg[]): TagContent[] {
    const severities = legs.flatMap(listSeverities);
    const severity = SEVERITIES.find((candidate) => severities.includes(candidate));
    return severity ? [{ ...SEVERITY_STYLES[severity], label: tLine(`severity.${severity}`) }] : [];
  }

  function listReportTags(legs: RideLeg[]): TagContent[] {
    const reports = new Set(legs.flatMap((leg) => getLineDisruptions(leg.lineId).reports));
    const tone = [...reports].some(({ type }) => type === 'incident') ? 'danger' : 'warning';
    const label = t('reports', { count: reports.size });
    return reports.size > 0 ? [{ label, tone, icon: 'account-voice' }] : [];
  }

  return (legs) => [...listOfficialTags(legs), ...listReportTags(legs)];
}
