import { PARIS_TIME_ZONE } from '../../common/calendar-day.js';
import { cleanName } from '../../common/names.js';
import type { FeedRoute, FeedSource } from './feed.js';
import { getBadgeColors } from './line-colors.js';
import { parseNumber } from './parse-fields.js';
import { readCsv } from './read-csv.js';
import { findRouteMode } from './route-modes.js';

export async function readRoutes(source: FeedSource): Promise<Map<string, FeedRoute>> {
  const agencyNames = await readAgencyNames(source);
  const [firstAgencyName = ''] = agencyNames.values();
  const routes = new Map<string, FeedRoute>();
  const unknownRouteTypes = new Set<string>();

  await readCsv(source, 'routes.txt', ['route_id', 'route_type'], (get) => {
    const gtfsId = get('route_id');
    const agencyId = get('agency_id');
    const agencyName = agencyNames.get(agencyId) ?? (agencyId || firstAgencyName);
    const longName = cleanName(get('route_long_name'));
    const shortName = cleanName(get('route_short_name')) || longName || gtfsId;
    const routeType = parseNumber(get('route_type'));
    const knownMode = findRouteMode(source.network, { routeType, agencyName, shortName });
    if (!knownMode) {
      unknownRouteTypes.add(get('route_type'));
    }
    const mode = knownMode ?? 'bus';
    const colors = getBadgeColors(mode, get('route_color'), get('route_text_color'));
    routes.set(gtfsId, { gtfsId, agencyName, shortName, longName, mode, ...colors });
  });

  for (const routeType of unknownRouteTypes) {
    source.summary.warnings.push(`route_type "${routeType}" is unknown; its routes are buses`);
  }
  return routes;
}

async function readAgencyNames(source: FeedSource): Promise<Map<string, string>> {
  const agencyNames = new Map<string, string>();
  const timeZones = new Set<string>();
  await readCsv(source, 'agency.txt', ['agency_name'], (get) => {
    agencyNames.set(get('agency_id'), get('agency_name'));
    timeZones.add(get('agency_timezone') || PARIS_TIME_ZONE);
  });

  const { warnings } = source.summary;
  const assumption = `times are read as ${PARIS_TIME_ZONE}`;
  if (agencyNames.size === 0) {
    warnings.push(`agency.txt is missing or empty in ${source.archive.name}; ${assumption}`);
  }
  timeZones.delete(PARIS_TIME_ZONE);
  for (const timeZone of timeZones) {
    warnings.push(`agency_timezone is ${timeZone}; ${assumption}`);
  }
  return agencyNames;
}
