import sharp from "sharp";
import { createCameraPhoto } from "../support/reports.js";
import { expect, test } from "./support/fixtures.js";
import { choosePhoto, refuseNextReport } from "./support/reports.js";

const DESCRIPTION = "Crowd blocking the ring road";

const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();
const getDescriptionField = (page) =>
  page.getByRole("textbox", { name: "Description" });
const getReportRow = (page) => page.getByRole("button", { name: /^Unrest/ });
const getPhoto = (page) =>
  page.getByRole("button", { name: "Photo of the report" });
const listReports = async ({ admin }) =>
  (await admin.get("/reports")).body.items;

async function fillReport(page) {
  await page.getByRole("radio", { name: "Unrest" }).click();
  await page.getByRole("radio", { name: "Serious" }).click();
  await getDescriptionField(page).fill(DESCRIPTION);
}

test("acceptance check 6: an offline report is queued, then sent, and the admin sees it", async ({
  organisation,
  openApp,
}) => {
  const admin = await openApp(organisation.admin);
  const traveller = await openApp(organisation.traveller, {
    phone: { isAirplaneMode: true },
  });
  await expect(admin.getByText("No reports yet")).toBeVisible();

  await traveller.getByRole("button", { name: "Report a risk" }).click();
  await fillReport(traveller);
  await pressButton(traveller, "Send report");
  await expect(getReportRow(traveller)).toContainText("Queued");

  await traveller.phone.setState({ isAirplaneMode: false });
  await expect(getReportRow(traveller)).toContainText("Sent");
  await expect(getReportRow(admin).first()).toContainText(DESCRIPTION);
});

test("a draft and then a queued report keep their photo across restarts", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    path: "report",
    phone: { isAirplaneMode: true },
  });
  await fillReport(page);
  await choosePhoto(page, "Choose a photo", await createCameraPhoto());
  await expect(getPhoto(page)).toBeVisible();
  await pressButton(page, "Back");

  await page.goto("report");
  await expect(getDescriptionField(page)).toHaveValue(DESCRIPTION);
  await pressButton(page, "Send report");
  await expect(getReportRow(page)).toContainText("Queued");

  await page.reload();
  await expect(getReportRow(page)).toContainText("Queued");
  const socket = await organisation.admin.openSocket();
  const upload = page.waitForRequest("**/photo");
  await page.phone.setState({ isAirplaneMode: false });
  const report = await socket.waitForFrame("report.photo");

  expect(report).toMatchObject({ description: DESCRIPTION, severity: 2 });
  const uploadedPhoto = sharp((await upload).postDataBuffer());
  const { width, height, exif } = await uploadedPhoto.metadata();
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);
});

test("offline with location denied, a position is asked for and can be typed", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    path: "report",
    phone: { isAirplaneMode: true, locationPermission: "denied" },
  });
  await fillReport(page);
  await pressButton(page, "Send report");
  await expect(page.getByRole("alert")).toHaveText(/^Place a pin/);

  await page.getByRole("button", { name: "Place the pin" }).click();
  const search = page.getByRole("textbox", { name: "Town or coordinates" });
  await search.fill("mombasa");
  await page.getByRole("button", { name: "Mombasa" }).click();
  await expect(page.getByText("Near Mombasa, Kenya")).toBeVisible();
  await search.fill("-0,1022 ; 34,7617");
  await page.getByRole("button", { name: "Near Kisumu" }).click();
  await pressButton(page, "Use this pin");
  await pressButton(page, "Send report");

  await page.phone.setState({ isAirplaneMode: false });
  await expect(getReportRow(page)).toContainText("Sent");
  expect(await listReports(organisation)).toMatchObject([
    { lat: -0.1022, lng: 34.7617, isPinned: true },
  ]);
});

test("a rejected report is corrected and sent again", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, { path: "report" });
  await refuseNextReport(page);
  await fillReport(page);
  await pressButton(page, "Send report");
  await getReportRow(page).getByText("Rejected").click();

  await pressButton(page, "Correct and send again");
  await expect(getDescriptionField(page)).toHaveValue(DESCRIPTION);
  await getDescriptionField(page).fill("The road is closed");
  await pressButton(page, "Send report");

  await expect(getReportRow(page)).toHaveText([/The road is closed.*Sent/]);
  expect(await listReports(organisation)).toHaveLength(1);
});

test("a severe report leads to assistance, since it may not be read at once", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller);
  await page.getByRole("button", { name: "Report a risk" }).click();
  await page.getByRole("radio", { name: "Severe" }).click();
  await expect(page.getByText("may not be read straight away")).toBeVisible();

  await pressButton(page, "Contact assistance");
  await expect(page).toHaveURL(/\/assistance$/);
});
