import { randomBytes } from "node:crypto";
import { parseArgs } from "node:util";
import { readSettings } from "../../server/src/settings.js";
import { startServer } from "../../server/src/startServer.js";
import { getSampleEmail, SAMPLE_PASSWORD } from "../samples/accounts.js";
import { loadSamples } from "../samples/loadSamples.js";
import { createMailPage } from "./createMailPage.js";
import { ensureDatabase } from "./postgres.js";
import { readFreePort } from "./readFreePort.js";
import { startExpo } from "./startExpo.js";
import { startGateway } from "./startGateway.js";
import { startMailCatcher } from "./startMailCatcher.js";

const LOGINS = {
  traveller: "Traveller",
  limited: "Traveller on a limited plan, in French",
  watcher: "Watcher",
  operator: "Assistance operator",
  admin: "Admin",
};

function printAddresses({ publicUrl, expoPort }) {
  const logins = Object.entries(LOGINS).map(
    ([key, description]) => `  ${getSampleEmail(key).padEnd(29)}${description}`,
  );
  console.log(`
Portolan is running. Ctrl-C stops it.

  App    ${publicUrl}/app/   (the first load builds the bundle)
  API    ${publicUrl}
  Mail   ${publicUrl}/mail
  Expo   port ${expoPort}, for a development build on a phone

Dev logins, each with the password ${SAMPLE_PASSWORD}

${logins.join("\n")}
`);
}

const stopFunctions = [];
let shutdown;

function stopAll(exitCode) {
  shutdown ??= (async () => {
    for (const stop of stopFunctions.toReversed()) await stop();
    process.exit(exitCode);
  })();
}

async function startAll() {
  const { values } = parseArgs({ options: { reset: { type: "boolean" } } });
  const port = await readFreePort("PORT", 3000);
  const expoPort = await readFreePort("EXPO_PORT", 8081);
  const publicUrl = `http://localhost:${port}`;
  const databaseUrl = await ensureDatabase(
    process.env.DEV_DATABASE ?? "portolan_dev",
    { isReset: values.reset },
  );

  const mailCatcher = await startMailCatcher();
  stopFunctions.push(mailCatcher.stop);

  const server = await startServer({
    settings: readSettings({
      LOG_LEVEL: "warn",
      ...process.env,
      DATABASE_URL: databaseUrl,
      // Open apps renew their tokens by themselves when the secret changes.
      JWT_SECRET: randomBytes(32).toString("hex"),
      PUBLIC_URL: publicUrl,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: "Portolan <portolan@meridian.example>",
      HOST: "127.0.0.1",
      PORT: "0",
    }),
  });
  stopFunctions.push(server.stop);
  const apiUrl = `http://127.0.0.1:${server.port}`;
  stopFunctions.push(await loadSamples(server.context, apiUrl));

  const expo = startExpo({ expoPort, serverPort: port });
  stopFunctions.push(expo.stop);
  expo.exit.then(([exitCode]) => stopAll(exitCode ?? 0));
  await expo.waitUntilListening();

  stopFunctions.push(
    await startGateway({
      host: process.env.HOST ?? "127.0.0.1",
      port,
      apiUrl,
      expoUrl: expo.url,
      serveMailPage: createMailPage(mailCatcher.messages),
    }),
  );
  printAddresses({ publicUrl, expoPort });
}

process.on("SIGINT", () => stopAll(0));
process.on("SIGTERM", () => stopAll(0));
startAll().catch((error) => {
  console.error(error.message);
  stopAll(1);
});
