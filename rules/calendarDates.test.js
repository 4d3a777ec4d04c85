import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addDays,
  countDaysBetween,
  getDateInTimeZone,
} from "./calendarDates.js";

test("adding days counts a leap day", () => {
  assert.equal(addDays("2028-02-28", 2), "2028-03-01");
});

test("a day count is whole across a daylight saving change", () => {
  assert.equal(countDaysBetween("2027-03-27", "2027-03-29"), 2);
});

test("one instant has a different date in Singapore and Los Angeles", () => {
  const now = new Date("2027-05-11T00:15:00+08:00");
  assert.equal(getDateInTimeZone(now, "Asia/Singapore"), "2027-05-11");
  assert.equal(getDateInTimeZone(now, "America/Los_Angeles"), "2027-05-10");
});
