import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 5;

let lastSlice = Promise.resolve();

/**
 * Resolves in a later turn of the event loop. Callers get one turn each, in order, so however many
 * searches are in progress, other requests and report streams wait for one slice at most.
 */
export function waitForSlice(): Promise<void> {
  lastSlice = lastSlice.then(() => setImmediate());
  return lastSlice;
}

export async function runInNextSlice<Result>(compute: () => Result): Promise<Result> {
  await waitForSlice();
  return compute();
}

/** Calls `visit` for each index below `count`. */
export async function forEachInSlices(
  count: number,
  visit: (index: number) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (let index = 0; index < count; index++) {
    visit(index);
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await waitForSlice();
    sliceStartMs = performance.now();
  }
}
