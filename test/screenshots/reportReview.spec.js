import { defineScreens } from "./support/defineScreens.js";
import { seedReports } from "./support/seedReports.js";

const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();
const openRow = (page, hasText) =>
  page.getByTestId("report-row").filter({ hasText }).first().click();

defineScreens(
  "report review",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.admin, { path: "reports" });
    await page.getByText(t("reports.console.emptyTitle")).waitFor();
    await capture(page, "console-reports-empty");

    await seedReports(organisation);
    await page.getByTestId("report-row").nth(4).waitFor();
    await capture(page, "console-reports");

    const viewport = page.viewportSize();
    await page.setViewportSize({ width: 390, height: 800 });
    await pressButton(page, t("reports.console.showMap"));
    await capture(page, "console-reports-map");
    await page.setViewportSize(viewport);

    await pressButton(page, t("reports.console.filters"));
    await capture(page, "console-reports-filters");
    await pressButton(page, t("common.done"));

    await openRow(page, t("reports.category.natural_event"));
    await page.getByRole("button", { name: t("reports.photo.name") }).waitFor();
    await capture(page, "console-report");

    await pressButton(page, t("reports.console.startReview"));
    await capture(page, "console-report-review");
    await pressButton(page, t("common.cancel"));

    await openRow(page, "Kenyatta Avenue");
    await page.getByText("Our drivers now").waitFor();
    await page.phone.setState({ isAirplaneMode: true });
    await capture(page, "console-report-reviewed-offline");
  },
);
