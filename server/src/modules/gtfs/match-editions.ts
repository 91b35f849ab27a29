import { groupBy } from '../../common/collections.js';
import { toSlug } from '../../common/names.js';
import { buildSpatialIndex, findWithinRadius } from '../timetables/spatial-search.js';
import { listLineStationIndexes } from '../timetables/timetable-queries.js';
import type { Line, Station, TimetableData } from '../timetables/timetable.js';
import { countShared } from './cluster.js';

const MAX_STATION_SHIFT_M = 500;
const MAX_REWORDED_STATION_SHIFT_M = 150;
const MAX_RENAMED_STATION_SHIFT_M = 40;

/** Evidence that two entities are the same, strongest first. */
export const MATCH_RANK = { sameName: 0, sameGtfsId: 1, similarName: 2, samePosition: 3 };

export interface EditionMatch<Entity> {
  previous: Entity;
  current: Entity;
  rank: number;
  /** Orders the matches of one rank, best first. */
  cost: number;
}

export function getLineNameKey(line: Line): string {
  return `${line.mode}-${toSlug(line.shortName)}`;
}

/** Lists the pairs of stations that may be the same station in two editions of a feed. */
export function listStationMatches(
  previousData: TimetableData,
  currentData: TimetableData,
): EditionMatch<Station>[] {
  const spatialIndex = buildSpatialIndex(currentData.stations);
  const currentTraits = currentData.stations.map((station) => getTraits(currentData, station));
  return [...previousData.stations, ...previousData.retiredStations].flatMap((previous) => {
    const previousTraits = getTraits(previousData, previous);
    return findWithinRadius(
      spatialIndex,
      currentData.stations,
      previous,
      MAX_STATION_SHIFT_M,
    ).flatMap(({ index, distanceM }) => {
      const rank = rankStationMatch(previousTraits, currentTraits[index], distanceM);
      const current = currentData.stations[index];
      return rank === undefined ? [] : [{ previous, current, rank, cost: distanceM }];
    });
  });
}

interface StationTraits {
  slug: string;
  words: Set<string>;
  gtfsIds: Set<string>;
}

function getTraits({ platforms }: TimetableData, station: Station): StationTraits {
  const slug = toSlug(station.name);
  const platformIds = station.platformIndexes.map((index) => platforms[index].gtfsId);
  const gtfsIds = new Set([...station.gtfsIds, ...platformIds]);
  return { slug, words: new Set(slug.split('-')), gtfsIds };
}

function rankStationMatch(
  previous: StationTraits,
  current: StationTraits,
  distanceM: number,
): number | undefined {
  if (previous.slug === current.slug) {
    return MATCH_RANK.sameName;
  }
  // An edition that renumbers its stops can give an old id to a neighbouring station.
  if (distanceM > MAX_REWORDED_STATION_SHIFT_M) {
    return undefined;
  }
  if (countShared(previous.gtfsIds, current.gtfsIds) > 0) {
    return MATCH_RANK.sameGtfsId;
  }
  if (computeOverlap(previous.words, current.words) > 0.5) {
    return MATCH_RANK.similarName;
  }
  return distanceM <= MAX_RENAMED_STATION_SHIFT_M ? MATCH_RANK.samePosition : undefined;
}

/** The share of the smaller set that is also in the other. */
function computeOverlap(first: Set<string>, second: Set<string>): number {
  return countShared(first, second) / Math.max(1, Math.min(first.size, second.size));
}

/** Lists the pairs of lines that may be the same line. The stations already have their ids. */
export function listLineMatches(
  previousData: TimetableData,
  currentData: TimetableData,
): EditionMatch<Line>[] {
  const currentLinesByMode = groupBy(currentData.lines, (line) => line.mode);
  const nameKeys = new Map(currentData.lines.map((line) => [line, getLineNameKey(line)]));
  return [...previousData.lines, ...previousData.retiredLines].flatMap((previous) => {
    const previousNameKey = getLineNameKey(previous);
    const previousStopIds = listStopIds(previousData, previous);
    return (currentLinesByMode.get(previous.mode) ?? []).flatMap((current) => {
      const hasSameName = nameKeys.get(current) === previousNameKey;
      const hasSameGtfsId = previous.gtfsRouteIds.some((id) => current.gtfsRouteIds.includes(id));
      if (!hasSameName && !hasSameGtfsId) {
        return [];
      }

      const currentStopIds = listStopIds(currentData, current);
      const isUnambiguous = hasSameGtfsId || (!previous.hasNamesake && !current.hasNamesake);
      const isOverlapping = computeOverlap(previousStopIds, currentStopIds) > 0.5;
      if (!isOverlapping && !(hasSameName && isUnambiguous)) {
        return [];
      }
      const sharedCount = countShared(previousStopIds, currentStopIds);
      const cost = previousStopIds.size + currentStopIds.size - 2 * sharedCount;
      const rank = hasSameName ? MATCH_RANK.sameName : MATCH_RANK.sameGtfsId;
      return [{ previous, current, rank, cost }];
    });
  });
}

function listStopIds(data: TimetableData, line: Line): Set<string> {
  return new Set([...listLineStationIndexes(data, line)].map((index) => data.stations[index].id));
}
