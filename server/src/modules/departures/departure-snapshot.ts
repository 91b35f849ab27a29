import { millisecondsInMinute } from 'date-fns/constants';

import type { CoreContext } from '../../context.js';
import type { NetworkId } from '../networks/network-registry.js';
import type { RealtimeState } from '../realtime/realtime-state.js';
import type { Timetable } from '../timetables/timetable.js';
import type { AirConditioningStore } from './air-conditioning.js';

/** Real-time data older than this is no longer live. */
export const MAX_LIVE_AGE_MS = 2 * millisecondsInMinute;

/** Everything that one answer is computed from, read at one instant. */
export interface DepartureSnapshot {
  timetable: Timetable;
  realtime: RealtimeState;
  airConditioning: AirConditioningStore;
  now: Date;
}

export function getDepartureSnapshot(
  context: CoreContext,
  networkId: NetworkId,
): DepartureSnapshot {
  const timetable = context.timetables.get(networkId);
  return {
    timetable,
    realtime: context.realtime.get(timetable),
    airConditioning: context.airConditioning,
    now: context.clock.getNow(),
  };
}
