import assert from "node:assert/strict";
import { test } from "node:test";
import {
  draftAlertFromReport,
  getAlertStatus,
  listAlertedCountries,
  localizeAlert,
} from "./alerts.js";
import { newAlertSchema } from "./schemas/alerts.js";

const NOW = new Date("2027-05-10T12:00:00Z");
const ALERT = {
  country: "KE",
  category: "health",
  severity: 2,
  locale: "en",
  title: "Boil tap water",
  body: "Until further notice.",
  translation: {
    locale: "fr",
    title: "Faites bouillir l’eau",
    body: "Jusqu’à nouvel ordre.",
  },
};

test("an alert without an expiry stays current", () => {
  assert.equal(getAlertStatus({ expiresAt: null }, NOW), "current");
});

test("an alert expires at expiresAt exactly", () => {
  const alert = { expiresAt: NOW.toISOString() };
  assert.equal(getAlertStatus(alert, new Date(NOW - 1)), "current");
  assert.equal(getAlertStatus(alert, NOW), "expired");
});

test("a reader gets the translation in their language", () => {
  assert.equal(localizeAlert(ALERT, "fr").title, "Faites bouillir l’eau");
  assert.equal(localizeAlert(ALERT, "en").title, "Boil tap water");
});

test("a reader gets the original text when there is no translation", () => {
  assert.equal(
    localizeAlert({ ...ALERT, translation: null }, "fr").title,
    "Boil tap water",
  );
});

test("a translation must be in another language than the original", () => {
  const { error } = newAlertSchema.safeParse({ ...ALERT, locale: "fr" });
  assert.deepEqual(error.issues[0].path, ["translation", "locale"]);
});

test("a user is alerted for today's legs and followed countries, not later legs", () => {
  const legs = [
    { country: "KE", startDate: "2027-05-09", endDate: "2027-05-10" },
    { country: "UG", startDate: "2027-05-11", endDate: "2027-05-14" },
  ];
  const user = { followedCountries: ["FR", "KE"] };
  assert.deepEqual(listAlertedCountries(user, legs, NOW), ["KE", "FR"]);
});

const REPORT = {
  country: "KE",
  category: "medical",
  severity: 3,
  description: "Yann Le Goff here. Le marché is closed, call YANN.",
  authorName: "Yann Le Goff",
};

test("a draft from a report leaves out its author's name", () => {
  assert.equal(
    draftAlertFromReport(REPORT).body,
    "[…] here. Le marché is closed, call […].",
  );
});

test("only a medical report drafts a health alert", () => {
  assert.equal(draftAlertFromReport(REPORT).category, "health");
  assert.equal(
    draftAlertFromReport({ ...REPORT, category: "theft" }).category,
    "security",
  );
});
