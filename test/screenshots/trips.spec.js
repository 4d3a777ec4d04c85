import { randomUUID } from "node:crypto";
import { addDays } from "../../rules/calendarDates.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { defineScreens } from "./support/defineScreens.js";

const ALERTS = [
  { category: "security", severity: 1, title: "Longer airport checks" },
  { category: "health", severity: 2, title: "Boil tap water in coastal towns" },
  {
    category: "security",
    severity: 3,
    title: "Protest closes city centre roads",
  },
];

const LEGS_BY_TITLE = {
  "East Africa site visits": [
    { startOffset: -2, endOffset: 4 },
    { country: "UG", city: "Kampala", startOffset: 4, endOffset: 6 },
  ],
  "Supplier audit": [
    { country: "BR", city: "São Paulo", startOffset: 21, endOffset: 26 },
  ],
  "Trade fair": [
    { country: "JP", city: "Osaka", startOffset: -40, endOffset: -35 },
  ],
};

const pressButton = (page, name) => page.getByRole("button", { name }).click();

defineScreens(
  "trips",
  async ({
    server,
    organisation: { admin, traveller },
    openApp,
    capture,
    t,
  }) => {
    for (const alert of ALERTS) {
      await admin.post("/alerts", {
        ...alert,
        country: "KE",
        body: alert.title,
      });
    }
    for (const [title, legs] of Object.entries(LEGS_BY_TITLE)) {
      const now = server.clock.now();
      await createTrip(
        traveller,
        legs.map((leg) => buildLeg(now, leg)),
        title,
      );
    }

    const page = await openApp(traveller, { path: "trips" });
    await page.getByTestId("trip-card").first().waitFor();
    await capture(page, "trips");

    await page
      .getByTestId("trip-card")
      .filter({ hasText: "East Africa" })
      .click();
    await page.getByTestId("sheet-row").first().waitFor();
    await capture(page, "trip");
    await page
      .getByRole("heading", { name: t("sheets.phases.during") })
      .evaluate((heading) => heading.scrollIntoView());
    await capture(page, "trip-sheets");
    await page
      .getByText(t("sheets.essentials.numbers"))
      .last()
      .evaluate((label) => label.scrollIntoView());
    await capture(page, "trip-essentials");

    await pressButton(page, t("trips.editor.editTitle"));
    await page.phone.setState({ isAirplaneMode: true });
    await pressButton(page, t("trips.editor.save"));
    await capture(page, "trip-editor-offline");

    await pressButton(page, t("trips.editor.removeLeg", { number: 2 }));
    await capture(page, "trip-editor-remove-leg");
  },
);

defineScreens(
  "first trip",
  async ({ server, organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, {
      path: "trips",
    });
    await page.getByText(t("trips.empty.title")).waitFor();
    await capture(page, "trips-empty");

    await pressButton(page, t("trips.add"));
    await pressButton(page, `${t("common.country")},`);
    await page.getByRole("dialog").getByRole("textbox").fill("kenya");
    await page.keyboard.press("Enter");
    await capture(page, "trip-editor");

    const { startDate, endDate } = buildLeg(server.clock.now(), {
      startOffset: 10,
      endOffset: 14,
    });
    await page.getByLabel(t("trips.editor.title")).fill("Site visits");
    await pressButton(page, "Nairobi");
    await page.getByLabel(t("trips.editor.startDate")).fill(startDate);
    await page
      .getByLabel(t("trips.editor.endDate"))
      .fill(addDays(startDate, -2));
    await pressButton(page, t("trips.editor.save"));
    await capture(page, "trip-editor-errors");

    await pressButton(page, t("common.back"));
    await capture(page, "trip-editor-discard");
    await pressButton(page, t("common.discard.dismiss"));

    await page.getByLabel(t("trips.editor.endDate")).fill(endDate);
    await pressButton(page, t("trips.editor.save"));
    await page.getByRole("dialog").waitFor();
    await capture(page, "trip-follow-offer");

    const tripUrl = page.url();
    await page.goto("documents/edit");
    await page.getByLabel(t("documents.expiryDate")).fill(endDate);
    await pressButton(page, t("common.save"));
    await page.getByText(t("documents.saved")).waitFor();
    await page.phone.setState({ notificationPermission: "undetermined" });
    await page.goto(tripUrl);
    await page.getByText(t("documents.tripWarning.passportMessage")).waitFor();
    await capture(page, "trip-warnings");

    await page.goto(`trips/${randomUUID()}`);
    await page.getByText(t("trips.missing.title")).waitFor();
    await capture(page, "trip-missing");
  },
);

defineScreens(
  "trips not loaded",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, {
      path: "trips",
      phone: { isAirplaneMode: true },
    });
    await page.getByText(t("common.loadFailed")).waitFor();
    await capture(page, "trips-offline");

    await page.route(
      (url) => url.pathname === "/trips",
      () => {},
    );
    await page.phone.setState({ isAirplaneMode: false });
    await page.reload();
    await page.getByRole("tablist").waitFor();
    await capture(page, "trips-loading");
  },
);
