import type { FeedCall, FeedPattern, FeedProfile, FeedTrip } from './feed.js';
import { GtfsError } from './gtfs-error.js';
import { cleanName } from './parse-fields.js';
import type { Frequency } from './read-trips.js';

const MAX_TRIP_COUNT = 3_000_000;
const MISSION_CODE_PATTERN = /^[A-Z]{4}\d{0,2}$/;

/** Groups the trips of one zip into stop patterns, and shares their time profiles. */
export class PatternCollector {
  private readonly patternsByKey = new Map<string, FeedPattern>();
  private readonly profilesByKey = new Map<string, FeedProfile>();
  private tripCount = 0;

  addTrip(trip: FeedTrip, calls: FeedCall[], frequencies: Frequency[] | undefined): void {
    const firstDepartureSec = calls[0].departureSec;
    const startTimesSec = frequencies?.flatMap(listStartTimesSec) ?? [firstDepartureSec];
    if (startTimesSec.length === 0) return;
    this.tripCount += startTimesSec.length;
    if (this.tripCount > MAX_TRIP_COUNT) {
      throw new GtfsError(`The feed has over ${MAX_TRIP_COUNT} trips, frequencies included`);
    }

    const pattern = this.getOrCreatePattern(trip, calls);
    const profile = this.getOrCreateProfile(calls, firstDepartureSec);
    for (const startTimeSec of new Set(startTimesSec)) {
      pattern.trips.push({ gtfsId: trip.gtfsId, service: trip.service, startTimeSec, profile });
    }
  }

  listPatterns(): FeedPattern[] {
    return [...this.patternsByKey.values()];
  }

  private getOrCreatePattern(trip: FeedTrip, calls: FeedCall[]): FeedPattern {
    const { route, directionId, shapeId } = trip;
    const { direction, missionCode } = parseHeadsign(trip);
    const callKeys = calls.map(
      (call) => call.stop.index * 4 + Number(call.canBoard) * 2 + Number(call.canAlight),
    );
    const key = JSON.stringify([route.gtfsId, directionId, direction, missionCode, callKeys]);
    let pattern = this.patternsByKey.get(key);
    if (!pattern) {
      pattern = { route, directionId, direction, missionCode, shapeId, calls, trips: [] };
      this.patternsByKey.set(key, pattern);
    }
    return pattern;
  }

  private getOrCreateProfile(calls: FeedCall[], firstDepartureSec: number): FeedProfile {
    const profile = {
      arrivalOffsetsSec: calls.map((call) => call.arrivalSec - firstDepartureSec),
      departureOffsetsSec: calls.map((call) => call.departureSec - firstDepartureSec),
      stopSequences: calls.map((call) => call.stopSequence),
    };
    const key = JSON.stringify(Object.values(profile));
    const sharedProfile = this.profilesByKey.get(key);
    if (!sharedProfile) this.profilesByKey.set(key, profile);
    return sharedProfile ?? profile;
  }
}

/** `end_time` is exclusive. */
function listStartTimesSec({ startSec, endSec, headwaySec }: Frequency): number[] {
  const length = Math.ceil((endSec - startSec) / headwaySec);
  return Array.from({ length }, (_, index) => startSec + index * headwaySec);
}

function parseHeadsign({
  headsign,
  route,
}: FeedTrip): Pick<FeedPattern, 'direction' | 'missionCode'> {
  const isTrain = route.mode === 'rer' || route.mode === 'transilien';
  if (isTrain && MISSION_CODE_PATTERN.test(headsign)) {
    return { direction: null, missionCode: headsign };
  }
  const linePrefix = `${route.shortName} | `;
  const text = headsign.startsWith(linePrefix) ? headsign.slice(linePrefix.length) : headsign;
  const isDestination = /\p{Letter}/u.test(text) && text !== route.shortName;
  return { direction: isDestination ? cleanName(text) : null, missionCode: null };
}
