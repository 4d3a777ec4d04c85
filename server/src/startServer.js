import { once } from "node:events";
import { createAccess } from "./accounts/createAccess.js";
import { createSocketAuthenticator } from "./accounts/createSocketAuthenticator.js";
import { findUser } from "./accounts/queries.js";
import { createLogger } from "./createLogger.js";
import { createPriorityGate } from "./db/createPriorityGate.js";
import { addErrorHandlers, createApp } from "./http/createApp.js";
import { createHttpServer } from "./http/createHttpServer.js";
import { createWebAppRouter } from "./http/createWebAppRouter.js";
import { openCore } from "./openCore.js";
import { attachSocketServer } from "./realtime/attachSocketServer.js";
import { CLOSE_SERVICE_RESTART } from "./realtime/closeCodes.js";
import { createEventListener } from "./realtime/createEventListener.js";
import { createSocketRegistry } from "./realtime/createSocketRegistry.js";
import { registerSubjects } from "./registerSubjects.js";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const LISTEN_BACKLOG = 4096;

/** The context that each subject's `register` function receives. */
function createContext(core, sendPush) {
  const sockets = createSocketRegistry();
  const events = createEventListener({
    databaseUrl: core.settings.databaseUrl,
    log: core.log,
    // Queries have no timeout, since an import or a purge can be long.
    onProbeFailed: core.db.destroyConnections,
    // Clients refetch when they reconnect, which recovers what was missed.
    onEventsMissed() {
      for (const connection of sockets.connections) {
        sockets.close(connection, CLOSE_SERVICE_RESTART);
      }
    },
  });
  const access = createAccess(core);
  const router = createApp(core);
  const priorityGate = createPriorityGate();
  return { ...core, priorityGate, sockets, events, access, router, sendPush };
}

/** Lets requests in flight finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(httpServer) {
  const idleCheck = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadline = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/**
 * Migrates the database and starts the API, the socket and the job workers.
 * @param {object} options
 * @param {object} options.settings from readSettings
 * @param {string} [options.webDirectory] a web build to serve under /app/
 * @param {{now: () => Date}} [options.clock]
 * @param {(tokens: string[], message: {alertId, country, severity}) => Promise<void>} [options.sendPush]
 * @returns {Promise<{context: object, port: number, stop: () => Promise<void>}>}
 */
export async function startServer({
  settings,
  webDirectory,
  clock,
  sendPush,
  log = createLogger(settings.logLevel),
}) {
  const core = await openCore({ settings, log, clock, isWorker: true });
  const context = createContext(core, sendPush);
  const { router, events, sweeps, mail, db } = context;
  const httpServer = createHttpServer(router);
  const closeSockets = attachSocketServer(
    httpServer,
    context,
    createSocketAuthenticator(context),
  );

  async function stop() {
    await events.stop();
    closeSockets();
    await closeHttpServer(httpServer);
    await core.close();
  }

  try {
    await registerSubjects(context);
    router.get("/", (req, res) => res.redirect("/app/"));
    if (webDirectory) {
      router.use("/app", createWebAppRouter(settings, webDirectory));
    }
    addErrorHandlers(router, log);

    await events.start();
    sweeps.start();
    mail.startDelivery(context, (userId) => findUser(db, userId));
    httpServer.listen(settings.port, settings.host, LISTEN_BACKLOG);
    await once(httpServer, "listening");
  } catch (error) {
    await stop();
    throw error;
  }
  return { context, port: httpServer.address().port, stop };
}
