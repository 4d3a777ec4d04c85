/**
 * @param {Storage} storage
 * @returns {import("../interface").KeyValueStore}
 */
export const createWebStorageStore = (storage) => ({
  read: async (key) => storage.getItem(key),
  write: async (key, value) => storage.setItem(key, value),
  remove: async (key) => storage.removeItem(key),
});
