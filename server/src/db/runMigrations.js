import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("../../migrations", import.meta.url),
);

/**
 * Applies pending migrations, waiting for any other process that is doing so.
 * @param {() => Promise<void>} afterMigrations runs under the same lock
 */
export const runMigrations = ({ db, log }, afterMigrations) =>
  db.withClient(async (client) => {
    // node-pg-migrate's own lock fails instead of waiting.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    try {
      await runner({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        direction: "up",
        migrationsTable: "migrations",
        noLock: true,
        singleTransaction: true,
        log: (message) => log.debug(message),
      });
      await afterMigrations();
    } finally {
      await client.query("SELECT pg_advisory_unlock(hashtext('migrations'))");
    }
  });
