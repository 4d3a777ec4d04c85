import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import WebSocket from "ws";
import { openTestSocket } from "../../../test/support/clients.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { waitUntil } from "../../../test/support/waitUntil.js";

const server = await startTestServer();
after(server.stop);
const { traveller } = await server.createOrganisation();
const socketUrl = `${server.url.replace("http", "ws")}/ws`;

test("a handshake with an invalid token gets 401", async () => {
  await assert.rejects(openTestSocket(server.url, "invalid"), /401/);
});

test("a refused handshake has the headers of every API reply", async () => {
  const socket = new WebSocket(socketUrl);
  const [, { headers }] = await once(socket, "unexpected-response");
  assert.equal(headers["portolan-api"], "1");
  assert.match(headers.date, / GMT$/);
});

test("a token in the URL is not accepted", async () => {
  const socket = new WebSocket(`${socketUrl}?token=${traveller.getToken()}`);
  await assert.rejects(once(socket, "open"), /401/);
});

test("a browser offers its token as a subprotocol", async () => {
  const socket = new WebSocket(socketUrl, ["bearer", traveller.getToken()]);
  await once(socket, "open");
  assert.equal(socket.protocol, "bearer");
});

test("a malformed frame gets an error and the socket keeps working", async () => {
  const client = await traveller.openSocket();
  client.socket.send("{");
  client.sendFrame("ping");
  await waitUntil(() => client.frames.length === 2);
  assert.deepEqual(
    client.frames.map((frame) => frame.type),
    ["error", "pong"],
  );
});

test("sockets close when the listener is cut, and events resume after", async () => {
  const before = await traveller.openSocket();
  await server.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'portolan-events'`,
  );
  assert.equal(await before.waitForClose(), 1012);

  await waitUntil(server.context.events.isListening);
  const reconnected = await traveller.openSocket();
  await traveller.patch("/me", { locale: "fr" });
  assert.equal((await reconnected.waitForFrame("user.update")).locale, "fr");
});
