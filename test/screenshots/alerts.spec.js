import { loadSampleAlerts } from "../../dev/samples/alerts.js";
import { followCountries, publishTestAlert } from "../support/alerts.js";
import { postReport } from "../support/reports.js";
import { defineScreens } from "./support/defineScreens.js";

/** Publishes the dev samples, and returns Kenya's newest. */
async function publishSamples({ context }, { admin }) {
  const request = async (...args) => (await admin.request(...args)).body;
  await loadSampleAlerts({ context, members: { admin: { request } } });
  return (await request("GET", "/alerts?country=KE")).items[0];
}

defineScreens(
  "alerts",
  async ({ server, organisation, openApp, capture, t }) => {
    const { id } = await publishSamples(server, organisation);
    await followCountries(organisation.traveller, "KE", "UG", "FR", "JP");
    const page = await openApp(organisation.traveller, { path: `alert/${id}` });
    await page.getByText(t("alerts.facts.issuer")).waitFor();
    await capture(page, "alert-detail");
    await page
      .getByRole("button", { name: t("home.advice") })
      .scrollIntoViewIfNeeded();
    await capture(page, "alert-next-steps");

    await page.getByRole("button", { name: t("common.back") }).click();
    await page.getByRole("tab", { name: t("alerts.tab") }).click();
    await page.getByText(t("alerts.markAllRead")).waitFor();
    await capture(page, "alerts");

    await page.phone.setState({ notificationPermission: "denied" });
    await page.getByRole("radio").last().click();
    await page.getByText(t("alerts.empty.title")).waitFor();
    await capture(page, "alerts-empty-denied");

    await page.phone.setState({
      isAirplaneMode: true,
      notificationPermission: "granted",
    });
    await page.reload();
    await page.getByRole("radio").nth(1).click();
    await page.getByText(t("alerts.markAllRead")).click();
    await capture(page, "alerts-offline-cached");

    await page.getByText(t("alerts.changeCountry")).click();
    await page.getByRole("button", { name: "Afghanistan" }).click();
    await page.getByText(t("common.loadFailed")).waitFor();
    await capture(page, "alerts-offline");
  },
);

defineScreens(
  "ended alerts",
  async ({ organisation: { admin, traveller }, openApp, capture, t }) => {
    const page = await openApp(traveller, {
      path: "alerts",
      phone: { locationPermission: "denied" },
    });
    await page.getByText(t("alerts.noCountry.title")).waitFor();
    await capture(page, "alerts-no-country");

    const { id } = await publishTestAlert(admin, { locale: "en" });
    await admin.post(`/alerts/${id}/withdraw`);
    await page.goto(`alert/${id}`);
    await page.getByText(t("alerts.ended.withdrawn")).waitFor();
    await capture(page, "alert-withdrawn");
  },
);

defineScreens(
  "admin alerts",
  async ({ server, organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.admin, { path: "alerts" });
    const clickButton = (key) =>
      page.getByRole("button", { name: t(key), exact: true }).click();
    await page.getByText(t("alerts.admin.current.emptyTitle")).waitFor();
    await capture(page, "admin-alerts-empty");

    await clickButton("alerts.publication.title");
    await clickButton("alerts.publication.submit");
    await capture(page, "alert-composer-errors");

    const { id } = await publishSamples(server, organisation);
    await page.goto(`alerts/${id}`);
    await page.getByText(t("alerts.facts.issuer")).waitFor();
    await capture(page, "admin-alerts");

    await clickButton("alerts.withdrawal.action");
    await clickButton("alerts.withdrawal.confirm");
    await page
      .getByRole("radio", { name: t("alerts.admin.ended.label") })
      .click();
    await page.getByText(t("alerts.status.expired")).waitFor();
    await capture(page, "admin-alerts-ended");

    await followCountries(organisation.traveller, "KE");
    const report = await postReport(organisation.traveller);
    await page.goto(`alert-composer?reportId=${report.id}`);
    await page.getByTestId("alert-preview").waitFor();
    await capture(page, "alert-composer-draft");

    await page.getByRole("switch").click();
    await page.getByRole("radio", { name: t("alerts.expiry.onDate") }).click();
    await page.getByLabel(t("alerts.expiry.lastDay")).scrollIntoViewIfNeeded();
    await capture(page, "alert-composer-expiry");

    await page.getByRole("switch").click();
    await clickButton("alerts.publication.submit");
    await capture(page, "alert-composer-confirmation");
  },
);
