const MAX_ROW_COUNT = 40_000_000;
const ROWS_PER_BLOCK = 16_384;
const FIELD_COUNT = 6;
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
 * Fixed-size blocks of integers keep a row at 24 bytes and need no copy to grow.
 */
export class StopTimeBuffer {
  private readonly blocks: Int32Array[] = [];
  private rowCount = 0;

  /** Links `row` after `previousRowIndex` and returns its index. */
  appendRow(previousRowIndex: number, row: StopTimeRow): number {
    if (this.rowCount >= MAX_ROW_COUNT) throw new Error(`it has over ${MAX_ROW_COUNT} rows`);
    const offset = (this.rowCount % ROWS_PER_BLOCK) * FIELD_COUNT;
    if (offset === 0) this.blocks.push(new Int32Array(ROWS_PER_BLOCK * FIELD_COUNT));
    const block = this.blocks[this.blocks.length - 1];
    block[offset] = previousRowIndex;
    block[offset + 1] = row.stopIndex;
    block[offset + 2] = row.stopSequence;
    block[offset + 3] = row.arrivalSec;
    block[offset + 4] = row.departureSec;
    block[offset + 5] = row.flags;
    return this.rowCount++;
  }

  /** Returns the list that ends at `lastRowIndex`, in file order. */
  readRows(lastRowIndex: number): StopTimeRow[] {
    const rows: StopTimeRow[] = [];
    let rowIndex = lastRowIndex;
    while (rowIndex !== NO_ROW) {
      const block = this.blocks[Math.floor(rowIndex / ROWS_PER_BLOCK)];
      const offset = (rowIndex % ROWS_PER_BLOCK) * FIELD_COUNT;
      rows.push({
        stopIndex: block[offset + 1],
        stopSequence: block[offset + 2],
        arrivalSec: block[offset + 3],
        departureSec: block[offset + 4],
        flags: block[offset + 5],
      });
      rowIndex = block[offset];
    }
    return rows.reverse();
  }
}
