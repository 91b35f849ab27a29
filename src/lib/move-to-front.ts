/** Moves the items that satisfy `isFirst` to the front, and keeps the order within each group. */
export function moveToFront<Item>(
  items: readonly Item[],
  isFirst: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isFirst), ...items.filter((item) => !isFirst(item))];
}
