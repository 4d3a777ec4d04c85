import assert from "node:assert/strict";
import { after, beforeEach, describe, test } from "node:test";
import {
  buildMark,
  buildRollCall,
  listBoard,
  postAnswer,
  startRollCall,
  waitForRollCallLinks,
} from "../../../test/support/rollCalls.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { buildLeg, createTrip } from "../../../test/support/trips.js";

const server = await startTestServer();
after(server.stop);

let organisation, traveller, watcher;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  ({ traveller, watcher } = organisation);
});

const createTravellers = (names) =>
  Promise.all(
    names.map((displayName) => organisation.createMember({ displayName })),
  );
const postAction = ({ id }, action, body) =>
  watcher.post(`/roll-calls/${id}/${action}`, body);

test("a removed traveller is not asked", async () => {
  const [tom] = await createTravellers(["Tom"]);
  for (const member of [traveller, tom])
    await createTrip(member, [buildLeg(new Date())]);
  const { people } = await startRollCall(watcher, [], {
    removedUserIds: [tom.id],
  });
  assert.deepEqual(people, [{ userId: traveller.id, status: "waiting" }]);
});

test("a roll call with nobody to ask is refused", async () => {
  assert.equal(
    (await watcher.post("/roll-calls", buildRollCall())).status,
    400,
  );
  assert.deepEqual((await watcher.get("/roll-calls")).body.items, []);
});

test("a traveller of another organisation cannot be added", async () => {
  const outsider = (await server.createOrganisation()).traveller;
  const addedUserIds = [traveller.id, outsider.id];
  const { body } = await watcher.post(
    "/roll-calls",
    buildRollCall({ addedUserIds }),
  );
  assert.ok(body.error.fields.addedUserIds);
});

test("a repeated start mails once", async () => {
  const { id } = await startRollCall(watcher, [traveller]);
  await startRollCall(watcher, [traveller], { id });
  await server.waitForEmptyMailQueue();
  assert.equal(server.listMail(traveller.email).length, 1);
});

test("the mail is in the recipient's language", async () => {
  await traveller.patch("/me", { locale: "fr" });
  await startRollCall(watcher, [traveller], {
    translations: { fr: "Explosion signalée." },
  });
  const { subject, text } = await server.waitForMail(traveller.email);
  assert.match(subject, /Êtes-vous en sécurité/);
  assert.match(text, /Explosion signalée\./);
});

test("the board lists help first, then those without an answer", async () => {
  const travellers = await createTravellers(["Ana", "Ben", "Cai", "Dev"]);
  const [ana, ben, , dev] = travellers;
  const rollCall = await startRollCall(watcher, travellers);
  await postAnswer(ana, rollCall, "not_there");
  await postAnswer(ben, rollCall, "safe");
  await postAnswer(dev, rollCall, "need_help");
  const board = await listBoard(watcher, rollCall);
  assert.deepEqual(
    board.map(({ displayName }) => displayName),
    ["Dev", "Cai", "Ben", "Ana"],
  );
});

test("the board's pages list each person once", async () => {
  const rollCall = await startRollCall(
    watcher,
    await createTravellers(Array(55).fill("Sam")),
  );
  await postAction(rollCall, "close");
  const { items, next } = (
    await watcher.get(`/roll-calls/${rollCall.id}/people`)
  ).body;
  const people = [
    ...items,
    ...(await listBoard(watcher, rollCall, `?cursor=${next}`)),
  ];
  assert.deepEqual(
    people.map(({ userId }) => userId),
    rollCall.people.map(({ userId }) => userId),
  );
});

test("an open roll call is listed before newer closed ones, across pages", async () => {
  const openRollCall = await startRollCall(watcher, [traveller]);
  for (let index = 0; index < 50; index += 1) {
    await postAction(await startRollCall(watcher, [traveller]), "close");
  }
  const { items, next } = (await watcher.get("/roll-calls")).body;
  assert.equal(items[0].id, openRollCall.id);
  assert.equal(
    (await watcher.get(`/roll-calls?cursor=${next}`)).body.items.length,
    1,
  );
});

