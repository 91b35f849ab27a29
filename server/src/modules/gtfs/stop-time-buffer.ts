/// <reference lib="es2024.arraybuffer" />

const MAX_ROW_COUNT = 40_000_000;
const GROWTH_ROW_COUNT = 50_000;
const FIELD_COUNT = 6;
const ROW_BYTES = FIELD_COUNT * Int32Array.BYTES_PER_ELEMENT;
export const NO_ROW = -1;

export interface StopTimeRow {
  stopIndex: number;
  stopSequence: number;
  arrivalSec: number;
  departureSec: number;
  flags: number;
}

/**
 * Holds the rows of `stop_times.txt`, which can come in any order, as one linked list per trip.
 * A resizable buffer grows without a copy, and frees its memory without a garbage collection.
 */
export class StopTimeBuffer {
  private readonly memory = new ArrayBuffer(0, { maxByteLength: MAX_ROW_COUNT * ROW_BYTES });
  private readonly fields = new Int32Array(this.memory);
  private rowCount = 0;

  /** Links `row` after `previousRowIndex` and returns its index. */
  appendRow(previousRowIndex: number, row: StopTimeRow): number {
    const { fields, rowCount } = this;
    if (rowCount >= MAX_ROW_COUNT) {
      throw new Error(`the file has over ${MAX_ROW_COUNT} rows`);
    }
    if (rowCount % GROWTH_ROW_COUNT === 0) {
      this.memory.resize((rowCount + GROWTH_ROW_COUNT) * ROW_BYTES);
    }
    const offset = rowCount * FIELD_COUNT;
    fields[offset] = previousRowIndex;
    fields[offset + 1] = row.stopIndex;
    fields[offset + 2] = row.stopSequence;
    fields[offset + 3] = row.arrivalSec;
    fields[offset + 4] = row.departureSec;
    fields[offset + 5] = row.flags;
    return this.rowCount++;
  }

  /** Returns the list that ends at `lastRowIndex`, in file order. */
  readRows(lastRowIndex: number): StopTimeRow[] {
    const { fields } = this;
    const rows: StopTimeRow[] = [];
    let rowIndex = lastRowIndex;
    while (rowIndex !== NO_ROW) {
      const offset = rowIndex * FIELD_COUNT;
      rows.push({
        stopIndex: fields[offset + 1],
        stopSequence: fields[offset + 2],
        arrivalSec: fields[offset + 3],
        departureSec: fields[offset + 4],
        flags: fields[offset + 5],
      });
      rowIndex = fields[offset];
    }
    return rows.reverse();
  }

  clear(): void {
    this.memory.resize(0);
    this.rowCount = 0;
  }
}
