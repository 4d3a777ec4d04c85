import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestClient } from "../../test/support/clients.js";
import {
  runAdminCommand,
  startServerProcess,
} from "../../test/support/processes.js";
import {
  createTestDatabase,
  createTestEnvironment,
} from "../../test/support/testDatabases.js";

const database = await createTestDatabase();
after(database.drop);
const environment = createTestEnvironment(database.url);

test("the server runs without a mail server and exits cleanly on SIGTERM", async () => {
  const server = await startServerProcess(environment);
  const health = await createTestClient(server.url).get("/health");
  assert.deepEqual([health.status, await server.stop()], [200, 0]);
});

for (const [variable, value] of [
  ["JWT_SECRET", ""],
  ["JWT_SECRET", "short"],
  ["JWT_SECRET", "a".repeat(64)],
  ["PUBLIC_URL", "http://portolan.example.com"],
  ["SMTP_URL", "mail.example.com"],
]) {
  test(`${variable}="${value}" stops the start with one sentence`, async () => {
    await assert.rejects(
      startServerProcess({ ...environment, [variable]: value }),
      { message: new RegExp(`^${variable} is (missing|invalid): .*\\n$`) },
    );
  });
}

test("commands that start together on an empty database both migrate it", async (t) => {
  const emptyDatabase = await createTestDatabase({ isEmpty: true });
  t.after(emptyDatabase.drop);
  const createOrganisation = (name) =>
    runAdminCommand({ DATABASE_URL: emptyDatabase.url }, [
      ...["org", "create", "--name", name],
      ...["--phone", "+33 1 99 00 12 34"],
    ]);

  const outputs = await Promise.all(["A", "B"].map(createOrganisation));

  assert.deepEqual(
    outputs.map(({ result, stderr }) => result?.name ?? stderr),
    ["A", "B"],
  );
});
