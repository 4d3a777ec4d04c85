import { createServices } from "~/createServices";
import { createMemoryServer } from "./createMemoryServer";
import { createTestDevice } from "./createTestDevice";

/** Lets pending promises settle. Needs Jest's fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(1);

/**
 * A phone whose server answers from `replies`, keyed like "GET /sheets?country=KE".
 * Any other request fails. Tests may change `replies` at any time.
 */
export function createCannedDevice(replies) {
  const server = createMemoryServer();
  const requestKeys = [];

  async function fetch(url, options) {
    const { pathname, search } = new URL(url);
    const key = `${options.method} ${pathname}${search}`;
    requestKeys.push(key);
    if (!(key in replies)) throw new TypeError("Network request failed");
    return { ok: true, headers: new Map(), json: async () => replies[key] };
  }

  const device = createTestDevice({ fetch });

  /** Starts the app; a second call is a restart. */
  async function launchApp(phoneState) {
    const services = createServices(device.createPlatform(phoneState));
    await services.lifecycle.waitUntilReady();
    await flushPromises();
    return services;
  }

  async function signIn({ session }, orgId = "meridian") {
    const organisation = { id: orgId, name: orgId };
    await session.begin(
      server.signInTraveller(`${orgId}-traveller`, { orgId, organisation }),
    );
    await flushPromises();
  }

  return { requestKeys, launchApp, signIn };
}
