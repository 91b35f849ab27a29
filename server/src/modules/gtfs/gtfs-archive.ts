import path from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { getErrorMessage } from '../../common/operator-error.js';
import { GtfsError } from './gtfs-error.js';

const MAX_UNZIPPED_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 1000;
const INFLATE_CHUNK_BYTES = 128 * 1024;
const ZIP_OPTIONS = { lazyEntries: true, autoClose: false };

/** A zip's path or its content. */
export type ZipSource = string | Buffer;

export interface GtfsArchive {
  name: string;
  /** Returns the unzipped size, or undefined if the zip has no such file. */
  getFileSize: (fileName: string) => number | undefined;
  readFile: (fileName: string) => AsyncIterable<Buffer>;
  close: () => void;
}

export async function openGtfsArchive(source: ZipSource): Promise<GtfsArchive> {
  const name = typeof source === 'string' ? path.basename(source) : 'the in-memory zip';
  const zipFile = await openZipFile(source, name);
  try {
    const entries = indexFeedEntries(await listEntries(zipFile, name), name);
    return {
      name,
      getFileSize: (fileName) => entries.get(fileName)?.uncompressedSize,
      readFile: (fileName) => {
        const entry = entries.get(fileName);
        if (!entry) {
          throw new GtfsError(`${name} has no ${fileName}`);
        }
        return readEntry(zipFile, entry);
      },
      close: () => zipFile.close(),
    };
  } catch (error) {
    zipFile.close();
    throw error;
  }
}

function createZipError(name: string, cause: unknown): GtfsError {
  const reason = getErrorMessage(cause);
  return new GtfsError(`${name} is not a readable zip file: ${reason}`, { cause });
}

async function openZipFile(source: ZipSource, name: string): Promise<ZipFile> {
  try {
    return typeof source === 'string'
      ? await yauzl.openPromise(source, ZIP_OPTIONS)
      : await yauzl.fromBufferPromise(source, ZIP_OPTIONS);
  } catch (error) {
    throw createZipError(name, error);
  }
}

async function listEntries(zipFile: ZipFile, name: string): Promise<Entry[]> {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw new GtfsError(
      `${name} has ${zipFile.entryCount} entries; the maximum is ${MAX_ENTRY_COUNT}`,
    );
  }
  const entries: Entry[] = [];
  try {
    for await (const entry of zipFile.eachEntry()) {
      entries.push(entry);
    }
  } catch (error) {
    throw createZipError(name, error);
  }
  return entries;
}

/** yauzl's own decoding inflates in 16 KB chunks, which is slower, and verifies no checksum. */
async function* readEntry(zipFile: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  if (!entry.canDecodeFileData()) {
    throw new Error('the entry is encrypted, or compressed with a method other than deflate');
  }
  const rawBytes = await zipFile.openReadStreamPromise(entry, { decodeFileData: false });
  // pipeline destroys the last stream with any error, so the loop below receives it.
  const chunks: AsyncIterable<Buffer> = entry.isCompressed()
    ? pipeline(rawBytes, createInflateRaw({ chunkSize: INFLATE_CHUNK_BYTES }), () => undefined)
    : rawBytes;

  let byteCount = 0;
  let checksum = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > entry.uncompressedSize) {
      throw new Error(`the entry exceeds its declared size of ${entry.uncompressedSize} bytes`);
    }
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) {
    throw new Error('the CRC-32 does not match; the zip is corrupt');
  }
}

/** Indexes by base name the entries beside `stops.txt`, which may lie inside a directory. */
function indexFeedEntries(entries: Entry[], name: string): Map<string, Entry> {
  // readEntry refuses an entry that exceeds its declared size, so this sum is an upper bound.
  const unzippedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unzippedBytes > MAX_UNZIPPED_BYTES) {
    throw new GtfsError(
      `${name} unzips to ${unzippedBytes} bytes; the maximum is ${MAX_UNZIPPED_BYTES}`,
    );
  }

  const directories = entries
    .filter((entry) => path.posix.basename(entry.fileName) === 'stops.txt')
    .map((entry) => path.posix.dirname(entry.fileName));
  if (directories.length > 1 && !directories.includes('.')) {
    throw new GtfsError(`${name} holds several feeds (${directories.join(', ')}); zip each apart`);
  }
  const feedDirectory = directories.length === 1 ? directories[0] : '.';
  return new Map(
    entries
      .filter((entry) => path.posix.dirname(entry.fileName) === feedDirectory)
      .map((entry) => [path.posix.basename(entry.fileName), entry]),
  );
}
