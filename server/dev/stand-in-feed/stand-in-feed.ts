import type { NetworkId } from '../../src/modules/networks/network-registry.js';
import type {
  DepartureRecord,
  TrafficMessageRecord,
} from '../../src/modules/realtime/feed-records.js';
import type { FeedKind, FeedSource, TransitFeed } from '../../src/modules/realtime/transit-feed.js';
import type { Timetable } from '../../src/modules/timetables/timetable.js';
import { inventDepartures } from './invent-departures.js';
import { inventTrafficMessages } from './invent-traffic-messages.js';

interface FeedOverrides {
  /** Sent after the invented records. The last record of a call wins. */
  departures: DepartureRecord[];
  /** Replaces the invented messages. */
  trafficMessages?: TrafficMessageRecord[];
  isFailing: boolean;
}

/** Invents data for sample networks. For a real timetable it sends only what a test has put in. */
export class StandInFeed implements TransitFeed {
  private readonly overridesByNetwork = new Map<NetworkId, FeedOverrides>();

  getOverrides(networkId: NetworkId): FeedOverrides {
    const overrides = this.overridesByNetwork.get(networkId) ?? {
      departures: [],
      isFailing: false,
    };
    this.overridesByNetwork.set(networkId, overrides);
    return overrides;
  }

  listSources(timetable: Timetable): FeedSource[] {
    const { isDemo, networkId } = timetable;
    const { departures, trafficMessages, isFailing } = this.getOverrides(networkId);
    const createSource = (kind: FeedKind, listRecords: (now: Date) => object[]): FeedSource => ({
      kind,
      read: (now) =>
        isFailing
          ? Promise.reject(new Error(`the stand-in feed of ${networkId} is set to fail`))
          : Promise.resolve(Buffer.from(JSON.stringify(listRecords(now)))),
    });
    const listDepartures = (now: Date): DepartureRecord[] =>
      isDemo ? [...inventDepartures(timetable, now), ...departures] : departures;
    const listMessages = (now: Date): TrafficMessageRecord[] =>
      trafficMessages ?? inventTrafficMessages(timetable, now);

    const sources: FeedSource[] = [];
    if (isDemo || departures.length > 0) {
      sources.push(createSource('departures', listDepartures));
    }
    if (isDemo || trafficMessages) {
      sources.push(createSource('traffic-messages', listMessages));
    }
    return sources;
  }
}
