import { HOUR_MS, MINUTE_MS } from "../../rules/durations.js";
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
  const desk = await openApp(organisation.operator);
  const phone = await openApp(organisation.traveller);

  await getButton(phone, "Contact assistance").click();
  await getButton(phone, "Message Your position goes with it").click();
  await sendText(phone, "Need help");

  const row = desk.getByTestId("case-row");
  await expect(row).toContainText(/Léa Martin.*Need help.*Open/);
  await expect(desk).toHaveTitle(/^\(1\)/);
  await row.click();
  await expect(desk.getByRole("img", { name: "Léa Martin" })).toBeVisible();
  await expect(desk.getByText("Near Nairobi, Kenya")).toBeVisible();
  await expect(getConversation(phone)).toContainText("Read");

  await sendText(desk, "Are you hurt?");
  await expect(getConversation(phone).getByText("Are you hurt?")).toBeVisible();
});

test("with 8% battery, no data, no location and an expired token, two taps reach a person", async ({
  organisation,
  openApp,
  advanceTime,
}) => {
  const phone = await openApp(organisation.traveller, {
    phone: {
      batteryPct: 8,
      isAirplaneMode: true,
      locationPermission: "denied",
    },
  });
  await expect(getButton(phone, "Contact assistance")).toBeVisible();
  await advanceTime(2 * HOUR_MS);
  await phone.reload();

  await getButton(phone, "Contact assistance").click();
  await getButton(phone, "Call assistance").click();
  await pollOpenedUrls(phone).toEqual([`tel:${organisation.assistancePhone}`]);
  await expect(phone.getByText("Assistance has not received")).toBeVisible();

  await phone.phone.setState({ isAirplaneMode: false });
  const desk = await openApp(organisation.operator);
  await getButton(desk, "Léa Martin Started a call").click();
  await expect(desk.getByText("Position unknown")).toBeVisible();
  await expect(desk.getByText("Battery 8%")).toBeVisible();
});

test("offline, the conversation is readable, a new message waits, and a call is suggested", async ({
  organisation: { traveller, operator },
  openApp,
  advanceTime,
}) => {
  await postMessage(operator, await openCase(traveller), {
    text: "Stay inside",
  });
  const phone = await openApp(traveller);
  await getButton(phone, "Contact assistance 1 unread message").click();
  await getButton(phone, "Inès Duval is handling your case").click();
  await expect(getConversation(phone)).toContainText("Stay inside");

  await phone.phone.setState({ isAirplaneMode: true });
  await sendText(phone, "They came back");
  await expect(getComposer(phone)).toHaveValue("");
  await phone.reload();
  await expect(getConversation(phone)).toContainText("Stay inside");
  await expect(getConversation(phone)).toContainText(
    "nobody has received this yet",
  );

  await advanceTime(2 * MINUTE_MS);
  await expect(getButton(phone, "Call now")).toBeVisible();
});

test("empty or over-long text gets an error at the field and is kept", async ({
  organisation,
  openApp,
}) => {
  const phone = await openApp(organisation.traveller, { path: "conversation" });
  await sendText(phone, "  ");
  await expect(phone.getByRole("alert")).toHaveText("Write a message first.");

  const longText = "a".repeat(4001);
  await sendText(phone, longText);
  await expect(phone.getByRole("alert")).toContainText("at most 4,000");
  await expect(getComposer(phone)).toHaveValue(longText);
});

test("a 1,000-message conversation opens at its end and mounts only nearby rows", async ({
  server,
  organisation: { traveller },
  openApp,
}) => {
  const caseId = await openCase(traveller);
  await insertMessages(server, caseId, 999);
  const phone = await openApp(traveller, { path: `conversation/${caseId}` });

  await expect(phone.getByText("Message 1000")).toBeInViewport();
  expect(await phone.getByText(/^Message \d+$/).count()).toBeLessThan(60);
});

test("the emergency card dials and composes an SMS while signed out and offline", async ({
  openApp,
}) => {
  const phone = await openApp(null, { phone: { isAirplaneMode: true } });
  await getButton(phone, "Emergency card").click();
  await getButton(phone, "Call 999").click();
  await getButton(phone, "Text my position").click();
  await getButton(phone, "Country, Kenya").click();
  await phone.getByLabel("Search countries").fill("Japan");
  await phone.keyboard.press("Enter");
  await getButton(phone, "Call 110").click();

  await pollOpenedUrls(phone).toEqual([
    "tel:999",
    expect.stringContaining(encodeURIComponent("-1.28640, 36.81720")),
    "tel:110",
  ]);
});

test("the emergency card keeps the assistance number after a 401", async ({
  organisation: { traveller },
  openApp,
}) => {
  const phone = await openApp(traveller);
  await traveller.post("/auth/logout");
  await expect(phone.getByText("Your session has ended")).toBeVisible();
  await getButton(phone, "Emergency card").click();
  await expect(getButton(phone, "Call assistance")).toBeVisible();
});
