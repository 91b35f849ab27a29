import { z } from '@hono/zod-openapi';

import type { Bounds, Point } from '../../common/geo.js';

export const NETWORK_IDS = [
  'ile-de-france',
  'lyon',
  'toulouse',
  'lille',
  'bordeaux',
  'nice',
  'montpellier',
  'rennes',
  'rouen',
  'toulon',
] as const;
export const NetworkIdSchema = z.enum(NETWORK_IDS).openapi('NetworkId');
export type NetworkId = z.infer<typeof NetworkIdSchema>;

/** In display order: rail first, buses last. */
export const MODES = ['metro', 'rer', 'transilien', 'tram', 'bus'] as const;
export const ModeSchema = z.enum(MODES).openapi('Mode');
export type Mode = z.infer<typeof ModeSchema>;

export function isTrainMode(mode: Mode): boolean {
  return mode === 'rer' || mode === 'transilien';
}

/** Overrides the default mode of a GTFS `route_type`. The first matching rule applies. */
interface ModeRule {
  routeType: number;
  /** Matched against `agency_name`. */
  agencyName?: RegExp;
  /** Matched against `route_short_name`. */
  shortName?: RegExp;
  mode: Mode;
}

export interface Network {
  id: NetworkId;
  name: string;
  center: Point;
  bounds: Bounds;
  modes: Mode[];
  modeRules: ModeRule[];
}

export const NETWORKS: Record<NetworkId, Network> = {
  'ile-de-france': {
    id: 'ile-de-france',
    name: 'Île-de-France',
    center: { lat: 48.8584, lng: 2.347 },
    bounds: { south: 47.95, west: 1.1, north: 49.5, east: 3.6 },
    modes: ['metro', 'rer', 'transilien', 'tram', 'bus'],
    modeRules: [{ routeType: 2, agencyName: /\bRER\b/i, mode: 'rer' }],
  },
  lyon: {
    id: 'lyon',
    name: 'Lyon',
    center: { lat: 45.7578, lng: 4.832 },
    bounds: { south: 45.45, west: 4.25, north: 46.3, east: 5.25 },
    modes: ['metro', 'tram', 'bus'],
    modeRules: [],
  },
  toulouse: {
    id: 'toulouse',
    name: 'Toulouse',
    center: { lat: 43.6045, lng: 1.444 },
    bounds: { south: 43.35, west: 1.1, north: 43.8, east: 1.75 },
    modes: ['metro', 'tram', 'bus'],
    modeRules: [],
  },
  lille: {
    id: 'lille',
    name: 'Lille',
    center: { lat: 50.6366, lng: 3.0635 },
    bounds: { south: 50.48, west: 2.75, north: 50.82, east: 3.32 },
    modes: ['metro', 'tram', 'bus'],
    modeRules: [],
  },
  bordeaux: {
    id: 'bordeaux',
    name: 'Bordeaux',
    center: { lat: 44.8412, lng: -0.5745 },
    bounds: { south: 44.7, west: -0.85, north: 45.07, east: -0.42 },
    modes: ['tram', 'bus'],
    modeRules: [],
  },
  nice: {
    id: 'nice',
    name: 'Nice',
    center: { lat: 43.6977, lng: 7.2703 },
    bounds: { south: 43.62, west: 6.8, north: 44.35, east: 7.48 },
    modes: ['tram', 'bus'],
    modeRules: [],
  },
  montpellier: {
    id: 'montpellier',
    name: 'Montpellier',
    center: { lat: 43.6085, lng: 3.8797 },
    bounds: { south: 43.48, west: 3.65, north: 43.8, east: 4.1 },
    modes: ['tram', 'bus'],
    modeRules: [],
  },
  rennes: {
    id: 'rennes',
    name: 'Rennes',
    center: { lat: 48.1099, lng: -1.6794 },
    bounds: { south: 47.9, west: -2, north: 48.34, east: -1.43 },
    modes: ['metro', 'bus'],
    modeRules: [],
  },
  rouen: {
    id: 'rouen',
    name: 'Rouen',
    center: { lat: 49.4412, lng: 1.0935 },
    bounds: { south: 49.22, west: 0.68, north: 49.58, east: 1.3 },
    modes: ['metro', 'bus'],
    // The operator publishes its guided buses T1 to T5 with the route_type of a tram.
    modeRules: [{ routeType: 0, shortName: /^T\d$/, mode: 'bus' }],
  },
  toulon: {
    id: 'toulon',
    name: 'Toulon',
    center: { lat: 43.1242, lng: 5.928 },
    bounds: { south: 42.98, west: 5.75, north: 43.23, east: 6.26 },
    modes: ['bus'],
    modeRules: [],
  },
};

/** Returns the network that a Line id or a Stop id belongs to: both start with the network id. */
export function findNetworkIdByEntityId(entityId: string): NetworkId | undefined {
  return NETWORK_IDS.find((networkId) => entityId.startsWith(`${networkId}-`));
}
