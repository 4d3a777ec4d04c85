import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

jest.useFakeTimers();

const PERSISTED_QUERY = {
  queryKey: ["example"],
  path: "/example",
  isPersisted: true,
};

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});
afterEach(() => jest.restoreAllMocks());

const getUserId = () => driver.services.session.getUser()?.id;
const failPaths = (behaviourByPath) =>
  driver.server.setBehaviour(({ path }) => behaviourByPath[path] ?? "ok");

test("a 401 that renewal cures is invisible to the caller", async () => {
  driver.server.setBehaviour(({ path }) =>
    path === "/me" && driver.listRequests("/auth/refresh").length === 0
      ? "unauthenticated"
      : "ok",
  );
  expect(await driver.services.api.get("/me")).toMatchObject({ id: "lea" });
});

test.each(["offline", "unavailable", "portalForbidden", "portalJson"])(
  "a renewal that meets %s signs nobody out",
  async (behaviour) => {
    failPaths({ "/me": "unauthenticated", "/auth/refresh": behaviour });
    await expect(driver.services.api.get("/me")).rejects.toThrow();
    expect(getUserId()).toBe("lea");
  },
);

test("a 401 that renewal cannot cure ends the session, and is remembered after a restart", async () => {
  driver.server.setBehaviour("unauthenticated");
  await expect(driver.services.api.get("/me")).rejects.toMatchObject({
    status: 401,
  });
  await driver.restart();
  expect(driver.services.session.store.getState()).toMatchObject({
    user: null,
    expiredUser: { id: "lea" },
  });
});

test("a late refusal of an earlier session's renewal leaves the new session", async () => {
  let refuseRenewal;
  jest
    .spyOn(driver.services.http, "send")
    .mockReturnValueOnce(
      new Promise((resolve, reject) => (refuseRenewal = reject)),
    );
  const renewal = driver.services.session.renewToken("lea");
  await advanceTime();
  await driver.signIn("lea");

  refuseRenewal({ status: 401 });
  await expect(renewal).rejects.toMatchObject({ status: 401 });
  expect(getUserId()).toBe("lea");
});

test("a keychain that throws signs nobody out", async () => {
  const read = jest
    .spyOn(driver.device.keychain, "read")
    .mockRejectedValue(new Error("locked"));
  await driver.restart();
  await expect(driver.services.api.get("/me")).rejects.toThrow("locked");

  read.mockRestore();
  expect(await driver.services.api.get("/me")).toMatchObject({ id: "lea" });
});

test("a keychain that throws does not prevent sign-out", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest
    .spyOn(driver.device.keychain, "write")
    .mockRejectedValue(new Error("locked"));
  await driver.signOut();
  expect(getUserId()).toBeUndefined();
});

test("tokens that survive a reinstall are erased", async () => {
  driver.device.preferences.entries.clear();
  await driver.restart();
  expect([getUserId(), await driver.device.keychain.read("tokens")]).toEqual([
    undefined,
    null,
  ]);
});

test("an offline sign-out reaches the server after a restart", async () => {
  await driver.setPhoneState({ isAirplaneMode: true });
  await driver.services.session.signOut();
  expect(getUserId()).toBeUndefined();

  await driver.restart({ isAirplaneMode: false });

  expect(driver.listRequests("/auth/logout")).toMatchObject([
    { userId: "lea" },
  ]);
  expect(await driver.device.keychain.read("pendingLogouts")).toBe("[]");
});

test("sign-out clears cached server data, drafts and notifications", async () => {
  const { serverCache, storage, notifications, session, platform } =
    driver.services;
  await serverCache.load(PERSISTED_QUERY);
  await storage.set("draft", "Need help");
  await notifications.show({ id: "reply", channel: "assistance" });

  await session.signOut();

  expect(
    driver.device.database.sqlite.prepare("SELECT * FROM userValues").all(),
  ).toEqual([]);
  expect(platform.phone.getState().notifications).toEqual([]);
});
