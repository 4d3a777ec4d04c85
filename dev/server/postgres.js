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

export const dropDatabase = (client, databaseName) =>
  client.query(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
