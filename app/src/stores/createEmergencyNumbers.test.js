import { createCannedDevice } from "../../../test/app/createCannedDevice";

const CORRECTION = {
  country: "KE",
  numbers: [{ number: "1199", service: "ambulance" }],
};

let device;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createCannedDevice({
    "GET /emergency-numbers": { items: [CORRECTION], next: null },
  });
  services = await device.launchApp();
  await device.signIn(services);
});

const expireSession = () =>
  services.session.expire(services.session.getUser().id);
const getCorrections = () =>
  services.emergencyNumbers.store.getState().corrections;

async function restartOffline() {
  services = await device.launchApp({ isAirplaneMode: true });
}

test("corrections outlast a 401 and an offline restart", async () => {
  await expireSession();
  await restartOffline();
  expect(getCorrections()).toEqual([CORRECTION]);
});

test("sign-out erases the corrections", async () => {
  await services.session.signOut();
  await restartOffline();
  expect(getCorrections()).toEqual([]);
});

test("another organisation's member does not inherit the corrections", async () => {
  await expireSession();
  await restartOffline();
  await device.signIn(services, "other");
  expect(getCorrections()).toEqual([]);
});
