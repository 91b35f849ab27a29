import type { Departure } from '@/api/departures';
import { useLineLabels } from '@/components/common/use-line-labels';
import { formatTimeOfDay } from '@/lib/paris-time';

import type { DepartureTiming } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';
import type { LineDisruptions } from './use-line-disruptions';

interface DepartureLabels {
  /** "Métro A vers Perrache, 08:05" */
  formatName: (departure: Departure) => string;
  /** "Retard 3 min", or undefined when on time. */
  formatDelay: (delayMin: number) => string | undefined;
  /** "3 min à pied", or "Sur place" for 0. */
  formatWalk: (walkMin: number) => string;
  /** Everything that a row shows, as one sentence for a screen reader. */
  formatSummary: (
    departure: Departure,
    timing: DepartureTiming,
    disruptions?: LineDisruptions,
  ) => string;
}

export function useDepartureLabels(): DepartureLabels {
  const t = useDepartureStrings();
  const { formatLineName } = useLineLabels();

  function formatName({ line, direction, scheduledAt }: Departure): string {
    const name = t('lineTowards', { line: formatLineName(line), direction });
    return `${name}, ${formatTimeOfDay(scheduledAt)}`;
  }

  function formatDelay(delayMin: number): string | undefined {
    if (delayMin === 0) {
      return undefined;
    }
    return t(delayMin > 0 ? 'late' : 'early', { minutes: Math.abs(delayMin) });
  }

  function formatWalk(walkMin: number): string {
    return walkMin === 0 ? t('atStop') : t('walk', { minutes: walkMin });
  }

  function formatCountdown({ expectedAt }: Departure, timing: DepartureTiming): string {
    if (timing.hasDeparted) {
      return t('departed');
    }
    if (timing.minutesLeft === null) {
      return t('atTime', { time: formatTimeOfDay(expectedAt) });
    }
    return timing.minutesLeft === 0 ? t('imminent') : t('inMinutes', { count: timing.minutesLeft });
  }

  function formatSummary(
    departure: Departure,
    timing: DepartureTiming,
    disruptions?: LineDisruptions,
  ): string {
    const { stopName, walkMin, track, airConditioned } = departure;
    const reportCount = disruptions?.reports.length ?? 0;
    const runningParts = [
      formatCountdown(departure, timing),
      t(timing.isLive ? 'live' : 'scheduled'),
      formatDelay(departure.delayMin),
      walkMin !== null && formatWalk(walkMin),
      timing.isCatchable !== null && t(timing.isCatchable ? 'catchable' : 'notCatchable'),
      track !== null && t('track', { track }),
      departure.shortTrain && t('shortTrain'),
      airConditioned !== null && t(airConditioned ? 'airConditioned' : 'notAirConditioned'),
    ];
    const parts = [
      formatName(departure),
      stopName,
      ...(departure.cancelled ? [t('cancelled')] : runningParts),
      disruptions?.blockingMessage && t('lineBlocked'),
      reportCount > 0 && t('lineReports', { count: reportCount }),
    ];
    return parts.filter(Boolean).join(', ');
  }

  return { formatName, formatDelay, formatWalk, formatSummary };
}
