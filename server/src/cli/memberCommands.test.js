import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { runAdminCommand } from "../../../test/support/processes.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);
const organisation = await server.createOrganisation();
const environment = { DATABASE_URL: server.environment.DATABASE_URL };

const addMember = ({ orgId = organisation.id, email, password }) =>
  runAdminCommand(
    environment,
    [
      ...["member", "add", "--org", orgId, "--email", email],
      ...["--name", "Sam Ruiz", "--role", "admin"],
      ...(password ? ["--password-stdin"] : []),
    ],
    password && `${password}\r\n`,
  );

describe("host commands", { concurrency: true }, () => {
  test("member add queues an invitation that the server sends", async () => {
    const { result } = await addMember({ email: "invited@example.com" });
    assert.match((await server.waitForMail(result.email)).subject, /invites/);
  });

  test("member add --password-stdin creates a member who can sign in", async () => {
    const login = { email: "direct@example.com", password: randomUUID() };
    const { result } = await addMember(login);
    const { body } = await server.anonymous.post("/auth/login", login);
    assert.equal(body.user.id, result.id);
  });

  test("member add fails with one sentence for an unknown organisation", async () => {
    const orgId = randomUUID();
    const { exitCode, stderr } = await addMember({
      orgId,
      email: "a@example.com",
    });
    assert.deepEqual(
      [exitCode, stderr],
      [1, `Organisation ${orgId} not found\n`],
    );
  });

  test("an invalid value is reported under its option's name", async () => {
    const { stderr } = await addMember({ email: "sam@", password: "short" });
    assert.match(stderr, /^--email: .+\n--password-stdin: .+\n$/);
  });

  test("org list prints each organisation's id", async () => {
    const { result } = await runAdminCommand(environment, ["org", "list"]);
    assert.deepEqual(
      result.items.map(({ id }) => id),
      [organisation.id],
    );
  });
});
