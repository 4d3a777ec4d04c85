import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "@portolan/rules/durations.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { buildLeg, createTrip } from "../../../test/support/trips.js";
import { PAGE_SIZE } from "../http/pagination.js";
import { findCurrentTrip } from "./queries.js";

const server = await startTestServer();
after(server.stop);

let organisation;
let traveller;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  traveller = organisation.traveller;
});

const NAIROBI = {
  country: "KE",
  city: "Nairobi",
  startDate: "2027-05-10",
  endDate: "2027-05-12",
};
const KAMPALA = {
  country: "UG",
  city: "Kampala",
  startDate: "2027-05-12",
  endDate: "2027-05-15",
};

const putTrip = (tripId, legs) =>
  traveller.put(`/trips/${tripId}`, { title: "Site visits", legs });
const listTrips = async () => (await traveller.get("/trips")).body.items;
const listLegFields = (trip) =>
  trip.legs.map(({ id, tripId, ...fields }) => fields);

test("a saved trip is listed with its legs in date order", async () => {
  await createTrip(traveller, [KAMPALA, NAIROBI]);
  const [trip] = await listTrips();
  assert.deepEqual(listLegFields(trip), [NAIROBI, KAMPALA]);
  assert.deepEqual(
    [trip.startDate, trip.endDate],
    ["2027-05-10", "2027-05-15"],
  );
});

test("a repeated save returns the same record", async () => {
  const trip = await createTrip(traveller, [NAIROBI, KAMPALA]);
  assert.deepEqual((await putTrip(trip.id, [NAIROBI, KAMPALA])).body, trip);
});

test("an edit replaces the legs", async () => {
  const trip = await createTrip(traveller, [NAIROBI, KAMPALA]);
  const { body } = await putTrip(trip.id, [KAMPALA]);
  assert.deepEqual(listLegFields(body), [KAMPALA]);
});

test("an invalid edit names the leg and changes nothing", async () => {
  const trip = await createTrip(traveller, [NAIROBI]);
  const overlapping = { ...KAMPALA, startDate: "2027-05-11" };
  const { body } = await putTrip(trip.id, [NAIROBI, overlapping]);
  assert.deepEqual(body.error.fields, {
    "legs.1.startDate": "Must not overlap another leg",
  });
  assert.deepEqual(await listTrips(), [trip]);
});

test("malformed legs are refused with 400", async () => {
  for (const legs of [
    null,
    [null],
    [{}],
    [{ ...NAIROBI, city: "\0" }],
    Array(51).fill(NAIROBI),
  ]) {
    assert.equal((await putTrip(randomUUID(), legs)).status, 400);
  }
});

test("concurrent saves of one id store one trip", async () => {
  const tripId = randomUUID();
  await Promise.all([1, 2, 3].map(() => putTrip(tripId, [NAIROBI, KAMPALA])));
  assert.deepEqual((await listTrips()).map(listLegFields), [
    [NAIROBI, KAMPALA],
  ]);
});

test("a delete can be repeated", async () => {
  const trip = await createTrip(traveller, [NAIROBI]);
  await traveller.delete(`/trips/${trip.id}`);
  assert.equal((await traveller.delete(`/trips/${trip.id}`)).status, 200);
  assert.deepEqual(await listTrips(), []);
});

test("a colleague can neither replace nor delete a trip", async () => {
  const trip = await createTrip(traveller, [NAIROBI]);
  const colleague = await organisation.createMember();
  await colleague.put(`/trips/${trip.id}`, { title: "Other", legs: [KAMPALA] });
  await colleague.delete(`/trips/${trip.id}`);
  assert.deepEqual(await listTrips(), [trip]);
});

test("paging returns each trip once when end dates are equal", async () => {
  for (let count = 0; count <= PAGE_SIZE; count++) {
    await createTrip(traveller, [NAIROBI]);
  }
  const firstPage = (await traveller.get("/trips")).body;
  const lastPage = (await traveller.get(`/trips?cursor=${firstPage.next}`))
    .body;
  const ids = [...firstPage.items, ...lastPage.items].map((trip) => trip.id);
  assert.deepEqual(
    [ids.length, new Set(ids).size],
    [PAGE_SIZE + 1, PAGE_SIZE + 1],
  );
});

test("a trip becomes the current one on its start date", async () => {
  const leg = buildLeg(server.clock.now(), { startOffset: 1 });
  const trip = await createTrip(traveller, [leg]);
  const findTrip = () =>
    findCurrentTrip(server.db, traveller.id, server.clock.now());
  assert.equal(await findTrip(), null);
  server.clock.advance(DAY_MS);
  assert.equal((await findTrip()).id, trip.id);
});
