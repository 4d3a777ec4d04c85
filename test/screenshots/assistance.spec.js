import { MINUTE_MS } from "../../rules/durations.js";
import { NAIROBI, openCase, postMessage } from "../support/cases.js";
import { createPageActions } from "./support/createPageActions.js";
import { defineScreens } from "./support/defineScreens.js";

async function sendText(page, text) {
  await page.getByRole("textbox").fill(text);
  await page.keyboard.press("Enter");
}

const setAssistanceFeature = ({ admin, traveller }, assistance) =>
  admin.patch(`/members/${traveller.id}`, { features: { assistance } });

defineScreens(
  "contact assistance",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, { path: "assistance" });
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("assistance.position.plusCode");
    await capture(page, "assistance");

    await pressButton("assistance.past.title");
    await capture(page, "assistance-past-empty");
    await pressButton("common.back");

    await pressButton("assistance.contact.messageHint.current");
    await capture(page, "assistance-conversation-empty");

    await setAssistanceFeature(organisation, false);
    await waitForText("assistance.locked.title");
    await capture(page, "assistance-conversation-locked");
  },
);

defineScreens(
  "assistance with no network or GPS",
  async ({ organisation, openApp, advanceTime, capture, t }) => {
    const page = await openApp(organisation.traveller, { path: "assistance" });
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("assistance.position.plusCode");
    await page.phone.setState({ isAirplaneMode: true, position: null });
    await advanceTime(40 * MINUTE_MS);
    await pressButton("assistance.contact.messageHint.outdated");
    await pressButton("assistance.presets.needHelp");
    await waitForText("assistance.callSuggestion.unsent");
    await capture(page, "assistance-conversation-outdated");

    await page.phone.setState({ locationPermission: "denied" });
    await page.goto("assistance");
    await waitForText("common.location.denied");
    await capture(page, "assistance-offline-denied");

    await page.phone.setState({
      isAirplaneMode: false,
      locationPermission: "always",
    });
    await waitForText("assistance.progress.open");
    await capture(page, "assistance-no-signal");

    await advanceTime(3 * MINUTE_MS);
    await pressButton("assistance.progress.open");
    await waitForText("assistance.callSuggestion.unanswered");
    await capture(page, "assistance-conversation-unanswered");
  },
);

defineScreens(
  "assistance conversation",
  async ({ organisation, openApp, capture, t }) => {
    const { traveller, operator } = organisation;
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
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("assistance.status.in_progress");
    await capture(page, "assistance-in-progress");

    await pressButton("assistance.status.in_progress");
    await sendText(page, "Not hurt. I am at reception.");
    const sentMarks = page.getByText(`${t("assistance.delivery.sent")} ·`);
    await sentMarks.waitFor();
    await capture(page, "assistance-conversation");

    await page.phone.setState({ isAirplaneMode: true });
    await sendText(page, "My passport was in the bag.");
    await waitForText("assistance.callSuggestion.unsent");
    await capture(page, "assistance-conversation-offline");

    await setAssistanceFeature(organisation, false);
    await page.phone.setState({ isAirplaneMode: false });
    await waitForText("common.retry");
    await capture(page, "assistance-conversation-rejected");
    await pressButton("common.back");
    await capture(page, "assistance-locked");

    await pressButton("assistance.contact.rejected.action");
    await setAssistanceFeature(organisation, true);
    await pressButton("common.retry");
    await sentMarks.nth(1).waitFor();
    await operator.post(`/cases/${caseId}/close`, {
      outcome: "Emergency passport arranged with the consulate.",
    });
    await waitForText("assistance.conversation.reopenHint");
    await capture(page, "assistance-conversation-closed");

    await pressButton("common.back");
    await waitForText("assistance.progress.closed");
    await capture(page, "assistance-closed");
    await pressButton("assistance.past.title");
    await capture(page, "assistance-past");
  },
);

defineScreens(
  "emergency card",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, { path: "emergency" });
    await page.getByText(t("assistance.position.plusCode")).waitFor();
    await capture(page, "emergency-card");

    const signedOutPage = await openApp(null, {
      path: "emergency",
      phone: { locationPermission: "denied" },
    });
    await signedOutPage.getByText(t("common.location.denied")).waitFor();
    await capture(signedOutPage, "emergency-card-denied");
  },
);
