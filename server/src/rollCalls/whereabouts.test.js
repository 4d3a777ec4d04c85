import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { publishTestAlert } from "../../../test/support/alerts.js";
import { NAIROBI, openCase } from "../../../test/support/cases.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createFix, startSession } from "../../../test/support/tracking.js";
import { buildLeg, createTrip } from "../../../test/support/trips.js";

const server = await startTestServer();
after(server.stop);

let organisation, traveller, watcher, admin;
beforeEach(async () => {
  server.clock.setTime("2027-03-10T09:00:00Z");
  organisation = await server.createOrganisation();
  ({ traveller, watcher, admin } = organisation);
});

const addLeg = (member, fields) =>
  createTrip(member, [buildLeg(server.clock.now(), fields)]);
const listPeople = async (query = "country=KE") =>
  (await watcher.get(`/whereabouts?${query}`)).body.items;
const listCountries = async () =>
  (await watcher.get("/whereabouts/countries")).body.items;
const setTracking = (tracking) =>
  admin.patch(`/members/${traveller.id}`, { features: { tracking } });

async function trackTraveller(fixFields) {
  const session = await startSession(traveller, server.clock.now());
  await session.postFixes([createFix(server.clock.now(), fixFields)]);
  return session;
}

async function assertNobodyListed() {
  assert.deepEqual(await listPeople(), []);
  assert.deepEqual(await listCountries(), []);
}

test("a leg lists its traveller with the town and dates", async () => {
  await addLeg(traveller);
  const [{ userId, basis, town, startDate, endDate, isArriving }] =
    await listPeople();
  assert.deepEqual(
    [userId, basis, town, startDate, endDate, isArriving],
    [traveller.id, "leg", "Nairobi", "2027-03-09", "2027-03-13", false],
  );
});

test("a traveller with two legs and a session is listed and counted once", async () => {
  await addLeg(traveller);
  await addLeg(traveller, { city: "Mombasa", startOffset: 2 });
  await trackTraveller();
  assert.deepEqual(
    (await listPeople()).map(({ basis }) => basis),
    ["tracking"],
  );
  const [{ presentCount, arrivingCount }] = await listCountries();
  assert.deepEqual([presentCount, arrivingCount], [1, 0]);
});

test("a leg that starts within 72 hours is an arrival", async () => {
  await addLeg(traveller, { startOffset: 3, endOffset: 5 });
  assert.equal((await listPeople())[0].isArriving, true);
  assert.equal((await listCountries())[0].arrivingCount, 1);
});

test("legs outside the presence window list nobody", async () => {
  await addLeg(traveller, { startOffset: 4, endOffset: 5 });
  await addLeg(traveller, { startOffset: -4, endOffset: -1 });
  await assertNobodyListed();
});

test("a stale session still lists its traveller", async () => {
  await trackTraveller();
  server.clock.advance(10 * MINUTE_MS);
  assert.equal((await listPeople())[0].tracking.stale, true);
});

test("a traveller tracked away from their leg is listed in both countries", async () => {
  await addLeg(traveller);
  await trackTraveller({ lat: 0.3476, lng: 32.5825 });
  assert.deepEqual(
    (await listCountries()).map(({ country }) => country),
    ["KE", "UG"],
  );
});

test("a session lists nobody once tracking leaves the plan", async () => {
  await trackTraveller();
  await setTracking(false);
  await assertNobodyListed();
});

test("a private session lists nobody when tracking returns to the plan", async () => {
  await trackTraveller();
  await setTracking(false);
  await setTracking(true);
  await assertNobodyListed();
});

test("a traveller who crosses a border is listed only in the new country", async () => {
  const session = await trackTraveller();
  server.clock.advance(1);
  await session.postFixes([
    createFix(server.clock.now(), { lat: 0.3476, lng: 32.5825 }),
  ]);
  assert.deepEqual(await listPeople(), []);
  assert.equal((await listPeople("country=UG"))[0].userId, traveller.id);
});

test("a traveller who has left the country does not shorten its first page", async () => {
  const session = await trackTraveller();
  server.clock.advance(1);
  await session.postFixes([createFix(server.clock.now(), { lat: 0, lng: 0 })]);
  for (let index = 0; index < 51; index++) {
    await addLeg(await organisation.createMember({ displayName: "Zoé Roux" }));
  }
  const { items, next } = (await watcher.get("/whereabouts?country=KE")).body;
  assert.equal(items.length, 50);
  assert.equal((await listPeople(`country=KE&cursor=${next}`)).length, 1);
});

test("a stopped session lists nobody", async () => {
  const session = await trackTraveller();
  await session.update({ stoppedAt: server.clock.now() });
  await assertNobodyListed();
});

test("followed countries and assistance positions list nobody", async () => {
  await traveller.patch("/me", { followedCountries: ["KE"] });
  await startSession(traveller, server.clock.now());
  await openCase(traveller, NAIROBI);
  await assertNobodyListed();
});

test("a deactivated traveller is not listed", async () => {
  await addLeg(traveller);
  await admin.patch(`/members/${traveller.id}`, { active: false });
  await assertNobodyListed();
});

test("the country with the worst alert comes first", async () => {
  await addLeg(traveller);
  await addLeg(traveller, { country: "SN", city: "Dakar" });
  const expiresAt = "2027-03-12T00:00:00Z";
  await publishTestAlert(admin, { country: "SN", severity: 2, expiresAt });
  await publishTestAlert(admin, { country: "SN", severity: 1, expiresAt });
  const [{ country, worstAlert }] = await listCountries();
  assert.deepEqual([country, worstAlert.severity], ["SN", 2]);
});

test("pages list each of 60 namesakes once", async () => {
  for (let index = 0; index < 60; index += 1)
    await addLeg(await organisation.createMember());
  const { items, next } = (await watcher.get("/whereabouts?country=KE")).body;
  const people = [...items, ...(await listPeople(`country=KE&cursor=${next}`))];
  assert.equal(people.length, 60);
  assert.equal(new Set(people.map(({ userId }) => userId)).size, 60);
});

test("search ignores case and accents", async () => {
  await addLeg(traveller);
  await addLeg(await organisation.createMember({ displayName: "Tom Okafor" }));
  const people = await listPeople("country=KE&q=LEA%20mar");
  assert.deepEqual(
    people.map(({ userId }) => userId),
    [traveller.id],
  );
});

test("the list of all travellers says who is in the country", async () => {
  await addLeg(traveller);
  await organisation.createMember({ displayName: "Tom Okafor" });
  const { items } = (await watcher.get("/travellers?country=KE")).body;
  assert.deepEqual(
    items.map(({ isInCountry }) => isInCountry),
    [true, false],
  );
});
