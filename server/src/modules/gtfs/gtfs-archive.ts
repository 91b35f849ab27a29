import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

import { GtfsError } from './gtfs-error.js';

export const MAX_UNZIPPED_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 1000;
const ZIP_OPTIONS = { lazyEntries: true, autoClose: false };

/** A zip's path or its content. */
export type ZipSource = string | Buffer;

export interface GtfsArchive {
  name: string;
  /** Returns the unzipped size, or undefined if the zip has no such file. */
  getFileSize: (fileName: string) => number | undefined;
  openFile: (fileName: string) => Promise<Readable>;
  close: () => void;
}

export async function openGtfsArchive(source: ZipSource): Promise<GtfsArchive> {
  const name = typeof source === 'string' ? path.basename(source) : 'the in-memory zip';
  const zipFile = await openZipFile(source, name);
  try {
    const entries = indexFeedEntries(await listEntries(zipFile, name), name);
    const openReadStream = promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile));
    return {
      name,
      getFileSize: (fileName) => entries.get(fileName)?.uncompressedSize,
      openFile: (fileName) => {
        const entry = entries.get(fileName);
        if (!entry) throw new GtfsError(`${name} has no ${fileName}`);
        return openReadStream(entry);
      },
      close: () => zipFile.close(),
    };
  } catch (error) {
    zipFile.close();
    throw error;
  }
}

function createZipError(name: string, cause: unknown): GtfsError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new GtfsError(`${name} is not a readable zip file: ${reason}`, { cause });
}

async function openZipFile(source: ZipSource, name: string): Promise<ZipFile> {
  try {
    return typeof source === 'string'
      ? await promisify<string, Options, ZipFile>(yauzl.open)(source, ZIP_OPTIONS)
      : await promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer)(source, ZIP_OPTIONS);
  } catch (error) {
    throw createZipError(name, error);
  }
}

function listEntries(zipFile: ZipFile, name: string): Promise<Entry[]> {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw new GtfsError(
      `${name} has ${zipFile.entryCount} entries; the maximum is ${MAX_ENTRY_COUNT}`,
    );
  }
  return new Promise((resolve, reject) => {
    const entries: Entry[] = [];
    zipFile.on('entry', (entry: Entry) => {
      entries.push(entry);
      zipFile.readEntry();
    });
    zipFile.on('end', () => resolve(entries));
    zipFile.on('error', (error) => reject(createZipError(name, error)));
    zipFile.readEntry();
  });
}

/** Indexes by base name the entries beside `stops.txt`, which may lie inside a directory. */
function indexFeedEntries(entries: Entry[], name: string): Map<string, Entry> {
  // yauzl fails a stream that outgrows its declared size, so the declared sizes can be trusted.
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
