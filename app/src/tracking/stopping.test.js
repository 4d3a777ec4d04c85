import { createTrackerDriver } from "../../../test/app/createTrackerDriver";
import { advanceMinutes, advanceTime } from "../../../test/app/fakeTimers";

let driver;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-10T10:00:00Z") });
  driver = await createTrackerDriver();
});

function expectStopWithReason(stopReason, expectedText) {
  expect(driver.getSession()).toMatchObject({ stopReason, isStopUnread: true });
  expect(driver.getPhoneState()).toMatchObject({
    isLocationTaskRegistered: false,
    notifications: [
      {
        title: "Secure my trip has stopped",
        body: expect.stringContaining(expectedText),
      },
    ],
  });
}

describe("a session stops and says why", () => {
  beforeEach(() => driver.start(1));

  test("when secureTrip is turned off", async () => {
    await driver.setFeatures({ secureTrip: false });

    expectStopWithReason("not_in_plan", "no longer in your plan");
  });

  test("when the reply to a fix says that it is stopped", async () => {
    Object.assign(driver.getServerSession(), {
      status: "stopped",
      stopReason: "watcher",
    });
    await advanceMinutes(1);

    expectStopWithReason("watcher", "Your security team ended it");
  });

  test("when a frame says that it is stopped", async () => {
    const frame = {
      id: driver.getSession().id,
      status: "stopped",
      stopReason: "replaced",
    };
    driver.services.platform.sockets
      .at(-1)
      .receiveFrame("session.status", frame);
    await advanceMinutes(0);

    expectStopWithReason("replaced", "another phone");
  });

  test("after a 401, also once the traveller is signed in again", async () => {
    driver.server.setBehaviour("unauthenticated");
    await advanceMinutes(1);
    driver.server.setBehaviour("ok");
    await driver.signIn("lea");

    expectStopWithReason("expired", "You were signed out");
  });

  test("when the role changes, and does not resume with the old role", async () => {
    const { session } = driver.services;
    await session.updateUser({ ...session.getUser(), role: "watcher" });
    await advanceMinutes(0);
    await driver.services.session.updateUser(
      driver.server.signInUser("lea").user,
    );
    await advanceTime();

    expectStopWithReason("account_changed", "administrator");
  });
});

test("a start that the server refuses for the plan stops the session", async () => {
  driver.server.setBehaviour(({ method }) =>
    method === "PUT" ? "not_in_plan" : "ok",
  );
  await driver.start(1);

  expectStopWithReason("not_in_plan", "no longer in your plan");
});

test("the acknowledgement of an earlier Stop leaves the next session running", async () => {
  await driver.setPhoneState({ isAirplaneMode: true });
  await driver.start(1);
  await driver.stop();
  await driver.start(5);
  await driver.setPhoneState({ isAirplaneMode: false });

  expect(driver.getSession().stoppedAt).toBeNull();
  expect(driver.getHealth()).toBe("live");
});

test("turning secureTrip on again starts nothing", async () => {
  await driver.start(1);
  await driver.setFeatures({ secureTrip: false });
  await driver.setFeatures({ secureTrip: true });
  await advanceMinutes(2);

  expect(driver.listLocalFixes()).toHaveLength(1);
});

test("sign-out stops the task and erases the routes on the phone", async () => {
  await driver.start(1);
  await driver.signOut();

  expect(driver.getPhoneState().isLocationTaskRegistered).toBe(false);
  expect(driver.listLocalFixes()).toEqual([]);
});

test("the next user of the phone sees nothing of an expired user's session", async () => {
  await driver.start(1);
  const { id } = driver.getSession();
  await driver.services.session.expire("lea");
  await driver.signIn("tom");

  expect(driver.getSession()).toBeNull();
  expect(await driver.services.tracker.listStoppedSessions()).toEqual([]);
  expect(await driver.services.tracker.listFixes(id)).toEqual([]);
});
