import { randomUUID } from "node:crypto";
import { readPasswordMail } from "../support/readPasswordMail.js";
import { expect, test } from "./support/fixtures.js";

test("a traveller resets a forgotten password by typing the mailed code", async ({
  server,
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(null);
  await page.getByRole("textbox", { name: "Email" }).fill(traveller.email);
  await page.getByRole("button", { name: "Forgot your password?" }).click();
  await page.getByRole("button", { name: "Email me a code" }).click();

  const { code } = readPasswordMail(await server.waitForMail(traveller.email));
  await page.getByLabel("Code").fill(code.toLowerCase());
  await page.getByLabel("New password").fill(randomUUID());
  await page.getByRole("button", { name: "Save and sign in" }).click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a member corrects their current password, changes it and stays signed in", async ({
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(admin, { path: "change-password" });
  await page.getByLabel("Current password").fill("incorrect");
  await page.getByLabel("New password").fill(randomUUID());
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toContainText("not your current");

  await page.getByLabel("Current password").fill(admin.password);
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Password changed")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Members" })).toBeVisible();
});
