import { PLAUSIBLE_DELAY_RANGE } from '../realtime/realtime-state.js';
import type { RealtimeState, TripState } from '../realtime/realtime-state.js';
import type { Timetable } from '../timetables/timetable.js';

/** The timetable's profiles, followed by one profile for each trip that has real-time data. */
export class TripProfiles {
  readonly arrivalOffsetsSec: Int32Array;
  readonly departureOffsetsSec: Int32Array;
  private usedLength: number;

  constructor({ profiles }: Timetable, realtime: RealtimeState) {
    const states = [...realtime.tripStatesByDay.values()].flatMap((day) => [...day.values()]);
    const updatedCallCount = states.reduce((sum, state) => sum + state.isSkipped.length, 0);
    this.usedLength = profiles.arrivalOffsetsSec.length;
    this.arrivalOffsetsSec = new Int32Array(this.usedLength + updatedCallCount);
    this.departureOffsetsSec = new Int32Array(this.usedLength + updatedCallCount);
    this.arrivalOffsetsSec.set(profiles.arrivalOffsetsSec);
    this.departureOffsetsSec.set(profiles.departureOffsetsSec);
  }

  /**
   * Returns the new profile. A feed's times can run backwards. An arrival is then postponed to the
   * latest time before it, but a departure never is: the rider would miss the vehicle.
   */
  appendDelayed(scheduledProfile: number, state: TripState): number {
    const { arrivalOffsetsSec, departureOffsetsSec } = this;
    const profile = this.usedLength;
    let latestSec = PLAUSIBLE_DELAY_RANGE.minSec;
    state.isSkipped.forEach((isSkipped, position) => {
      const call = scheduledProfile + position;
      const arrivalSec = arrivalOffsetsSec[call] + state.arrivalDelaysSec[position];
      const departureSec = departureOffsetsSec[call] + state.departureDelaysSec[position];
      // The times of a skipped call are no prediction, so they must not postpone later arrivals.
      if (!isSkipped) {
        latestSec = Math.max(latestSec, arrivalSec);
      }
      arrivalOffsetsSec[profile + position] = latestSec;
      departureOffsetsSec[profile + position] = isSkipped ? latestSec : departureSec;
      if (!isSkipped) {
        latestSec = Math.max(latestSec, departureSec);
      }
    });
    this.usedLength += state.isSkipped.length;
    return profile;
  }
}
