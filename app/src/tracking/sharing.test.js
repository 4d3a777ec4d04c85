import { createTrackerDriver } from "../../../test/app/createTrackerDriver";
import { advanceMinutes } from "../../../test/app/fakeTimers";

let driver;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-10T10:00:00Z") });
  driver = await createTrackerDriver();
});

describe("a session started without the tracking feature", () => {
  beforeEach(async () => {
    await driver.setFeatures({ tracking: false });
    await driver.start(1);
    await advanceMinutes(2.5);
  });

  test("keeps its fixes on the phone", () => {
    expect(driver.listLocalFixes()).toHaveLength(3);
    expect(
      driver.server.requests.filter(({ path }) => path.endsWith("/fixes")),
    ).toEqual([]);
    expect(driver.getHealth()).toBe("private");
  });

  test("stays private when the feature is turned on", async () => {
    await driver.setFeatures({ tracking: true });
    await advanceMinutes(2);

    expect(driver.getServerSession().shared).toBe(false);
    expect(driver.getHealth()).toBe("private");
  });

  test("uploads only the fixes taken after the traveller shares it", async () => {
    await driver.setFeatures({ tracking: true });
    await driver.share();

    expect(driver.listServerFixes()).toMatchObject([
      { recordedAt: "2027-05-10T10:02:30.000Z" },
    ]);
    expect(driver.getHealth()).toBe("live");
  });
});

describe("a shared session turns private, with a notification,", () => {
  beforeEach(() => driver.start(1));

  function expectUnshared() {
    expect(driver.getHealth()).toBe("private");
    expect(driver.listNotificationTitles()).toContain(
      "Your security team no longer sees you",
    );
  }

  test("when the feature is turned off", async () => {
    await driver.setFeatures({ tracking: false });

    expectUnshared();
  });

  test("when a fix gets a 403", async () => {
    driver.server.setBehaviour(({ path }) =>
      path.endsWith("/fixes") ? "not_in_plan" : "ok",
    );
    await advanceMinutes(1);

    expectUnshared();
  });

  test("when the server rejects a fix as not shared", async () => {
    driver.getServerSession().shared = false;
    await advanceMinutes(1);

    expectUnshared();
  });
});
