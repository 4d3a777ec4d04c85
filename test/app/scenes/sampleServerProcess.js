// Serves the dev samples to a jest test, which cannot load the server's ES modules itself.
import { loadSamples } from "../../../dev/samples/loadSamples.js";
import {
  SAMPLE_PASSWORD,
  getSampleEmail,
} from "../../../dev/samples/accounts.js";
import { ROLES } from "../../../rules/accounts.js";
import { startTestServer } from "../../support/startTestServer.js";

const server = await startTestServer();
const stopSamples = await loadSamples(server.context, server.url);

process.on("disconnect", async () => {
  stopSamples();
  await server.stop();
});
process.send({
  url: server.url,
  password: SAMPLE_PASSWORD,
  emailByRole: Object.fromEntries(
    ROLES.map((role) => [role, getSampleEmail(role)]),
  ),
});
