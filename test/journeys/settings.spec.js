import { expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

test("language, call-back number and followed countries are saved to the account", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller, { path: "settings" });

  await page.getByRole("button", { name: "Call-back number" }).click();
  await page.getByLabel("Phone number").fill("+33 6 39 98 12 34");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Follow a country" }).click();
  await page.getByRole("dialog").getByRole("textbox").fill("egypte");
  await page.getByRole("button", { name: "Egypt" }).click();
  await expect(
    page.getByRole("button", { name: "Unfollow Egypt" }),
  ).toBeVisible();
  await page.getByRole("radio", { name: "Français" }).click();

  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
  await expect
    .poll(async () => (await traveller.get("/me")).body)
    .toMatchObject({
      locale: "fr",
      phone: "+33639981234",
      followedCountries: ["EG"],
    });
});

test("an offline sign-out can erase the documents, and revokes the device once online", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller, {
    path: "documents/edit",
    phone: { isAirplaneMode: true },
  });
  await page.getByLabel("Number").fill("19AB04821");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Settings", exact: true }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("switch", { name: "Also erase my documents" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect(page.getByLabel("Email")).toBeEmpty();

  await page.phone.setState({ isAirplaneMode: false });
  await expect.poll(async () => (await traveller.get("/me")).status).toBe(401);
  await signIn(page, traveller);
  await page.getByRole("tab", { name: "Documents" }).click();
  await expect(page.getByText("Keep a copy of your papers")).toBeVisible();
});

test("a link opened while signed out leads to its screen after sign-in", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(null, { path: "settings" });

  await signIn(page, organisation.watcher);

  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
  await expect(page.getByText("Your plan")).toBeHidden();
});
