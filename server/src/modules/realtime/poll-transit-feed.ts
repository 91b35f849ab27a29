import type { RecurringTask } from '../../common/polling.js';
import type { AppContext } from '../../context.js';
import { NETWORK_IDS, type NetworkId } from '../networks/network-registry.js';
import type { Timetable } from '../timetables/timetable.js';
import { markSourceFailed, saveDocument } from './document-storage.js';
import type { FeedSource } from './transit-feed.js';

async function pollSource(
  context: AppContext,
  timetable: Timetable,
  source: FeedSource,
): Promise<void> {
  const { networkId } = timetable;
  try {
    const signal = AbortSignal.timeout(context.config.REALTIME_TIMEOUT_MS);
    const bytes = await source.read(context.clock.getNow(), signal);
    await saveDocument(context, timetable, source.kind, bytes);
  } catch (error) {
    context.logger.warn({ error, networkId, kind: source.kind }, 'Real-time feed read failed');
    await markSourceFailed(context, networkId, source.kind);
  }
}

/** Reads the sources concurrently, so that one that hangs delays no other. */
export async function pollTransitFeed(
  context: AppContext,
  networkIds: readonly NetworkId[] = NETWORK_IDS,
): Promise<void> {
  const timetables = networkIds.flatMap((networkId) => context.timetables.find(networkId) ?? []);
  const polls = timetables.flatMap((timetable) =>
    context.transitFeed
      .listSources(timetable)
      .map((source) => pollSource(context, timetable, source)),
  );
  await Promise.all(polls);
  await context.realtime.refresh();
}

export const pollTransitFeedJob: RecurringTask = {
  name: 'poll-transit-feed',
  intervalMs: 20_000,
  run: (context) => pollTransitFeed(context),
};
