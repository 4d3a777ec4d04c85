import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { brotliCompressSync } from "node:zlib";
import { startTestServer } from "../support/startTestServer.js";

const BUNDLE_NAME = `index-${"a".repeat(32)}.js`;
const PRECOMPRESSED_NAME = `index-${"b".repeat(32)}.js`;

const webDirectory = await mkdtemp(path.join(tmpdir(), "portolan-web-"));
await writeFile(path.join(webDirectory, "index.html"), "<!doctype html>");
await writeFile(path.join(webDirectory, BUNDLE_NAME), ";".repeat(10_000));
await writeFile(
  path.join(webDirectory, `${PRECOMPRESSED_NAME}.br`),
  brotliCompressSync("precompressed"),
);
const server = await startTestServer({ webDirectory });
after(() => server.stop().then(() => rm(webDirectory, { recursive: true })));

const getHeader = async (pagePath, name) =>
  (await server.anonymous.get(`/app/${pagePath}`)).headers.get(name);

test("a page cannot be framed", async () => {
  assert.match(
    await getHeader("members", "Content-Security-Policy"),
    /frame-ancestors 'none'/,
  );
});

test("a page sends no referrer, which could hold a password code", async () => {
  assert.equal(
    await getHeader("set-password", "Referrer-Policy"),
    "no-referrer",
  );
});

test("a page is revalidated, so that an upgrade shows at once", async () => {
  assert.match(await getHeader("members", "Cache-Control"), /no-(cache|store)/);
});

test("a hashed bundle is cached as immutable", async () => {
  assert.match(await getHeader(BUNDLE_NAME, "Cache-Control"), /immutable/);
});

test("a bundle is compressed", async () => {
  assert.match(await getHeader(BUNDLE_NAME, "Content-Encoding"), /gzip|br/);
});

const fetchPrecompressedBundle = () =>
  fetch(`${server.url}/app/${PRECOMPRESSED_NAME}`, {
    headers: { "Accept-Encoding": "br" },
  });

test("a bundle's Brotli copy is sent in its place", async () => {
  const response = await fetchPrecompressedBundle();
  assert.equal(await response.text(), "precompressed");
});

test("a bundle's Brotli copy is cached as immutable", async () => {
  const { headers } = await fetchPrecompressedBundle();
  assert.match(headers.get("Cache-Control"), /immutable/);
});
