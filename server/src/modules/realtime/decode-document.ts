import { forEachInTimeSlices } from '../../common/time-slicing.js';
import { matchAlert, matchTrafficMessageRecord } from '../traffic-messages/match-messages.js';
import {
  decodeRecords,
  DepartureRecordSchema,
  TrafficMessageRecordSchema,
} from './feed-records.js';
import { decodeGtfsRealtime } from './gtfs-realtime.js';
import { matchDepartureRecord } from './match-departure-record.js';
import { matchTripUpdate } from './match-trip-update.js';
import type { RealtimeStateBuilder } from './realtime-state-builder.js';
import type { FeedKind } from './transit-feed.js';

export interface DecodedDocument {
  /** JSON records carry no such time. */
  producedAt?: Date;
  matchInto(builder: RealtimeStateBuilder, updatedAt: Date): Promise<void>;
}

const DECODERS: Record<FeedKind, (bytes: Uint8Array) => Promise<DecodedDocument>> = {
  async 'trip-updates'(bytes) {
    const { producedAt, entities } = await decodeGtfsRealtime(bytes);
    return {
      producedAt,
      matchInto: (builder, updatedAt) =>
        forEachInTimeSlices(entities, ({ id, tripUpdate }) => {
          if (tripUpdate) {
            matchTripUpdate(builder, tripUpdate, id, updatedAt);
          }
        }),
    };
  },
  async alerts(bytes) {
    const { producedAt, entities } = await decodeGtfsRealtime(bytes);
    return {
      producedAt,
      matchInto: (builder, updatedAt) =>
        forEachInTimeSlices(entities, ({ id, alert }) => {
          if (alert) {
            matchAlert(builder, alert, id, updatedAt);
          }
        }),
    };
  },
  async departures(bytes) {
    const records = await decodeRecords(bytes, DepartureRecordSchema);
    return {
      matchInto: (builder, updatedAt) =>
        forEachInTimeSlices(records, (record) => matchDepartureRecord(builder, record, updatedAt)),
    };
  },
  async 'traffic-messages'(bytes) {
    const records = await decodeRecords(bytes, TrafficMessageRecordSchema);
    return {
      matchInto: (builder) =>
        forEachInTimeSlices(records, (record) => matchTrafficMessageRecord(builder, record)),
    };
  },
};

/** Rejects if `bytes` is not a whole, valid document of that kind. */
export function decodeDocument(kind: FeedKind, bytes: Uint8Array): Promise<DecodedDocument> {
  return DECODERS[kind](bytes);
}
