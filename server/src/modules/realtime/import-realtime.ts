import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { OperatorError } from '../../common/operator-error.js';
import type { CoreContext } from '../../context.js';
import type { NetworkId } from '../networks/network-registry.js';
import { decodeDocument } from './decode-document.js';
import { saveDocument } from './document-storage.js';
import { parseJsonArray } from './feed-records.js';
import { decodeGtfsRealtime } from './gtfs-realtime.js';
import { RealtimeStateBuilder } from './realtime-state-builder.js';
import {
  type FeedKind,
  GTFS_REALTIME_KINDS,
  JSON_KINDS,
  MAX_DOCUMENT_BYTES,
} from './transit-feed.js';

interface RealtimeImportOptions {
  networkId: NetworkId;
  filePath: string;
  kind?: FeedKind;
}

interface RealtimeImportSummary {
  kinds: FeedKind[];
  counts: RealtimeStateBuilder['counts'];
}

/** Returns the kinds that a file holds. An empty file stands for both kinds of its format. */
async function listFileKinds(filePath: string, bytes: Buffer): Promise<FeedKind[]> {
  if (extname(filePath).toLowerCase() === '.json') {
    const [firstRecord] = parseJsonArray(bytes);
    if (firstRecord === undefined) {
      return [...JSON_KINDS];
    }
    const isMessage = firstRecord instanceof Object && 'lineIds' in firstRecord;
    return [isMessage ? 'traffic-messages' : 'departures'];
  }
  const { entities } = await decodeGtfsRealtime(bytes);
  if (entities.length === 0) {
    return [...GTFS_REALTIME_KINDS];
  }
  const kinds: FeedKind[] = [];
  if (entities.some((entity) => entity.tripUpdate)) {
    kinds.push('trip-updates');
  }
  if (entities.some((entity) => entity.alert)) {
    kinds.push('alerts');
  }
  if (kinds.length === 0) {
    throw new Error('it holds no trip update and no alert');
  }
  return kinds;
}

/** Reads and matches the file without storing anything. */
async function inspectFile(
  builder: RealtimeStateBuilder,
  { filePath, kind }: RealtimeImportOptions,
  now: Date,
): Promise<{ bytes: Buffer; kinds: FeedKind[] }> {
  const { size } = await stat(filePath);
  if (size > MAX_DOCUMENT_BYTES) {
    throw new Error(`its size is ${size} bytes; the maximum is ${MAX_DOCUMENT_BYTES}`);
  }
  const bytes = await readFile(filePath);
  const kinds = kind ? [kind] : await listFileKinds(filePath, bytes);
  for (const fileKind of kinds) {
    const document = await decodeDocument(fileKind, bytes);
    await document.matchInto(builder, document.producedAt ?? now);
  }
  return { bytes, kinds };
}

export async function importRealtime(
  context: CoreContext,
  options: RealtimeImportOptions,
): Promise<RealtimeImportSummary> {
  const { networkId, filePath } = options;
  await context.timetables.refresh();
  const timetable = context.timetables.find(networkId);
  if (!timetable) {
    throw new OperatorError(`Network ${networkId} has no timetable. Run import-gtfs first.`);
  }
  const builder = new RealtimeStateBuilder(timetable);
  const { bytes, kinds } = await inspectFile(builder, options, context.clock.getNow()).catch(
    (error: Error) => {
      throw new OperatorError(
        `Cannot import ${filePath} as GTFS-Realtime or as a .json array of records: ${error.message}`,
      );
    },
  );
  for (const kind of kinds) {
    await saveDocument(context, timetable, kind, bytes);
  }
  return { kinds, counts: builder.counts };
}
