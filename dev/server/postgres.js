import { userInfo } from "node:os";
import pg from "pg";

/** The PostgreSQL server on which development, tests and benchmarks create databases. */
const POSTGRES_URL =
  process.env.POSTGRES_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

export function getDatabaseUrl(databaseName) {
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `work(client)` on the server's maintenance database. */
export async function withMaintenanceClient(work) {
  const client = new pg.Client(POSTGRES_URL);
  try {
    await client.connect();
  } catch (cause) {
    const reason = cause.message || cause.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(POSTGRES_URL).host} (${reason}): start it, or set POSTGRES_URL to postgres://USER:PASSWORD@HOST:PORT/postgres for a user who may create databases.`,
      { cause },
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(client, prefix) {
  const { rows } = await client.query(
    "SELECT datname FROM pg_database WHERE starts_with(datname, $1)",
    [prefix],
  );
  return rows.map((row) => row.datname);
}

export async function dropDatabase(client, databaseName) {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`;
  // FORCE needs a superuser to end an autovacuum worker; a plain DROP does not.
  await client
    .query(`${statement} WITH (FORCE)`)
    .catch(() => client.query(statement));
}

/** Creates the database when it is missing, dropping it first on `isReset`. Returns its URL. */
export const ensureDatabase = (databaseName, { isReset }) =>
  withMaintenanceClient(async (client) => {
    if (isReset) await dropDatabase(client, databaseName);
    const existingNames = await listDatabaseNames(client, databaseName);
    if (!existingNames.includes(databaseName)) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING UTF8 TEMPLATE template0`,
      );
    }
    return getDatabaseUrl(databaseName);
  });
