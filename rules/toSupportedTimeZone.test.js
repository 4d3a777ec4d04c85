import assert from "node:assert/strict";
import { test } from "node:test";
import { toSupportedTimeZone } from "./toSupportedTimeZone.js";

const RECENT_TIME_ZONES = [
  "America/Ciudad_Juarez",
  "America/Coyhaique",
  "America/Nuuk",
  "Asia/Qostanay",
  "Asia/Yangon",
  "Europe/Kyiv",
  "Pacific/Kanton",
];
const { DateTimeFormat } = Intl;

const formatSolstices = (timeZone) =>
  ["2027-06-21", "2027-12-21"].map((date) =>
    new Date(date).toLocaleString("en-GB", { timeZone }),
  );

test("a time zone that the runtime has is kept", () => {
  assert.equal(toSupportedTimeZone("Africa/Nairobi"), "Africa/Nairobi");
});

test("a time zone that the runtime lacks is replaced by one with the same summer and winter time", (t) => {
  t.mock.method(Intl, "DateTimeFormat", function (locale, options) {
    if (RECENT_TIME_ZONES.includes(options.timeZone)) {
      throw new RangeError("Invalid time zone");
    }
    return new DateTimeFormat(locale, options);
  });
  assert.deepEqual(formatSolstices(toSupportedTimeZone("Europe/Kyiv")), [
    "21/06/2027, 03:00:00",
    "21/12/2027, 02:00:00",
  ]);
  for (const timeZone of RECENT_TIME_ZONES.map(toSupportedTimeZone)) {
    assert.ok(timeZone && !RECENT_TIME_ZONES.includes(timeZone));
  }
});
