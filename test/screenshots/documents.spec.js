import { addDays, getLocalDate } from "../../rules/calendarDates.js";
import { waitForCameraFrame } from "../journeys/support/waitForCameraFrame.js";
import { defineScreens } from "./support/defineScreens.js";

defineScreens("documents", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.traveller, {
    path: "documents",
    permissions: ["camera"],
  });
  const getButton = (...translation) =>
    page.getByRole("button", { name: t(...translation), exact: true });

  async function fillDocument(type, number, daysLeft) {
    await page
      .getByRole("radio", { name: t(`documents.types.${type}`) })
      .click();
    await page.getByLabel(t("documents.number")).fill(number);
    await page
      .getByRole("button", { name: t("documents.issuingCountry") })
      .click();
    await page.getByRole("dialog").getByRole("textbox").fill("France");
    await page.keyboard.press("Enter");
    await page
      .getByLabel(t("documents.expiryDate"))
      .fill(addDays(getLocalDate(new Date()), daysLeft));
  }

  await getButton("documents.add").waitFor();
  await capture(page, "documents-empty");
  await getButton("documents.add").click();
  await getButton("documents.scan").click();
  await waitForCameraFrame(page);
  await capture(page, "documents-camera");
  await getButton("documents.takePhoto").click();
  await getButton("documents.useImage").waitFor();
  await capture(page, "documents-crop");
  await getButton("documents.useImage").click();
  await fillDocument("passport", "19AB04821", 30);
  await capture(page, "documents-form");
  await getButton("common.save").click();

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await getButton("documents.add").click();
  await capture(page, "documents-camera-denied");
  await getButton("common.save").click();
  await page
    .getByText(t("documents.validation.blank_document"))
    .scrollIntoViewIfNeeded();
  await capture(page, "documents-form-error");
  await fillDocument("insurance", "AX-550937", 300);
  await getButton("common.save").click();
  await getButton("documents.add").click();
  await fillDocument("visa", "V-2210937", -12);
  await getButton("common.save").click();
  await getButton("documents.add").waitFor();
  await page.getByText(t("documents.saved")).waitFor({ state: "hidden" });
  await capture(page, "documents");

  await page
    .getByRole("button", { name: t("documents.types.passport") })
    .click();
  await capture(page, "documents-detail");
  await getButton("documents.delete").click();
  await capture(page, "documents-delete");
  await getButton("common.cancel").click();
  await getButton("documents.viewImage", { number: 1 }).click();
  await getButton("documents.zoomIn").click();
  await capture(page, "documents-viewer");
});
