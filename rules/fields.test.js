import assert from "node:assert/strict";
import { test } from "node:test";
import { timestampSchema } from "./fields.js";

const isTimestamp = (text) => timestampSchema.safeParse(text).success;

test("the UTC offset of every time zone is accepted", () => {
  assert.ok(isTimestamp("2027-01-08T23:30:00+14:00"));
  assert.ok(isTimestamp("2027-01-28T23:30:00.123456789-12:00"));
});

test("a UTC offset that PostgreSQL refuses is invalid", () => {
  assert.ok(!isTimestamp("2027-01-08T10:00:00+16:00"));
  assert.ok(!isTimestamp("2027-01-08T10:00:00-23:59"));
});

test("a fraction of a second that PostgreSQL refuses is invalid", () => {
  assert.ok(!isTimestamp(`2027-01-08T10:00:00.${"9".repeat(200)}Z`));
});

test("the year limits apply in UTC", () => {
  assert.ok(isTimestamp("1900-01-01T00:00:00Z"));
  assert.ok(!isTimestamp("1900-01-01T00:00:00+14:00"));
  assert.ok(!isTimestamp("2999-12-31T23:59:59-12:00"));
});
