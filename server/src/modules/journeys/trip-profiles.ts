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

  /** Returns the new profile. A predicted time that runs backwards is raised to the one before. */
  appendDelayed(scheduledProfile: number, state: TripState): number {
    const { arrivalOffsetsSec, departureOffsetsSec } = this;
    const profile = this.usedLength;
    let previousSec = -Infinity;
    for (let position = 0; position < state.isSkipped.length; position++) {
      const call = scheduledProfile + position;
      const arrivalSec = arrivalOffsetsSec[call] + state.arrivalDelaysSec[position];
      const departureSec = departureOffsetsSec[call] + state.departureDelaysSec[position];
      arrivalOffsetsSec[profile + position] = Math.max(previousSec, arrivalSec);
      previousSec = Math.max(previousSec, arrivalSec, departureSec);
      departureOffsetsSec[profile + position] = previousSec;
    }
    this.usedLength += state.isSkipped.length;
    return profile;
  }
}
