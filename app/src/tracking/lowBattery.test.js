import { createTrackerDriver } from "../../../test/app/createTrackerDriver";
import { advanceMinutes } from "../../../test/app/fakeTimers";

let driver;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-10T10:00:00Z") });
  driver = await createTrackerDriver();
});

test.each([
  [[16], 1],
  [[15], 15],
  [[15, 20], 15],
  [[15, 21], 1],
  [[null], 1],
])(
  "battery levels %j give the server an interval of %i",
  async (levels, expectedIntervalMin) => {
    await driver.start(1);
    for (const batteryPct of levels) {
      await driver.setPhoneState({ batteryPct });
      await advanceMinutes(1);
    }

    expect(driver.getServerSession().intervalMin).toBe(expectedIntervalMin);
  },
);

describe("a session started on a low battery", () => {
  beforeEach(async () => {
    await driver.setPhoneState({ batteryPct: 9 });
    await driver.start(1);
  });

  test("takes a fix every 15 minutes", async () => {
    await advanceMinutes(30);

    expect(driver.listServerFixes()).toHaveLength(3);
  });

  test("shows a warning until the battery recovers", async () => {
    expect(driver.listNotificationTitles()).toContain("Battery low");

    await driver.setPhoneState({ batteryPct: 30 });
    await advanceMinutes(1);

    expect(driver.listNotificationTitles()).not.toContain("Battery low");
  });

  test("applies a new choice of interval only after recovery", async () => {
    await driver.changeInterval(5);
    expect(driver.getServerSession().intervalMin).toBe(15);

    await driver.setPhoneState({ batteryPct: 30 });
    await advanceMinutes(1);

    expect(driver.getServerSession().intervalMin).toBe(5);
  });
});
