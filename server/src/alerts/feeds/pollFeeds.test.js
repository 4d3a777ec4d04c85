import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { listAlertTitles } from "../../../../test/support/alerts.js";
import {
  createAtomFeed,
  createCapInfo,
  createCapMessage,
  createRssFeed,
} from "../../../../test/support/capDocuments.js";
import { startTestServer } from "../../../../test/support/startTestServer.js";
import { downloadDocument } from "./downloadDocument.js";
import { pollFeeds } from "./pollFeeds.js";
import { listFeeds, saveFeed } from "./queries.js";

const server = await startTestServer();
after(server.stop);
const { traveller } = await server.createOrganisation();

beforeEach(() =>
  server.db.query("DELETE FROM alerts; DELETE FROM alert_feeds"),
);

/** Serves `routes` on loopback: each is a body, or a function of the response. */
async function startPublisher(testContext, routes) {
  const requestedPaths = [];
  const httpServer = createServer((req, res) => {
    requestedPaths.push(req.url);
    const route = routes[req.url];
    if (typeof route === "function") route(res);
    else res.writeHead(route ? 200 : 404).end(route);
  }).listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  testContext.after(() => httpServer.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    requestedPaths,
  };
}

/** Subscribes to `/feed` of a new publisher, stamped so that no scheduled poll interferes. */
async function addFeed(testContext, routes) {
  const publisher = await startPublisher(testContext, routes);
  await server.db.transaction(async (tx) => {
    await saveFeed(tx, { url: `${publisher.url}/feed`, minSeverity: 3 });
    await tx.query("UPDATE alert_feeds SET polled_at = $1", [
      server.clock.now(),
    ]);
  });
  return publisher;
}

const pollNow = () => pollFeeds(server.context, server.clock.now());
const createMessage = (infoFields) =>
  createCapMessage({ info: createCapInfo(infoFields) });
const createRedirect = (location) => (res) =>
  res.writeHead(302, { location }).end();

test("the scheduled poll imports a message embedded in an Atom feed", async (t) => {
  await addFeed(t, {
    "/feed": createAtomFeed([`<content>${createMessage()}</content>`]),
  });
  server.clock.advance(5 * MINUTE_MS);
  await server.runSweeps();
  assert.deepEqual(await listAlertTitles(traveller), ["Flood warning"]);
});

test("an Atom link typed as CAP is preferred to the entry's web page", async (t) => {
  const { requestedPaths } = await addFeed(t, {
    "/feed": createAtomFeed([
      '<link href="/page"/><link type="application/cap+xml" href="/flood"/>',
    ]),
    "/flood": createMessage(),
  });
  await pollNow();
  assert.deepEqual(requestedPaths, ["/feed", "/flood"]);
});

test("a message below the feed's minimum severity is skipped with that reason", async (t) => {
  await addFeed(t, {
    "/feed": createRssFeed([{ link: "/flood" }, { link: "/rain" }]),
    "/flood": createMessage(),
    "/rain": createMessage({ severity: "Moderate" }),
  });
  const [{ created, skippedItems }] = await pollNow();
  assert.equal(created, 1);
  assert.deepEqual(skippedItems, [
    { source: "/rain", reason: "severity 2 is below the minimum of 3" },
  ]);
});

test("a second poll downloads only the entries that failed", async (t) => {
  const { requestedPaths } = await addFeed(t, {
    "/feed": createRssFeed([{ link: "/flood" }, { link: "/missing" }]),
    "/flood": createMessage(),
  });
  await pollNow();
  await pollNow();
  assert.deepEqual(requestedPaths, [
    "/feed",
    "/flood",
    "/missing",
    "/feed",
    "/missing",
  ]);
});

test("a poll at its time limit leaves the other entries for the next one", async (t) => {
  await addFeed(t, {
    "/feed": createRssFeed([{ link: "/slow" }, { link: "/flood" }]),
    "/slow": (res) => {
      server.clock.advance(MINUTE_MS);
      res.end(createMessage());
    },
    "/flood": createMessage(),
  });
  const reports = [...(await pollNow()), ...(await pollNow())];
  assert.deepEqual(
    reports.map((report) => report.created),
    [1, 1],
  );
});

test("a failing feed keeps its error and does not affect another", async (t) => {
  await addFeed(t, { "/feed": "<html></html>" });
  await addFeed(t, {
    "/feed": createRedirect("/moved"),
    "/moved": createMessage(),
  });
  await pollNow();
  const errors = (await listFeeds(server.db)).flatMap(
    (feed) => feed.lastError ?? [],
  );
  assert.deepEqual(errors, [
    "root element is <html>, not <alert>, <feed> or <rss>",
  ]);
  assert.deepEqual(await listAlertTitles(traveller), ["Flood warning"]);
});

test("neither a link nor a redirect leads to another server", async (t) => {
  const other = await startPublisher(t, { "/flood": createMessage() });
  await addFeed(t, {
    "/feed": createRssFeed([
      { link: `${other.url}/flood` },
      { link: "/redirect" },
    ]),
    "/redirect": createRedirect(`${other.url}/flood`),
  });
  const [{ skippedItems }] = await pollNow();
  assert.equal(
    skippedItems.filter(({ reason }) =>
      reason.includes("not on the feed's host"),
    ).length,
    2,
  );
  assert.deepEqual(other.requestedPaths, []);
});

test("a document over 5 MB is refused before it ends", async (t) => {
  await addFeed(t, {
    "/feed": (res) => res.write(Buffer.alloc(6 * 1024 * 1024)),
  });
  const [{ error }] = await pollNow();
  assert.match(error, /exceeds 5242880 bytes/);
});

test("a download that stalls in its body times out", async (t) => {
  const { url } = await startPublisher(t, {
    "/feed": (res) => res.write("<feed>"),
  });
  await assert.rejects(
    downloadDocument("/feed", url, 100),
    /timeout after 100 ms/,
  );
});
