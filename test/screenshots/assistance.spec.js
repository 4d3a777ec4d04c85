import { MINUTE_MS } from "../../rules/durations.js";
import { NAIROBI, openCase, postMessage } from "../support/cases.js";
import { defineScreens } from "./support/defineScreens.js";

const pressButton = (page, name) =>
  page.getByRole("button", { name }).first().click();

async function sendText(page, text) {
  await page.getByRole("textbox").fill(text);
  await page.keyboard.press("Enter");
}

defineScreens(
  "contact assistance",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, { path: "assistance" });
    await page.getByText("-1.28640").waitFor();
    await capture(page, "assistance");

    for (const [name, key] of [
      ["assistance-conversation-empty", "contact.messageHint.current"],
      ["assistance-past-empty", "past.title"],
      ["emergency-card", "card.title"],
    ]) {
      await pressButton(page, t(`assistance.${key}`));
      await capture(page, name);
      await pressButton(page, t("common.back"));
    }

    await page.phone.setState({
      isAirplaneMode: true,
      locationPermission: "denied",
    });
    await pressButton(page, t("assistance.contact.call"));
    await page.getByText(t("assistance.contact.waiting.message")).waitFor();
    await capture(page, "assistance-offline-denied");
    await pressButton(page, t("assistance.card.title"));
    await capture(page, "emergency-card-denied");
  },
);

defineScreens(
  "assistance conversation",
  async ({
    organisation: { traveller, operator, admin },
    openApp,
    advanceTime,
    capture,
    t,
  }) => {
    const caseId = await openCase(traveller, {
      text: "Need help. My bag was taken outside the hotel.",
      ...NAIROBI,
      accuracyM: 12,
    });
    await operator.post(`/cases/${caseId}/read`, { sequence: 1 });
    await postMessage(operator, caseId, {
      text: "I can see where you are. Are you hurt? Go back inside the lobby.",
    });
    const page = await openApp(traveller, { path: "assistance" });
    await page.getByText(operator.displayName).last().waitFor();
    await capture(page, "assistance-in-progress");

    await pressButton(page, operator.displayName);
    await sendText(page, "Not hurt. I am at reception.");
    const sentMarks = page.getByText(`${t("assistance.delivery.sent")} ·`);
    await sentMarks.waitFor();
    await page.phone.setState({ isAirplaneMode: true });
    await sendText(page, "My passport was in the bag.");
    await page.getByText(t("assistance.delivery.waiting")).waitFor();
    await advanceTime(3 * MINUTE_MS);
    await page.getByText(t("assistance.callSuggestion.unsent")).waitFor();
    await capture(page, "assistance-conversation-offline");

    const setInPlan = (assistance) =>
      admin.patch(`/members/${traveller.id}`, { features: { assistance } });
    await setInPlan(false);
    await page.phone.setState({ isAirplaneMode: false });
    await page.getByRole("button", { name: t("common.retry") }).waitFor();
    await capture(page, "assistance-conversation-rejected");

    await setInPlan(true);
    await pressButton(page, t("common.retry"));
    await sentMarks.nth(1).waitFor();
    await operator.post(`/cases/${caseId}/close`, {
      outcome: "Emergency passport arranged with the consulate.",
    });
    await page.getByText(t("assistance.conversation.reopenHint")).waitFor();
    await capture(page, "assistance-conversation-closed");

    await pressButton(page, t("common.back"));
    await pressButton(page, t("assistance.past.title"));
    await capture(page, "assistance-past");
  },
);
