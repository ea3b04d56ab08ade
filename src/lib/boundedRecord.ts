/** Returns a copy of `record` with `key` set, evicting the least recently written entries beyond `maxEntries`. */
export function setBoundedEntry<Value>(record: Record<string, Value>, key: string, value: Value, maxEntries: number) {
  const otherEntries = Object.entries(record).filter(([otherKey]) => otherKey !== key);
  return Object.fromEntries([...otherEntries, [key, value] as const].slice(-maxEntries));
}
