import assert from "node:assert/strict";
import { test } from "node:test";
import { resolveReportPosition } from "./reports.js";

const pin = { lat: -4.05, lng: 39.66 };
const devicePosition = {
  lat: -1.2864,
  lng: 36.8172,
  accuracyM: 12,
  recordedAt: "2027-05-10T12:00:00Z",
};

test("a pin takes the place of the device's position and accuracy", () => {
  const now = new Date("2027-05-10T12:00:00Z");
  assert.deepEqual(resolveReportPosition({ pin, devicePosition }, now), {
    ...pin,
    accuracyM: null,
    isPinned: true,
  });
});

test("a position of 15 minutes ago is used", () => {
  const now = new Date("2027-05-10T12:15:00Z");
  assert.equal(resolveReportPosition({ devicePosition }, now).lat, -1.2864);
});

test("an older position is not taken for where the traveller is", () => {
  const now = new Date("2027-05-10T12:15:01Z");
  assert.equal(resolveReportPosition({ devicePosition }, now), null);
});
