import { computeSha256 } from '../../common/hash.js';
import { toSlug } from '../../common/names.js';
import type { Line, Station, TimetableData } from '../timetables/timetable.js';
import {
  type EditionMatch,
  getLineNameKey,
  listLineMatches,
  listStationMatches,
  MATCH_RANK,
} from './match-editions.js';

const MAX_ID_LENGTH = 64;
const SUFFIX_LENGTH = 6;

interface IdSource {
  name: string;
  /** Tells the entity apart from its namesakes. */
  discriminator: string;
}

/**
 * Sets the ids of the stations and lines of `data`. Reports, filters and favourites store these
 * ids, so an entity of `previous` keeps its id, and one that is gone is kept as retired.
 */
export function assignEntityIds(data: TimetableData, previous: TimetableData | undefined): void {
  const { networkId } = data;
  // A sample network has approximate positions, so its ids carry over by name alone.
  const edition = previous?.isDemo ? undefined : previous;
  const previousStations = previous ? [...previous.stations, ...previous.retiredStations] : [];
  const previousLines = previous ? [...previous.lines, ...previous.retiredLines] : [];

  // Among namesakes, the station with the most lines takes the id that has no suffix.
  const stations = data.stations.toSorted(
    (first, second) => second.lineIndexes.length - first.lineIndexes.length,
  );
  inheritIds(stations, edition ? listStationMatches(edition, data) : []);
  createMissingIds(stations, edition ? previousStations : [], ({ name, lat, lng }) => ({
    name: `${networkId}-${toSlug(name)}`,
    discriminator: `${lat.toFixed(3)},${lng.toFixed(3)}`,
  }));
  data.retiredStations = listRetired(previousStations, stations).map((station) => ({
    ...station,
    platformIndexes: [],
    lineIndexes: [],
  }));

  inheritIds(data.lines, edition ? listLineMatches(edition, data) : []);
  createMissingIds(data.lines, edition ? previousLines : [], (line) => ({
    name: `${networkId}-${getLineNameKey(line)}`,
    discriminator: line.termini.toSorted().join(),
  }));
  data.retiredLines = listRetired(previousLines, data.lines).map((line) => ({
    ...line,
    patternIndexes: [],
    paths: [],
  }));
}

function inheritIds<Entity extends Station | Line>(
  entities: Entity[],
  matches: EditionMatch<Entity>[],
): void {
  for (const entity of entities) {
    Object.assign(entity, { id: '', formerIds: [] });
  }
  matches.sort((first, second) => first.rank - second.rank || first.cost - second.cost);

  const matchedEntities = new Set<Entity>();
  for (const { previous, current } of matches) {
    if (current.id || matchedEntities.has(previous)) {
      continue;
    }
    current.id = previous.id;
    current.formerIds.push(...previous.formerIds);
    matchedEntities.add(previous);
  }
  // What remains and has strong evidence was merged into an entity that took another id.
  for (const { previous, current, rank } of matches) {
    if (matchedEntities.has(previous) || rank > MATCH_RANK.sameGtfsId) {
      continue;
    }
    current.formerIds.push(previous.id, ...previous.formerIds);
    matchedEntities.add(previous);
  }
}

function listIds(entities: (Station | Line)[]): Set<string> {
  return new Set(entities.flatMap((entity) => [entity.id, ...entity.formerIds]));
}

function createMissingIds<Entity extends Station | Line>(
  entities: Entity[],
  previousEntities: Entity[],
  getIdSource: (entity: Entity) => IdSource,
): void {
  const usedIds = listIds(previousEntities);
  for (const entity of entities.filter(({ id }) => !id)) {
    const { name, discriminator } = getIdSource(entity);
    const baseId = name.slice(0, MAX_ID_LENGTH - SUFFIX_LENGTH - 1);
    entity.id = baseId;
    for (let attempt = 0; usedIds.has(entity.id); attempt++) {
      const suffix = computeSha256(`${discriminator}/${attempt}`).slice(0, SUFFIX_LENGTH);
      entity.id = `${baseId}-${suffix}`;
    }
    usedIds.add(entity.id);
  }
}

function listRetired<Entity extends Station | Line>(
  previousEntities: Entity[],
  entities: Entity[],
): Entity[] {
  const currentIds = listIds(entities);
  return previousEntities.filter((entity) => !currentIds.has(entity.id));
}
