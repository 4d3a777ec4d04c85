import { expect, test } from "./support/fixtures.js";

const viewport = { width: 1280, height: 900 };

const getPanel = (page) =>
  page.getByRole("complementary", { name: "Simulated phone" });

test("a low battery set in the panel raises a notification that opens Secure my trip", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    path: "secure-trip",
    phone: { isPanelHidden: false },
    viewport,
  });
  await page.getByRole("button", { name: "Start" }).click();
  await page.getByRole("timer").waitFor();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await getPanel(page).getByRole("radio", { name: "15%" }).click();
  await getPanel(page).getByRole("button", { name: "Battery low" }).click();

  await expect(page.getByRole("main")).toContainText("every 15 minutes");
});

test("narrowing the window moves the panel to a dialog without remounting the app", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    phone: { isPanelHidden: false },
    viewport,
  });
  await getPanel(page).waitFor();
  const homeTab = await page.getByRole("tab", { name: "Home" }).elementHandle();

  await page.setViewportSize({ width: 390, height: 800 });
  await page.getByRole("button", { name: "Simulated phone" }).click();

  await expect(page.getByText("Airplane mode")).toBeVisible();
  expect(await homeTab.evaluate((element) => element.isConnected)).toBe(true);
});
