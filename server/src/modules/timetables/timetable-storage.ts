import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { gunzip, gzip } from 'node:zlib';

import { eq } from 'drizzle-orm';

import { OperatorError } from '../../common/operator-error.js';
import type { Executor, Transaction } from '../../db/database.js';
import { timetableChunks, timetables } from '../../db/schema/timetables.js';
import type { NetworkId } from '../networks/network-registry.js';
import type { TimetableData } from './timetable.js';

/** A change to `TimetableData` increments this, and `loadTimetable` must convert the older formats. */
const FORMAT_VERSION = 1;
/** The driver sends a blob as hexadecimal, so one statement stays under 1 MB. */
const CHUNK_BYTES = 500_000;
const GZIP_LEVEL = 3;

const deserializeTimetable: (content: Buffer) => TimetableData = deserialize;

interface StoredTimetable {
  data: TimetableData;
  version: string;
  importedAt: Date;
}

export async function listTimetableVersions(executor: Executor): Promise<Map<string, string>> {
  const rows = await executor.select().from(timetables);
  return new Map(rows.map((row) => [row.networkId, row.version]));
}

export async function loadTimetable(
  executor: Executor,
  networkId: NetworkId,
): Promise<StoredTimetable | undefined> {
  // One statement reads one snapshot, so the version and its chunks belong to the same import.
  const rows = await executor
    .select({ timetable: timetables, chunk: timetableChunks })
    .from(timetables)
    .innerJoin(timetableChunks, eq(timetableChunks.networkId, timetables.networkId))
    .where(eq(timetables.networkId, networkId));
  if (rows.length === 0) {
    return undefined;
  }

  const { version, importedAt, formatVersion } = rows[0].timetable;
  if (formatVersion !== FORMAT_VERSION) {
    throw new OperatorError(
      `The timetable of ${networkId} has format ${formatVersion}; this release reads format ${FORMAT_VERSION}. Run a newer release.`,
    );
  }
  rows.sort((first, second) => first.chunk.chunkIndex - second.chunk.chunkIndex);
  const content = await promisify(gunzip)(Buffer.concat(rows.map((row) => row.chunk.content)));
  return { data: deserializeTimetable(content), version, importedAt };
}

/** Blocks other imports of the network until `tx` ends. Creates its row on the first import. */
export async function lockTimetable(tx: Transaction, networkId: NetworkId): Promise<void> {
  await tx
    .insert(timetables)
    .values({ networkId, version: '', formatVersion: FORMAT_VERSION, importedAt: new Date(0) })
    .onDuplicateKeyUpdate({ set: { networkId } });
}

/** Replaces the timetable of a network that `tx` has locked. */
export async function saveTimetable(
  tx: Transaction,
  data: TimetableData,
  importedAt: Date,
): Promise<void> {
  const { networkId } = data;
  const content = await promisify(gzip)(serialize(data), { level: GZIP_LEVEL });
  await tx.delete(timetableChunks).where(eq(timetableChunks.networkId, networkId));
  for (let chunkIndex = 0; chunkIndex * CHUNK_BYTES < content.length; chunkIndex++) {
    const chunk = content.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES);
    await tx.insert(timetableChunks).values({ networkId, chunkIndex, content: chunk });
  }
  await tx
    .update(timetables)
    .set({ version: randomUUID(), formatVersion: FORMAT_VERSION, importedAt })
    .where(eq(timetables.networkId, networkId));
}
