import querystring from "node:querystring";

const APPLICATION_NAME = "observed";

// A refused sign-in is counted in `throttles` by design.
const CREATE_WRITE_LOG = `
  CREATE TABLE write_log (table_name text);
  CREATE FUNCTION log_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN INSERT INTO write_log VALUES (TG_TABLE_NAME); RETURN NULL; END $$;
  DO $$ DECLARE name text; BEGIN
    FOR name IN SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND tablename NOT IN ('write_log', 'throttles')
    LOOP
      EXECUTE format(
        'CREATE TRIGGER log_write AFTER INSERT OR UPDATE OR DELETE ON %I FOR EACH ROW
         WHEN (current_setting(%L) = %L) EXECUTE FUNCTION log_write()',
        name, 'application_name', '${APPLICATION_NAME}');
    END LOOP;
  END $$`;

const recordReads = (object, names) =>
  new Proxy(object, {
    get(target, name) {
      if (typeof name === "string") names.add(name);
      return target[name];
    },
  });

/** Lists the query and body fields, optional ones too, that `app` reads during `sendRequests`. */
async function listInputNames(app, sendRequests) {
  const queryNames = new Set();
  const bodyNames = new Set();
  const queryParser = app.get("query parser");
  app.set("query parser", (text) =>
    recordReads(querystring.parse(text), queryNames),
  );
  Object.defineProperty(app.request, "body", {
    configurable: true,
    set(body) {
      this.parsedBody = body;
    },
    get() {
      const body = this.parsedBody ?? {};
      return Buffer.isBuffer(body) ? body : recordReads(body, bodyNames);
    },
  });
  try {
    await sendRequests();
  } finally {
    app.set("query parser", queryParser);
    delete app.request.body;
  }
  return { query: [...queryNames], body: [...bodyNames] };
}

/**
 * Starts a second instance of a test server whose committed writes are logged.
 * It runs no jobs, so each of those writes comes from a request.
 */
export async function startObservedInstance(server) {
  await server.db.query(CREATE_WRITE_LOG);
  const databaseUrl = new URL(server.environment.DATABASE_URL);
  databaseUrl.searchParams.set("application_name", APPLICATION_NAME);
  server.environment.DATABASE_URL = databaseUrl.href;
  const { url, context } = await server.startSecondInstance();
  await context.jobs.stop();

  return {
    url,
    context,
    listInputNames: (sendRequests) =>
      listInputNames(context.router, sendRequests),
    /** Returns the table name of each row written since the previous call. */
    async takeWrites() {
      const rows = await server.db.queryRows(
        "DELETE FROM write_log RETURNING table_name",
      );
      return rows.map((row) => row.tableName);
    },
  };
}
