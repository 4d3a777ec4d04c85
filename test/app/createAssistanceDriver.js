import { createServices } from "~/createServices";
import { createMemoryServer } from "./createMemoryServer";
import { advanceTime } from "./createOutboxDriver";
import { createTestDevice } from "./createTestDevice";

export const buildCase = (fields) => ({
  id: "case",
  status: "in_progress",
  assignedTo: "ines",
  traveller: { displayName: "Léa Martin" },
  lastMessage: { sequence: 2 },
  readSequence: { traveller: 0, operator: 0 },
  unreadCount: { traveller: 0, operator: 0 },
  ...fields,
});

/**
 * The headless app with an open socket, against the in-memory server. `repliesByPath`
 * holds the replies to GET requests. It needs jest's fake timers.
 */
export async function createAssistanceDriver({
  role = "traveller",
  phone,
} = {}) {
  const server = createMemoryServer();
  const requestedUrls = [];
  const repliesByPath = {
    "/cases/latest": { latestCase: null },
    "/cases/counts": { open: 0, lastQueuedAt: null },
  };

  async function fetch(url, options) {
    requestedUrls.push(url);
    const response = await server.fetch(url, options);
    const reply =
      options.method === "GET" && repliesByPath[new URL(url).pathname];
    return reply ? { ...response, json: async () => reply } : response;
  }
  const device = createTestDevice({ fetch });

  const driver = {
    server,
    repliesByPath,
    requestedUrls,

    /** Kills the app, with its timers, and launches it again. */
    async restart(phoneState) {
      jest.clearAllTimers();
      driver.platform = device.createPlatform(phoneState);
      driver.platform.playChime = jest.fn();
      driver.services = createServices(driver.platform);
      await advanceTime();
    },

    async receiveFrame(type, data) {
      driver.platform.sockets.at(-1).receiveFrame(type, data);
      await advanceTime();
    },

    listNotifications: () => driver.platform.phone.getState().notifications,

    async listSentMessages() {
      await advanceTime();
      return [...server.records.message.values()];
    },
  };

  await driver.restart(phone);
  const userId = role === "operator" ? "ines" : "lea";
  await driver.services.session.begin(server.signInTraveller(userId, { role }));
  await advanceTime();
  driver.platform.sockets.at(-1)?.onopen();
  await advanceTime();
  return driver;
}
