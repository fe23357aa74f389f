/** Returns a Map from `getKey(item)` to each item. */
export function indexBy(items, getKey) {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function indexById(records) {
  return indexBy(records, (record) => record.id);
}
