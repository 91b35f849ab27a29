import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import bindings from 'gtfs-realtime-bindings';
import { onTestFinished } from 'vitest';

import { realtimeDocuments } from '../../src/db/schema/realtime.js';
import type { NetworkId } from '../../src/modules/networks/network-registry.js';
import { saveDocument } from '../../src/modules/realtime/document-storage.js';
import type { FeedKind } from '../../src/modules/realtime/transit-feed.js';
import type { TestServer } from './test-server.js';

export async function importDocument(
  { context }: TestServer,
  kind: FeedKind,
  bytes: Uint8Array,
  networkId: NetworkId = 'lyon',
) {
  await saveDocument(context, context.timetables.get(networkId), kind, bytes);
  await context.realtime.refresh();
}

export function importRecords(
  server: TestServer,
  kind: 'departures' | 'traffic-messages',
  records: object[],
  networkId?: NetworkId,
) {
  return importDocument(server, kind, Buffer.from(JSON.stringify(records)), networkId);
}

/** Paris time of day on the test server's default date, as an instant. */
export function toInstant(time: string, date = '2027-01-12') {
  return new Date(`${date}T${time}+01:00`).toISOString();
}

export function toUnixTime(time: string, date?: string) {
  return Date.parse(toInstant(time, date)) / 1000;
}

export function encodeGtfsRealtime(entities: object[], header = {}) {
  const { FeedMessage } = bindings.transit_realtime;
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', ...header },
    entity: entities.map((entity, index) => ({ id: `entity-${index + 1}`, ...entity })),
  });
  return FeedMessage.encode(message).finish();
}

export function importTripUpdates(server: TestServer, tripUpdates: object[], header = {}) {
  const entities = tripUpdates.map((tripUpdate) => ({ tripUpdate }));
  return importDocument(server, 'trip-updates', encodeGtfsRealtime(entities, header));
}

/** Empties the stored real-time data, as on a server that has never read a feed. */
export async function deleteDocuments({ context }: TestServer) {
  await context.db.delete(realtimeDocuments);
  await context.realtime.refresh();
}

/** Writes a file that is deleted when the test ends. */
export async function writeFeedFile(fileName: string, content: Uint8Array | string) {
  const directory = await mkdtemp(join(tmpdir(), 'pepin-feed-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, fileName), content);
  return join(directory, fileName);
}
