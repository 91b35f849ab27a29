import { millisecondsInMinute } from 'date-fns/constants';
import { Hono } from 'hono';
import { z } from 'zod';

import { ApiError } from '../../src/common/api-error.js';
import type { AppEnv } from '../../src/common/router.js';
import type { AppContext } from '../../src/context.js';
import { DepartureKeySchema, findCallByKey } from '../../src/modules/departures/departure-key.js';
import { findDeparture } from '../../src/modules/departures/departure-service.js';
import { NetworkIdSchema } from '../../src/modules/networks/network-registry.js';
import {
  getExpectedDepartureMs,
  getScheduledDepartureMs,
  isCallSkipped,
} from '../../src/modules/realtime/dated-trip.js';
import { TrafficMessageRecordSchema } from '../../src/modules/realtime/feed-records.js';
import { pollTransitFeed } from '../../src/modules/realtime/poll-transit-feed.js';
import { parseBody } from '../parse-body.js';
import { createDepartureRecord, listBoardableCalls } from './invent-departures.js';
import type { StandInFeed } from './stand-in-feed.js';

const NetworkBodySchema = z.object({ networkId: NetworkIdSchema });
const DepartureBodySchema = NetworkBodySchema.extend({ departureKey: DepartureKeySchema });
const DelayBodySchema = DepartureBodySchema.extend({ delayMin: z.number().gt(-30).lt(120) });
const FailureBodySchema = NetworkBodySchema.extend({ isFailing: z.boolean().default(true) });
const MessagesBodySchema = NetworkBodySchema.extend({ items: z.array(TrafficMessageRecordSchema) });

type DepartureChange = z.infer<typeof DelayBodySchema> & { isCancelled: boolean };

/** Changes the departure and the rest of its trip, starting from their current state. */
async function changeDeparture(
  context: AppContext,
  feed: StandInFeed,
  { networkId, departureKey, delayMin, isCancelled }: DepartureChange,
): Promise<object | undefined> {
  const timetable = context.timetables.get(networkId);
  const firstCall = findCallByKey(timetable, context.realtime.get(timetable), departureKey);
  if (!firstCall) {
    throw new ApiError('NOT_FOUND', `no departure has the key ${departureKey}`);
  }

  const addedDelayMs = Math.round(delayMin * millisecondsInMinute);
  const records = listBoardableCalls(firstCall).map((call) => {
    const delayMs = getExpectedDepartureMs(call) - getScheduledDepartureMs(call) + addedDelayMs;
    return createDepartureRecord(timetable, call, delayMs, {
      cancelled: isCancelled || isCallSkipped(call),
      track: call.trip.state?.tracks[call.position] ?? null,
      shortTrain: false,
      airConditioned: null,
    });
  });
  feed.getOverrides(networkId).departures.push(...records);
  await pollTransitFeed(context, [networkId]);
  return findDeparture(context, networkId, departureKey);
}

/** Each route ingests the changed feed before it answers. */
export function createFeedRoutes(feed: StandInFeed): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .post('/delay', async (c) => {
      const change = { ...(await parseBody(c.req, DelayBodySchema)), isCancelled: false };
      return c.json(await changeDeparture(c.var.context, feed, change));
    })
    .post('/cancel', async (c) => {
      const body = await parseBody(c.req, DepartureBodySchema);
      const change = { ...body, delayMin: 0, isCancelled: true };
      return c.json(await changeDeparture(c.var.context, feed, change));
    })
    .post('/failure', async (c) => {
      const { networkId, isFailing } = await parseBody(c.req, FailureBodySchema);
      feed.getOverrides(networkId).isFailing = isFailing;
      await pollTransitFeed(c.var.context, [networkId]);
      return c.json({ isFailing });
    })
    .post('/messages', async (c) => {
      const { networkId, items } = await parseBody(c.req, MessagesBodySchema);
      feed.getOverrides(networkId).trafficMessages = items;
      await pollTransitFeed(c.var.context, [networkId]);
      return c.json({ items });
    });
}
