/** Waits for the advisory lock `name`, which every process shares, and holds it until `tx` ends. */
export const acquireLock = (tx, name) =>
  tx.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [name]);
