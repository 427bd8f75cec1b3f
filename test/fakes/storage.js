export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    async getItem(key) {
      return items.get(key) ?? null;
    },
    async setItem(key, text) {
      items.set(key, text);
    },
    async multiRemove(keys) {
      keys.forEach((key) => items.delete(key));
    },
  };
}

/** Converts values by key to the text that format version 1 stores. */
export function toStoredItems(valuesByKey) {
  return Object.fromEntries(
    Object.entries(valuesByKey).map(([key, data]) => [key, JSON.stringify({ version: 1, data })])
  );
}
