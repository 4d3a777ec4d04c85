import { test } from "../journeys/support/fixtures.js";
import { buildWebApp } from "../support/expo.js";
import { defineScreens } from "./support/defineScreens.js";

// The release build has no simulated phone, so it shows what a browser lacks.
test.use({ webProject: "app" });
// One worker, so that two builds never write the same directory.
test.describe.configure({ mode: "default" });
test.beforeAll(async () => {
  if (!process.env.SKIP_BUILD) await buildWebApp("app");
});

defineScreens(
  "browser limits",
  async ({ organisation: { traveller }, openApp, capture, t }) => {
    const page = await openApp(traveller, { path: "documents" });
    await page.getByText(t("documents.unsupportedTitle")).waitFor();
    await capture(page, "documents-browser");
    await page.goto("secure-trip");
    await page.getByRole("main").waitFor();
    await capture(page, "secure-trip-browser");

    const secondTab = await page.context().newPage();
    await secondTab.goto("");
    await secondTab.getByLabel(t("signIn.email")).fill(traveller.email);
    await secondTab
      .getByLabel(t("signIn.password"), { exact: true })
      .fill(traveller.password);
    await secondTab.keyboard.press("Enter");
    await secondTab.getByText(t("common.failure.lockedTitle")).waitFor();
    await capture(secondTab, "second-tab");
  },
);

defineScreens(
  "live map error",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.watcher);
    await page.route("**/sessions*", (route) => route.abort());
    await page.reload();
    await page.getByText(t("common.loadFailed")).waitFor();
    await capture(page, "live-map-error");
  },
);

defineScreens("render crash", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller);
  // React logs the error that this tour causes on purpose.
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await page.route("**/cases?status=closed*", async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: [null], next: null },
    }),
  );
  await page.goto("past-cases");
  await page.getByText(t("common.failure.title")).waitFor();
  await capture(page, "render-crash");
});
