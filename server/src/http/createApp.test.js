import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createLogger } from "../createLogger.js";

const logLines = [];
const log = createLogger("debug", { write: (line) => logLines.push(line) });
const server = await startTestServer({ log });
after(server.stop);
const { traveller } = await server.createOrganisation();

const JSON_HEADERS = { "Content-Type": "application/json" };

test("an unknown route gets the API's error shape", async () => {
  const { status, body } = await server.anonymous.get("/nothing");
  assert.deepEqual([status, body.error.code], [404, "not_found"]);
});

test("a blank cursor gives the first page", async () => {
  assert.equal((await traveller.get("/trips?cursor=")).status, 200);
});

test("malformed JSON gets 400", async () => {
  const { status, body } = await traveller.patch("/me", "{", JSON_HEADERS);
  assert.deepEqual([status, body.error.code], [400, "invalid"]);
});

test("a JSON body over 1 MB gets 413", async () => {
  const { status, body } = await traveller.patch("/me", {
    pushToken: "x".repeat(1024 * 1024),
  });
  assert.deepEqual([status, body.error.code], [413, "too_large"]);
});

test("replies carry the clock's time and forbid caching", async () => {
  server.clock.setTime("2031-05-10T08:00:00Z");
  const { headers } = await server.anonymous.get("/health");
  assert.match(headers.get("Date"), /10 May 2031 08:00/);
  assert.equal(headers.get("Cache-Control"), "no-store");
});

test("a refusal carries the API's header", async () => {
  const { headers } = await traveller.patch("/me", "{", JSON_HEADERS);
  assert.equal(headers.get("Portolan-Api"), "1");
});

test("the request log holds neither the token nor the query string", async () => {
  await traveller.get("/me?lat=-1.2864");
  const logText = logLines.join("");
  assert.match(logText, /"route":"\/me"/);
  assert.doesNotMatch(logText, /1\.2864|Bearer|eyJ/);
});

test("a logged database error omits the value that caused it", async () => {
  const err = await server.db
    .query("SELECT $1::uuid", ["private text"])
    .catch((error) => error);
  log.error({ err }, "query failed");
  assert.match(logLines.at(-1), /22P02/);
  assert.doesNotMatch(logLines.at(-1), /private text/);
});
