import { around } from 'geokdbush';

import { appendToGroup } from '../../common/collections.js';
import { computeDistanceM, type Point } from '../../common/geo.js';
import { getStationLines } from '../timetables/timetable-queries.js';
import type { Station, Timetable } from '../timetables/timetable.js';
import { buildNameIndex, type NameDocument, type NameIndex } from './name-index.js';
import { type Match, type NameQuery, searchNames, selectBestMatches } from './name-search.js';
import { splitTerms } from './search-terms.js';

const MAX_STOP_COUNT = 8;
const STOP_IMPORTANCE = 0.05;
const RAIL_IMPORTANCE = 0.25;
const IMPORTANCE_PER_LINE_DOUBLING = { rail: 0.04, any: 0.01 };
const MAX_PROXIMITY_BONUS = 0.12;
const PROXIMITY_HALF_DISTANCE_M = 3000;
const RAIL_LANDMARK_RADIUS_KM = 3;

export interface StopIndex {
  timetable: Timetable;
  names: NameIndex<Station>;
  /** The stations whose name no other station has. */
  uniqueStations: Set<Station>;
}

export async function buildStopIndex(timetable: Timetable): Promise<StopIndex> {
  const stationsByName = new Map<string, Station[]>();
  const names = await buildNameIndex(timetable.stations, (station) => {
    appendToGroup(stationsByName, splitTerms(station.name).join(' '), station);
    return describeStation(timetable, station);
  });
  const uniqueGroups = [...stationsByName.values()].filter((stations) => stations.length === 1);
  return { timetable, names, uniqueStations: new Set(uniqueGroups.flat()) };
}

function listRailModes(timetable: Timetable, station: Station): string[] {
  return getStationLines(timetable, station)
    .map((line) => line.mode)
    .filter((mode) => mode !== 'bus');
}

function describeStation(timetable: Timetable, station: Station): NameDocument {
  const railModes = listRailModes(timetable, station);
  const isRail = railModes.length > 0;
  return {
    name: station.name,
    context: isRail ? ['gare', 'station', ...new Set(railModes)].join(' ') : '',
    importance:
      (isRail ? RAIL_IMPORTANCE : STOP_IMPORTANCE) +
      IMPORTANCE_PER_LINE_DOUBLING.rail * Math.log2(1 + railModes.length) +
      IMPORTANCE_PER_LINE_DOUBLING.any * Math.log2(1 + station.lineIndexes.length),
  };
}

/** Among similar names, stations rank above bus stops, then stops close to `origin` first. */
export function searchStops(index: StopIndex, query: NameQuery, origin: Point): Match<Station>[] {
  const matches = searchNames(index.names, query).map(({ item, score }) => {
    const distanceM = computeDistanceM(origin, item);
    const proximityBonus = MAX_PROXIMITY_BONUS / (1 + distanceM / PROXIMITY_HALF_DISTANCE_M);
    return { item, score: score + proximityBonus };
  });
  return selectBestMatches(matches, MAX_STOP_COUNT);
}

/** For a bus stop that shares its name, returns a close stop that tells riders which one it is. */
export function findLandmarkName(index: StopIndex, station: Station): string | null {
  const { timetable, uniqueStations } = index;
  const isUnique = (candidate: Station): boolean => uniqueStations.has(candidate);
  const isRail = ({ lineIndexes }: Station): boolean =>
    lineIndexes.some((lineIndex) => timetable.lines[lineIndex].mode !== 'bus');
  // A station is told apart by its lines.
  if (isUnique(station) || isRail(station)) {
    return null;
  }

  const landmark =
    findNearest(timetable, station, RAIL_LANDMARK_RADIUS_KM, (candidate) => {
      return candidate.name !== station.name && isRail(candidate);
    }) ?? findNearest(timetable, station, Infinity, isUnique);
  return landmark?.name ?? null;
}

function findNearest(
  { stations, stationSpatialIndex }: Timetable,
  { lat, lng }: Point,
  radiusKm: number,
  isEligible: (station: Station) => boolean,
): Station | undefined {
  const [stationIndex] = around(stationSpatialIndex, lng, lat, 1, radiusKm, (index) =>
    isEligible(stations[index]),
  );
  return stationIndex === undefined ? undefined : stations[stationIndex];
}
