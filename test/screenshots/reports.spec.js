import { renderSamplePhoto } from "../../dev/samples/reports.js";
import { choosePhoto, refuseNextReport } from "../journeys/support/reports.js";
import { createPageActions } from "./support/createPageActions.js";
import { defineScreens } from "./support/defineScreens.js";
import { seedReports } from "./support/seedReports.js";

const openRow = (page, hasText) =>
  page.getByTestId("report-row").filter({ hasText }).first().click();

async function fillReport(page, t) {
  await page.getByRole("radio", { name: t("reports.category.unrest") }).click();
  await page.getByRole("radio", { name: t("reports.severity.2") }).click();
  await page
    .getByRole("textbox", { name: t("reports.form.description") })
    .fill("Crowd blocking the ring road. Police are turning cars back.");
}

const attachPhoto = async (page, t) =>
  choosePhoto(page, t("reports.photo.library"), await renderSamplePhoto());

defineScreens("report form", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller, {
    path: "report",
    phone: { locationPermission: "denied", isAirplaneMode: true },
  });
  const { pressButton, waitForText } = createPageActions(page, t);
  await pressButton("reports.form.submit");
  await page
    .getByText(t("reports.validation.no_position"))
    .scrollIntoViewIfNeeded();
  await capture(page, "report-form-denied");

  await pressButton("reports.pin.title");
  await capture(page, "report-pin-empty");
  const search = page.getByRole("textbox", { name: t("reports.pin.search") });
  await search.fill("xyz");
  await capture(page, "report-pin-no-match");
  await search.fill("nai");
  await capture(page, "report-pin-search");
  await page.getByRole("button", { name: "Nairobi" }).click();
  await page.phone.setState({
    locationPermission: "always",
    isAirplaneMode: false,
  });
  await capture(page, "report-pin");

  await pressButton("reports.pin.useDevice");
  await fillReport(page, t);
  await capture(page, "report-form");
  await page.getByRole("radio", { name: t("reports.severity.3") }).click();
  await waitForText("reports.form.urgentTitle");
  await capture(page, "report-form-severe");

  await attachPhoto(page, t);
  await waitForText("reports.photo.remove");
  await page.getByText(t("reports.form.clear")).scrollIntoViewIfNeeded();
  await capture(page, "report-form-photo");
});

defineScreens("my reports", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller, {
    path: "reports",
    phone: { isAirplaneMode: true },
  });
  const { pressButton, waitForText } = createPageActions(page, t);
  await waitForText("common.loadFailed");
  await capture(page, "my-reports-offline");

  // The request stays pending, since its route is never continued.
  await page.route(
    (url) => url.pathname === "/reports",
    () => {},
  );
  await page.phone.setState({ isAirplaneMode: false });
  await page.getByRole("progressbar").waitFor();
  await capture(page, "my-reports-loading");
  await page.unrouteAll();
  await page.reload();
  await waitForText("reports.mine.emptyTitle");
  await capture(page, "my-reports-empty");

  await seedReports(organisation);
  await openRow(page, t("reports.status.reviewed"));
  await capture(page, "my-report-reviewed");
  await page.goto("report");

  await refuseNextReport(page);
  await fillReport(page, t);
  await pressButton("reports.form.submit");
  await openRow(page, t("reports.status.rejected"));
  await capture(page, "my-report-rejected");
  await pressButton("common.back");

  await page.phone.setState({ isAirplaneMode: true });
  await pressButton("reports.form.title");
  await fillReport(page, t);
  await attachPhoto(page, t);
  await pressButton("reports.form.submit");
  await openRow(page, t("reports.status.queued"));
  await capture(page, "my-report-queued");
  await pressButton("common.back");
  await capture(page, "my-reports");

  await pressButton("common.connection.offline");
  await capture(page, "outbox-rejected");
});
