import { HOUR_MS } from "../../rules/durations.js";
import { expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

const getHomeTab = (page) => page.getByRole("tab", { name: "Home" });

test("a traveller corrects a wrong password and reaches Home", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(null);

  await signIn(page, { ...traveller, password: "incorrect" });
  await expect(page.getByRole("alert")).toContainText(
    "Incorrect email or password",
  );

  await signIn(page, traveller);
  await expect(getHomeTab(page)).toBeVisible();
});

test("an unreachable server is reported inline and the form is kept", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(null, { phone: { isAirplaneMode: true } });

  await signIn(page, traveller);

  await expect(page.getByRole("alert")).toContainText("cannot be reached");
  await expect(page.getByLabel("Email")).toHaveValue(traveller.email);
});

test("an expired token does not sign out a traveller who is offline", async ({
  organisation,
  openApp,
  advanceTime,
}) => {
  const page = await openApp(organisation.traveller, {
    phone: { isAirplaneMode: true },
  });
  await expect(getHomeTab(page)).toBeVisible();

  await advanceTime(2 * HOUR_MS);
  await page.reload();

  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  await expect(getHomeTab(page)).toBeVisible();
});

test("a revoked device returns to Sign-in and says why", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller);
  await expect(getHomeTab(page)).toBeVisible();

  await traveller.post("/auth/logout");

  await expect(page.getByText("Your session has ended")).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue(traveller.email);
});

test("a traveller's second tab waits until the first is closed", async ({
  organisation: { traveller },
  openApp,
}) => {
  const firstTab = await openApp(traveller);
  await expect(getHomeTab(firstTab)).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto("");

  await signIn(secondTab, traveller);
  await expect(secondTab.getByText("open in another tab")).toBeVisible();
  await expect(
    secondTab.getByRole("button", { name: "Call assistance" }),
  ).toBeVisible();

  await firstTab.close();
  await secondTab.getByRole("button", { name: "Try again" }).click();
  await expect(getHomeTab(secondTab)).toBeVisible();
});
