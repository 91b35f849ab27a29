import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { type GetField, readCsvStream } from '../../common/csv-stream.js';
import { getErrorMessage, OperatorError } from '../../common/operator-error.js';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const MAX_UNZIPPED_BYTES = 1_000_000_000;
const REQUIRED_COLUMNS = ['numero', 'rep', 'nom_voie', 'code_postal', 'nom_commune', 'lon', 'lat'];

/** A file's path, or its uncompressed content. */
export type AddressSource = string | Buffer;

export function getSourceName(source: AddressSource): string {
  return typeof source === 'string' ? source : 'the in-memory file';
}

/** Streams the rows of a Base Adresse Nationale CSV file, plain or gzipped, to `onRow`. */
export async function readAddressFile(
  source: AddressSource,
  onRow: (getField: GetField) => void,
): Promise<void> {
  try {
    const bytes = typeof source === 'string' ? await openFile(source) : Readable.from([source]);
    await readCsvStream(
      bytes,
      { separator: 'semicolon', requiredColumns: REQUIRED_COLUMNS },
      assertSizeWithinLimit,
      onRow,
    );
  } catch (error) {
    const reason = getErrorMessage(error);
    throw new OperatorError(`Cannot read ${getSourceName(source)}: ${reason}`, { cause: error });
  }
}

async function openFile(filePath: string): Promise<AsyncIterable<Buffer>> {
  const signature = await buffer(createReadStream(filePath, { end: GZIP_SIGNATURE.length - 1 }));
  const file = createReadStream(filePath);
  // `pipeline` destroys the returned stream with any error, so the reader receives it.
  return signature.equals(GZIP_SIGNATURE) ? pipeline(file, createGunzip(), () => undefined) : file;
}

function assertSizeWithinLimit(readBytes: number): void {
  if (readBytes > MAX_UNZIPPED_BYTES) {
    throw new Error(`it exceeds ${MAX_UNZIPPED_BYTES} bytes unzipped; use one file per department`);
  }
}
