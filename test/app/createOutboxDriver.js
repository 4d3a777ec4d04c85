import { randomUUID } from "node:crypto";
import { createServices } from "~/createServices";
import { createMemoryServer } from "./createMemoryServer";
import { createTestDevice } from "./createTestDevice";

export const PHOTO_BYTES = [0xff, 0xd8, 0x00, 0xff, 0xd9];

/** Builders of outbox items with the least payload that the in-memory server needs. */
export const buildItem = {
  message: (id) => ({ kind: "message", targetId: "case", payload: { id } }),
  rollCallAnswer: (id) => ({
    kind: "rollCallAnswer",
    targetId: "rollCall",
    payload: { id },
  }),
  report: (id) => ({ kind: "report", targetId: id, payload: { id } }),
  photo: (reportId) => ({
    kind: "photo",
    id: `photo-${reportId}`,
    targetId: reportId,
    parentId: reportId,
    attachment: Uint8Array.from(PHOTO_BYTES),
  }),
  sessionStart: (id) => ({ kind: "session", id, targetId: id }),
  sessionChange: (sessionId, payload) => ({
    kind: "session",
    targetId: sessionId,
    payload,
  }),
  fix: (sessionId, id = randomUUID()) => ({
    kind: "fix",
    targetId: sessionId,
    parentId: sessionId,
    payload: { id },
  }),
};

/** Runs the timers due within `durationMs`, and every promise that they settle. */
export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/**
 * The headless app on real SQLite, against the in-memory server, signed in as
 * the traveller "lea". It needs jest's fake timers.
 * @param {(platform: object) => object} [options.wrapPlatform] applied at each launch
 */
export async function createOutboxDriver({ wrapPlatform = (it) => it } = {}) {
  const server = createMemoryServer();
  const device = createTestDevice({ fetch: server.fetch });

  const driver = {
    server,
    device,
    services: null,

    /** Kills the app, with its timers, and launches it in the background, where it opens no socket. */
    async restart() {
      jest.clearAllTimers();
      const platform = device.createPlatform({ isForeground: false });
      driver.services = createServices(wrapPlatform(platform));
      await advanceTime();
    },

    async signIn(userId) {
      await driver.services.session.signOut();
      await driver.services.session.begin(server.signInTraveller(userId));
      await advanceTime();
    },

    async setPhoneState(changes) {
      driver.services.platform.phone.setState(changes);
      await advanceTime();
    },

    /** Enqueues `items` in one transaction. */
    async enqueue(...items) {
      const { database, outbox } = driver.services;
      await database.transaction(async (tx) => {
        for (const item of items) await outbox.enqueue(item, tx);
      });
      await advanceTime();
    },

    /** The items that the screens see. */
    listItems: () => driver.services.outbox.store.getState().items,

    /** The rows of every owner. */
    listRows: () =>
      device.database.sqlite.prepare("SELECT * FROM outboxItems").all(),

    listWrites: () =>
      server.requests.filter(
        ({ method, path }) => method !== "GET" && !path.startsWith("/auth/"),
      ),
  };

  await driver.restart();
  await driver.signIn("lea");
  return driver;
}
