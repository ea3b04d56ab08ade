/** A JSON-serializable map. */
export type Lookup<Value> = Partial<Record<string | number, Value>>;

export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function aggregateBy<Item, Value>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | number,
  aggregateGroup: (group: Item[]) => Value,
): Lookup<Value> {
  return Object.fromEntries(Array.from(groupBy(items, getKey), ([key, group]) => [key, aggregateGroup(group)]));
}

/** The element at `fraction` of the sorted `values`, the higher one at a boundary; NaN when `values` is empty. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.min(values.length - 1, Math.floor(values.length * fraction))] ?? NaN;
}

/** NaN when `values` is empty. */
export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
