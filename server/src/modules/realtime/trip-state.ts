import type { DatedTrip } from './dated-trip.js';
import type { TripState } from './realtime-state.js';

/** What a feed says about one call. A delay is given for both events or for neither. */
export interface CallUpdate {
  delays?: { arrivalSec: number; departureSec: number };
  isSkipped?: boolean;
  /** The feed knows nothing from this call on, so the upstream delay stops here. */
  hasNoData?: boolean;
  track?: string;
}

/** What the feeds say about one trip, before delays are carried along it. */
export interface TripUpdate extends Pick<
  TripState,
  'isCancelled' | 'isShortTrain' | 'isAirConditioned' | 'updatedAt'
> {
  /** By call position. */
  callUpdates: Map<number, CallUpdate>;
}

type TripOffsets = Pick<DatedTrip, 'arrivalOffsetsSec' | 'departureOffsetsSec'>;

export function createTripUpdate(updatedAt: Date): TripUpdate {
  return {
    callUpdates: new Map(),
    isCancelled: false,
    isShortTrain: false,
    isAirConditioned: null,
    updatedAt,
  };
}

export function buildTripState(
  trip: TripOffsets,
  { callUpdates, ...update }: TripUpdate,
): TripState {
  const callCount = trip.departureOffsetsSec.length;
  const state: TripState = {
    ...update,
    arrivalDelaysSec: new Int32Array(callCount),
    departureDelaysSec: new Int32Array(callCount),
    isSkipped: new Uint8Array(callCount),
    hasPrediction: new Uint8Array(callCount),
    tracks: Array.from({ length: callCount }, (_, index) => callUpdates.get(index)?.track ?? null),
  };
  carryDelaysDownstream(state, callUpdates);
  restoreCallOrder(trip, state, callUpdates);
  return state;
}

function carryDelaysDownstream(state: TripState, callUpdates: Map<number, CallUpdate>): void {
  let carriedDelaySec: number | undefined;
  for (let position = 0; position < state.isSkipped.length; position++) {
    const { delays, hasNoData, isSkipped } = callUpdates.get(position) ?? {};
    carriedDelaySec = hasNoData ? undefined : (delays?.departureSec ?? carriedDelaySec);
    const isCallSkipped = state.isCancelled || isSkipped === true;
    // A cancelled call stays listed at least until its scheduled time.
    const minDelaySec = isCallSkipped ? 0 : -Infinity;
    const departureDelaySec = Math.max(carriedDelaySec ?? 0, minDelaySec);
    state.arrivalDelaysSec[position] = delays?.arrivalSec ?? departureDelaySec;
    state.departureDelaysSec[position] = departureDelaySec;
    state.isSkipped[position] = Number(isCallSkipped);
    state.hasPrediction[position] = Number(carriedDelaySec !== undefined);
  }
}

/**
 * A call with no time of its own cannot come after the next one. Without this, an early vehicle
 * would still be announced at the stops that it has passed and that the feed has dropped.
 */
function restoreCallOrder(
  { arrivalOffsetsSec, departureOffsetsSec }: TripOffsets,
  { arrivalDelaysSec, departureDelaysSec, isSkipped }: TripState,
  callUpdates: Map<number, CallUpdate>,
): void {
  let nextArrivalSec = Infinity;
  let nextDelaySec = 0;
  for (let position = isSkipped.length - 1; position >= 0; position--) {
    if (isSkipped[position]) {
      continue;
    }
    const isOutOfOrder =
      departureOffsetsSec[position] + departureDelaysSec[position] > nextArrivalSec;
    if (isOutOfOrder && !callUpdates.get(position)?.delays) {
      arrivalDelaysSec[position] = nextDelaySec;
      departureDelaysSec[position] = nextDelaySec;
    }
    nextDelaySec = arrivalDelaysSec[position];
    nextArrivalSec = arrivalOffsetsSec[position] + nextDelaySec;
  }
}
