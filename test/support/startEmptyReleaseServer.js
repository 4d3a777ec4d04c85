import { once } from "node:events";
import net from "node:net";
import { startMailCatcher } from "../../dev/server/startMailCatcher.js";
import { startServerProcess } from "./processes.js";
import { createTestDatabase, createTestEnvironment } from "./testDatabases.js";

async function findFreePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** Starts the release server as on a first installation: its own process and an empty database. */
export async function startEmptyReleaseServer() {
  const database = await createTestDatabase({ isEmpty: true });
  const mailCatcher = await startMailCatcher();
  // PUBLIC_URL must name the port before the server starts.
  const port = await findFreePort();
  const environment = createTestEnvironment(database.url, {
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: mailCatcher.url,
  });
  const serverProcess = await startServerProcess(environment);

  return {
    url: serverProcess.url,
    environment,
    mailCatcher,
    async stop() {
      await serverProcess.stop();
      await mailCatcher.stop();
      await database.drop();
    },
  };
}
