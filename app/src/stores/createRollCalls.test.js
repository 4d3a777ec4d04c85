import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

const ROLL_CALL = {
  id: "flood",
  country: "KE",
  message: "Floods",
  translations: {},
  startedAt: "2027-01-08T10:00:00.000Z",
  remindedAt: null,
  status: "waiting",
};

let openRollCalls;
beforeEach(() => {
  jest.useFakeTimers();
  openRollCalls = [ROLL_CALL];
});

const createDriver = (options) =>
  createAppDriver({
    replies: {
      "GET /me/roll-calls": () => ({ items: openRollCalls, next: null }),
      "POST /roll-calls/flood/answers": ({ body: { id, status } }) => ({
        id,
        rollCall: { ...ROLL_CALL, status },
      }),
    },
    ...options,
  });

async function runBackgroundCheck(driver) {
  await driver.restart();
  await Promise.all([driver.platform.runPeriodicTask(), advanceTime()]);
}

async function sendAnswer(driver, status) {
  await driver.services.rollCalls.sendAnswer(ROLL_CALL.id, status);
  await advanceTime();
}

const listSentAnswers = (driver) =>
  driver
    .listWrites()
    .filter(({ path, isHandled }) => isHandled && path.endsWith("/answers"))
    .map(({ body }) => body);

describe("after a background check finds a roll call", () => {
  let driver;
  beforeEach(async () => {
    driver = await createDriver();
    await runBackgroundCheck(driver);
  });

  test("the traveller has a notification", () => {
    expect(driver.listNotifications()).toMatchObject([
      { title: "Kenya: are you safe?", body: "Floods" },
    ]);
  });

  test("the next check does not notify again", async () => {
    await driver.setPhoneState({ notifications: [] });
    await runBackgroundCheck(driver);
    expect(driver.listNotifications()).toEqual([]);
  });

  test("a reminder notifies again", async () => {
    await driver.setPhoneState({ notifications: [] });
    openRollCalls = [{ ...ROLL_CALL, remindedAt: "2027-01-08T10:20:00.000Z" }];
    await runBackgroundCheck(driver);
    expect(driver.listNotifications()).toHaveLength(1);
  });

  test("an answer dismisses the notification", async () => {
    await sendAnswer(driver, "safe");
    expect(driver.listNotifications()).toEqual([]);
  });

  test("the closure dismisses the notification", async () => {
    openRollCalls = [];
    await runBackgroundCheck(driver);
    expect(driver.listNotifications()).toEqual([]);
  });
});

test("an offline answer is sent after a restart, with its original time", async () => {
  const driver = await createDriver();
  driver.server.setBehaviour("offline");
  const answeredAt = driver.services.clock.now().toISOString();
  await sendAnswer(driver, "safe");
  await advanceTime(5000);
  driver.server.setBehaviour("ok");
  await driver.restart();
  expect(listSentAnswers(driver)).toMatchObject([
    { status: "safe", answeredAt },
  ]);
});

test("a safe answer has no position", async () => {
  const driver = await createDriver();
  await Promise.all([driver.services.position.refresh(), advanceTime()]);
  await sendAnswer(driver, "safe");
  expect(Object.keys(listSentAnswers(driver)[0]).sort()).toEqual([
    "answeredAt",
    "id",
    "status",
  ]);
});

test("need_help leaves before GPS has a position, which follows", async () => {
  const driver = await createDriver();
  await sendAnswer(driver, "need_help");
  expect(listSentAnswers(driver).map(({ lat }) => lat)).toEqual([
    undefined,
    -1.2864,
  ]);
});

test("a watcher is told of a request for help on any screen", async () => {
  const driver = await createDriver({
    user: { role: "watcher" },
    phone: { isForeground: true },
  });
  await driver.openSocket();
  await driver.receiveFrame("rollCall.help", {
    id: "flood",
    displayName: "Tom",
  });
  expect(driver.platform.playChime).toHaveBeenCalledTimes(1);
  expect(driver.services.feedback.store.getState().message.text).toBe(
    "Tom needs help",
  );
});
