import assert from "node:assert/strict";
import { after, mock, test } from "node:test";
import {
  createAlertInput,
  followCountries,
  publishTestAlert,
} from "../../../test/support/alerts.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createTrip } from "../../../test/support/trips.js";
import { waitUntil } from "../../../test/support/waitUntil.js";
import { alertMail } from "./alertMail.js";
import { HOST, publishAlert } from "./publishing.js";

const sendPush = mock.fn(async () => {});
const server = await startTestServer({ sendPush });
after(server.stop);
// It is already 11 May in Nairobi.
server.clock.setTime("2031-05-10T22:00:00Z");

const listPushes = (alertId) =>
  sendPush.mock.calls
    .map((call) => call.arguments)
    .filter(([, message]) => message.alertId === alertId);

async function waitForDispatches() {
  await server.runSweeps();
  await waitUntil(async () => {
    const { rowCount } = await server.db.query(
      "SELECT FROM alert_dispatches WHERE dispatched_at IS NULL",
    );
    return rowCount === 0;
  });
  await server.waitForEmptyMailQueue();
}

async function createFollower(organisation, fields) {
  const member = await organisation.createMember(fields);
  await member.patch("/me", {
    followedCountries: ["KE"],
    pushToken: member.id,
  });
  return member;
}

async function createVisitor(organisation, displayName, date) {
  const member = await organisation.createMember({ displayName });
  await member.patch("/me", { pushToken: member.id });
  await createTrip(member, [
    { country: "KE", city: "Nairobi", startDate: date, endDate: date },
  ]);
  return member;
}

test("socket, push, mail, inbox and reach count have the same audience", async () => {
  const organisation = await server.createOrganisation();
  const members = [
    await createFollower(organisation, { displayName: "Follower" }),
    await createVisitor(organisation, "There today", "2031-05-11"),
    await createVisitor(organisation, "There yesterday", "2031-05-10"),
    await createVisitor(organisation, "There tomorrow", "2031-05-12"),
    await createFollower(await server.createOrganisation(), {
      displayName: "Other organisation",
    }),
  ];
  const sockets = await Promise.all(
    members.map((member) => member.openSocket()),
  );

  const { id } = await publishTestAlert(organisation.admin, { severity: 3 });
  await sockets[0].waitForFrame("alert.new");
  await waitForDispatches();

  const [[tokens]] = listPushes(id);
  const inboxes = await Promise.all(
    members.map((member) => member.get("/alerts/inbox")),
  );
  const reach = await organisation.admin.get("/alerts/reach?country=KE");
  const listNames = (isReached) =>
    members.filter(isReached).map((member) => member.displayName);
  const expected = ["Follower", "There today"];
  assert.deepEqual(
    listNames((_, index) => sockets[index].listFrames("alert.new").length),
    expected,
  );
  assert.deepEqual(
    listNames((member) => tokens.includes(member.id)),
    expected,
  );
  assert.deepEqual(
    listNames((member) => server.listMail(member.email).length),
    expected,
  );
  assert.deepEqual(
    listNames((_, index) => inboxes[index].body.items.length),
    expected,
  );
  assert.equal(reach.body.count, expected.length);
});

test("a deactivated member is not in the audience", async () => {
  const organisation = await server.createOrganisation();
  const { id } = await createFollower(organisation);
  await server.db.query("UPDATE users SET active = false WHERE id = $1", [id]);
  const { body } = await organisation.admin.get("/alerts/reach?country=KE");
  assert.equal(body.count, 0);
});

test("a global alert reaches a socket whose user followed the country after connecting", async () => {
  const { traveller } = await server.createOrganisation();
  const socket = await traveller.openSocket();
  await followCountries(traveller, "JP");
  await socket.waitForFrame("user.update");
  const { id } = await publishAlert(
    server.context,
    HOST,
    createAlertInput({ country: "JP" }),
  );
  assert.equal((await socket.waitForFrame("alert.new")).id, id);
});

