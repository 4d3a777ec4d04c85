import { createAppDriver } from "../../../test/app/createAppDriver";
import { SLOW_REPLY_MS } from "../../../test/app/createMemoryServer";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem } from "../../../test/app/outboxItems";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});
afterEach(() => jest.restoreAllMocks());

test("a change of user on a full disk sends nothing under the wrong identity", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await driver.setPhoneState({ isAirplaneMode: true });
  await driver.enqueue(buildItem.report("report-id"));
  jest
    .spyOn(driver.device.preferences, "write")
    .mockRejectedValue(new Error("ENOSPC"));
  await expect(driver.signIn("tom")).rejects.toThrow("ENOSPC");

  await driver.restart({ isAirplaneMode: false });
  expect(driver.listRequests("/reports")).toEqual([]);
});

test("an expired session's notifications are dismissed when another user signs in", async () => {
  await driver.services.notifications.show({
    id: "reply",
    channel: "assistance",
  });
  await driver.services.session.expire("lea");
  await driver.signIn("tom");
  expect(driver.listNotifications()).toEqual([]);
});

describe("after a sign-out with a passport, an unsent report and a request in flight", () => {
  let slowRequest;

  beforeEach(async () => {
    await driver.services.documents.save("passport-id", {
      type: "passport",
      images: [],
    });
    driver.server.setBehaviour(({ method }) =>
      method === "GET" ? "slow" : "offline",
    );
    await driver.enqueue(buildItem.report("report-id"));
    slowRequest = driver.services.api.get("/example").catch((error) => error);
    await advanceTime();

    await driver.services.session.signOut();
    driver.server.requests.length = 0;
    driver.server.setBehaviour("ok");
    await driver.signIn("tom");
    await advanceTime(SLOW_REPLY_MS);
  });

  test("the next user sees and sends nothing of the previous user's", () => {
    expect(driver.services.documents.store.getState().documents).toEqual([]);
    expect(driver.listItems()).toEqual([]);
    expect(driver.listRequests("/reports")).toEqual([]);
  });

  test("a slow reply for the previous user is dropped", async () => {
    expect(await slowRequest).toMatchObject({ code: "unauthenticated" });
    expect(driver.services.session.getUser().id).toBe("tom");
  });

  test("the previous user gets everything back on return", async () => {
    await driver.signIn("lea");
    expect(driver.services.documents.store.getState().documents).toHaveLength(
      1,
    );
    expect(driver.listRequests("/reports")).toMatchObject([{ userId: "lea" }]);
  });
});
