import { createAppDriver } from "../../../test/app/createAppDriver";

const CORRECTION = {
  country: "KE",
  numbers: [{ number: "1199", service: "ambulance" }],
};

const buildMembership = (orgId) => ({
  orgId,
  organisation: { id: orgId, name: orgId },
});

let driver;

beforeEach(async () => {
  jest.useFakeTimers();
  driver = await createAppDriver({
    user: buildMembership("meridian"),
    phone: { isForeground: true },
    replies: { "GET /emergency-numbers": { items: [CORRECTION], next: null } },
  });
});

const expireSession = () => driver.services.session.expire("lea");
const restartOffline = () => driver.restart({ isAirplaneMode: true });
const getCorrections = () =>
  driver.services.emergencyNumbers.store.getState().corrections;

test("corrections outlast a 401 and an offline restart", async () => {
  await expireSession();
  await restartOffline();
  expect(getCorrections()).toEqual([CORRECTION]);
});

test("sign-out erases the corrections", async () => {
  await driver.signOut();
  await restartOffline();
  expect(getCorrections()).toEqual([]);
});

test("another organisation's member does not inherit the corrections", async () => {
  await expireSession();
  await restartOffline();
  await driver.signIn("tom", buildMembership("other"));
  expect(getCorrections()).toEqual([]);
});

describe("a launch with stored corrections", () => {
  const countRequests = () =>
    driver.server.requests.filter(({ path }) => path === "/emergency-numbers")
      .length;

  beforeEach(async () => {
    driver.server.requests.length = 0;
    await driver.restart();
  });

  test("fetches them once when the socket opens", async () => {
    await driver.openSocket();
    expect(countRequests()).toBe(1);
  });

  test("fetches them once when the socket fails", async () => {
    driver.platform.sockets.at(-1).onclose();
    await jest.advanceTimersByTimeAsync(0);
    expect(countRequests()).toBe(1);
  });
});
