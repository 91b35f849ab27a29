/** Returns the connected components of `items` under `isLinked`. Quadratic: for small lists. */
export function clusterItems<Item>(
  items: Item[],
  isLinked: (first: Item, second: Item) => boolean,
): Item[][] {
  const remainingItems = new Set(items);
  const clusters: Item[][] = [];
  for (const seed of remainingItems) {
    const cluster = [seed];
    remainingItems.delete(seed);
    // The loop also visits the members that it appends.
    for (const member of cluster) {
      for (const candidate of remainingItems) {
        if (!isLinked(member, candidate)) {
          continue;
        }
        cluster.push(candidate);
        remainingItems.delete(candidate);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

export function countShared<Item>(first: Set<Item>, second: Set<Item>): number {
  return [...first].filter((item) => second.has(item)).length;
}
