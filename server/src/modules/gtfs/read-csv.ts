import {
  type GetField,
  parseCsvStream,
  readFieldsByName,
  type RowHandlerFactory,
} from '../../common/csv-stream.js';
import { getErrorMessage } from '../../common/operator-error.js';
import type { GtfsArchive } from './gtfs-archive.js';
import { GtfsError } from './gtfs-error.js';
import type { ImportSummary } from './import-summary.js';

export interface ImportProgress {
  zipName: string;
  fileName: string;
  readBytes: number;
  totalBytes: number;
}

export interface CsvSource {
  archive: GtfsArchive;
  summary: ImportSummary;
  onProgress?: (progress: ImportProgress) => void;
}

/** Streams the rows of one file to `onRow`. An absent or empty file has no rows. */
export function readCsv(
  source: CsvSource,
  fileName: string,
  requiredColumns: string[],
  onRow: (getField: GetField) => void,
): Promise<void> {
  return readCsvRows(source, fileName, requiredColumns, readFieldsByName(onRow));
}

/** Like `readCsv`, with fields read by index, for large files. */
export async function readCsvRows(
  { archive, summary, onProgress }: CsvSource,
  fileName: string,
  requiredColumns: string[],
  createRowHandler: RowHandlerFactory,
): Promise<void> {
  const totalBytes = archive.getFileSize(fileName);
  if (!totalBytes) {
    return;
  }
  const location = `${fileName} in ${archive.name}`;
  try {
    const { isValidUtf8 } = await parseCsvStream(
      archive.readFile(fileName),
      { separator: 'comma', requiredColumns },
      (readBytes) => onProgress?.({ zipName: archive.name, fileName, readBytes, totalBytes }),
      createRowHandler,
    );
    if (!isValidUtf8) {
      summary.warnings.push(`${location} is not valid UTF-8; accents may be lost`);
    }
  } catch (error) {
    const reason = getErrorMessage(error);
    throw new GtfsError(`Cannot read ${location}: ${reason}`, { cause: error });
  }
}
