import { openDatabaseAsync } from "expo-sqlite";

// Long enough for a page that is being reloaded to release the lock.
const LOCK_TIMEOUT_MS = 4000;

/** Takes a lock that is held until this tab closes. */
const acquireTabLock = () =>
  new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      .request("portolan.db", { signal }, () => new Promise(() => resolve()))
      .catch((cause) => {
        const error = new Error("Another tab holds portolan.db", { cause });
        reject(Object.assign(error, { code: "database_locked" }));
      });
  });

/** Opens SQLite, which one tab at a time can do. */
export async function openDatabase() {
  await acquireTabLock();
  return openDatabaseAsync("portolan.db");
}
