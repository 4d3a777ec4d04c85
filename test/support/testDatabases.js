import { createHash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  listDatabaseNames,
  withMaintenanceClient,
} from "../../dev/server/postgres.js";
import { readSettings } from "../../server/src/settings.js";
import { startServer } from "../../server/src/startServer.js";

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "../../server");

const getDigest = (text) =>
  createHash("sha256").update(text).digest("hex").slice(0, 8);

// Two checkouts can share one PostgreSQL server.
const NAME_PREFIX = `portolan_test_${getDigest(SERVER_DIRECTORY)}_`;

/** Names the template after the migrations and starter content that fill it. */
function getTemplateName() {
  const sources = readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((file) => /^(migrations|content)\b.*\.\w+$/.test(file))
    .sort()
    .map((file) => readFileSync(path.join(SERVER_DIRECTORY, file), "utf8"));
  return `${NAME_PREFIX}template_${getDigest(sources.join())}`;
}

/** The environment variables of a server on `databaseUrl`, on a free port. */
export const createTestEnvironment = (databaseUrl, overrides) => ({
  DATABASE_URL: databaseUrl,
  JWT_SECRET: randomBytes(32).toString("hex"),
  PUBLIC_URL: "http://127.0.0.1",
  SMTP_URL: "smtp://127.0.0.1:1",
  MAIL_FROM: "Portolan <portolan@example.com>",
  PORT: "0",
  LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
  ...overrides,
});

/** Starts a server once on an empty database, so that copies start migrated and loaded. */
async function createTemplate(client, templateName) {
  const draftName = `${NAME_PREFIX}draft`;
  const draftUrl = await ensureDatabase(draftName, { isReset: true });
  const environment = createTestEnvironment(draftUrl);
  const server = await startServer({ settings: readSettings(environment) });
  await server.stop();
  await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
}

async function ensureTemplate(client) {
  const templateName = getTemplateName();
  await client.query("SELECT pg_advisory_lock(hashtext($1))", [NAME_PREFIX]);
  const existingNames = await listDatabaseNames(client, templateName);
  if (existingNames.length === 0) await createTemplate(client, templateName);
  await client.query("SELECT pg_advisory_unlock_all()");
  return templateName;
}

/**
 * Creates a throw-away database.
 * @param {boolean} [options.isEmpty] no schema, as on a first installation
 */
export async function createTestDatabase({ isEmpty = false } = {}) {
  const name = NAME_PREFIX + randomBytes(6).toString("hex");
  await withMaintenanceClient(async (client) => {
    const templateName = isEmpty ? "template0" : await ensureTemplate(client);
    await client.query(
      `CREATE DATABASE ${name} ENCODING UTF8 TEMPLATE ${templateName}`,
    );
  });
  return {
    url: getDatabaseUrl(name),
    drop: () => withMaintenanceClient((client) => dropDatabase(client, name)),
  };
}

/** Drops this checkout's templates, and any database that a killed test left. */
export const dropTestDatabases = () =>
  withMaintenanceClient(async (client) => {
    for (const name of await listDatabaseNames(client, NAME_PREFIX)) {
      await dropDatabase(client, name);
    }
  });
