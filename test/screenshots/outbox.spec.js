import { MINUTE_MS } from "../../rules/durations.js";
import { defineScreens } from "./support/defineScreens.js";

defineScreens(
  "outbox",
  async ({ organisation, openApp, advanceTime, capture, t }) => {
    const page = await openApp(organisation.traveller, {
      path: "secure-trip",
      phone: { isAirplaneMode: true },
    });
    const pressButton = (key) =>
      page
        .getByRole("button", { name: t(key) })
        .first()
        .click();

    await pressButton("tracking.setup.start");
    await page.getByRole("button", { name: t("outbox.sendNow") }).waitFor();
    await advanceTime(15 * MINUTE_MS);
    await page.goto("assistance");
    await pressButton("assistance.contact.call");
    await pressButton("common.connection.offline");
    await page.getByText(t("outbox.items.call")).waitFor();
    await capture(page, "outbox");

    await page.phone.setState({ isAirplaneMode: false });
    await page.getByText(t("outbox.empty.title")).waitFor();
    await capture(page, "outbox-empty");
  },
);
