/** Groups `items` by key. Groups and their members keep the order of `items`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the first item of each key. */
export function dedupeBy<Item>(items: Iterable<Item>, getKey: (item: Item) => unknown): Item[] {
  return [...groupBy(items, getKey).values()].map((group) => group[0]);
}

/** Sums integers. Lengths and money use `sumDecimals`. */
export function sumBy<Item>(items: readonly Item[], getCount: (item: Item) => number): number {
  return items.reduce((total, item) => total + getCount(item), 0);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
