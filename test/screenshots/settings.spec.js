import { defineScreens } from "./support/defineScreens.js";

defineScreens(
  "settings",
  async ({ organisation: { traveller, watcher }, openApp, capture, t }) => {
    await traveller.patch("/me", {
      followedCountries: ["KE", "JP"],
      phone: "+33639981234",
    });
    const page = await openApp(traveller, {
      path: "documents/edit",
      phone: {
        locationPermission: "foreground",
        notificationPermission: "denied",
      },
    });
    await page.getByRole("button", { name: t("common.save") }).click();
    await page
      .getByRole("button", { name: t("common.settings"), exact: true })
      .click();
    await page.getByText(t("documents.saved")).waitFor({ state: "hidden" });
    await capture(page, "settings");

    await page
      .getByText(t("settings.permissions.notificationsPurpose"))
      .scrollIntoViewIfNeeded();
    await capture(page, "settings-permissions");
    await page
      .getByRole("button", { name: t("settings.signOut.label") })
      .click();
    await capture(page, "settings-sign-out");

    const consolePage = await openApp(watcher, { path: "settings" });
    const creditsRow = consolePage.getByRole("button", {
      name: t("settings.credits"),
    });
    await creditsRow.waitFor();
    await capture(consolePage, "settings-console");
    await creditsRow.click();
    await capture(consolePage, "settings-credits");
  },
);
