import { cleanName } from '../../common/names.js';
import { isTrainMode } from '../networks/network-registry.js';
import type { FeedCall, FeedPattern, FeedProfile, FeedTrip } from './feed.js';
import { GtfsError } from './gtfs-error.js';
import type { Frequency } from './read-trips.js';
import { SequenceMap } from './sequence-map.js';

const MAX_TRIP_COUNT = 3_000_000;
const MISSION_CODE_PATTERN = /^[A-Z]{4}\d{0,2}$/;

/** Groups the trips of one zip into stop patterns, and shares their time profiles. */
export class PatternCollector {
  private readonly patterns: FeedPattern[] = [];
  private readonly patternsByLabel = new Map<string, SequenceMap<FeedPattern>>();
  private readonly profiles = new SequenceMap<FeedProfile>();
  private tripCount = 0;

  addTrip(trip: FeedTrip, calls: FeedCall[], frequencies: Frequency[] | undefined): void {
    const tripCount = frequencies?.reduce((sum, frequency) => sum + countTrips(frequency), 0) ?? 1;
    if (tripCount === 0) {
      return;
    }
    this.tripCount += tripCount;
    if (this.tripCount > MAX_TRIP_COUNT) {
      throw new GtfsError(`The feed has over ${MAX_TRIP_COUNT} trips, frequencies included`);
    }

    const firstDepartureSec = calls[0].departureSec;
    const startTimesSec = frequencies?.flatMap(listStartTimesSec) ?? [firstDepartureSec];
    const pattern = this.getOrCreatePattern(trip, calls);
    const profile = this.getOrCreateProfile(calls, firstDepartureSec);
    for (const startTimeSec of new Set(startTimesSec)) {
      pattern.trips.push({ gtfsId: trip.gtfsId, service: trip.service, startTimeSec, profile });
    }
  }

  listPatterns(): FeedPattern[] {
    return this.patterns;
  }

  private getOrCreatePattern(trip: FeedTrip, calls: FeedCall[]): FeedPattern {
    const { route, directionId, shapeId } = trip;
    const { direction, missionCode } = parseHeadsign(trip);
    const callKeys = calls.map(
      (call) => call.stop.index * 4 + Number(call.canBoard) * 2 + Number(call.canAlight),
    );
    const label = JSON.stringify([route.gtfsId, directionId, direction, missionCode]);
    const patternsByCalls = this.patternsByLabel.get(label) ?? new SequenceMap<FeedPattern>();
    this.patternsByLabel.set(label, patternsByCalls);
    return patternsByCalls.getOrCreate(callKeys, () => {
      const pattern = { route, directionId, direction, missionCode, shapeId, calls, trips: [] };
      this.patterns.push(pattern);
      return pattern;
    });
  }

  private getOrCreateProfile(calls: FeedCall[], startSec: number): FeedProfile {
    const key = calls
      .map((call) => call.arrivalSec - startSec)
      .concat(
        calls.map((call) => call.departureSec - startSec),
        calls.map((call) => call.stopSequence),
      );
    return this.profiles.getOrCreate(key, (storedKey) => ({
      arrivalOffsetsSec: storedKey.subarray(0, calls.length),
      departureOffsetsSec: storedKey.subarray(calls.length, 2 * calls.length),
      stopSequences: storedKey.subarray(2 * calls.length),
    }));
  }
}

/** `end_time` is exclusive. */
function countTrips({ startSec, endSec, headwaySec }: Frequency): number {
  return Math.ceil((endSec - startSec) / headwaySec);
}

function listStartTimesSec(frequency: Frequency): number[] {
  const { startSec, headwaySec } = frequency;
  return Array.from({ length: countTrips(frequency) }, (_, index) => startSec + index * headwaySec);
}

function parseHeadsign({
  headsign,
  route,
}: FeedTrip): Pick<FeedPattern, 'direction' | 'missionCode'> {
  if (isTrainMode(route.mode) && MISSION_CODE_PATTERN.test(headsign)) {
    return { direction: null, missionCode: headsign };
  }
  const linePrefix = `${route.shortName} | `;
  const text = headsign.startsWith(linePrefix) ? headsign.slice(linePrefix.length) : headsign;
  const isDestination = /\p{Letter}/u.test(text) && text !== route.shortName;
  return { direction: isDestination ? cleanName(text) : null, missionCode: null };
}
