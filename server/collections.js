// Map.groupBy needs Node 21.
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function indexBy(items, getKey) {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function listUnique(values) {
  return [...new Set(values)];
}

/** Returns a Map key that is equal for records with equal values of `keyFields`. */
export function serializeKey(record, keyFields) {
  return JSON.stringify(keyFields.map((field) => record[field]));
}