test("the audience's sockets follow a correction and a withdrawal", async () => {
  const organisation = await server.createOrganisation();
  const socket = await (await createFollower(organisation)).openSocket();
  const { id } = await publishTestAlert(organisation.admin);
  await socket.waitForFrame("alert.new");
  await organisation.admin.put(
    `/alerts/${id}`,
    createAlertInput({ title: "Corrected" }),
  );
  await socket.waitForFrame(
    "alert.update",
    (alert) => alert.title === "Corrected",
  );
  await organisation.admin.post(`/alerts/${id}/withdraw`);
  await socket.waitForFrame("alert.update", (alert) => alert.withdrawnAt);
  assert.equal(socket.listFrames("alert.new").length, 1);
});

test("an admin outside the audience gets alert.update, not alert.new", async () => {
  const { admin } = await server.createOrganisation();
  const socket = await admin.openSocket();
  await publishTestAlert(admin);
  await socket.waitForFrame("alert.update");
  assert.deepEqual(socket.listFrames("alert.new"), []);
});

test("severity 2 is pushed but not mailed", async () => {
  const organisation = await server.createOrganisation();
  const follower = await createFollower(organisation);
  const { id } = await publishTestAlert(organisation.admin, { severity: 2 });
  await waitForDispatches();
  assert.deepEqual(listPushes(id), [
    [[follower.id], { alertId: id, country: "KE", severity: 2 }],
  ]);
  assert.deepEqual(server.listMail(follower.email), []);
});

test("an alert raised to severity 3, then 4, gives one mail and one push", async () => {
  const organisation = await server.createOrganisation();
  const follower = await createFollower(organisation);
  const { id } = await publishTestAlert(organisation.admin, { severity: 2 });
  for (const severity of [3, 4]) {
    await organisation.admin.put(
      `/alerts/${id}`,
      createAlertInput({ severity }),
    );
    await waitForDispatches();
  }
  assert.deepEqual(
    [server.listMail(follower.email).length, listPushes(id).length],
    [1, 1],
  );
});

test("mail is in each recipient's language", async () => {
  const organisation = await server.createOrganisation();
  const english = await createFollower(organisation, { locale: "en" });
  const french = await createFollower(organisation, { locale: "fr" });
  await publishTestAlert(organisation.admin, {
    severity: 4,
    title: "Curfew",
    locale: "en",
    translation: {
      locale: "fr",
      title: "Couvre-feu",
      body: "Restez à l’hôtel.",
    },
  });
  await waitForDispatches();
  assert.equal(
    server.listMail(english.email)[0].subject,
    "[Critical] Kenya – Curfew",
  );
  assert.equal(
    server.listMail(french.email)[0].subject,
    "[Critique] Kenya – Couvre-feu",
  );
});

test("markup in an alert stays text in mail", async () => {
  const organisation = await server.createOrganisation();
  const follower = await createFollower(organisation);
  await publishTestAlert(organisation.admin, {
    severity: 3,
    title: "<b>Curfew</b>",
    body: "<img src=x>",
  });
  const { html } = await server.waitForMail(follower.email);
  assert.match(html, /&lt;img src=x&gt;/);
  assert.doesNotMatch(html, /<img|<b>/);
});

test("mail still queued when its alert is withdrawn is cancelled", async () => {
  const { admin, traveller } = await server.createOrganisation();
  const { id } = await publishTestAlert(admin, { severity: 4 });
  await admin.post(`/alerts/${id}/withdraw`);
  assert.equal(
    await alertMail.compose(server.context, traveller, { alertId: id }),
    null,
  );
});

test("a push that fails is retried by the next sweep", async () => {
  await waitForDispatches();
  const organisation = await server.createOrganisation();
  await createFollower(organisation);
  sendPush.mock.mockImplementationOnce(() =>
    Promise.reject(new Error("Gateway unavailable")),
  );
  const { id } = await publishTestAlert(organisation.admin);
  await waitUntil(() => listPushes(id).length === 1);
  await waitUntil(async () => {
    await server.runSweeps();
    return listPushes(id).length > 1;
  });
  assert.equal(listPushes(id).length, 2);
});
