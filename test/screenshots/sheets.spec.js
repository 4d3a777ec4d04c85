import { randomUUID } from "node:crypto";
import { createSheet } from "../support/sheets.js";
import { defineScreens } from "./support/defineScreens.js";

const BODY_MARKDOWN = `## Nairobi

1. Book through the **travel desk**: [call](tel:+33199001234).
2. Ask for a room away from the street.

> Transfers are arranged for you.

| City | Hotel |
| --- | --- |
| Nairobi | Acacia Court |`;

const pressButton = (page, name) => page.getByRole("button", { name }).click();

defineScreens("advice", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller, { path: "countries/KE" });
  const securitySheet = page.getByTestId("sheet-row").nth(4);
  await securitySheet.waitFor();
  await capture(page, "country-advice");

  await securitySheet.click();
  await capture(page, "sheet");

  await pressButton(page, t("common.back"));
  await page.getByTestId("sheet-row").first().click();
  await page
    .getByRole("button", { name: t("sheets.source.open") })
    .scrollIntoViewIfNeeded();
  await capture(page, "sheet-source");

  await page.goto(`countries/KE/sheets/${randomUUID()}`);
  await page.getByText(t("sheets.missing.title")).waitFor();
  await capture(page, "sheet-missing");

  await page.phone.setState({ isAirplaneMode: true });
  await page.goto("countries/BR");
  await page.getByText(t("common.loadFailed")).last().waitFor();
  await capture(page, "country-advice-offline");
});

defineScreens(
  "admin advice",
  async ({ organisation: { admin }, openApp, capture, t }) => {
    const sheet = await createSheet(admin, { bodyMarkdown: BODY_MARKDOWN });
    const [starter] = (await admin.get("/sheets?country=*")).body.items;
    await admin.put(`/sheets/${starter.id}/visibility`, { hidden: true });
    await admin.put("/emergency-numbers/KE", {
      numbers: [{ number: "999" }, { number: "1199", service: "ambulance" }],
    });

    const page = await openApp(admin, { path: "advice" });
    await page.getByText(sheet.title).waitFor();
    await capture(page, "admin-advice");

    await pressButton(page, starter.title);
    await capture(page, "admin-starter-sheet");

    await pressButton(page, sheet.title);
    await pressButton(page, t("common.edit"));
    await capture(page, "admin-sheet-editor");

    await pressButton(page, t("common.back"));
    await pressButton(page, t("sheets.admin.add"));
    await pressButton(page, t("sheets.editor.save"));
    await capture(page, "admin-sheet-editor-errors");

    await pressButton(page, t("common.back"));
    await pressButton(page, t("sheets.essentials.numbers"));
    await capture(page, "admin-emergency-numbers");

    await pressButton(page, "999 · 1199");
    await capture(page, "admin-emergency-number-editor");
  },
);
