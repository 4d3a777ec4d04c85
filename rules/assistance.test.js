import assert from "node:assert/strict";
import { test } from "node:test";
import {
  isCaseCurrent,
  isCaseRecent,
  isPositionFresher,
  isPositionOutdated,
  shouldAttachPosition,
  shouldSuggestCall,
} from "./assistance.js";

const toTimestamp = (time) => `2027-01-08T${time}Z`;
const sentAt = toTimestamp("10:00:00");
const TEXT = { kind: "text", senderRole: "traveller", sentAt };
const CALL = { ...TEXT, kind: "call" };
const POSITION = { ...TEXT, kind: "position" };
const REPLY = { ...TEXT, senderRole: "operator" };

test("a closed case is recent for a day", () => {
  const assistCase = {
    status: "closed",
    closedAt: sentAt,
    unreadCount: { traveller: 0 },
  };
  const isRecentAt = (timestamp) =>
    isCaseRecent(assistCase, new Date(timestamp));
  assert.equal(isRecentAt("2027-01-09T09:59:59Z"), true);
  assert.equal(isRecentAt("2027-01-09T10:00:00Z"), false);
});

test("a position is outdated after five minutes", () => {
  const isOutdatedAt = (time) =>
    isPositionOutdated({ recordedAt: sentAt }, new Date(toTimestamp(time)));
  assert.equal(isOutdatedAt("10:05:00"), false);
  assert.equal(isOutdatedAt("10:05:01"), true);
});

test("a closed case is current only while a reply is unread", () => {
  const createCase = (traveller) => ({
    status: "closed",
    unreadCount: { traveller },
  });
  assert.equal(isCaseCurrent(createCase(1)), true);
  assert.equal(isCaseCurrent(createCase(0)), false);
});

for (const [name, status, messages, expected] of [
  ["the first text", "open", [], true],
  ["the first text after a call and a reply", "open", [CALL, REPLY], true],
  ["a second text", "open", [TEXT], false],
  ["a text that reopens the case", "closed", [TEXT], true],
]) {
  test(`shouldAttachPosition is ${expected} for ${name}`, () => {
    assert.equal(shouldAttachPosition({ status }, messages), expected);
  });
}

const SHARED = { lat: 0, lng: 0, accuracyM: 100, recordedAt: sentAt };

for (const [name, time, changes, expected] of [
  ["the same point 5 s later", "10:00:05", {}, false],
  ["the same point 61 s later", "10:01:01", {}, true],
  ["a point 110 m away", "10:00:05", { lat: 0.001 }, true],
  ["a more accurate reading", "10:00:05", { accuracyM: 10 }, true],
  ["a reading of unknown accuracy", "10:00:05", { accuracyM: null }, false],
  ["an older reading", "09:59:00", { lat: 1 }, false],
]) {
  test(`isPositionFresher is ${expected} for ${name}`, () => {
    const position = { ...SHARED, ...changes, recordedAt: toTimestamp(time) };
    assert.equal(isPositionFresher(position, SHARED), expected);
  });
}

const LATER_TEXT = { ...TEXT, sentAt: toTimestamp("10:01:30") };

for (const [name, messages, time, expected] of [
  ["a text 119 s old", [TEXT], "10:01:59", false],
  ["a text 120 s old", [TEXT], "10:02:00", true],
  [
    "an old text before newer ones",
    [TEXT, POSITION, LATER_TEXT],
    "10:02:00",
    true,
  ],
  ["an answered text", [TEXT, REPLY, LATER_TEXT], "10:02:00", false],
  ["a text followed by a call", [TEXT, CALL], "10:05:00", false],
]) {
  test(`shouldSuggestCall is ${expected} for ${name}`, () => {
    const now = new Date(toTimestamp(time));
    assert.equal(shouldSuggestCall(messages, now), expected);
  });
}
