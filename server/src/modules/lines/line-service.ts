import { findLine, getStationLines } from '../timetables/timetable-queries.js';
import type { Line, Station, Timetable } from '../timetables/timetable.js';
import { listLineBranches } from './line-branches.js';
import { BASE_TOLERANCE_DEG, simplifyPath } from './simplify-path.js';
import type { LineDetail, LineGeometry, LineResponse } from './line-schemas.js';

const MAX_GEOMETRY_POINT_COUNT = 3000;
/** Past about 10 km a path is only its two ends, and simplifying further removes nothing. */
const MAX_TOLERANCE_DEG = 0.1;

export function serializeLine({ networkId }: Timetable, line: Line): LineResponse {
  const { id, shortName, mode, color, textColor } = line;
  const termini = line.hasNamesake ? line.termini : undefined;
  return { id, networkId, shortName, mode, color, textColor, termini };
}

export function findLineDetail(timetable: Timetable, lineId: string): LineDetail | undefined {
  const line = findLine(timetable, lineId);
  if (!line) {
    return undefined;
  }
  const branches = listLineBranches(timetable, line).map((branch) =>
    branch.map((stationIndex) => timetable.stations[stationIndex]),
  );
  return {
    ...serializeLine(timetable, line),
    longName: line.longName,
    termini: line.termini,
    isDemo: timetable.isDemo,
    stops: [...new Set(branches.flat())].map((station) => ({
      id: station.id,
      name: station.name,
      lat: station.lat,
      lng: station.lng,
      connectionLineIds: getStationLines(timetable, station)
        .filter((connection) => connection !== line)
        .map((connection) => connection.id),
    })),
    branches: branches.map((stations) => ({
      termini: [stations[0].name, stations[stations.length - 1].name],
      via: findViaStation(stations, branches)?.name,
      stopIds: stations.map((station) => station.id),
    })),
  };
}

/** Returns the middle one of the stations that other branches with the same termini do not serve. */
function findViaStation(branch: Station[], branches: Station[][]): Station | undefined {
  const alternatives = branches.filter(
    (other) => other !== branch && other[0] === branch[0] && other.at(-1) === branch.at(-1),
  );
  if (alternatives.length === 0) {
    return undefined;
  }
  const ownStations = branch.filter((station) => !alternatives.flat().includes(station));
  return ownStations.at(Math.floor(ownStations.length / 2));
}

/** Returns the rail and tram lines, simplified until they fit in `MAX_GEOMETRY_POINT_COUNT`. */
export function listLineGeometries(timetable: Timetable): LineGeometry[] {
  const lines = timetable.lines.filter((line) => line.paths.length > 0);
  for (let toleranceDeg = BASE_TOLERANCE_DEG; ; toleranceDeg *= 1.5) {
    const geometries = lines.map(({ id, mode, color, paths }) => ({
      lineId: id,
      mode,
      color,
      paths: paths.map((path) =>
        simplifyPath(path, toleranceDeg).map(([lng, lat]) => ({ lat, lng })),
      ),
    }));
    const pointCount = geometries.flatMap((geometry) => geometry.paths.flat()).length;
    if (pointCount <= MAX_GEOMETRY_POINT_COUNT || toleranceDeg > MAX_TOLERANCE_DEG) {
      return geometries;
    }
  }
}
