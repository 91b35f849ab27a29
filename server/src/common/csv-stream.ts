import { Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';

import Papa from 'papaparse';

const MAX_ROW_BYTES = 1_000_000;
const DELIMITERS = { comma: ',', semicolon: ';' };
const REPLACEMENT_CHARACTER = '\uFFFD';
/** An index past the end of any row. */
const ABSENT_COLUMN = MAX_ROW_BYTES * 2;

interface CsvFormat {
  separator: keyof typeof DELIMITERS;
  requiredColumns: string[];
}

/** Returns the trimmed value of a column in the current row, or '' if the row lacks it. */
export type GetField = (column: string) => string;

/** Returns the index to pass to `readField`. */
export type GetColumnIndex = (column: string) => number;

/** Called once the header is read, so that a large file's columns are not looked up on each row. */
export type RowHandlerFactory = (getColumnIndex: GetColumnIndex) => (row: string[]) => void;

export function readField(row: string[], columnIndex: number): string {
  return columnIndex < row.length ? row[columnIndex].trim() : '';
}

export function readFieldsByName(onRow: (getField: GetField) => void): RowHandlerFactory {
  return (getColumnIndex) => (row) => onRow((column) => readField(row, getColumnIndex(column)));
}

/** Streams the rows of CSV bytes to `onRow`, and fails at the end if they were not UTF-8. */
export async function readCsvStream(
  bytes: AsyncIterable<Buffer>,
  format: CsvFormat,
  onBytesRead: (readBytes: number) => void,
  onRow: (getField: GetField) => void,
): Promise<void> {
  const { isValidUtf8 } = await parseCsvStream(bytes, format, onBytesRead, readFieldsByName(onRow));
  if (!isValidUtf8) {
    throw new Error('the text is not valid utf-8');
  }
}

/** Streams the rows of UTF-8 CSV bytes. The first row that is not blank is the header. */
export async function parseCsvStream(
  bytes: AsyncIterable<Buffer>,
  format: CsvFormat,
  onBytesRead: (readBytes: number) => void,
  createRowHandler: RowHandlerFactory,
): Promise<{ isValidUtf8: boolean }> {
  let isValidUtf8 = true;
  let readBytes = 0;
  let readBytesAtLastRow = 0;
  let handleRow: ((row: string[]) => void) | undefined;

  // StringDecoder yields one-byte strings, which parse faster than those of TextDecoder.
  async function* decodeText(): AsyncGenerator<string> {
    const decoder = new StringDecoder('utf8');
    for await (const chunk of bytes) {
      readBytes += chunk.length;
      onBytesRead(readBytes);
      const text = decoder.write(chunk);
      isValidUtf8 &&= !text.includes(REPLACEMENT_CHARACTER);
      yield readBytes === chunk.length ? text.replace(Papa.BYTE_ORDER_MARK, '') : text;
    }
  }

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    if (data.length > 0) {
      readBytesAtLastRow = readBytes;
    }
    // The parser rescans an unfinished row with every chunk, which is quadratic without this limit.
    if (readBytes - readBytesAtLastRow > MAX_ROW_BYTES) {
      throw new Error(`a row exceeds ${MAX_ROW_BYTES} bytes; a closing quote may be missing`);
    }
    for (const row of data) {
      if (row.every(isBlank)) {
        continue;
      }
      if (handleRow) {
        handleRow(row);
      } else {
        handleRow = createRowHandler(indexColumns(row, format));
      }
    }
    if (errors.some((error) => error.code === 'MissingQuotes')) {
      throw new Error('a quoted field has no closing quote');
    }
  }

  const text = Readable.from(decodeText(), { highWaterMark: 1 });
  const delimiter = DELIMITERS[format.separator];
  try {
    await new Promise((complete, error) => {
      // Splitting on LF and trimming each field also reads CRLF and mixed line endings.
      Papa.parse(text, { delimiter, newline: '\n', chunk: handleChunk, complete, error });
    });
  } finally {
    text.destroy();
  }
  return { isValidUtf8 };
}

function isBlank(field: string): boolean {
  return field.trim() === '';
}

function indexColumns(header: string[], { separator, requiredColumns }: CsvFormat): GetColumnIndex {
  if (header.some((name) => name.trim().includes('\r'))) {
    throw new Error('rows must end with LF or CRLF, not with CR alone');
  }
  const columnIndexes = new Map(header.map((name, index) => [name.trim().toLowerCase(), index]));
  const missingColumns = requiredColumns.filter((column) => !columnIndexes.has(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `the first row must be a ${separator}-separated header with ${missingColumns.join(', ')}`,
    );
  }
  return (column) => columnIndexes.get(column) ?? ABSENT_COLUMN;
}
