/** Returns a Map from each key to its `items`. Keys and items both keep their order. */
export function groupByKey(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}
