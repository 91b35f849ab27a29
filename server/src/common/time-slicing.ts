import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const TIME_SLICE_MS = 2;

/** Visits every item, and lets waiting requests run after each `TIME_SLICE_MS` of work. */
export async function forEachInTimeSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    visitItem(item);
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  }
}

let lastSlice = Promise.resolve();

/**
 * Resolves in a later turn of the event loop. Callers get one turn each, in order, so however many
 * searches are in progress, other requests and report streams wait for one slice at most.
 */
export function waitForTimeSlice(): Promise<void> {
  lastSlice = lastSlice.then(() => yieldToEventLoop());
  return lastSlice;
}

export async function runInNextTimeSlice<Result>(compute: () => Result): Promise<Result> {
  await waitForTimeSlice();
  return compute();
}
