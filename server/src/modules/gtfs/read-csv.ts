import { Readable } from 'node:stream';
import Papa from 'papaparse';

import type { GtfsArchive } from './gtfs-archive.js';
import { GtfsError } from './gtfs-error.js';

const MAX_ROW_BYTES = 1_000_000;
const DELIMITERS = { comma: ',', semicolon: ';' };

interface CsvFormat {
  separator: keyof typeof DELIMITERS;
  requiredColumns: string[];
}

export interface ImportProgress {
  zipName: string;
  fileName: string;
  readBytes: number;
  totalBytes: number;
}

export interface CsvSource {
  archive: GtfsArchive;
  onProgress?: (progress: ImportProgress) => void;
}

/** Returns the trimmed value of a column in the current row, or '' if the row lacks it. */
export type GetField = (column: string) => string;

/** Streams the rows of one file to `onRow`. An absent or empty file has no rows. */
export async function readCsv(
  { archive, onProgress }: CsvSource,
  fileName: string,
  requiredColumns: string[],
  onRow: (getField: GetField) => void,
): Promise<void> {
  const totalBytes = archive.getFileSize(fileName);
  if (!totalBytes) return;
  try {
    await readCsvStream(
      await archive.openFile(fileName),
      { separator: 'comma', requiredColumns },
      (readBytes) => onProgress?.({ zipName: archive.name, fileName, readBytes, totalBytes }),
      onRow,
    );
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new GtfsError(`Cannot read ${fileName} in ${archive.name}: ${reason}`, { cause: error });
  }
}

function createRowHandler(
  format: CsvFormat,
  onRow: (getField: GetField) => void,
): (row: string[]) => void {
  let columnIndexes: Map<string, number> | undefined;
  let currentRow: string[] = [];
  const getField: GetField = (column) => {
    const index = columnIndexes?.get(column);
    return index === undefined ? '' : (currentRow[index]?.trim() ?? '');
  };

  return (row) => {
    if (row.every(isBlank)) return;
    currentRow = row;
    if (columnIndexes) onRow(getField);
    else columnIndexes = indexColumns(row, format);
  };
}

function isBlank(field: string): boolean {
  return field.trim() === '';
}

function indexColumns(
  header: string[],
  { separator, requiredColumns }: CsvFormat,
): Map<string, number> {
  const columnIndexes = new Map(header.map((name, index) => [name.trim().toLowerCase(), index]));
  const missingColumns = requiredColumns.filter((column) => !columnIndexes.has(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `the first row must be a ${separator}-separated header with ${missingColumns.join(', ')}`,
    );
  }
  return columnIndexes;
}

/** Streams the rows of UTF-8 CSV bytes to `onRow`. The first row that is not blank is the header. */
export async function readCsvStream(
  bytes: AsyncIterable<Buffer>,
  format: CsvFormat,
  onBytesRead: (readBytes: number) => void,
  onRow: (getField: GetField) => void,
): Promise<void> {
  const delimiter = DELIMITERS[format.separator];
  const handleRow = createRowHandler(format, onRow);
  let readBytes = 0;
  let readBytesAtLastRow = 0;

  async function* decodeText(): AsyncGenerator<string> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    for await (const chunk of bytes) {
      readBytes += chunk.length;
      onBytesRead(readBytes);
      yield decoder.decode(chunk, { stream: true });
    }
  }

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    if (data.length > 0) readBytesAtLastRow = readBytes;
    // The parser rescans an unfinished row with every chunk, which is quadratic without this limit.
    if (readBytes - readBytesAtLastRow > MAX_ROW_BYTES) {
      throw new Error(`a row exceeds ${MAX_ROW_BYTES} bytes; a closing quote may be missing`);
    }
    if (errors.some((error) => error.code === 'MissingQuotes')) {
      throw new Error('a quoted field has no closing quote');
    }
    for (const row of data) handleRow(row);
  }

  const text = Readable.from(decodeText(), { highWaterMark: 1 });
  try {
    await new Promise((complete, error) => {
      // Splitting on LF and trimming each field also reads CRLF and mixed line endings.
      Papa.parse(text, { delimiter, newline: '\n', chunk: handleChunk, complete, error });
    });
  } finally {
    text.destroy();
  }
}
