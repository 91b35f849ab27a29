import {
  addMilliseconds,
  differenceInMilliseconds,
  differenceInMinutes,
  startOfMinute,
} from 'date-fns';

import type { Journey, RideLeg, WalkLeg } from '@/api/journeys';
import type { Schemas } from '@/api/schemas';

type DepartureDetail = Schemas['DepartureDetail'];
type Leg = Journey['legs'][number];

export type JourneyProblem = 'cancelled' | 'missedTransfer';

export interface UpdatedJourney {
  journey: Journey;
  problem: JourneyProblem | null;
}

/** Counts as a rider does from two times shown without seconds. */
export function countClockMinutes(from: string, to: string): number {
  return differenceInMinutes(startOfMinute(to), startOfMinute(from));
}

/** A loop can pass the alighting stop among the intermediate ones. */
function findAlighting(leg: RideLeg, { calls }: DepartureDetail): number {
  return calls.findIndex(
    (call, index) => index >= leg.intermediateStops.length && call.stopId === leg.to.stopId,
  );
}

function updateRide(leg: RideLeg, detail: DepartureDetail): RideLeg {
  const { expectedAt: departureAt, delayMin, liveUntil, track } = detail.departure;
  const alightingIndex = findAlighting(leg, detail);
  const arrivalAt = detail.calls[alightingIndex]?.expectedAt;
  if (arrivalAt === undefined) {
    return leg;
  }
  const intermediateStops = detail.calls
    .slice(0, alightingIndex)
    .filter((call) => !call.cancelled)
    .map((call) => ({ name: call.stopName, arrivalAt: call.expectedAt }));
  const durationMin = countClockMinutes(departureAt, arrivalAt);
  return {
    ...leg,
    departureAt,
    arrivalAt,
    durationMin,
    delayMin,
    liveUntil,
    track,
    intermediateStops,
  };
}

function isCancelled(leg: RideLeg, detail: DepartureDetail): boolean {
  return detail.departure.cancelled || detail.calls[findAlighting(leg, detail)]?.cancelled === true;
}

/** A walk starts when the ride before it ends. The first one ends when the first ride starts. */
function shiftWalk(leg: WalkLeg, previousLeg: Leg | undefined, nextLeg: Leg | undefined): WalkLeg {
  const shiftMs = previousLeg
    ? differenceInMilliseconds(previousLeg.arrivalAt, leg.departureAt)
    : differenceInMilliseconds(nextLeg?.departureAt ?? leg.arrivalAt, leg.arrivalAt);
  return {
    ...leg,
    departureAt: addMilliseconds(leg.departureAt, shiftMs).toISOString(),
    arrivalAt: addMilliseconds(leg.arrivalAt, shiftMs).toISOString(),
  };
}

function findProblem(
  legs: Leg[],
  detailsByKey: Map<string, DepartureDetail>,
): JourneyProblem | null {
  const hasCancellation = legs.some((leg) => {
    const detail = leg.kind === 'ride' && detailsByKey.get(leg.departureKey);
    return detail && isCancelled(leg, detail);
  });
  if (hasCancellation) {
    return 'cancelled';
  }
  const hasOverlap = legs.some(
    (leg, index) => leg.departureAt < (legs[index - 1]?.arrivalAt ?? ''),
  );
  return hasOverlap ? 'missedTransfer' : null;
}

/** Applies the current state of each ride to a journey that a search returned earlier. */
export function updateJourney(journey: Journey, details: DepartureDetail[]): UpdatedJourney {
  const detailsByKey = new Map(details.map((detail) => [detail.departure.departureKey, detail]));
  const legs = journey.legs
    .map((leg) => {
      const detail = leg.kind === 'ride' && detailsByKey.get(leg.departureKey);
      return detail ? updateRide(leg, detail) : leg;
    })
    .map((leg, index, allLegs) =>
      leg.kind === 'walk' ? shiftWalk(leg, allLegs[index - 1], allLegs[index + 1]) : leg,
    );
  const departureAt = legs.at(0)?.departureAt ?? journey.departureAt;
  const arrivalAt = legs.at(-1)?.arrivalAt ?? journey.arrivalAt;
  const durationMin = countClockMinutes(departureAt, arrivalAt);
  return {
    journey: { ...journey, legs, departureAt, arrivalAt, durationMin },
    problem: findProblem(legs, detailsByKey),
  };
}
