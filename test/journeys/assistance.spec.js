import { HOUR_MS } from "../../rules/durations.js";
import { insertMessages, openCase, postMessage } from "../support/cases.js";
import {
  getButton,
  getComposer,
  getConversation,
  sendText,
} from "./support/conversation.js";
import { expect, test } from "./support/fixtures.js";

const pollOpenedUrls = (page) =>
  expect.poll(async () => (await page.phone.getState()).openedUrls);

test("acceptance check 9: a message opens a case with a pin, and the reply shows", async ({
  organisation,
  openApp,
}) => {
  const operatorPage = await openApp(organisation.operator);
  const page = await openApp(organisation.traveller);

  await getButton(page, "Contact assistance").click();
  await getButton(page, "Message Your position goes with it").click();
  await sendText(page, "Need help");

  const row = operatorPage.getByTestId("case-row");
  await expect(row).toContainText(/Léa Martin.*Need help.*Open/);
  await expect(operatorPage).toHaveTitle(/^\(1\)/);
  await row.click();
  await expect(
    operatorPage.getByRole("img", { name: "Léa Martin" }),
  ).toBeVisible();
  await expect(operatorPage.getByText("Near Nairobi, Kenya")).toBeVisible();
  await expect(getConversation(page)).toContainText("Read");

  await sendText(operatorPage, "Are you hurt?");
  await expect(getConversation(page).getByText("Are you hurt?")).toBeVisible();
});

test("with 8% battery, no data, no location and an expired token, two taps reach a person", async ({
  organisation,
  openApp,
  advanceTime,
}) => {
  const page = await openApp(organisation.traveller, {
    phone: {
      batteryPct: 8,
      isAirplaneMode: true,
      locationPermission: "denied",
    },
  });
  await expect(getButton(page, "Contact assistance")).toBeVisible();
  await advanceTime(2 * HOUR_MS);
  await page.reload();

  await getButton(page, "Contact assistance").click();
  await getButton(page, "Call assistance").click();
  await pollOpenedUrls(page).toEqual([`tel:${organisation.assistancePhone}`]);
  await expect(page.getByText("Assistance has not received")).toBeVisible();

  await page.phone.setState({ isAirplaneMode: false });
  const operatorPage = await openApp(organisation.operator);
  await getButton(operatorPage, "Léa Martin Started a call").click();
  await expect(operatorPage.getByText("Position unknown")).toBeVisible();
  await expect(operatorPage.getByText("Battery 8%")).toBeVisible();
});

test("offline, a conversation and its waiting message survive a restart", async ({
  organisation: { traveller, operator },
  openApp,
}) => {
  await postMessage(operator, await openCase(traveller), {
    text: "Stay inside",
  });
  const page = await openApp(traveller);
  await getButton(page, "Contact assistance 1 unread message").click();
  await getButton(page, "Inès Duval is handling your case").click();
  await expect(getConversation(page)).toContainText("Stay inside");

  await page.phone.setState({ isAirplaneMode: true });
  await sendText(page, "They came back");
  await expect(getComposer(page)).toHaveValue("");
  await page.reload();
  await expect(getConversation(page)).toContainText("Stay inside");
  await expect(getConversation(page)).toContainText(
    "nobody has received this yet",
  );
  await expect(getButton(page, "Call now")).toBeInViewport();
});

test("a 1,000-message conversation opens at its end and mounts only nearby rows", async ({
  server,
  organisation: { traveller },
  openApp,
}) => {
  const caseId = await openCase(traveller);
  await insertMessages(server, caseId, 999);
  const page = await openApp(traveller, { path: `conversation/${caseId}` });

  await expect(page.getByText("Message 1000")).toBeInViewport();
  expect(await page.getByText(/^Message \d+$/).count()).toBeLessThan(60);
});

test("the emergency card dials and composes an SMS while signed out and offline", async ({
  openApp,
}) => {
  const page = await openApp(null, { phone: { isAirplaneMode: true } });
  await getButton(page, "Emergency card").click();
  await getButton(page, "Call 999").click();
  await getButton(page, "Text my position").click();
  await getButton(page, "Country, Kenya").click();
  await page.getByLabel("Search countries").fill("Japan");
  await page.keyboard.press("Enter");
  await getButton(page, "Call 110").click();

  await pollOpenedUrls(page).toEqual([
    "tel:999",
    expect.stringContaining(encodeURIComponent("-1.28640, 36.81720")),
    "tel:110",
  ]);
});

test("the emergency card keeps the assistance number after a 401", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller);
  await traveller.post("/auth/logout");
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await getButton(page, "Emergency card").click();
  await expect(getButton(page, "Call assistance")).toBeVisible();
});
