import bindings, { type transit_realtime as GtfsRealtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs/minimal.js';

import { forEachInTimeSlices } from '../../common/time-slicing.js';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;
const HEADER_FIELD_NUMBER = 1;
const ENTITY_FIELD_NUMBER = 2;
const WIRE_TYPE_BIT_COUNT = 3;
const WIRE_TYPE_MASK = 0b111;

interface GtfsRealtimeMessage {
  producedAt: Date | undefined;
  entities: GtfsRealtime.FeedEntity[];
}

/** Converts a protobuf POSIX time. Absent fields read as 0, and feeds also send 0 for "unknown". */
export function toInstantMs(time: GtfsRealtime.ITimeRange['start']): number | undefined {
  const timeSec = Number(time ?? 0);
  return timeSec === 0 ? undefined : timeSec * 1000;
}

function* readFieldTags(reader: protobuf.Reader): Generator<number> {
  while (reader.pos < reader.len) {
    yield reader.uint32();
  }
}

/** Decodes entity by entity, because `FeedMessage.decode` blocks the event loop on a large feed. */
export async function decodeGtfsRealtime(bytes: Uint8Array): Promise<GtfsRealtimeMessage> {
  const reader = protobuf.Reader.create(bytes);
  const headers: GtfsRealtime.FeedHeader[] = [];
  const entities: GtfsRealtime.FeedEntity[] = [];
  await forEachInTimeSlices(readFieldTags(reader), (tag) => {
    const fieldNumber = tag >>> WIRE_TYPE_BIT_COUNT;
    if (fieldNumber === HEADER_FIELD_NUMBER) {
      headers.push(FeedHeader.decode(reader.bytes()));
    } else if (fieldNumber === ENTITY_FIELD_NUMBER) {
      entities.push(FeedEntity.decode(reader.bytes()));
    } else {
      reader.skipType(tag & WIRE_TYPE_MASK);
    }
  });

  const header = headers.at(-1);
  if (!header) {
    throw new Error('the GTFS-Realtime header is missing');
  }
  if (header.incrementality !== FeedHeader.Incrementality.FULL_DATASET) {
    throw new Error('incrementality is DIFFERENTIAL; expected FULL_DATASET');
  }
  const producedAtMs = toInstantMs(header.timestamp);
  return {
    producedAt: producedAtMs === undefined ? undefined : new Date(producedAtMs),
    entities: entities.filter((entity) => !entity.isDeleted),
  };
}
