/**
 * Wraps a key-value store of strings so that it holds JSON values.
 * @param {import("~/platform/interface").KeyValueStore} store
 */
export const toJsonStore = (store) => ({
  read: async (key) => JSON.parse(await store.read(key)),
  write: (key, value) => store.write(key, JSON.stringify(value)),
  remove: store.remove,
});
