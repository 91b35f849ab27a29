import { POSITION_ENDPOINT } from '@/api/journeys';
import type { RideLeg } from '@/api/journeys';
import { useLinesById } from '@/api/lines';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useFormatters } from '@/hooks/use-formatters';
import type { Instant } from '@/lib/paris-time';

import type { JourneyEndpoint } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { countDaysBetween } from './paris-clock';

interface JourneyLabels {
  formatEndpoint: (endpoint: JourneyEndpoint) => string;
  /** "Aujourd’hui", "Demain", "lun. 11 janv." */
  formatRelativeDay: (instant: Instant, now: Date) => string;
  /** "Métro A" */
  formatLineId: (lineId: string) => string;
  /** "Métro A, Vers Perrache" */
  formatRide: (leg: RideLeg) => string;
}

export function useJourneyLabels(): JourneyLabels {
  const t = useJourneyStrings();
  const { formatDay } = useFormatters();
  const { formatLineName } = useLineLabels();
  const linesById = useLinesById();
  return {
    formatEndpoint: ({ value, name }) =>
      value === POSITION_ENDPOINT ? t('myPosition') : name || t('unnamedPoint'),
    formatRelativeDay: (instant, now) =>
      [t('today'), t('tomorrow')][countDaysBetween(now, instant)] ?? formatDay(instant),
    formatLineId(lineId) {
      const line = linesById.get(lineId);
      return line ? formatLineName(line) : t('unknownLine');
    },
    formatRide: ({ line, direction }) => `${formatLineName(line)}, ${t('towards', { direction })}`,
  };
}
