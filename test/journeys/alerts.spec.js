import { HOUR_MS, SECOND_MS } from "../../rules/durations.js";
import { PAGE_SIZE } from "../../server/src/http/pagination.js";
import { followCountries, publishTestAlert } from "../support/alerts.js";
import { postReport } from "../support/reports.js";
import { expect, test } from "./support/fixtures.js";

const getButton = (page, name) =>
  page.getByRole("button", { name, exact: true });
const getTextbox = (page, name) =>
  page.getByRole("textbox", { name, exact: true });
const getAlertRows = (page) => page.getByRole("main").getByTestId("alert-row");
const getHeading = (page, name) => page.getByRole("heading", { name });

async function pickCountry(page, name) {
  const dialog = page.getByRole("dialog");
  await dialog.getByLabel("Search countries").fill(name);
  await getButton(dialog, name).click();
}

test("acceptance check 2: a published alert is pushed and tops the list within 10 s", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  await followCountries(traveller, "FR");
  // More than a screenful, so that a new first row could be left above the viewport.
  await Promise.all(
    Array.from({ length: 20 }, () =>
      publishTestAlert(admin, { country: "FR" }),
    ),
  );
  const phonePage = await openApp(traveller, { path: "alerts" });
  await phonePage.getByRole("radio", { name: "France (20)" }).click();
  await getButton(phonePage, "Mark all as read").click();

  const consolePage = await openApp(admin, { path: "alerts" });
  await getButton(consolePage, "New alert").click();
  await consolePage.getByRole("button", { name: /^Country/ }).click();
  await pickCountry(consolePage, "France");
  await consolePage.getByRole("radio", { name: "High" }).click();
  await getTextbox(consolePage, "Title").fill("Evacuation at the station");
  await getTextbox(consolePage, "Message").fill(
    "Use <b>another</b> **route**.",
  );
  await expect(
    consolePage.getByText("will reach 1 person, in the app and by email."),
  ).toBeVisible();
  await getButton(consolePage, "Publish alert").click();
  await getButton(consolePage, "Publish now").click();

  const newRow = getAlertRows(phonePage).filter({ hasText: "Evacuation" });
  await expect(newRow).toBeInViewport({ ratio: 1, timeout: 10_000 });
  const rowTops = await getAlertRows(phonePage).evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().y),
  );
  expect((await newRow.boundingBox()).y).toBe(Math.min(...rowTops));
  await expect(
    phonePage.getByRole("tab", { name: "Alerts (1)" }),
  ).toBeVisible();
  const { notifications } = await phonePage.phone.getState();
  expect(notifications).toMatchObject([
    { title: "High alert · France", body: "Evacuation at the station" },
  ]);

  await phonePage.phone.setState({ tappedNotification: notifications[0] });
  await expect(
    phonePage.getByText("Use <b>another</b> **route**."),
  ).toBeVisible();
  await getButton(phonePage, "Back").click();
  await expect(
    phonePage.getByRole("tab", { name: "Alerts", exact: true }),
  ).toBeVisible();
});

test("acceptance check 3: an expired alert is not listed, even from the cache", async ({
  server,
  organisation: { admin, traveller },
  openApp,
  advanceTime,
}) => {
  const nowMs = server.clock.now().getTime();
  await publishTestAlert(admin, {
    title: "Ended strike",
    expiresAt: new Date(nowMs - HOUR_MS),
  });
  await publishTestAlert(admin, {
    title: "Short curfew",
    expiresAt: new Date(nowMs + HOUR_MS),
  });
  const page = await openApp(traveller, { path: "alerts?country=KE" });
  await expect(getAlertRows(page)).toHaveText([/Short curfew/]);

  await page.phone.setState({ isAirplaneMode: true });
  await advanceTime(HOUR_MS);
  await expect(
    page.getByRole("main").getByText("No current alerts for this country"),
  ).toBeVisible();
});

