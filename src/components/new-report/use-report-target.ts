import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MAX_LINE_COUNT } from '@/api/report-detail';
import type { SavedStop } from '@/api/saved-stops';
import { useStopsAround } from '@/components/offline/use-stops-around';
import type { StopsAround } from '@/components/offline/use-stops-around';
import type { Coordinates } from '@/lib/geo';
import { moveToFront } from '@/lib/move-to-front';
import { toggleItem } from '@/lib/toggle-item';
import { useFavorites } from '@/stores/favorites-store';
import { showToast } from '@/ui/toast-store';

import { useNewReportStrings } from './new-report.i18n';

const STOP_RADIUS_M = 300;

/** The screen that opened the sheet. */
interface Origin {
  lineId?: string;
  stopId?: string;
}

export interface ReportTarget extends StopsAround {
  stop: SavedStop | null;
  lineIds: string[];
  /** The stop's lines with favourites first, and any other that the rider chose or came from. */
  offeredLineIds: string[];
  selectStop: (stop: SavedStop | null) => void;
  toggleLine: (lineId: string) => void;
}

function getDefaultStop(stops: SavedStop[], { stopId, lineId }: Origin): SavedStop | null {
  const candidates = stops.filter((stop) => lineId === undefined || stop.lineIds.includes(lineId));
  return stops.find(({ id }) => id === stopId) ?? candidates.at(0) ?? null;
}

function getDefaultLineIds(
  stop: SavedStop | null,
  { lineId }: Origin,
  favoriteLineIds: string[],
): string[] {
  if (lineId !== undefined) {
    return [lineId];
  }
  const stopLineIds = stop?.lineIds ?? [];
  const favoritesAtStop = stopLineIds.filter((id) => favoriteLineIds.includes(id));
  return [stopLineIds, favoritesAtStop].find((lineIds) => lineIds.length === 1) ?? [];
}

/** The stop and lines of a new report. Each follows its default until the rider changes it. */
export function useReportTarget(position: Coordinates | null): ReportTarget {
  const t = useNewReportStrings();
  const origin: Origin = useLocalSearchParams<{ lineId?: string; stopId?: string }>();
  const stopsAround = useStopsAround(position, STOP_RADIUS_M);
  const favorites = useFavorites();
  const [chosenStop, setChosenStop] = useState<SavedStop | null>();
  const [chosenLineIds, setChosenLineIds] = useState<string[]>();

  const { stops } = stopsAround;
  const stop = chosenStop === undefined ? getDefaultStop(stops, origin) : chosenStop;
  const defaultLineIds = getDefaultLineIds(stop, origin, favorites.lineIds);
  const stopLineIds = moveToFront(stop?.lineIds ?? [], (id) => favorites.lineIds.includes(id));
  const lineIds = chosenLineIds ?? defaultLineIds;

  function selectStop(nextStop: SavedStop | null): void {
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
    ...stopsAround,
    // The nearest stop is the default selection, so it stays ahead of the favourites.
    stops: moveToFront(
      stops,
      ({ id }) => id === stops[0]?.id || favorites.stops.some((favorite) => favorite.id === id),
    ),
    stop,
    lineIds,
    offeredLineIds: [...new Set([...stopLineIds, ...defaultLineIds, ...lineIds])],
    selectStop,
    toggleLine,
  };
}
