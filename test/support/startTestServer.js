import { startMailCatcher } from "../../dev/server/startMailCatcher.js";
import { SWEEP_QUEUES } from "../../server/src/jobs/createSweeps.js";
import { readSettings } from "../../server/src/settings.js";
import { startServer } from "../../server/src/startServer.js";
import { createTestClient } from "./clients.js";
import { createAccountFactory } from "./createAccountFactory.js";
import { createTestClock } from "./createTestClock.js";
import { createTestDatabase, createTestEnvironment } from "./testDatabases.js";
import { waitUntil } from "./waitUntil.js";

/**
 * Starts the real server on a throw-away database, with a movable clock and a
 * local SMTP server.
 * @param {object} [options] `variables` overrides settings; the rest goes to startServer
 */
export async function startTestServer({ variables, ...options } = {}) {
  const database = await createTestDatabase();
  const mailCatcher = await startMailCatcher();
  const clock = createTestClock();
  const environment = createTestEnvironment(database.url, {
    SMTP_URL: mailCatcher.url,
    ...variables,
  });
  const startInstance = (port) =>
    startServer({
      settings: { ...readSettings(environment), port },
      clock,
      ...options,
    });

  let instance = await startInstance(0);
  const otherInstances = [];
  const url = `http://127.0.0.1:${instance.port}`;
  // The port is known only now; links in mail must point to it.
  environment.PUBLIC_URL = url;
  instance.context.settings.publicUrl = url;

  const listMail = (address) =>
    mailCatcher.messages.filter(({ to }) => to === address);

  const server = {
    url,
    clock,
    environment,
    mailCatcher,
    anonymous: createTestClient(url),
    get context() {
      return instance.context;
    },
    get db() {
      return instance.context.db;
    },

    listMail,
    waitForMail: (address, isMatch = () => true) =>
      waitUntil(() => listMail(address).find(isMatch)),
    /** Resolves when every queued mail has been sent. */
    waitForEmptyMailQueue: () =>
      waitUntil(async () => {
        const { rowCount } = await server.db.query("SELECT FROM queued_mail");
        return rowCount === 0;
      }),

    /** Runs every timed rule at the clock's current time. */
    async runSweeps() {
      for (const schedule of SWEEP_QUEUES) {
        await instance.context.sweeps.run(schedule);
      }
    },

    /** Restarts on the same port, running `whileStopped` in between. */
    async restart(whileStopped) {
      await instance.stop();
      try {
        await whileStopped?.();
      } finally {
        instance = await startInstance(instance.port);
      }
    },

    /** Starts another server that shares only the database and the clock. */
    async startSecondInstance() {
      const other = await startInstance(0);
      otherInstances.push(other);
      return { url: `http://127.0.0.1:${other.port}`, context: other.context };
    },

    async stop() {
      await Promise.all([instance, ...otherInstances].map((it) => it.stop()));
      await mailCatcher.stop();
      await database.drop();
    },
  };
  return Object.assign(server, createAccountFactory(server));
}
