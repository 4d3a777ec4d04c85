import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getLeadingPhase,
  groupSheets,
  isAllowedLink,
  localizeSheet,
} from "./sheets.js";

const buildSheet = (title, fields) => ({
  orgId: null,
  country: "KE",
  kind: "medical",
  phase: "before",
  locale: "en",
  title,
  bodyMarkdown: "Body",
  translation: null,
  ...fields,
});

const listOrderedTitles = (sheets, leadingPhase = "before") =>
  groupSheets(sheets, { countries: ["UG", "KE"], leadingPhase })
    .flatMap(({ groups }) => groups)
    .flatMap((group) => group.sheets)
    .map((sheet) => sheet.title);

test('"during" sheets lead from the first start date on', () => {
  const trip = {
    legs: [{ country: "KE", startDate: "2027-05-10", endDate: "2027-05-12" }],
  };
  assert.equal(
    getLeadingPhase(trip, new Date("2027-05-09T23:59+03:00")),
    "before",
  );
  assert.equal(
    getLeadingPhase(trip, new Date("2027-05-10T00:00+03:00")),
    "during",
  );
});

test("sheets are ordered by phase, then kind", () => {
  const sheets = [
    buildSheet("before medical"),
    buildSheet("during security", { phase: "during", kind: "security" }),
    buildSheet("during health", { phase: "during", kind: "health" }),
    buildSheet("during medical", { phase: "during" }),
  ];
  assert.deepEqual(listOrderedTitles(sheets, "during"), [
    "during medical",
    "during health",
    "during security",
    "before medical",
  ]);
});

test("country sheets come in travel order, before general ones", () => {
  const sheets = ["*", "KE", "UG"].map((country) =>
    buildSheet(country, { country }),
  );
  assert.deepEqual(listOrderedTitles(sheets), ["UG", "KE", "*"]);
});

test("an organisation's sheet comes before the starter one", () => {
  const sheets = [buildSheet("A starter"), buildSheet("Own", { orgId: "org" })];
  assert.deepEqual(listOrderedTitles(sheets), ["Own", "A starter"]);
});

test("a translated sheet is swapped into the reader's language", () => {
  const french = { locale: "fr", title: "Vaccins", bodyMarkdown: "Texte" };
  const english = { locale: "en", title: "Vaccines", bodyMarkdown: "Body" };
  const sheet = buildSheet("Vaccines", { translation: french });
  assert.deepEqual(localizeSheet(sheet, "fr"), {
    ...sheet,
    ...french,
    translation: english,
  });
});

test("an untranslated sheet keeps its own language", () => {
  assert.equal(localizeSheet(buildSheet("Vaccines"), "fr").locale, "en");
});

test("only https and tel links are allowed", () => {
  const allowedUrls = ["https://example.com", "tel:999"];
  const otherUrls = [
    "http://example.com",
    "javascript:alert(1)",
    "/app/",
    "intent://https://",
  ];
  assert.deepEqual(
    [...allowedUrls, ...otherUrls].filter(isAllowedLink),
    allowedUrls,
  );
});
