import { randomUUID } from "node:crypto";
import { readPasswordMail } from "../support/readPasswordMail.js";
import { defineScreens } from "./support/defineScreens.js";

const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

defineScreens(
  "sign-in",
  async ({ organisation: { traveller }, openApp, capture, t }) => {
    const page = await openApp(null);
    await page.getByLabel(t("signIn.email")).waitFor();
    await capture(page, "sign-in");

    await pressButton(page, t("signIn.submit"));
    await capture(page, "sign-in-errors");

    const expiredPage = await openApp(traveller);
    await expiredPage.getByRole("tablist").waitFor();
    await traveller.post("/auth/logout");
    await expiredPage
      .getByLabel(t("signIn.password"), { exact: true })
      .fill(traveller.password);
    await expiredPage.phone.setState({ isAirplaneMode: true });
    await pressButton(expiredPage, t("signIn.submit"));
    await expiredPage.getByRole("alert").waitFor();
    await capture(expiredPage, "sign-in-expired-offline");
  },
);

defineScreens(
  "passwords",
  async ({ organisation: { traveller }, openApp, capture, t }) => {
    const page = await openApp(null, { path: "forgot-password" });
    await page.getByRole("textbox").fill(traveller.email);
    await capture(page, "password-forgot");

    await pressButton(page, t("passwords.forgot.submit"));
    await page.getByLabel(t("passwords.newPassword")).fill(traveller.password);
    await page.getByLabel(t("passwords.set.code")).fill("0000-0000-0000");
    await pressButton(page, t("passwords.set.submit"));
    await page.getByRole("alert").waitFor();
    await capture(page, "password-set-refused");

    const signedInPage = await openApp(traveller, { path: "change-password" });
    await signedInPage.getByLabel(t("passwords.newPassword")).waitFor();
    await capture(signedInPage, "password-change");
  },
);

defineScreens(
  "invitation link",
  async ({ server, organisation: { admin }, openApp, capture, locale, t }) => {
    const email = `sam.${randomUUID().slice(0, 4)}@example.com`;
    await admin.post("/members", { email, displayName: "Sam Ruiz", locale });
    const { link } = readPasswordMail(await server.waitForMail(email));
    const page = await openApp(null, { path: link });
    await page.getByLabel(t("passwords.newPassword")).waitFor();
    await capture(page, "password-invitation");
  },
);
