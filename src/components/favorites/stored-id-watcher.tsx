import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { useLineDetail, useLines, useLinesById } from '@/api/lines';
import { useStop } from '@/api/stops';
import { toFavoriteStop, updateFavorites, useFavorites } from '@/stores/favorites-store';
import { replaceLineFilter, useReportFilters } from '@/stores/filter-store';
import { useNetworkId } from '@/stores/preferences-store';

function MissingLineResolver({ lineId }: { lineId: string }): null {
  const networkId = useNetworkId();
  const { data: line, error, isFetching } = useLineDetail(lineId);
  const isUnknown = hasErrorCode(error, 'NOT_FOUND');

  useEffect(() => {
    if (isFetching) {
      return;
    }
    if (line && line.id !== lineId) {
      updateFavorites(networkId, ({ lineIds }) => ({
        lineIds: [...new Set(lineIds.map((id) => (id === lineId ? line.id : id)))],
      }));
      replaceLineFilter(networkId, lineId, line.id);
    } else if (isUnknown || line?.stops.length === 0) {
      // A filter on a retired line has no chip, and would hide every report.
      replaceLineFilter(networkId, lineId, null);
    }
  }, [networkId, lineId, line, isUnknown, isFetching]);

  return null;
}

function StopResolver({ stopId }: { stopId: string }): null {
  const networkId = useNetworkId();
  const { data: stop } = useStop(stopId);

  useEffect(() => {
    if (stop) {
      updateFavorites(networkId, ({ stops }) => {
        const updated = stops.map((saved) => (saved.id === stopId ? toFavoriteStop(stop) : saved));
        return { stops: [...new Map(updated.map((saved) => [saved.id, saved])).values()] };
      });
    }
  }, [networkId, stopId, stop]);

  return null;
}

/** Updates favourites and line filters after a timetable edition merged or retired their ids. */
export function StoredIdWatcher(): ReactElement {
  const favorites = useFavorites();
  const filters = useReportFilters();
  const linesById = useLinesById();
  const hasLines = useLines().data !== undefined;
  const missingLineIds = [...new Set([...favorites.lineIds, ...filters.lineIds])].filter(
    (lineId) => hasLines && !linesById.has(lineId),
  );
  return (
    <>
      {missingLineIds.map((lineId) => (
        <MissingLineResolver key={lineId} lineId={lineId} />
      ))}
      {favorites.stops.map(({ id }) => (
        <StopResolver key={id} stopId={id} />
      ))}
    </>
  );
}
