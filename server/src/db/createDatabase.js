import { Socket } from "node:net";
import pg from "pg";

const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// A transaction whose connection went silent would otherwise keep its locks for hours.
const SET_IDLE_TIMEOUT = {
  text: "SET idle_in_transaction_session_timeout = '30s'",
  query_timeout: CONNECT_TIMEOUT_MS,
};

// SQLSTATE classes: connection exception, transaction rollback, insufficient
// resources and operator intervention. A retry can succeed after each.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

export class DatabaseUnavailableError extends Error {
  name = "DatabaseUnavailableError";

  constructor(cause) {
    super(
      `PostgreSQL at DATABASE_URL is unavailable: ${cause.message || cause.code}`,
      { cause },
    );
  }
}

function rethrowClassified(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE.test(error.code);
  throw isStatementError ? error : new DatabaseUnavailableError(error);
}

const toCamelCase = (name) =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function toObjects({ fields, rows }) {
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((values) => {
    const row = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

/**
 * @typedef {object} Queryable A pool or a transaction. `sql` is text, or
 *   `{name, text}` for a prepared statement. Column names come back in camelCase.
 * @property {(sql, values?) => Promise<object[]>} queryRows
 * @property {(sql, values?) => Promise<object|null>} queryRow the first row
 * @property {(sql, values?) => Promise<import("pg").Result>} query pg's own result
 */
function createQueryable(query) {
  async function queryRows(sql, values) {
    const statement = typeof sql === "string" ? { text: sql } : sql;
    return toObjects(await query({ ...statement, rowMode: "array" }, values));
  }
  const queryRow = async (sql, values) =>
    (await queryRows(sql, values))[0] ?? null;
  return { query, queryRows, queryRow };
}

const queryClient = (client, sql, values) =>
  client.query(sql, values).catch(rethrowClassified);

/** Creates the connection pool: a Queryable that also runs transactions. */
export function createDatabase({ databaseUrl, log, maxConnections = 10 }) {
  const sockets = new Set();
  const logConnectionError = (err) =>
    log.warn({ err }, "database connection lost");

  function createSocket() {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once("close", () => sockets.delete(socket));
  }

  function setUpClient(client) {
    // A checked-out client emits "error" itself, which would end the process.
    client.on("error", logConnectionError);
    return client.query(SET_IDLE_TIMEOUT);
  }

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    max: maxConnections,
    onConnect: setUpClient,
    stream: createSocket,
    types,
  });
  pool.on("error", logConnectionError);

  /** Runs `work` with a pg client of its own. */
  async function withClient(work) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnavailableError(error);
    });
    let isBroken = false;
    try {
      return await work(client);
    } catch (error) {
      isBroken = error instanceof DatabaseUnavailableError;
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  /** Runs `work(tx)`; commits when it resolves and rolls back when it throws. */
  const transaction = (work) =>
    withClient(async (client) => {
      const tx = createQueryable((sql, values) =>
        queryClient(client, sql, values),
      );
      await tx.query("BEGIN");
      try {
        const result = await work(tx);
        await tx.query("COMMIT");
        return result;
      } catch (error) {
        await tx.query("ROLLBACK");
        throw error;
      }
    });

  return {
    ...createQueryable((sql, values) =>
      withClient((client) => queryClient(client, sql, values)),
    ),
    transaction,
    withClient,
    /** Fails every query in flight. Later queries open new connections. */
    destroyConnections: () => sockets.forEach((socket) => socket.destroy()),
    close: () => pool.end(),
  };
}
