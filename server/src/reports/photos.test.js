import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, beforeEach, test } from "node:test";
import sharp from "sharp";
import {
  getExternalDataPath,
  NEEDS_EXTERNAL_DATA,
} from "../../../test/support/externalData.js";
import {
  createCameraPhoto,
  createImage,
  postReport,
  putPhoto,
} from "../../../test/support/reports.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);

const { traveller, admin } = await server.createOrganisation();
const jpeg = await createImage(640, 480).jpeg().toBuffer();

let report;
beforeEach(async () => {
  report = await postReport(traveller);
});

/** Uploads `bytes` and returns the photo as the admin receives it. */
async function roundTripPhoto(bytes) {
  const { body } = await putPhoto(traveller, report.id, bytes);
  return sharp((await admin.get(body.photoPath)).body);
}

const readExternalPhoto = (name) =>
  readFile(getExternalDataPath("photos", name));

test("a 4000×3000 photo with orientation 6 and GPS tags ends 1200×1600 with no tags", async () => {
  const photo = await roundTripPhoto(await createCameraPhoto());
  const { format, width, height, exif } = await photo.metadata();
  assert.deepEqual(
    [format, width, height, exif],
    ["jpeg", 1200, 1600, undefined],
  );
});

test("a small PNG becomes a JPEG and is not enlarged", async () => {
  const photo = await roundTripPhoto(await createImage().png().toBuffer());
  const { format, width } = await photo.metadata();
  assert.deepEqual([format, width], ["jpeg", 64]);
});

test("a repeated upload sends no second frame", async () => {
  const socket = await admin.openSocket();
  const laterReport = await postReport(traveller);
  for (const { id } of [report, report, laterReport]) {
    await putPhoto(traveller, id, jpeg);
  }
  await socket.waitForFrame("report.photo", ({ id }) => id === laterReport.id);
  const frames = socket.listFrames("report.photo");
  assert.equal(frames.filter(({ id }) => id === report.id).length, 1);
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

for (const [name, createBody, expectedCode] of [
  ["an empty body", () => Buffer.alloc(0), "invalid"],
  ["a text file", () => "not an image", "invalid"],
  ["an SVG file", () => SVG, "invalid"],
  ["a truncated JPEG", () => jpeg.subarray(0, jpeg.length / 2), "invalid"],
  ["a file over 10 MB", () => Buffer.alloc(10 * 2 ** 20 + 1), "too_large"],
  [
    "an image over 50 megapixels",
    () => createImage(10_000, 5001).jpeg().toBuffer(),
    "too_large",
  ],
]) {
  test(`${name} is refused and the report stays`, async () => {
    const { body } = await putPhoto(traveller, report.id, await createBody());
    assert.equal(body.error.code, expectedCode);
    assert.deepEqual((await admin.get(`/reports/${report.id}`)).body, report);
  });
}

for (const orientation of [3, 5, 6, 8]) {
  test(
    `a real photo with orientation ${orientation} ends upright`,
    NEEDS_EXTERNAL_DATA,
    async () => {
      const toPixels = (image) =>
        image.resize(6, 4, { fit: "fill" }).greyscale().raw().toBuffer();
      const upright = await readExternalPhoto("Landscape_1.jpg");
      const rotated = await readExternalPhoto(`Landscape_${orientation}.jpg`);

      const expected = await toPixels(sharp(upright));
      const actual = await toPixels(await roundTripPhoto(rotated));
      const differences = [...actual].map((value, index) =>
        Math.abs(value - expected[index]),
      );
      assert.ok(Math.max(...differences) < 15, `differences: ${differences}`);
    },
  );
}

test("a real phone photo loses its GPS tags", NEEDS_EXTERNAL_DATA, async () => {
  const original = await readExternalPhoto("gps-helsinki-harbour.jpg");
  const photo = await roundTripPhoto(original);
  const { width, exif, xmp } = await photo.metadata();
  assert.deepEqual([width, exif, xmp], [1600, undefined, undefined]);
});
