import { createServices } from "~/createServices";
import { createMemoryServer } from "./createMemoryServer";
import { createTestDevice } from "./createTestDevice";
import { clearTimers, withSettling } from "./fakeTimers";

/**
 * The headless app on the simulated phone and real SQLite, against the in-memory
 * server, signed in as "lea". It needs jest's fake timers.
 * @param {object} [options.user] overrides a traveller's fields
 * @param {object} [options.phone] overrides INITIAL_PHONE_STATE; by default the app
 *   is in the background, where it opens no socket
 * @param {object} [options.replies] see createMemoryServer
 * @param {(platform: object) => object} [options.wrapPlatform] applied at each launch
 */
export async function createAppDriver({
  user,
  phone = { isForeground: false },
  replies,
  wrapPlatform = (platform) => platform,
} = {}) {
  const server = createMemoryServer(replies);
  const device = createTestDevice({ fetch: server.fetch });
  const getSocket = () => driver.platform.sockets.at(-1);

  const launchApp = withSettling((phoneState) => {
    clearTimers();
    driver.platform = wrapPlatform({
      ...device.createPlatform(phoneState),
      playChime: jest.fn(),
    });
    driver.services = createServices(driver.platform);
  });

  const driver = {
    server,
    device,
    platform: null,
    services: null,

    /** Kills the app, with its timers, and launches it on the same phone. */
    restart: (phoneChanges) =>
      launchApp({ ...driver.getPhoneState(), ...phoneChanges }),
    signIn: withSettling(async (userId, fields = user) => {
      await driver.services.session.signOut();
      await driver.services.session.begin(server.signInUser(userId, fields));
    }),
    signOut: withSettling(() => driver.services.session.signOut()),

    getPhoneState: () => driver.platform.phone.getState(),
    setPhoneState: withSettling((changes) =>
      driver.platform.phone.setState(changes),
    ),
    listNotifications: () => driver.getPhoneState().notifications,

    /** Completes the handshake of the app's newest socket. */
    openSocket: withSettling(() => getSocket().onopen()),
    receiveFrame: withSettling((type, data) =>
      getSocket().receiveFrame(type, data),
    ),

    /** Enqueues `items` in one transaction. */
    enqueue: withSettling((...items) =>
      driver.services.database.transaction(async (tx) => {
        for (const item of items)
          await driver.services.outbox.enqueue(item, tx);
      }),
    ),
    /** Enqueues `items` while the server has `behaviour`, then restores the server. */
    async enqueueDuring(behaviour, ...items) {
      server.setBehaviour(behaviour);
      await driver.enqueue(...items);
      server.setBehaviour("ok");
    },
    /** The outbox items that the screens see. */
    listItems: () => driver.services.outbox.store.getState().items,
    /** The outbox rows of every owner. */
    listRows: () =>
      device.database.sqlite.prepare("SELECT * FROM outboxItems").all(),
    listRequests: (path) =>
      server.requests.filter((request) => request.path === path),
    listWrites: () =>
      server.requests.filter(
        ({ method, path }) => method !== "GET" && !path.startsWith("/auth/"),
      ),
  };

  await launchApp(phone);
  await driver.signIn(user?.id ?? "lea");
  return driver;
}
