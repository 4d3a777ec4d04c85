import { MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

const createFix = (fields) => ({
  lat: -1.28,
  lng: 36.81,
  batteryPct: 80,
  recordedAt: new Date().toISOString(),
  ...fields,
});
const createSession = (id, fixFields) => ({
  id,
  intervalMin: 1,
  traveller: { displayName: id },
  lastFix: createFix(fixFields),
  stale: false,
});
const toPage = (...items) => ({ items, next: null });

let driver, getSessionsPage;
const getState = () => driver.services.watchedSessions.store.getState();
const listIds = () => getState().sessions.map((session) => session.id);
const receiveFrame = (type, data) =>
  driver.platform.sockets.at(-1).receiveFrame(type, data);

async function signIn(...sessions) {
  getSessionsPage = () => toPage(...sessions);
  driver = await createAppDriver({
    user: { role: "watcher" },
    phone: { isForeground: true },
    replies: {
      "GET /sessions": ({ params }) => getSessionsPage(params.cursor),
    },
  });
  await driver.openSocket();
  await advanceTime(SECOND_MS);
}

jest.useFakeTimers();

test("stale travellers come first, then low batteries, then names", async () => {
  await signIn(
    createSession("Zoé"),
    createSession("Émile"),
    createSession("Sam", { batteryPct: 15 }),
    createSession("Tom", { recordedAt: "2020-01-01T00:00:00.000Z" }),
  );
  expect(listIds()).toEqual(["Tom", "Sam", "Émile", "Zoé"]);
});

test("every page of sessions is loaded", async () => {
  await signIn();
  getSessionsPage = (cursor) =>
    cursor
      ? toPage(createSession("Tom"))
      : { items: [createSession("Ana")], next: "2" };
  await driver.services.watchedSessions.reload();
  expect(listIds()).toEqual(["Ana", "Tom"]);
});

test("a fix replaces only its own session", async () => {
  await signIn(createSession("Ana"), createSession("Tom"));
  const [ana] = getState().sessions;
  receiveFrame("fix.update", createFix({ sessionId: "Tom", lat: 5 }));
  await advanceTime(SECOND_MS);
  expect(getState().sessions[0]).toBe(ana);
  expect(getState().sessions[1].lastFix.lat).toBe(5);
});

test("a slow reply does not undo the frames that overtook it", async () => {
  await signIn(createSession("Ana"), createSession("Tom"));
  const load = driver.services.watchedSessions.reload();
  receiveFrame("fix.update", createFix({ sessionId: "Ana", lat: 5 }));
  receiveFrame("session.remove", { id: "Tom" });
  receiveFrame("session.update", createSession("Sam"));
  await load;
  expect(listIds()).toEqual(["Ana", "Sam"]);
  expect(getState().sessions[0].lastFix.lat).toBe(5);
});

test("a session goes stale with no frame, and is announced once", async () => {
  await signIn(createSession("Ana"));
  await advanceTime(10 * MINUTE_MS);
  expect(driver.services.feedback.store.getState().message.text).toBe(
    "No recent position from Ana",
  );
  expect(driver.platform.playChime).toHaveBeenCalledTimes(1);
});

test("a stale session raises a notification when the Console's tab is hidden", async () => {
  await signIn(createSession("Ana"));
  jest.spyOn(driver.platform.appState, "isVisible").mockReturnValue(false);
  await advanceTime(4 * MINUTE_MS);
  expect(driver.listNotifications()).toMatchObject([
    { title: "No recent position from Ana", path: "live-map/Ana" },
  ]);
});

test("a Console that has lost its connection marks nobody as stale", async () => {
  await signIn(createSession("Ana"));
  driver.platform.phone.setState({ isAirplaneMode: true });
  await advanceTime(10 * MINUTE_MS);
  expect(getState()).toMatchObject({
    isCurrent: false,
    sessions: [{ stale: false }],
  });
});

test("a device that wakes from sleep asks the server before it announces anyone", async () => {
  await signIn(createSession("Ana"));
  getSessionsPage = () => toPage(createSession("Ana"));
  jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
  await advanceTime(SECOND_MS);
  expect(getState().isCurrent).toBe(true);
  expect(driver.platform.playChime).not.toHaveBeenCalled();
});

test("sessions are polled while the socket is down", async () => {
  await signIn();
  driver.platform.sockets.at(-1).onclose();
  getSessionsPage = () => toPage(createSession("Ana"));
  await advanceTime(9 * SECOND_MS);
  expect(listIds()).toEqual(["Ana"]);
});