test("offline, a followed country is readable and an unloaded one is not called empty", async ({
  organisation: { admin, traveller },
  openApp,
  advanceTime,
}) => {
  const { body } = await publishTestAlert(admin, { country: "JP" });
  const page = await openApp(traveller, { path: "alerts?country=JP" });
  await page.getByRole("switch", { name: "Followed countries" }).click();
  await expect(page.getByRole("tab", { name: "Alerts (1)" })).toBeVisible();
  await expect(getAlertRows(page)).toHaveCount(1);

  await page.phone.setState({ isAirplaneMode: true });
  await page.getByRole("button", { name: "Change country" }).click();
  await pickCountry(page, "Peru");
  await expect(page.getByText("Could not load this")).toBeVisible();

  await advanceTime(2.5 * HOUR_MS);
  await page.getByRole("radio", { name: "Japan (1)" }).click();
  await expect(page.getByText("Last updated 2 h ago")).toBeVisible();
  await getAlertRows(page).click();
  await expect(page.getByText(body)).toBeVisible();
});

test("the country on screen is polled when it is not followed", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const page = await openApp(traveller, { path: "alerts" });
  await page.getByRole("button", { name: "Change country" }).click();
  await page.clock.install();
  await pickCountry(page, "Peru");
  await expect(
    page.getByRole("button", { name: "Peru Change country" }),
  ).toBeVisible();
  await expect(
    page.getByText("No current alerts for this country"),
  ).toBeVisible();

  await publishTestAlert(admin, { country: "PE" });
  await page.clock.fastForward(15 * SECOND_MS);
  await expect(getAlertRows(page)).toHaveCount(1);
});

test("scrolling loads the alerts beyond the first page", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  await publishTestAlert(admin, { title: "Oldest alert" });
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => publishTestAlert(admin)),
  );
  const page = await openApp(traveller, { path: "alerts" });
  await getAlertRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText("Oldest alert").isVisible()).toBe(true);
  }).toPass();
});

test("a phone follows the admin's correction and withdrawal", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  await followCountries(traveller, "KE");
  const { id } = await publishTestAlert(admin);
  const phonePage = await openApp(traveller, { path: `alert/${id}` });
  const consolePage = await openApp(admin, { path: `alerts/${id}` });

  await getButton(consolePage, "Correct").click();
  await getTextbox(consolePage, "Title").fill("Roads reopen at six");
  await consolePage
    .getByRole("switch", { name: "Add a French version" })
    .click();
  await getTextbox(consolePage, "Title in French").fill("Réouverture à 18 h");
  await getTextbox(consolePage, "Message in French").fill("Restez prudents.");
  await consolePage.getByRole("radio", { name: "On a date" }).click();
  await consolePage.getByLabel("Last day").fill("2099-05-10");
  await getButton(consolePage, "Publish correction").click();
  await expect(getHeading(consolePage, "Réouverture à 18 h")).toBeVisible();
  await expect(getHeading(phonePage, "Roads reopen at six")).toBeVisible();
  await expect(phonePage.getByText("10 May 2099, 23:59")).toBeVisible();

  await getButton(consolePage, "Withdraw").click();
  await getButton(consolePage, "Withdraw alert").click();
  await expect(
    phonePage.getByText("This alert has been withdrawn."),
  ).toBeVisible();
  await expect(consolePage.getByText("No current alerts")).toBeVisible();
});

test("a draft from a report has no name, and is published once despite a lost reply", async ({
  organisation: { admin, traveller },
  openApp,
}) => {
  const report = await postReport(traveller, {
    description: "Crowd on the ring road. Léa Martin",
  });
  const page = await openApp(admin, {
    path: `alert-composer?reportId=${report.id}`,
  });
  await expect(getTextbox(page, "Title")).toHaveValue(
    "Unrest reported – Near Nairobi",
  );
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route("**/alerts", loseReply, { times: 1 });
  await getButton(page, "Publish alert").click();
  await getButton(page, "Publish now").click();
  await expect(page.getByText("The server cannot be reached")).toBeVisible();

  await getTextbox(page, "Title").fill("Ring road blocked");
  await getButton(page, "Publish alert").click();
  await getButton(page, "Publish now").click();
  await expect(page.getByText("Alert published")).toBeVisible();
  const { body } = await admin.get("/alerts/published");
  expect(body.items).toMatchObject([
    {
      country: "KE",
      title: "Ring road blocked",
      body: "Crowd on the ring road. […]",
    },
  ]);
});
