/** Bounds the duration of a statement, which must stay under the connection's timeout. */
const BATCH_SIZE = 2000;

export function splitIntoBatches<Item>(items: Item[], batchSize = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
