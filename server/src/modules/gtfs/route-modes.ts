import type { Mode, Network } from '../networks/network-registry.js';

/** Inclusive ranges of basic and extended GTFS route types. */
const ROUTE_TYPE_RANGES: { first: number; last: number; mode: Mode }[] = [
  { first: 0, last: 0, mode: 'tram' },
  { first: 1, last: 1, mode: 'metro' },
  { first: 2, last: 2, mode: 'transilien' },
  { first: 3, last: 4, mode: 'bus' }, // bus, ferry
  { first: 5, last: 6, mode: 'tram' }, // cable tram, aerial lift
  { first: 7, last: 7, mode: 'metro' }, // funicular
  { first: 11, last: 11, mode: 'bus' }, // trolleybus
  { first: 12, last: 12, mode: 'metro' }, // monorail
  { first: 100, last: 117, mode: 'transilien' },
  { first: 200, last: 209, mode: 'bus' }, // coach
  { first: 400, last: 405, mode: 'metro' },
  { first: 700, last: 800, mode: 'bus' },
  { first: 900, last: 906, mode: 'tram' },
  { first: 1000, last: 1000, mode: 'bus' }, // water transport
  { first: 1200, last: 1200, mode: 'bus' }, // ferry
  { first: 1300, last: 1307, mode: 'tram' }, // aerial lift
  { first: 1400, last: 1400, mode: 'metro' }, // funicular
];

/** Returns one of the network's modes, or undefined if `routeType` is unknown. */
export function findRouteMode(
  network: Network,
  route: { routeType: number; agencyName: string; shortName: string },
): Mode | undefined {
  const rule = network.modeRules.find(
    ({ routeType, agencyName, shortName }) =>
      routeType === route.routeType &&
      (agencyName?.test(route.agencyName) ?? true) &&
      (shortName?.test(route.shortName) ?? true),
  );
  if (rule) {
    return rule.mode;
  }

  const mode = ROUTE_TYPE_RANGES.find(
    ({ first, last }) => route.routeType >= first && route.routeType <= last,
  )?.mode;
  if (mode === undefined || network.modes.includes(mode)) {
    return mode;
  }
  return network.modes.includes('tram') ? 'tram' : 'bus';
}
