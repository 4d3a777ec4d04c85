import sharp from "sharp";
import { addDays, getLocalDate } from "../../rules/calendarDates.js";
import { expect, test } from "./support/fixtures.js";
import { waitForCameraFrame } from "./support/waitForCameraFrame.js";

const NUMBER = "19AB04821";

const getButton = (page, name) =>
  page.getByRole("button", { name, exact: true });

/** Records each request that could carry data, and each frame that the page sends. */
function recordUploads(page) {
  const uploads = [];
  page.on("request", (request) => {
    if (request.method() !== "GET" || request.url().includes(NUMBER))
      uploads.push(request.url());
  });
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      if (payload !== '{"type":"ping"}') uploads.push(payload);
    }),
  );
  return uploads;
}

/** Runs in the page: returns the bytes of every stored file and of the SQLite database, as Latin-1. */
async function readStoredText() {
  const cache = await caches.open("files");
  const sources = [...(await cache.matchAll())];
  async function collectFiles(directory) {
    for await (const entry of directory.values()) {
      if (entry.kind === "file") sources.push(await entry.getFile());
      else await collectFiles(entry);
    }
  }
  await collectFiles(await navigator.storage.getDirectory());
  const buffers = await Promise.all(
    sources.map((source) => source.arrayBuffer()),
  );
  return buffers
    .map((buffer) => new TextDecoder("latin1").decode(buffer))
    .join("");
}

const getImageSize = (page) =>
  page
    .getByTestId("document-image")
    .locator("img")
    .last()
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);

test("acceptance check 10: a scanned passport shows its image and expiry badge, and nothing is uploaded", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    path: "documents",
    permissions: ["camera"],
  });
  await expect(page.getByText("lost with the phone")).toBeVisible();
  const uploads = recordUploads(page);
  await page.reload();

  await getButton(page, "Add a document").click();
  await getButton(page, "Scan").click();
  await waitForCameraFrame(page);
  await getButton(page, "Take photo").click();
  await getButton(page, "Use this image").click();
  await page.getByLabel("Number").fill(NUMBER);
  await page
    .getByLabel("Expiry date")
    .fill(addDays(getLocalDate(new Date()), 30));
  await getButton(page, "Save").click();
  await expect(page).toHaveURL("documents");
  await page.reload();

  const card = page.getByRole("button", { name: /^Passport/ });
  await expect(card).toContainText("•••• 4821");
  await expect(card).toContainText("Expires in 30 days");
  await expect(card.getByTestId("document-image")).toBeVisible();
  expect(uploads).toEqual([]);

  const storedText = await page.evaluate(readStoredText);
  const markers = ["SQLite format 3", NUMBER, "JFIF", "/9j/4"];
  expect(markers.filter((marker) => storedText.includes(marker))).toEqual([
    "SQLite format 3",
  ]);
});

test("a picked photo is rotated, cropped and limited to 1,600 px", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    path: "documents/edit",
  });
  const create = { width: 2000, height: 1000, channels: 3, background: "teal" };
  const buffer = await sharp({ create }).jpeg().toBuffer();

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a photo").click();
  await (
    await fileChooser
  ).setFiles({ name: "visa.jpg", mimeType: "image/jpeg", buffer });
  await getButton(page, "Rotate").click();
  await expect(getButton(page, "Rotate")).toBeEnabled();

  const left = await page.getByTestId("crop-handle-left-top").boundingBox();
  const right = await page.getByTestId("crop-handle-right-top").boundingBox();
  await page.getByTestId("crop-handle-right-top").hover();
  await page.mouse.down();
  await page.mouse.move(
    (left.x + right.x + right.width) / 2,
    right.y + right.height / 2,
    { steps: 40 },
  );
  await page.mouse.up();
  await getButton(page, "Use this image").click();

  await expect.poll(async () => (await getImageSize(page))[1]).toBe(1600);
  const [width] = await getImageSize(page);
  expect(Math.abs(width - 400)).toBeLessThan(40);
});

test("a document's dates are validated, and deleting it asks first", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, { path: "documents" });
  await getButton(page, "Add a document").click();
  await page.getByLabel("Issue date").fill("2030-05-10");
  await page.getByLabel("Expiry date").fill("2030-05-08");
  await getButton(page, "Save").click();
  await expect(page.getByText("before the issue date")).toBeVisible();

  await getButton(page, "Clear Issue date").click();
  await getButton(page, "Save").click();
  await page.getByRole("button", { name: /^Passport/ }).click();
  await getButton(page, "Delete document").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("Keep a copy of your papers")).toBeVisible();
});

test("with the camera denied, Scan is disabled and links to the settings", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.traveller, {
    path: "documents/edit",
    permissions: [],
  });

  await expect(getButton(page, "Scan")).toBeDisabled();
  await getButton(page, "Open settings").click();

  expect((await page.phone.getState()).openedUrls).toEqual([
    "app-settings:app",
  ]);
});
