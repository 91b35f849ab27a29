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
