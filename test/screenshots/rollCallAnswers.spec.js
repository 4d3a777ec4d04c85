import { startRollCall, waitForRollCallLinks } from "../support/rollCalls.js";
import { createPageActions } from "./support/createPageActions.js";
import { defineScreens } from "./support/defineScreens.js";

const askTraveller = ({ watcher, traveller }) =>
  startRollCall(watcher, [traveller], {
    translations: {
      fr: "Explosion signalée à Nairobi. Êtes-vous en sécurité\u00a0?",
    },
  });

defineScreens(
  "roll call answers",
  async ({ organisation, openApp, capture, t }) => {
    const rollCall = await askTraveller(organisation);
    const page = await openApp(organisation.traveller);
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("rollCalls.prompt.positionHint");
    await capture(page, "roll-call-prompt");

    await page.phone.setState({
      isAirplaneMode: true,
      locationPermission: "denied",
    });
    await waitForText("home.unknownCountry");
    await pressButton("rollCalls.answers.need_help");
    await capture(page, "roll-call-answer-offline");
    await pressButton("rollCalls.outcomes.helpUnsent");
    await capture(page, "roll-call-answer-unsent");

    await page.phone.setState({
      isAirplaneMode: false,
      locationPermission: "undetermined",
    });
    await waitForText("rollCalls.prompt.positionMissing");
    await capture(page, "roll-call-answer-help");
    await pressButton("rollCalls.link.sharePosition");
    await waitForText("rollCalls.prompt.positionSent");

    await pressButton("rollCalls.prompt.change");
    await capture(page, "roll-call-answer-change");
    await pressButton("common.cancel");
    await waitForText("rollCalls.prompt.change");

    await organisation.watcher.post(`/roll-calls/${rollCall.id}/close`);
    await waitForText("rollCalls.prompt.empty.title");
    await capture(page, "roll-call-answer-empty");

    await startRollCall(organisation.watcher, [organisation.traveller], {
      message: "Stay indoors and keep away from the windows. ".repeat(10),
    });
    await waitForText("common.seeAll");
    await capture(page, "roll-call-long-message");
    await pressButton("common.seeAll");
    await capture(page, "roll-call-long-message-expanded");
  },
);

defineScreens(
  "roll call link",
  async ({ server, organisation, openApp, capture, t }) => {
    const rollCall = await askTraveller(organisation);
    const { urlByStatus } = await waitForRollCallLinks(
      server,
      organisation.traveller,
    );
    const page = await openApp(null, { path: urlByStatus.need_help });
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("rollCalls.link.chooseAnother");
    await capture(page, "roll-call-link");

    await pressButton("rollCalls.answers.need_help");
    await waitForText("rollCalls.outcomes.bothNotified");
    await capture(page, "roll-call-link-answered");

    await organisation.watcher.post(`/roll-calls/${rollCall.id}/close`);
    await page.reload();
    await waitForText("rollCalls.link.expired.title");
    await capture(page, "roll-call-link-expired");
  },
);
