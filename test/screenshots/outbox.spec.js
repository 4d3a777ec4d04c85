import { MINUTE_MS } from "../../rules/durations.js";
import { createPageActions } from "./support/createPageActions.js";
import { defineScreens } from "./support/defineScreens.js";

defineScreens(
  "outbox",
  async ({ organisation, openApp, advanceTime, capture, t }) => {
    const page = await openApp(organisation.traveller, {
      path: "secure-trip",
      phone: { isAirplaneMode: true },
    });
    const { pressButton, waitForText } = createPageActions(page, t);
    await pressButton("tracking.setup.start");
    await waitForText("outbox.sendNow");
    await advanceTime(15 * MINUTE_MS);
    await page.goto("assistance");
    await pressButton("assistance.contact.call");
    await pressButton("common.connection.offline");
    await waitForText("outbox.items.call");
    await capture(page, "outbox");

    await pressButton("outbox.discard.label", {
      title: t("outbox.items.call"),
    });
    await capture(page, "outbox-discard");
    await pressButton("common.cancel");

    await page.phone.setState({ isAirplaneMode: false });
    await waitForText("outbox.empty.title");
    await capture(page, "outbox-empty");
  },
);
