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
