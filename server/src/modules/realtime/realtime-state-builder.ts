import { appendToGroup } from '../../common/collections.js';
import { forEachInTimeSlices } from '../../common/time-slicing.js';
import type { Timetable } from '../timetables/timetable.js';
import type { MatchedTrafficMessage } from '../traffic-messages/traffic-message-schemas.js';
import type { AddedTrip, ScheduledTrip } from './dated-trip.js';
import type { DelayRange, RealtimeState, TripState } from './realtime-state.js';
import { buildTripState, createTripUpdate, type TripUpdate } from './trip-state.js';

type MatchedData = Omit<RealtimeState, 'departureStatus' | 'trafficMessageStatus'>;

function getTripKey({ serviceDay, tripIndex }: ScheduledTrip): string {
  return `${serviceDay}/${tripIndex}`;
}

/** Collects what the documents of one network say, and counts what could not be used. */
export class RealtimeStateBuilder {
  readonly counts = {
    updatedTrips: 0,
    addedTrips: 0,
    trafficMessages: 0,
    unmatchedUpdates: 0,
    unmatchedStops: 0,
    implausibleDelays: 0,
    repeatedTrips: 0,
  };

  private readonly updatedTrips = new Map<string, { trip: ScheduledTrip; update: TripUpdate }>();
  private readonly addedTrips = new Map<string, AddedTrip>();
  private readonly trafficMessages = new Map<string, MatchedTrafficMessage>();

  constructor(readonly timetable: Timetable) {}

  hasTripUpdate(trip: ScheduledTrip): boolean {
    return this.updatedTrips.has(getTripKey(trip));
  }

  /** Returns the trip's update for the caller to fill in. It is as old as its oldest source. */
  openTripUpdate(trip: ScheduledTrip, updatedAt: Date): TripUpdate {
    const update = this.updatedTrips.get(getTripKey(trip))?.update ?? createTripUpdate(updatedAt);
    if (updatedAt < update.updatedAt) {
      update.updatedAt = updatedAt;
    }
    this.updatedTrips.set(getTripKey(trip), { trip, update });
    this.counts.updatedTrips = this.updatedTrips.size;
    return update;
  }

  addTrip(trip: AddedTrip): void {
    if (this.addedTrips.has(trip.addedTripId)) {
      this.counts.repeatedTrips++;
    } else {
      this.addedTrips.set(trip.addedTripId, trip);
    }
    this.counts.addedTrips = this.addedTrips.size;
  }

  addTrafficMessage(message: MatchedTrafficMessage): void {
    this.trafficMessages.set(message.id, message);
    this.counts.trafficMessages = this.trafficMessages.size;
  }

  async build(): Promise<MatchedData> {
    const data: MatchedData = {
      tripStatesByDay: new Map(),
      delayRangesByPattern: new Map(),
      addedTripsByPlatform: new Map(),
      trafficMessages: [...this.trafficMessages.values()],
    };
    await forEachInTimeSlices(this.updatedTrips.values(), ({ trip, update }) => {
      const state = buildTripState(trip, update);
      const tripStates = data.tripStatesByDay.get(trip.serviceDay) ?? new Map<number, TripState>();
      data.tripStatesByDay.set(trip.serviceDay, tripStates.set(trip.tripIndex, state));
      const patternIndex = this.timetable.trips.patternIndexes[trip.tripIndex];
      const range = data.delayRangesByPattern.get(patternIndex);
      data.delayRangesByPattern.set(patternIndex, extendDelayRange(range, state));
    });
    await forEachInTimeSlices(this.addedTrips.values(), (trip) => {
      for (const platformIndex of new Set(trip.pattern.platformIndexes)) {
        appendToGroup(data.addedTripsByPlatform, platformIndex, trip);
      }
    });
    return data;
  }
}

function extendDelayRange(range: DelayRange | undefined, state: TripState): DelayRange {
  const delaysSec = [...state.arrivalDelaysSec, ...state.departureDelaysSec];
  return {
    minSec: Math.min(range?.minSec ?? 0, ...delaysSec),
    maxSec: Math.max(range?.maxSec ?? 0, ...delaysSec),
  };
}
