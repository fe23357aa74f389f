/** The part of AsyncStorage that the app uses, in memory. */
export function createFakeKeyValueStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
