import pLimit from "p-limit";
import { MIGRATIONS } from "./migrations";

/**
 * @typedef {object} LocalQueryable The database or a transaction; parameters are `?`.
 * @property {(sql: string, values?: unknown[]) => Promise<{changes: number}>} run
 * @property {(sql: string, values?: unknown[]) => Promise<object[]>} queryRows
 * @property {(sql: string, values?: unknown[]) => Promise<object|null>} queryRow
 */
function createQueryable(withHandle) {
  const queryRows = (sql, values = []) =>
    withHandle((handle) => handle.getAllAsync(sql, values));
  return {
    run: (sql, values = []) =>
      withHandle((handle) => handle.runAsync(sql, values)),
    queryRows,
    queryRow: async (sql, values) => (await queryRows(sql, values))[0] ?? null,
  };
}

async function runTransaction(handle, work) {
  await handle.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work(createQueryable((query) => query(handle)));
    await handle.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails.
    await handle.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function applyMigrations(handle) {
  await handle.execAsync(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
  `);
  const [{ user_version: version }] = await handle.getAllAsync(
    "PRAGMA user_version",
    [],
  );
  if (version >= MIGRATIONS.length) return;
  await runTransaction(handle, async () => {
    for (const migration of MIGRATIONS.slice(version))
      await handle.execAsync(migration);
    await handle.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/**
 * The device's SQLite database: a LocalQueryable with `transaction`. It opens on
 * first use and never closes. Everything runs through one queue, since a query
 * beside an open transaction would join it.
 */
export function createLocalDatabase({ platform }) {
  const runQueued = pLimit(1);
  let handle = null;
  let isMigrated = false;

  const withHandle = (work) =>
    runQueued(async () => {
      handle ??= await platform.openDatabase();
      if (!isMigrated) await applyMigrations(handle);
      isMigrated = true;
      return work(handle);
    });

  return {
    ...createQueryable(withHandle),
    /** Runs `work(tx)`, which must query through `tx` only and never await the network. */
    transaction: (work) => withHandle(() => runTransaction(handle, work)),
  };
}
