import type { ComponentProps } from 'react';

import { isTransientError } from '@/api/api-error';
import { useDepartureDetails } from '@/api/departures';
import { listRideLegs } from '@/api/journeys';
import type { StaleDataBanner } from '@/components/common/query-view';

import type { OpenedJourney } from './journey-history-store';
import { updateJourney } from './update-journey';
import type { UpdatedJourney } from './update-journey';

interface LiveJourney extends UpdatedJourney {
  /** The requests for all rides, seen as one. Its age is that of the first that failed. */
  query: ComponentProps<typeof StaleDataBanner>['query'];
}

/** Follows each ride by its departure key, so the journey stays current once it has started. */
export function useLiveJourney({ journey, fetchedAtMs }: OpenedJourney): LiveJourney {
  const queries = useDepartureDetails(listRideLegs(journey).map((leg) => leg.departureKey));
  const newerDetails = queries.flatMap(({ data, dataUpdatedAt }) =>
    data && dataUpdatedAt >= fetchedAtMs ? [data] : [],
  );
  const failedQuery = queries.find((query) => isTransientError(query.error));
  return {
    ...updateJourney(journey, newerDetails),
    query: {
      data: journey,
      error: failedQuery?.error ?? null,
      isFetching: queries.some((query) => query.isFetching),
      dataUpdatedAt: Math.max(failedQuery?.dataUpdatedAt ?? 0, fetchedAtMs),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
  };
}
