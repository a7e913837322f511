/** Appends `item` to the array at `key`, which is created if needed, and returns that array. */
export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): Item[] {
  const items = groups.get(key) ?? [];
  groups.set(key, items);
  items.push(item);
  return items;
}