test("a repeated reminder mails once, and only those without an answer", async () => {
  const [tom] = await createTravellers(["Tom"]);
  const rollCall = await startRollCall(watcher, [traveller, tom]);
  await postAnswer(tom, rollCall, "safe");
  for (let index = 0; index < 2; index += 1) {
    await server.waitForEmptyMailQueue();
    await postAction(rollCall, "remind");
  }
  await server.waitForEmptyMailQueue();
  assert.equal(server.listMail(traveller.email).length, 2);
  assert.equal(server.listMail(tom.email).length, 1);
});

test("a reminder leaves the first link valid", async () => {
  const rollCall = await startRollCall(watcher, [traveller]);
  const { token } = await waitForRollCallLinks(server, traveller);
  await server.waitForEmptyMailQueue();
  await postAction(rollCall, "remind");
  await server.waitForEmptyMailQueue();
  assert.equal(
    (await server.anonymous.get(`/roll-call-link?token=${token}`)).status,
    200,
  );
});

test("a mark shows its watcher and note", async () => {
  const rollCall = await startRollCall(watcher, [traveller]);
  await postAction(rollCall, "marks", buildMark(traveller, "safe"));
  const [{ status, markedByName, note }] = await listBoard(watcher, rollCall);
  assert.deepEqual(
    [status, markedByName, note],
    ["safe", "Wanda Kamau", "Reached by phone"],
  );
});

test("closing makes nobody safe", async () => {
  const { body } = await postAction(
    await startRollCall(watcher, [traveller]),
    "close",
  );
  assert.deepEqual(body.counts, {
    total: 1,
    need_help: 0,
    waiting: 1,
    safe: 0,
    not_there: 0,
  });
});

for (const [action, buildBody] of [
  ["marks", () => buildMark(traveller, "safe")],
  ["remind", () => ({})],
  ["people", () => ({})],
]) {
  test(`a closed roll call refuses POST /${action}`, async () => {
    const rollCall = await startRollCall(watcher, [traveller]);
    await postAction(rollCall, "close");
    assert.equal((await postAction(rollCall, action, buildBody())).status, 409);
  });
}

test("a closed roll call exports to CSV, with formulas escaped", async () => {
  const rollCall = await startRollCall(watcher, [traveller]);
  await postAction(rollCall, "marks", buildMark(traveller, "safe", "=1+1"));
  await postAction(rollCall, "close");
  const { body } = await watcher.get(`/roll-calls/${rollCall.id}/export`);
  assert.match(
    body.toString(),
    /\r\nLéa Martin,.*,Safe,.*,Wanda Kamau,'=1\+1,/,
  );
});

describe("a traveller who arrives after the start", () => {
  let rollCall, newcomer;
  beforeEach(async () => {
    await createTrip(traveller, [buildLeg(new Date())]);
    rollCall = await startRollCall(watcher, []);
    [newcomer] = await createTravellers(["Ana"]);
    await createTrip(newcomer, [buildLeg(new Date())]);
  });

  test("is listed as unasked", async () => {
    const { body } = await watcher.get(`/roll-calls/${rollCall.id}/unasked`);
    assert.deepEqual(
      [body.count, body.items.map(({ userId }) => userId)],
      [1, [newcomer.id]],
    );
  });

  test("is the only one mailed, once, by simultaneous requests", async () => {
    await Promise.all([1, 2].map(() => postAction(rollCall, "people")));
    await server.waitForEmptyMailQueue();
    assert.equal(server.listMail(newcomer.email).length, 1);
    assert.equal(server.listMail(traveller.email).length, 1);
  });

  test("can be left out", async () => {
    const { body } = await postAction(rollCall, "people", {
      removedUserIds: [newcomer.id],
    });
    assert.equal(body.counts.total, 1);
  });

  test("is the one named to watchers when they need help", async () => {
    await postAction(rollCall, "people");
    await postAnswer(newcomer, rollCall, "need_help");
    const { subject } = await server.waitForMail(watcher.email);
    assert.equal(subject, "Ana needs help (Kenya)");
  });
});

test("adding someone who is already asked keeps their answer", async () => {
  const rollCall = await startRollCall(watcher, [traveller]);
  await postAnswer(traveller, rollCall, "safe");
  const { body } = await postAction(rollCall, "people", {
    addedUserIds: [traveller.id],
  });
  assert.deepEqual([body.counts.total, body.counts.safe], [1, 1]);
});
