import { POSITION_ENDPOINT } from '@/api/journeys';
import type { JourneyRequest } from '@/api/journeys';

export interface JourneyEndpoint {
  /** A stop id, `lat,lng` or POSITION_ENDPOINT. */
  value: string;
  /** Empty for the rider's position, and when a link gives none. */
  name: string;
}

export interface JourneyTime {
  mode: 'departAt' | 'arriveBy';
  instant: string;
}

export interface JourneySearch {
  origin: JourneyEndpoint;
  destination: JourneyEndpoint | null;
  /** Null means leaving now. */
  time: JourneyTime | null;
  excludedLineIds: string[];
}

export type CompleteSearch = JourneySearch & { destination: JourneyEndpoint };
export type EndpointRole = 'origin' | 'destination';

/** The route's parameters are the only copy of the search, so any search has a link. */
export type JourneyParams = Record<
  'from' | 'fromName' | 'to' | 'toName' | 'departAt' | 'arriveBy' | 'excluded',
  string
>;

function parseTime(params: Partial<JourneyParams>): JourneyTime | null {
  const mode = params.arriveBy ? 'arriveBy' : 'departAt';
  const instantMs = Date.parse(params[mode] ?? '');
  return Number.isNaN(instantMs) ? null : { mode, instant: new Date(instantMs).toISOString() };
}

export function parseJourneyParams(params: Partial<JourneyParams>): JourneySearch {
  const { from, fromName = '', to, toName = '', excluded = '' } = params;
  return {
    origin: { value: from || POSITION_ENDPOINT, name: fromName },
    destination: to ? { value: to, name: toName } : null,
    time: parseTime(params),
    // A link that repeats the parameter gives an array.
    excludedLineIds: [excluded].flat().join().split(',').filter(Boolean),
  };
}

/** Every key is present, so that an empty value replaces the route's current one. */
export function toJourneyParams(search: JourneySearch): JourneyParams {
  const { origin, destination, time, excludedLineIds } = search;
  return {
    from: origin.value,
    fromName: origin.name,
    to: destination?.value ?? '',
    toName: destination?.name ?? '',
    departAt: time?.mode === 'departAt' ? time.instant : '',
    arriveBy: time?.mode === 'arriveBy' ? time.instant : '',
    excluded: excludedLineIds.join(),
  };
}

export function toJourneyRequest(search: CompleteSearch): JourneyRequest {
  const { origin, destination, time, excludedLineIds } = search;
  return {
    from: origin.value,
    to: destination.value,
    excludedLineIds,
    ...(time && { [time.mode]: time.instant }),
  };
}
