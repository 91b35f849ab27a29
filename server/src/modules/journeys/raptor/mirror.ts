// The latest departure from A to B is the earliest arrival from B to A once every time is negated
// and every trip runs backwards. The search is therefore written for one direction only.
import type { Journey, Ride, Schedule } from './network.js';

/** Every array is reversed as a whole, so index `i` becomes `length - 1 - i`. */
export function mirrorSchedule(schedule: Schedule): Schedule {
  const { routes, callStops, tripStartsSec, arrivalOffsetsSec } = schedule;
  return {
    routes: routes.map((route) => ({
      ...route,
      firstCall: callStops.length - route.firstCall - route.callCount,
      firstTrip: tripStartsSec.length - route.firstTrip - route.tripCount,
    })),
    callStops: callStops.toReversed(),
    canBoard: schedule.canAlight.toReversed(),
    canAlight: schedule.canBoard.toReversed(),
    tripStartsSec: mirrorTimes(tripStartsSec),
    tripProfiles: mirrorTripProfiles(schedule),
    arrivalOffsetsSec: mirrorTimes(schedule.departureOffsetsSec),
    departureOffsetsSec: mirrorTimes(arrivalOffsetsSec),
  };
}

function mirrorTimes(timesSec: Int32Array): Int32Array {
  const mirroredTimesSec = timesSec.toReversed();
  for (let index = 0; index < mirroredTimesSec.length; index++) {
    mirroredTimesSec[index] *= -1;
  }
  return mirroredTimesSec;
}

function mirrorTripProfiles({ routes, tripProfiles, arrivalOffsetsSec }: Schedule): Int32Array {
  const mirroredProfiles = new Int32Array(tripProfiles.length);
  for (const { firstTrip, tripCount, callCount } of routes) {
    for (let trip = firstTrip; trip < firstTrip + tripCount; trip++) {
      mirroredProfiles[trip] = arrivalOffsetsSec.length - tripProfiles[trip] - callCount;
    }
  }
  return mirroredProfiles.reverse();
}

/** Negates without producing -0, which V8 stores as a float. */
export function mirrorTime(timeSec: number): number {
  return 0 - timeSec;
}

/** Converts a journey of a schedule to the same journey in its mirror, in either direction. */
export function mirrorJourney(schedule: Schedule, journey: Journey): Journey {
  return {
    departureSec: mirrorTime(journey.arrivalSec),
    arrivalSec: mirrorTime(journey.departureSec),
    rides: journey.rides.map((ride) => mirrorRide(schedule, ride)).reverse(),
    walksSec: journey.walksSec.toReversed(),
  };
}

function mirrorRide(schedule: Schedule, ride: Ride): Ride {
  const lastPosition = schedule.routes[ride.routeIndex].callCount - 1;
  return {
    routeIndex: ride.routeIndex,
    trip: schedule.tripStartsSec.length - 1 - ride.trip,
    boardPosition: lastPosition - ride.alightPosition,
    alightPosition: lastPosition - ride.boardPosition,
  };
}
