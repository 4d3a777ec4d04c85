import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCapInfo,
  createCapMessage,
} from "../../../../test/support/capDocuments.js";
import { findMainCountry } from "./areaGeometry.js";
import { parseCapItems } from "./parseCapItems.js";
import { toAlertContent } from "./toAlertContent.js";

const parseItem = (xml, encoding) =>
  parseCapItems(Buffer.from(xml, encoding), "file")[0];
const parseInfos = (...infos) =>
  parseItem(createCapMessage({ info: infos.map(createCapInfo) })).message;
const getContent = (...infos) => toAlertContent(parseInfos(...infos));
const getCountry = (area) =>
  findMainCountry(parseInfos({ area }).infos[0].positions);

test("an alert has the headline, description, instructions, area and issuer", () => {
  const content = getContent({
    instruction: ["Move uphill.", "Do not drive."],
    expires: "2031-05-10T15:00:00+03:00",
  });
  assert.deepEqual(content, {
    category: "security",
    severity: 3,
    locale: "en",
    title: "Flood warning",
    body: "Rivers are rising.\n\nMove uphill.\n\nDo not drive.",
    area: "Nairobi County",
    issuer: "Example Weather Service",
    translation: null,
    expiresAt: new Date("2031-05-10T12:00:00Z"),
  });
});

test("English and French are taken from among other languages", () => {
  const { title, translation } = getContent(
    { language: "de", headline: "Hochwasser" },
    { language: "fr-CA", headline: "Inondation" },
    { language: "EN-ca", headline: "Flood" },
  );
  assert.deepEqual(
    [title, translation.locale, translation.title],
    ["Flood", "fr", "Inondation"],
  );
});

test("a message in neither language keeps its own", () => {
  const { title, locale } = getContent({
    language: "es-419",
    headline: "Inundación",
  });
  assert.deepEqual([title, locale], ["Inundación", null]);
});

test("CAP severities map to 1 to 4, and Unknown to 1", () => {
  const severities = ["Minor", "Moderate", "Severe", "EXTREME", "Unknown"].map(
    (severity) => getContent({ severity }).severity,
  );
  assert.deepEqual(severities, [1, 2, 3, 4, 1]);
});

test("an all-clear has the lowest severity", () => {
  assert.equal(
    getContent({ severity: "Extreme", responseType: "AllClear" }).severity,
    1,
  );
});

test("a message with Health among its categories is a health alert", () => {
  assert.equal(getContent({ category: ["Env", "Health"] }).category, "health");
});

test("without an expiry, an alert lasts 72 hours from when it was sent", () => {
  const { message } = parseItem(
    createCapMessage({ sent: "2031-05-10T09:00:00-03:00" }),
  );
  assert.deepEqual(
    toAlertContent(message).expiresAt,
    new Date("2031-05-13T12:00:00Z"),
  );
});

test("the most severe block leads, and the others follow in the body", () => {
  const { title, body } = getContent(
    {
      severity: "Minor",
      headline: "Rain",
      description: "Showers.",
      area: { areaDesc: "Coast" },
    },
    { severity: "Extreme" },
  );
  assert.deepEqual(
    [title, body],
    ["Flood warning", "Rivers are rising.\n\nRain\nCoast\nShowers."],
  );
});

test("the event replaces a missing headline and description", () => {
  const { title, body } = getContent({ headline: null, description: null });
  assert.deepEqual([title, body], ["Flood", "Flood"]);
});

test("a headline too long for a title is kept whole in the body", () => {
  const headline = "🌊".repeat(150);
  const { title, body } = getContent({ headline });
  assert.ok(title.length <= 200 && title.isWellFormed());
  assert.ok(body.startsWith(headline));
});

test("a document is read in the encoding that it declares", () => {
  const xml = createCapMessage({ info: createCapInfo({ headline: "Séisme" }) });
  const { message } = parseItem(
    `<?xml version="1.0" encoding="ISO-8859-1"?>${xml}`,
    "latin1",
  );
  assert.equal(message.infos[0].headline, "Séisme");
});

test("a polygon that crosses a border belongs to the country with most of it", () => {
  assert.equal(
    getCountry({ polygon: "0.5,33.9 1,36 -0.5,37 -1,35 0.5,33.9" }),
    "KE",
  );
});

test("a polygon across the antimeridian is located", () => {
  assert.equal(
    getCountry({ polygon: "-16,179 -16,-179.8 -17,-179.8 -17,179 -16,179" }),
    "FJ",
  );
});

test("a circle is located by its centre", () => {
  assert.equal(getCountry({ circle: "35.68,139.69 25.0" }), "JP");
});

const SKIPPED_MESSAGES = [
  [{ status: "Exercise" }, "<status> is Exercise, not Actual"],
  [{ scope: "Restricted" }, "<scope> is Restricted, not Public"],
  [{ msgType: "Ack" }, "<msgType> is Ack, not Alert or Update or Cancel"],
  [{ info: null }, "<info> is missing"],
  [
    { sent: "2031-05-10T09:00:00" },
    "<sent> is 2031-05-10T09:00:00, not an ISO 8601 time with a UTC offset",
  ],
];
for (const [fields, expectedReason] of SKIPPED_MESSAGES) {
  test(`a message is skipped when ${expectedReason}`, () => {
    assert.equal(parseItem(createCapMessage(fields)).reason, expectedReason);
  });
}

test("an entity that a document declares is never expanded", () => {
  const xml = `<!DOCTYPE alert [<!ENTITY name "text">]>${createCapMessage({ note: "&name;" })}`;
  assert.throws(
    () => parseItem(xml),
    /invalid XML: Named entity isn't defined/,
  );
});
