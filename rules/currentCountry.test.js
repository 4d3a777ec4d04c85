import assert from "node:assert/strict";
import { test } from "node:test";
import { resolveCurrentCountry } from "./currentCountry.js";

const now = new Date("2027-05-11T12:00:00Z");
const nairobi = {
  lat: -1.2864,
  lng: 36.8172,
  recordedAt: "2027-05-11T11:00:00Z",
};
const leg = { country: "UG", startDate: "2027-05-10", endDate: "2027-05-12" };

const resolveWith = (sources) =>
  resolveCurrentCountry(
    {
      position: nairobi,
      trips: [{ legs: [leg] }],
      chosenCountry: "FR",
      ...sources,
    },
    now,
  );

test("a position up to an hour old decides the country", () => {
  assert.deepEqual(resolveWith({}), { country: "KE", basis: "position" });
});

test("a position over an hour old falls back to today's leg", () => {
  const position = { ...nairobi, recordedAt: "2027-05-11T10:59:59Z" };
  assert.deepEqual(resolveWith({ position }), { country: "UG", basis: "trip" });
});

test("a position in no country falls back to today's leg", () => {
  const position = { ...nairobi, lat: -40, lng: -120 };
  assert.deepEqual(resolveWith({ position }), { country: "UG", basis: "trip" });
});

test("with no position and no leg, the chosen country is used", () => {
  assert.deepEqual(resolveWith({ position: null, trips: [] }), {
    country: "FR",
    basis: "choice",
  });
});

test("with no source, the country is null", () => {
  const sources = { position: null, trips: [], chosenCountry: null };
  assert.deepEqual(resolveWith(sources), { country: null, basis: null });
});
