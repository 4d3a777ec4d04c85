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
  "home and trips",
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

    const page = await openApp(traveller);
    await page.getByTestId("home-trip").waitFor();
    await capture(page, "home");

    await page.getByRole("tab", { name: t("trips.tab") }).click();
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

    await pressButton(page, t("trips.editor.editTitle"));
    await page.phone.setState({ isAirplaneMode: true });
    await pressButton(page, t("trips.editor.save"));
    await capture(page, "trip-editor-offline");
  },
);

defineScreens("first trip", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller, {
    phone: { locationPermission: "denied" },
  });
  const pickCountry = async (query) => {
    await page.getByRole("dialog").getByRole("textbox").fill(query);
    await page.keyboard.press("Enter");
  };
  await page.getByText(t("home.unknownCountry")).waitFor();
  await capture(page, "home-no-country");

  await pressButton(page, t("home.chooseCountry"));
  await pickCountry("emirat");
  await capture(page, "home-chosen-country");

  await page.getByRole("tab", { name: t("trips.tab") }).click();
  await capture(page, "trips-empty");

  await pressButton(page, t("trips.add"));
  await pressButton(page, `${t("common.country")},`);
  await pickCountry("kenya");
  await capture(page, "trip-editor");

  await page.getByLabel(t("trips.editor.startDate")).fill("2027-05-10");
  await page.getByLabel(t("trips.editor.endDate")).fill("2027-05-08");
  await pressButton(page, t("trips.editor.save"));
  await capture(page, "trip-editor-errors");
});
