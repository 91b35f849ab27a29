import { computeDistanceM } from '../../common/geo.js';
import type { FeedCall } from './feed.js';

export const BLANK_TIME = -1;

/** Fills blank times in place, in proportion to distance. The first and last calls have times. */
export function interpolateTimes(calls: FeedCall[]): void {
  let timedPosition = 0;
  calls.forEach((call, position) => {
    if (call.arrivalSec === BLANK_TIME) {
      return;
    }
    if (position - timedPosition > 1) {
      interpolateSpan(calls.slice(timedPosition, position + 1));
    }
    timedPosition = position;
  });
}

function interpolateSpan(span: FeedCall[]): void {
  const startSec = span[0].departureSec;
  const durationSec = span[span.length - 1].arrivalSec - startSec;
  // One meter at least, so that stops at the same position share the time evenly.
  const hopsM = span
    .slice(1)
    .map((call, index) => Math.max(1, computeDistanceM(span[index].stop, call.stop)));
  const totalM = hopsM.reduce((sum, hopM) => sum + hopM, 0);

  let traveledM = 0;
  span.slice(1, -1).forEach((call, index) => {
    traveledM += hopsM[index];
    call.arrivalSec = startSec + Math.round((durationSec * traveledM) / totalM);
    call.departureSec = call.arrivalSec;
  });
}
