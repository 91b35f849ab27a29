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
