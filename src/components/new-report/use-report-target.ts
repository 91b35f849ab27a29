import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MAX_LINE_COUNT } from '@/api/report-detail';
import type { Stop } from '@/api/schemas';
import { useNearbyStops } from '@/api/stops';
import type { Coordinates } from '@/lib/geo';
import { toggleItem } from '@/lib/toggle-item';
import { showToast } from '@/ui/toast-store';

import { useNewReportStrings } from './new-report.i18n';

const STOP_RADIUS_M = 300;

/** The screen that opened the sheet. */
interface Origin {
  lineId?: string;
  stopId?: string;
}

export interface ReportTarget {
  /** Nearest first. */
  stops: Stop[];
  stopsStatus: 'pending' | 'error' | 'success';
  stop: Stop | null;
  lineIds: string[];
  /** The stop's lines, and any other that the rider chose or came from. */
  offeredLineIds: string[];
  selectStop: (stop: Stop | null) => void;
  toggleLine: (lineId: string) => void;
}

function getDefaultStop(stops: Stop[], { stopId, lineId }: Origin): Stop | null {
  const candidates = stops.filter((stop) => lineId === undefined || stop.lineIds.includes(lineId));
  return stops.find(({ id }) => id === stopId) ?? candidates.at(0) ?? null;
}

function getDefaultLineIds(stop: Stop | null, { lineId }: Origin): string[] {
  if (lineId !== undefined) {
    return [lineId];
  }
  return stop?.lineIds.length === 1 ? stop.lineIds : [];
}

/** The stop and lines of a new report. Each follows its default until the rider changes it. */
export function useReportTarget(position: Coordinates | null): ReportTarget {
  const t = useNewReportStrings();
  const origin: Origin = useLocalSearchParams<{ lineId?: string; stopId?: string }>();
  const stopsQuery = useNearbyStops(position, STOP_RADIUS_M);
  const [chosenStop, setChosenStop] = useState<Stop | null>();
  const [chosenLineIds, setChosenLineIds] = useState<string[]>();

  const stops = stopsQuery.data ?? [];
  const stop = chosenStop === undefined ? getDefaultStop(stops, origin) : chosenStop;
  const defaultLineIds = getDefaultLineIds(stop, origin);
  const lineIds = chosenLineIds ?? defaultLineIds;

  function selectStop(nextStop: Stop | null): void {
    const keptLineIds = lineIds.filter((lineId) => nextStop?.lineIds.includes(lineId) ?? true);
    setChosenStop(nextStop);
    setChosenLineIds(keptLineIds.length > 0 ? keptLineIds : undefined);
  }

  function toggleLine(lineId: string): void {
    const nextLineIds = toggleItem(lineIds, lineId);
    if (nextLineIds.length > MAX_LINE_COUNT) {
      showToast(t('tooManyLines', { max: MAX_LINE_COUNT }));
    } else {
      setChosenLineIds(nextLineIds);
    }
  }

  return {
    stops,
    stopsStatus: stopsQuery.data === undefined ? stopsQuery.status : 'success',
    stop,
    lineIds,
    offeredLineIds: [...new Set([...(stop?.lineIds ?? []), ...defaultLineIds, ...lineIds])],
    selectStop,
    toggleLine,
  };
}
