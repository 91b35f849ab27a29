import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns';

import type { Coordinates } from '@/lib/geo';
import { usePositionStore } from '@/stores/position-store';
import { useNetworkId } from '@/stores/preferences-store';

import { callApi } from './client';
import type { Schemas } from './schemas';

const REFRESH_INTERVAL_MS = 30_000;
const GC_TIME_MS = hoursToMilliseconds(1);

/** An endpoint that stands for the rider's position at the time of each fetch. */
export const POSITION_ENDPOINT = 'position';

export type Journey = Schemas['Journey'];
export type RideLeg = Schemas['RideLeg'];
export type WalkLeg = Schemas['WalkLeg'];
export type JourneysQuery = UseQueryResult<Schemas['JourneyList']>;

export interface JourneyRequest {
  /** A stop id, `lat,lng` or POSITION_ENDPOINT, as is `to`. */
  from: string;
  to: string;
  /** With neither instant, the journey starts now. */
  departAt?: string;
  arriveBy?: string;
  excludedLineIds?: string[];
}

interface JourneysOptions {
  isVisible?: boolean;
  /** Keeps the result with no session, for a journey that the device's favourites already hold. */
  isPublic?: boolean;
}

/** Rounds to about 1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

function resolveEndpoint(endpoint: string): string {
  const { position } = usePositionStore.getState();
  return endpoint === POSITION_ENDPOINT && position ? formatCoordinates(position) : endpoint;
}

/**
 * The options, best first. Disabled while the request needs a position and there is none.
 * A screen that another one covers passes `isVisible: false`, which stops the refreshes.
 */
export function useJourneys(
  request: JourneyRequest,
  { isVisible = true, isPublic = false }: JourneysOptions = {},
): JourneysQuery {
  const network = useNetworkId();
  const hasPosition = usePositionStore((state) => state.position !== null);
  const { from, to, departAt, arriveBy } = request;
  const excludedLineIds = request.excludedLineIds?.join() || undefined;
  const parameters = { network, from, to, departAt, arriveBy, excludedLineIds };
  return useQuery({
    queryKey: ['journeys', parameters],
    queryFn: () => {
      const query = {
        ...parameters,
        from: resolveEndpoint(parameters.from),
        to: resolveEndpoint(parameters.to),
      };
      return callApi((client) => client.GET('/journeys', { params: { query } }));
    },
    enabled: hasPosition || ![from, to].includes(POSITION_ENDPOINT),
    refetchInterval: REFRESH_INTERVAL_MS,
    subscribed: isVisible,
    gcTime: GC_TIME_MS,
    meta: { persist: !departAt && !arriveBy && !excludedLineIds, isPublic },
  });
}

export function listRideLegs(journey: Journey): RideLeg[] {
  return journey.legs.filter((leg) => leg.kind === 'ride');
}
