import { randomUUID } from "node:crypto";
import { createTestClock } from "../support/createTestClock.js";
import { buildWebApp } from "../support/expo.js";
import { runAdminCommand } from "../support/processes.js";
import { readPasswordMail } from "../support/readPasswordMail.js";
import { startEmptyReleaseServer } from "../support/startEmptyReleaseServer.js";
import { waitUntil } from "../support/waitUntil.js";
import { chooseCsvFile } from "./support/chooseCsvFile.js";
import { test as base, expect } from "./support/fixtures.js";

const BUILD_TIMEOUT_MS = 600_000;

const STAFF_FILE = [
  "Staff list;;",
  "Email;Name;Role",
  "lea@example.com;Léa Martin;",
  "ines@example.com;Inès Duval;Operator",
].join("\r\n");

const test = base.extend({
  webProject: ["app", { scope: "worker" }],
  server: [
    async ({ webProject }, provide) => {
      if (!process.env.SKIP_BUILD) await buildWebApp(webProject);
      const server = await startEmptyReleaseServer();
      await provide({ ...server, clock: createTestClock() });
      await server.stop();
    },
    { scope: "worker", timeout: BUILD_TIMEOUT_MS },
  ],
});

const getButton = (page, name) => page.getByRole("button", { name });

test("the release build goes from an empty database to a first message", async ({
  server,
  openApp,
}) => {
  async function acceptInvitation(email) {
    const mail = await waitUntil(() =>
      server.mailCatcher.messages.find(({ to }) => to === email),
    );
    const page = await openApp(null, { path: readPasswordMail(mail).link });
    await page.getByLabel("New password").fill(randomUUID());
    await getButton(page, "Save and sign in").click();
    return page;
  }

  await test.step("the host creates the organisation and its admin", async () => {
    const { result: organisation } = await runAdminCommand(server.environment, [
      ...["org", "create", "--name", "Meridian Works"],
      ...["--phone", "+33 1 99 00 12 34"],
    ]);
    await runAdminCommand(server.environment, [
      ...["member", "add", "--org", organisation.id, "--role", "admin"],
      ...["--email", "adam+safety@example.com", "--name", "Adam Becker"],
    ]);
  });

  await test.step("the admin imports the staff", async () => {
    const page = await acceptInvitation("adam+safety@example.com");
    await page.getByRole("tab", { name: "Members" }).click();
    await getButton(page, "Import").click();
    await chooseCsvFile(getButton(page, "Choose a CSV file"), STAFF_FILE);
    await getButton(page, "Import 2 members").click();
    await getButton(page, "Done").click();
    await expect(getButton(page, "Léa Martin")).toContainText("Invited");
  });

  await test.step("a traveller's message reaches the operator", async () => {
    const operatorPage = await acceptInvitation("ines@example.com");
    await expect(operatorPage.getByText("No cases in the queue")).toBeVisible();

    const travellerPage = await acceptInvitation("lea@example.com");
    await getButton(travellerPage, "Contact assistance").click();
    await getButton(travellerPage, /^Message/).click();
    await travellerPage.getByRole("textbox").fill("Need help");
    await getButton(travellerPage, /^Send$/).click();

    await expect(getButton(operatorPage, "Léa Martin")).toContainText(
      "Need help",
    );
  });
});
