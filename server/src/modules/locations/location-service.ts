import type { RecurringTask } from '../../common/polling.js';
import type { CoreContext } from '../../context.js';
import { NETWORK_IDS, NETWORKS } from '../networks/network-registry.js';
import { cacheByTimetable } from '../timetables/cache-by-timetable.js';
import { getStationLines } from '../timetables/timetable-queries.js';
import { type AddressIndex, searchAddresses } from './address-search.js';
import { buildLineEntries, searchLines } from './line-search.js';
import type { Location, LocationQuery } from './location-schemas.js';
import { type Match, type NameQuery, selectBestMatches } from './name-search.js';
import { splitTerms } from './search-terms.js';
import { buildStopIndex, findLandmarkName, searchStops, type StopIndex } from './stop-search.js';

const MAX_TERM_COUNT = 12;
/** One letter names a line, but matches too many stops and streets to be of use. */
const MIN_NAME_QUERY_LENGTH = 2;

const getStopIndex = cacheByTimetable(buildStopIndex);
const getLineEntries = cacheByTimetable((timetable) => buildLineEntries(timetable.lines));

/** Builds the indexes after each import, ahead of the first search. */
export async function refreshLocationIndexes({
  addresses,
  timetables,
}: CoreContext): Promise<void> {
  await addresses.refresh();
  for (const timetable of NETWORK_IDS.flatMap((id) => timetables.find(id) ?? [])) {
    getLineEntries(timetable);
    await getStopIndex(timetable);
  }
}

export const refreshLocationIndexesTask: RecurringTask = {
  name: 'refresh-location-indexes',
  intervalMs: 2000,
  run: refreshLocationIndexes,
};

/** Returns the matching lines, then stops and addresses together, best first. */
export async function searchLocations(
  context: CoreContext,
  query: LocationQuery,
): Promise<Location[]> {
  const timetable = context.timetables.get(query.network);
  const stopIndex = await getStopIndex(timetable);
  const addressIndex = context.addresses.find(query.network);
  const terms = splitTerms(query.q).slice(0, MAX_TERM_COUNT);
  const isRequested = (kind: Location['kind']): boolean => query.kinds?.includes(kind) ?? true;
  if (terms.length === 0) {
    return [];
  }

  const lines = isRequested('line') ? searchLines(getLineEntries(timetable), terms) : [];
  const lineLocations = lines.map(({ id, shortName, termini }): Location => ({
    kind: 'line',
    id,
    name: shortName,
    termini,
  }));
  if (terms.join('').length < MIN_NAME_QUERY_LENGTH) {
    return lineLocations;
  }

  const matchNames = (nameQuery: NameQuery): Match<Location>[] => [
    ...(isRequested('stop') ? matchStops(stopIndex, nameQuery, query) : []),
    ...(isRequested('address') && addressIndex ? matchAddresses(addressIndex, nameQuery) : []),
  ];
  const exactMatches = matchNames({ terms, isCorrected: false });
  const hasResults = exactMatches.length + lines.length > 0;
  const matches = hasResults ? exactMatches : matchNames({ terms, isCorrected: true });
  return [...lineLocations, ...selectBestMatches(matches, Infinity).map(({ item }) => item)];
}

function matchAddresses(index: AddressIndex, nameQuery: NameQuery): Match<Location>[] {
  return searchAddresses(index, nameQuery).map(({ item, score }) => ({
    item: { kind: 'address', ...item },
    score,
  }));
}

function matchStops(
  index: StopIndex,
  nameQuery: NameQuery,
  query: LocationQuery,
): Match<Location>[] {
  const { center } = NETWORKS[query.network];
  const origin = { lat: query.lat ?? center.lat, lng: query.lng ?? center.lng };
  return searchStops(index, nameQuery, origin).map(({ item: station, score }) => ({
    item: {
      kind: 'stop',
      id: station.id,
      name: station.name,
      lat: station.lat,
      lng: station.lng,
      lineIds: getStationLines(index.timetable, station).map((line) => line.id),
      landmarkName: findLandmarkName(index, station),
    },
    score,
  }));
}
