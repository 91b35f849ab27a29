import { millisecondsInMinute } from 'date-fns/constants';

import type { CoreContext } from '../../context.js';
import type { NetworkId } from '../networks/network-registry.js';
import { isFeedStale } from '../realtime/realtime-state.js';
import { resolveLine } from '../timetables/timetable-queries.js';
import {
  type MatchedTrafficMessage,
  SEVERITIES,
  type TrafficMessage,
  type TrafficMessageList,
  type TrafficMessageQuery,
} from './traffic-message-schemas.js';

const MAX_FRESH_AGE_MS = 10 * millisecondsInMinute;

/** Returns the message with its current or next period, or undefined once every period is over. */
function serializeTrafficMessage(
  { periods, ...message }: MatchedTrafficMessage,
  now: Date,
): TrafficMessage | undefined {
  const period = periods.find(({ to }) => to === null || to > now);
  if (!period) {
    return undefined;
  }
  const from = period.from.toISOString();
  return { ...message, from, to: period.to?.toISOString() ?? null, isActive: period.from <= now };
}

function compareMessages(first: TrafficMessage, second: TrafficMessage): number {
  return (
    Number(second.isActive) - Number(first.isActive) ||
    SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity) ||
    Date.parse(first.from) - Date.parse(second.from)
  );
}

/** Returns the current messages and then the upcoming ones, each most severe first. */
export function listTrafficMessages(context: CoreContext, networkId: NetworkId): TrafficMessage[] {
  const now = context.clock.getNow();
  const { trafficMessages } = context.realtime.get(context.timetables.get(networkId));
  return trafficMessages
    .flatMap((message) => serializeTrafficMessage(message, now) ?? [])
    .sort(compareMessages);
}

export function getTrafficMessageList(
  context: CoreContext,
  { network, lineId }: TrafficMessageQuery,
): TrafficMessageList {
  const timetable = context.timetables.get(network);
  const line = lineId === undefined ? undefined : resolveLine(timetable, lineId);
  const status = context.realtime.get(timetable).trafficMessageStatus;
  if (!status) {
    return { items: [], source: 'unavailable', updatedAt: null, isStale: true };
  }

  return {
    items: listTrafficMessages(context, network).filter(
      ({ lineIds }) => !line || lineIds.length === 0 || lineIds.includes(line.id),
    ),
    source: timetable.isDemo ? 'demo' : 'realtime',
    updatedAt: status.updatedAt.toISOString(),
    isStale: isFeedStale(status, context.clock.getNow(), MAX_FRESH_AGE_MS),
  };
}
