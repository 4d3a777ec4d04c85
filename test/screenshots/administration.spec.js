import { chooseCsvFile } from "../journeys/support/chooseCsvFile.js";
import { createSheet } from "../support/sheets.js";
import { defineScreens } from "./support/defineScreens.js";

const getButton = (page, name) => page.getByRole("button", { name });

/** Adds members in each state, and returns the one whose invitation was refused. */
async function addSampleMembers({ server, organisation, locale }) {
  const { admin, traveller, createMember } = organisation;
  await createMember({ displayName: "Tom Okafor" });
  const leaver = await createMember({ displayName: "Hugo Bernard" });
  await admin.patch(`/members/${leaver.id}`, { active: false });
  await admin.patch(`/members/${traveller.id}`, {
    phone: "+33639981234",
    features: { tracking: false },
  });
  const { body: invitee } = await admin.post("/members", {
    email: `marie-charlotte.${organisation.id.slice(0, 4)}@example.com`,
    displayName: "Marie-Charlotte de La Rochefoucauld",
    locale,
  });
  await server.waitForEmptyMailQueue();
  await server.db.query("INSERT INTO mail_failures VALUES ($1, $2, $3)", [
    invitee.id,
    "550 5.1.1 User unknown",
    server.clock.now(),
  ]);
  return invitee;
}

defineScreens("members", async (fixtures) => {
  const { organisation, openApp, capture, t } = fixtures;
  const invitee = await addSampleMembers(fixtures);
  const page = await openApp(organisation.admin, { path: "members" });
  await getButton(page, "Léa Martin").waitFor();
  await capture(page, "members");

  await getButton(page, t("members.selection.start")).click();
  await page.getByRole("checkbox", { name: "Léa Martin" }).click();
  await capture(page, "members-selection");
  await getButton(page, t("members.selection.changePlan")).click();
  await page.getByRole("dialog").getByRole("radio").last().click();
  await capture(page, "members-bulk-plan");
  await getButton(page, t("common.cancel")).click();
  await getButton(page, t("members.selection.stop")).click();

  await getButton(page, "Léa Martin").click();
  await page.getByRole("switch").first().waitFor();
  await capture(page, "member");
  await getButton(page, invitee.displayName).click();
  await getButton(page, t("members.detail.resend")).waitFor();
  await capture(page, "member-invited");
  await getButton(page, t("members.access.erase.title")).click();
  await capture(page, "member-erase");
  await getButton(page, t("common.cancel")).click();
  await getButton(page, t("common.edit")).click();
  await capture(page, "member-edit");

  await page.goto("members");
  await getButton(page, t("members.list.filterByRole")).click();
  await page.getByRole("radio", { name: t("members.roles.watcher") }).click();
  await capture(page, "members-role-filter");
  await getButton(page, t("common.done")).click();
  await page.getByLabel(t("members.list.search")).fill("zz");
  await page.getByText(t("members.list.emptyTitle")).waitFor();
  await capture(page, "members-empty");
  await page.phone.setState({ isAirplaneMode: true });
  await page.getByLabel(t("members.list.search")).fill("tom");
  await page.getByText(t("common.loadFailed")).waitFor();
  await capture(page, "members-offline");

  await getButton(page, t("members.list.invite")).click();
  await getButton(page, t("members.editor.sendInvitation")).click();
  await capture(page, "member-invite-errors");
});

defineScreens(
  "member import",
  async ({ organisation, openApp, capture, t, locale }) => {
    const page = await openApp(organisation.admin, { path: "import-members" });
    const chooseButton = getButton(page, t("members.import.chooseFile"));
    await chooseButton.waitFor();
    await capture(page, "member-import");

    const file = [
      "E-mail;Nom;Rôle;Téléphone;Suivi;Service",
      `ana.${locale}@example.com;Ana Costa;;;;Achats`,
      `${organisation.traveller.email};;;+33 6 39 98 12 34;non;Ventes`,
      "sam@example.com;Sam Ruiz;chef;;;Ventes",
    ].join("\n");
    await chooseCsvFile(chooseButton, Buffer.from(file, "latin1"));
    await page.getByRole("alert").waitFor();
    await capture(page, "member-import-refused");

    await chooseCsvFile(chooseButton, file);
    const applyButton = getButton(
      page,
      t("members.import.apply", { count: 2 }),
    );
    await applyButton.waitFor();
    await capture(page, "member-import-preview");
    await applyButton.click();
    await getButton(page, t("common.done")).waitFor();
    await capture(page, "member-import-done");
  },
);

defineScreens("organisation", async (fixtures) => {
  const { server, organisation, openApp, capture, t } = fixtures;
  const { admin, operator } = organisation;
  const page = await openApp(admin, { path: "organisation" });
  await page.getByText(t("organisation.mail.idle")).waitFor();
  await capture(page, "organisation");
  await getButton(page, t("common.edit")).click();
  await capture(page, "organisation-edit");

  await addSampleMembers(fixtures);
  await admin.patch(`/members/${operator.id}`, { role: "watcher" });
  await page.route("**/organisation/mail", async (route) => {
    const response = await route.fetch();
    const status = await response.json();
    const outage = { cause: "unreachable", startedAt: server.clock.now() };
    await route.fulfill({
      response,
      json: { ...status, waitingCount: 12, outage },
    });
  });
  await page.reload();
  await page.getByText(t("organisation.mail.failing")).waitFor();
  await capture(page, "organisation-problems");

  await createSheet(admin);
  await admin.put("/emergency-numbers/KE", {
    numbers: [{ number: "999" }, { number: "1199" }],
  });
  await admin.delete("/emergency-numbers/KE");
  await page.goto("organisation/log");
  await page.getByText(t("members.change.deactivated")).last().waitFor();
  await capture(page, "organisation-log");
});

defineScreens("first day", async ({ organisation, openApp, capture, t }) => {
  const { admin, operator, watcher, traveller } = organisation;
  for (const { id } of [operator, watcher, traveller]) {
    await admin.patch(`/members/${id}`, { active: false });
  }
  const page = await openApp(admin);
  await getButton(page, t("organisation.setup.operator.title")).click();
  await page
    .getByLabel(t("members.fields.email"), { exact: true })
    .fill(`new.${operator.email}`);
  await page.getByLabel(t("members.fields.displayName")).fill("Marc Lefèvre");
  await getButton(page, t("members.editor.sendInvitation")).click();
  await page.getByText(t("common.done")).waitFor();
  await capture(page, "first-day");

  await page.getByRole("tab", { name: t("organisation.title") }).click();
  await page.getByText(t("organisation.missingRole.watcher.title")).waitFor();
  await capture(page, "organisation-unstaffed");
});
