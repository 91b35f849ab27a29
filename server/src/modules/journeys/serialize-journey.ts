import { secondsInMinute } from 'date-fns/constants';

import type { Point } from '../../common/geo.js';
import { computeSha256 } from '../../common/hash.js';
import { serializeDeparture } from '../departures/serialize-departure.js';
import { getDatedTrip, isCallSkipped } from '../realtime/dated-trip.js';
import { getPlatformStation } from '../timetables/timetable-queries.js';
import type { DayNetwork } from './day-network.js';
import { findRideSeverity } from './disruptions.js';
import type { Endpoint } from './endpoints.js';
import type { JourneyPlace, JourneyResponse, RideLeg, WalkLeg } from './journey-schemas.js';
import type { JourneySearch } from './journey-search.js';
import {
  getTripArrivalSec,
  getTripDepartureSec,
  type Journey,
  type Ride,
} from './raptor/network.js';

const ID_LENGTH = 12;

type TimeSpan = Pick<WalkLeg, 'departureAt' | 'arrivalAt' | 'durationMin'>;

export function serializeJourney(search: JourneySearch, journey: Journey): JourneyResponse {
  const rideLegs = journey.rides.map((ride) => serializeRide(search, ride));
  const walkLegs = serializeWalks(search, journey, rideLegs);
  const legs = walkLegs
    .flatMap((walkLeg, index) => [walkLeg, ...rideLegs.slice(index, index + 1)])
    .filter((leg) => leg.kind === 'ride' || rideLegs.length === 0 || isWalkNeeded(leg));
  const rideKeys = rideLegs.map((leg) => [leg.departureKey, leg.to.stopId]);
  return {
    id: computeSha256(JSON.stringify(rideKeys)).slice(0, ID_LENGTH),
    ...serializeTimeSpan(search.network, journey.departureSec, journey.arrivalSec),
    walkMin: legs.reduce((sum, leg) => sum + (leg.kind === 'walk' ? leg.durationMin : 0), 0),
    transferCount: Math.max(rideLegs.length - 1, 0),
    legs,
    avoidedLineIds: [],
    extraMin: null,
  };
}

function isWalkNeeded(leg: WalkLeg): boolean {
  return leg.departureAt !== leg.arrivalAt;
}

/** Each walk starts as soon as the ride before it ends. */
function serializeWalks(search: JourneySearch, journey: Journey, rideLegs: RideLeg[]): WalkLeg[] {
  const { network, origin, destination } = search;
  const startTimesSec = [
    journey.departureSec,
    ...journey.rides.map((ride) =>
      getTripArrivalSec(network.forward, ride.trip, ride.alightPosition),
    ),
  ];
  const startPlaces = [serializeEndpoint(origin), ...rideLegs.map((leg) => leg.to)];
  const endPlaces = [...rideLegs.map((leg) => leg.from), serializeEndpoint(destination)];
  return journey.walksSec.map((walkSec, index) => ({
    kind: 'walk',
    from: startPlaces[index],
    to: endPlaces[index],
    ...serializeTimeSpan(network, startTimesSec[index], startTimesSec[index] + walkSec),
    durationMin: Math.ceil(walkSec / secondsInMinute),
    path: [startPlaces[index], endPlaces[index]].map(toPoint),
  }));
}

function serializeRide({ snapshot, network }: JourneySearch, ride: Ride): RideLeg {
  const { timetable, realtime, forward, tripIndexes, serviceDays } = network;
  const { boardPosition, alightPosition } = ride;
  const trip = getDatedTrip(timetable, realtime, tripIndexes[ride.trip], serviceDays[ride.trip]);
  const departure = serializeDeparture(snapshot, { trip, position: boardPosition });
  const calls = Array.from({ length: alightPosition - boardPosition + 1 }, (_, offset) => {
    const position = boardPosition + offset;
    return { position, place: serializePlatform(network, trip.pattern.platformIndexes[position]) };
  });
  return {
    kind: 'ride',
    from: calls[0].place,
    to: calls[calls.length - 1].place,
    ...serializeTimeSpan(
      network,
      getTripDepartureSec(forward, ride.trip, boardPosition),
      getTripArrivalSec(forward, ride.trip, alightPosition),
    ),
    path: calls.map(({ place }) => toPoint(place)),
    departureKey: departure.departureKey,
    lineId: departure.lineId,
    line: departure.line,
    direction: departure.direction,
    missionCode: departure.missionCode,
    scheduledAt: departure.scheduledAt,
    delayMin: departure.delayMin,
    liveUntil: departure.liveUntil,
    track: departure.track,
    intermediateStops: calls
      .slice(1, -1)
      .filter(({ position }) => !isCallSkipped({ trip, position }))
      .map(({ position, place }) => ({
        name: place.name,
        arrivalAt: formatInstant(network, getTripArrivalSec(forward, ride.trip, position)),
      })),
    disruptionSeverity: findRideSeverity(network, ride),
  };
}

function serializePlatform(
  { timetable }: DayNetwork,
  platformIndex: number,
): JourneyPlace & { name: string } {
  const { id, name } = getPlatformStation(timetable, platformIndex);
  return { ...toPoint(timetable.platforms[platformIndex]), stopId: id, name };
}

function serializeEndpoint({ lat, lng, station }: Endpoint): JourneyPlace {
  return { lat, lng, stopId: station?.id ?? null, name: station?.name ?? null };
}

function toPoint({ lat, lng }: Point): Point {
  return { lat, lng };
}

function serializeTimeSpan(
  network: DayNetwork,
  departureSec: number,
  arrivalSec: number,
): TimeSpan {
  return {
    departureAt: formatInstant(network, departureSec),
    arrivalAt: formatInstant(network, arrivalSec),
    durationMin: countClockMinutes(departureSec, arrivalSec),
  };
}

/** Counts as a rider does from two times shown without seconds. */
export function countClockMinutes(fromSec: number, toSec: number): number {
  return Math.floor(toSec / secondsInMinute) - Math.floor(fromSec / secondsInMinute);
}

function formatInstant({ originMs }: DayNetwork, timeSec: number): string {
  return new Date(originMs + timeSec * 1000).toISOString();
}
