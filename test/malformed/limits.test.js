import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { postMessage } from "../support/cases.js";
import { importMemberFile } from "../support/memberFiles.js";
import { startTestServer } from "../support/startTestServer.js";

const HEADER = "email,name,role\n";

const server = await startTestServer();
after(server.stop);
const { admin, traveller } = await server.createOrganisation();

// Parsing would fail at the unmatched quote, so 413 shows that it never started.
const OVERSIZED_FILES = {
  "5 million rows": `${HEADER}"${"a\n".repeat(5e6)}`,
  "a row of 10 million cells": `${HEADER}"${",".repeat(1e7)}`,
  "a cell of 5 million combining marks": `${HEADER}"${"\u0301\u0316".repeat(2.5e6)}`,
};

for (const [description, file] of Object.entries(OVERSIZED_FILES)) {
  test(`a members file with ${description} gets 413 before parsing`, async () => {
    assert.equal((await importMemberFile(admin, file)).status, 413);
  });
}

test("an overlong cell is a row error that quotes only its start", async () => {
  const file = `${HEADER}sam@example.com,Sam,"${"admin\n".repeat(1000)}"`;
  const { body } = await importMemberFile(admin, file);
  const [error] = body.rows[0].errors;
  assert.deepEqual([error.column, error.value.length], ["role", 300]);
});

test("messages are stored while a slow members file is parsed", async () => {
  const caseId = randomUUID();
  const file = `${HEADER}${"\n".repeat(1e7)}"`;
  let isParsing = true;
  const importRequest = importMemberFile(admin, file).finally(() => {
    isParsing = false;
  });

  for (let index = 0; index < 5; index++) {
    assert.equal((await postMessage(traveller, caseId)).status, 200);
  }

  assert.ok(isParsing);
  assert.equal((await importRequest).status, 400);
});

test("a compressed body that inflates past the limit gets 413", async () => {
  const body = gzipSync(JSON.stringify({ description: "a".repeat(5e6) }));
  const { status } = await traveller.post("/reports", body, {
    "Content-Type": "application/json",
    "Content-Encoding": "gzip",
  });
  assert.equal(status, 413);
});

test("a list past its limit is refused without validating each item", async () => {
  const { body } = await traveller.put(`/trips/${randomUUID()}`, {
    title: "Long trip",
    legs: Array(300_000).fill({}),
  });
  assert.deepEqual(Object.keys(body.error.fields), ["legs"]);
});
