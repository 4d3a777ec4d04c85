import { defineScreens } from "./support/defineScreens.js";

defineScreens(
  "settings",
  async ({
    organisation: { admin, traveller, watcher },
    openApp,
    capture,
    t,
  }) => {
    await traveller.patch("/me", {
      followedCountries: ["KE", "JP"],
      phone: "+33639981234",
    });
    await admin.patch(`/members/${traveller.id}`, {
      features: { tracking: false },
    });
    const page = await openApp(traveller, {
      path: "documents/edit",
      phone: {
        locationPermission: "foreground",
        notificationPermission: "denied",
      },
    });
    await page.getByLabel(t("documents.number")).fill("19AB04821");
    await page.getByRole("button", { name: t("common.save") }).click();
    await page
      .getByRole("button", { name: t("common.settings"), exact: true })
      .click();
    await page.getByText(t("documents.saved")).waitFor({ state: "hidden" });
    await capture(page, "settings");

    await page.getByRole("button", { name: t("settings.phone.title") }).click();
    await page.getByLabel(t("settings.phone.label")).fill("06 39");
    await page.keyboard.press("Enter");
    await capture(page, "settings-phone-error");
    await page.getByRole("button", { name: t("common.cancel") }).click();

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
