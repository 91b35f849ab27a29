import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { min } from 'date-fns';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { computeSha256 } from '../../common/hash.js';
import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import { realtimeDocuments } from '../../db/schema/realtime.js';
import type { NetworkId } from '../networks/network-registry.js';
import type { Timetable } from '../timetables/timetable.js';
import { decodeDocument } from './decode-document.js';
import type { FeedKind } from './transit-feed.js';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

type DocumentRow = typeof realtimeDocuments.$inferSelect;
export type DocumentMetadata = Omit<DocumentRow, 'content'>;

/** Replaces the network's document of that kind. An invalid document rejects and changes nothing. */
export async function saveDocument(
  { db, clock }: CoreContext,
  { networkId, isDemo }: Timetable,
  kind: FeedKind,
  bytes: Uint8Array,
): Promise<void> {
  const now = clock.getNow();
  const { producedAt = now } = await decodeDocument(kind, bytes);
  const values = {
    content: await compress(bytes),
    contentSha256: computeSha256(bytes),
    isDemo,
    // A producer's clock that runs ahead must not keep its data live for longer.
    updatedAt: min([producedAt, now]),
    failedAt: null,
  };
  await db
    .insert(realtimeDocuments)
    .values({ networkId, kind, ...values })
    .onDuplicateKeyUpdate({ set: values });
}

export async function markSourceFailed(
  { db, clock }: CoreContext,
  networkId: NetworkId,
  kind: FeedKind,
): Promise<void> {
  await db
    .update(realtimeDocuments)
    .set({ failedAt: clock.getNow() })
    .where(and(eq(realtimeDocuments.networkId, networkId), eq(realtimeDocuments.kind, kind)));
}

export function listDocumentMetadata(db: Db): Promise<DocumentMetadata[]> {
  const { networkId, kind, contentSha256, isDemo, updatedAt, failedAt } =
    getTableColumns(realtimeDocuments);
  return db
    .select({ networkId, kind, contentSha256, isDemo, updatedAt, failedAt })
    .from(realtimeDocuments)
    .orderBy(networkId, kind);
}

/** Returns the documents that apply to `timetable`, decompressed, in the order of `FEED_KINDS`. */
export async function loadDocuments(db: Db, timetable: Timetable): Promise<DocumentRow[]> {
  const { networkId, isDemo, kind } = realtimeDocuments;
  const rows = await db
    .select()
    .from(realtimeDocuments)
    .where(and(eq(networkId, timetable.networkId), eq(isDemo, timetable.isDemo)));
  const sortedRows = kind.enumValues.flatMap((value) => rows.filter((row) => row.kind === value));
  return Promise.all(
    sortedRows.map(async (row) => ({ ...row, content: await decompress(row.content) })),
  );
}
