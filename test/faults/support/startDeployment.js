import { startMailCatcher } from "../../../dev/server/startMailCatcher.js";
import { createTokens } from "../../../server/src/accounts/createTokens.js";
import { createLogger } from "../../../server/src/createLogger.js";
import { createDatabase } from "../../../server/src/db/createDatabase.js";
import { createAccountFactory } from "../../support/createAccountFactory.js";
import { createTestClock } from "../../support/createTestClock.js";
import { startServerProcess } from "../../support/processes.js";
import {
  createTestDatabase,
  createTestEnvironment,
} from "../../support/testDatabases.js";
import { startTcpProxy } from "./startTcpProxy.js";

const POSTGRES_PORT = 5432;

/**
 * Starts a release server process that reaches PostgreSQL and SMTP through proxies,
 * with one organisation. `db` connects directly. Everything stops with the test.
 * @param {import("node:test").TestContext} testContext
 * @param {boolean} [options.isDatabaseProxied] false for a test that keeps its own
 *   event loop busy, which would stall the proxy
 */
export async function startDeployment(
  testContext,
  { isDatabaseProxied = true } = {},
) {
  const database = await createTestDatabase();
  const mailCatcher = await startMailCatcher();
  const databaseProxy = await startTcpProxy(database.url, POSTGRES_PORT);
  const mailProxy = await startTcpProxy(mailCatcher.url);
  const databaseUrl = isDatabaseProxied ? databaseProxy.url : database.url;
  const environment = createTestEnvironment(databaseUrl, {
    SMTP_URL: mailProxy.url,
    // A server whose memory is not bounded crashes, which fails the test.
    NODE_OPTIONS: "--max-old-space-size=192",
  });
  const db = createDatabase({
    databaseUrl: database.url,
    log: createLogger("error"),
  });
  const serverProcesses = [];

  testContext.after(async () => {
    await Promise.all(serverProcesses.map(({ stop }) => stop("SIGKILL")));
    await Promise.all([databaseProxy.stop(), mailProxy.stop(), db.close()]);
    await Promise.all([mailCatcher.stop(), database.drop()]);
  });

  async function addServer() {
    const serverProcess = await startServerProcess(environment);
    serverProcesses.push(serverProcess);
    return serverProcess;
  }

  const server = await addServer();
  const clock = createTestClock();
  const settings = { jwtSecret: environment.JWT_SECRET };
  const organisation = await createAccountFactory({
    url: server.url,
    context: { db, clock, access: createTokens({ settings, clock }) },
  }).createOrganisation();

  return {
    server,
    addServer,
    organisation,
    db,
    databaseProxy,
    mailProxy,
    mailCatcher,
  };
}
