import { minutesToMilliseconds } from 'date-fns';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { useDepartures } from '@/api/departures';
import { hasLeftArea, useSavedStopSets, useStopArea } from '@/api/saved-stops';
import { useFavorites } from '@/stores/favorites-store';
import { usePositionStore } from '@/stores/position-store';

const DEPARTURES_REFRESH_INTERVAL_MS = minutesToMilliseconds(5);

function StopsPrefetcher(): null {
  useSavedStopSets();
  const { data: area, refetch } = useStopArea();
  const isOutsideArea = usePositionStore(
    ({ position }) => area !== undefined && position !== null && hasLeftArea(area, position),
  );

  useEffect(() => {
    if (isOutsideArea) {
      void refetch();
    }
  }, [isOutsideArea, area, refetch]);

  return null;
}

function DeparturesPrefetcher({ stopId }: { stopId: string }): null {
  useDepartures({ stopId, refreshIntervalMs: DEPARTURES_REFRESH_INTERVAL_MS });
  return null;
}

/** Keeps in the saved cache what a rider needs after a cold start with no network. */
export function OfflineDataWatcher(): ReactElement {
  return (
    <>
      <StopsPrefetcher />
      {useFavorites().stops.map(({ id }) => (
        <DeparturesPrefetcher key={id} stopId={id} />
      ))}
    </>
  );
}
