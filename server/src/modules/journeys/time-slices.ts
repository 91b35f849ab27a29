import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 10;

/** Calls `visit` for each index below `count`, and lets other requests run between slices. */
export async function forEachInSlices(
  count: number,
  visit: (index: number) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (let index = 0; index < count; index++) {
    visit(index);
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await setImmediate();
    sliceStartMs = performance.now();
  }
}

/** Runs `compute` in a later turn of the event loop, after the requests that are waiting. */
export async function runInNextSlice<Result>(compute: () => Result): Promise<Result> {
  await setImmediate();
  return compute();
}
