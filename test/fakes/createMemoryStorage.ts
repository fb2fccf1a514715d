/** A `KeyValueStorage` over a map. `beforeMutation` runs before each key is set or removed, and may throw. */
export function createMemoryStorage(initialEntries = []) {
  const storage = {
    values: new Map(initialEntries),
    beforeMutation: (_key, _value?) => {},
    getAllKeys: async () => [...storage.values.keys()],
    getItem: async (key) => storage.values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, storage.values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        storage.beforeMutation(key, value);
        storage.values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.beforeMutation(key);
        storage.values.delete(key);
      }
    },
  };
  return storage;
}
