import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { tripSchema } from "./schemas/trips.js";
import {
  findCurrentLeg,
  getTripProgress,
  getTripSpan,
  getTripStatus,
  groupTripsByStatus,
  isLegCurrent,
  selectCurrentTrip,
} from "./trips.js";

/** A leg in May 2027. */
const buildLeg = (startDay, endDay, fields) => ({
  country: "KE",
  city: "Nairobi",
  startDate: `2027-05-${String(startDay).padStart(2, "0")}`,
  endDate: `2027-05-${String(endDay).padStart(2, "0")}`,
  ...fields,
});
const buildTrip = (...legs) => ({ legs, ...getTripSpan(legs) });
const parseLegs = (...legs) => tripSchema.safeParse({ title: "Visit", legs });
const listErrorPaths = (...legs) =>
  parseLegs(...legs).error?.issues.map((issue) => issue.path.join(".")) ?? [];

const MAY_12 = new Date("2027-05-12T09:00:00Z");

describe("tripSchema", () => {
  test("an end date before the start date is an error on that leg", () => {
    assert.deepEqual(listErrorPaths(buildLeg(1, 20), buildLeg(10, 8)), [
      "legs.1.endDate",
    ]);
  });

  test("the date error is reported while another field is missing", () => {
    assert.deepEqual(listErrorPaths(buildLeg(10, 8, { country: null })), [
      "legs.0.country",
      "legs.0.endDate",
    ]);
  });

  test("a leg may last one day", () => {
    assert.deepEqual(listErrorPaths(buildLeg(10, 10)), []);
  });

  test("an impossible date is refused", () => {
    assert.deepEqual(listErrorPaths(buildLeg(10, 32)), ["legs.0.endDate"]);
  });

  test("a trip needs a leg", () => {
    assert.deepEqual(listErrorPaths(), ["legs"]);
  });

  test("legs may share a connection day", () => {
    assert.deepEqual(listErrorPaths(buildLeg(10, 12), buildLeg(12, 15)), []);
  });

  test("an overlap is an error on the leg entered later", () => {
    const legs = [buildLeg(10, 13), buildLeg(20, 21), buildLeg(12, 15)];
    assert.deepEqual(listErrorPaths(...legs), ["legs.2.startDate"]);
  });

  test("legs are sorted by start date, then by entry order", () => {
    const { data } = parseLegs(
      buildLeg(12, 12, { city: "Nakuru" }),
      buildLeg(12, 15, { city: "Kisumu" }),
      buildLeg(10, 12, { city: "Nairobi" }),
    );
    assert.deepEqual(
      data.legs.map((leg) => leg.city),
      ["Nairobi", "Nakuru", "Kisumu"],
    );
  });
});

describe("isLegCurrent", () => {
  test("a leg starts at midnight in its own country", () => {
    const leg = buildLeg(11, 11, { country: "SG" });
    assert.equal(isLegCurrent(leg, new Date("2027-05-10T23:59+08:00")), false);
    assert.equal(isLegCurrent(leg, new Date("2027-05-11T00:00+08:00")), true);
  });

  test("a leg lasts until midnight in the country's last time zone", () => {
    const leg = buildLeg(11, 11, { country: "US" });
    assert.equal(isLegCurrent(leg, new Date("2027-05-11T23:59-10:00")), true);
    assert.equal(isLegCurrent(leg, new Date("2027-05-12T00:00-10:00")), false);
  });
});

test("on a connection day the current leg is the one that starts", () => {
  const trip = buildTrip(buildLeg(10, 12), buildLeg(12, 15, { country: "UG" }));
  assert.equal(findCurrentLeg([trip], MAY_12).country, "UG");
});

test("between two legs the trip is current but no leg is", () => {
  const trip = buildTrip(buildLeg(8, 10), buildLeg(14, 15));
  assert.equal(getTripStatus(trip, MAY_12), "current");
  assert.equal(findCurrentLeg([trip], MAY_12), null);
});

test("of two current trips, the one with today's leg is selected", () => {
  const betweenLegs = buildTrip(buildLeg(8, 10), buildLeg(14, 15));
  const withLegToday = buildTrip(buildLeg(11, 13));
  assert.equal(
    selectCurrentTrip([betweenLegs, withLegToday], MAY_12),
    withLegToday,
  );
});

test("upcoming trips are listed soonest first, and past ones latest first", () => {
  const [first, second, third, fourth] = [1, 5, 20, 25].map((day) =>
    buildTrip(buildLeg(day, day)),
  );
  assert.deepEqual(groupTripsByStatus([fourth, first, third, second], MAY_12), {
    current: [],
    upcoming: [third, fourth],
    past: [second, first],
  });
});

test("progress gives the day of the trip and the next leg", () => {
  const trip = buildTrip(buildLeg(10, 14), buildLeg(14, 18));
  assert.deepEqual(getTripProgress(trip, MAY_12), {
    dayNumber: 3,
    dayCount: 9,
    nextLeg: trip.legs[1],
  });
});
