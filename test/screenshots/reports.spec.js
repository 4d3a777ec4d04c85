import {
  loadSampleReports,
  renderSamplePhoto,
} from "../../dev/samples/reports.js";
import { choosePhoto, refuseNextReport } from "../journeys/support/reports.js";
import { defineScreens } from "./support/defineScreens.js";

const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();
const openRow = (page, hasText) =>
  page.getByTestId("report-row").filter({ hasText }).first().click();

/** Loads the sample reports, all written by the organisation's traveller. */
function seedReports({ traveller, admin }) {
  const authors = ["traveller", "yann", "mei", "sam", "ana"];
  const members = Object.fromEntries(authors.map((key) => [key, traveller]));
  return loadSampleReports({ members: { ...members, admin } });
}

async function fillReport(page, t) {
  await page.getByRole("radio", { name: t("reports.category.unrest") }).click();
  await page.getByRole("radio", { name: t("reports.severity.2") }).click();
  await page
    .getByRole("textbox", { name: t("reports.form.description") })
    .fill("Crowd blocking the ring road. Police are turning cars back.");
}

defineScreens("report form", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller, {
    path: "report",
    phone: { locationPermission: "denied", isAirplaneMode: true },
  });
  await pressButton(page, t("reports.form.submit"));
  const pinButton = page.getByRole("button", { name: t("reports.pin.title") });
  await pinButton.scrollIntoViewIfNeeded();
  await capture(page, "report-form-denied");

  await pinButton.click();
  await page
    .getByRole("textbox", { name: t("reports.pin.search") })
    .fill("nai");
  await capture(page, "report-pin-search");
  await page.getByRole("button", { name: "Nairobi" }).click();
  await page.phone.setState({
    locationPermission: "always",
    isAirplaneMode: false,
  });
  await capture(page, "report-pin");

  await pressButton(page, t("common.back"));
  await fillReport(page, t);
  await capture(page, "report-form");

  await choosePhoto(
    page,
    t("reports.photo.library"),
    await renderSamplePhoto(),
  );
  await page.getByRole("button", { name: t("reports.photo.remove") }).waitFor();
  await page.getByText(t("reports.form.clear")).scrollIntoViewIfNeeded();
  await capture(page, "report-form-photo");
});

defineScreens("my reports", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller, { path: "reports" });
  await page.getByText(t("reports.mine.emptyTitle")).waitFor();
  await capture(page, "my-reports-empty");

  await seedReports(organisation);
  await refuseNextReport(page);
  await pressButton(page, t("reports.form.title"));
  await fillReport(page, t);
  await pressButton(page, t("reports.form.submit"));
  await openRow(page, t("reports.status.rejected"));
  await capture(page, "my-report-rejected");
  await pressButton(page, t("common.back"));

  await page.phone.setState({ isAirplaneMode: true });
  await pressButton(page, t("reports.form.title"));
  await fillReport(page, t);
  await choosePhoto(
    page,
    t("reports.photo.library"),
    await renderSamplePhoto(),
  );
  await pressButton(page, t("reports.form.submit"));
  await openRow(page, t("reports.status.queued"));
  await capture(page, "my-report-queued");
  await pressButton(page, t("common.back"));
  await capture(page, "my-reports");

  await page
    .getByRole("button", { name: t("common.connection.offline") })
    .click();
  await capture(page, "outbox-rejected");
});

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
