import { createAppDriver } from "../../../test/app/createAppDriver";
import { SLOW_REPLY_MS } from "../../../test/app/createMemoryServer";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem } from "../../../test/app/outboxItems";

jest.useFakeTimers();

const PERSISTED_QUERY = {
  queryKey: ["example"],
  path: "/example",
  isPersisted: true,
};

let app;
beforeEach(async () => {
  app = await createAppDriver();
});
afterEach(() => jest.restoreAllMocks());

const getUserId = () => app.services.session.getUser()?.id;
const listRequests = (path) =>
  app.server.requests.filter((request) => request.path === path);
const failPaths = (behaviourByPath) =>
  app.server.setBehaviour(({ path }) => behaviourByPath[path] ?? "ok");

test("a 401 that renewal cures is invisible to the caller", async () => {
  app.server.setBehaviour(({ path }) =>
    path === "/me" && listRequests("/auth/refresh").length === 0
      ? "unauthenticated"
      : "ok",
  );
  expect(await app.services.api.get("/me")).toMatchObject({ id: "lea" });
});

test.each(["offline", "unavailable", "portalForbidden", "portalJson"])(
  "a renewal that meets %s signs nobody out",
  async (behaviour) => {
    failPaths({ "/me": "unauthenticated", "/auth/refresh": behaviour });
    await expect(app.services.api.get("/me")).rejects.toThrow();
    expect(getUserId()).toBe("lea");
  },
);

test("a 401 that renewal cannot cure ends the session, and is remembered after a restart", async () => {
  app.server.setBehaviour("unauthenticated");
  await expect(app.services.api.get("/me")).rejects.toMatchObject({
    status: 401,
  });
  await app.restart();
  expect(app.services.session.store.getState()).toMatchObject({
    user: null,
    expiredUser: { id: "lea" },
  });
});

test("a late refusal of an earlier session's renewal leaves the new session", async () => {
  let refuseRenewal;
  jest
    .spyOn(app.services.http, "send")
    .mockReturnValueOnce(
      new Promise((resolve, reject) => (refuseRenewal = reject)),
    );
  const renewal = app.services.session.renewToken("lea");
  await advanceTime();
  await app.signIn("lea");

  refuseRenewal({ status: 401 });
  await expect(renewal).rejects.toMatchObject({ status: 401 });
  expect(getUserId()).toBe("lea");
});

test("a keychain that throws signs nobody out", async () => {
  const read = jest
    .spyOn(app.device.keychain, "read")
    .mockRejectedValue(new Error("locked"));
  await app.restart();
  await expect(app.services.api.get("/me")).rejects.toThrow("locked");

  read.mockRestore();
  expect(await app.services.api.get("/me")).toMatchObject({ id: "lea" });
});

test("a keychain that throws does not prevent sign-out", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest
    .spyOn(app.device.keychain, "write")
    .mockRejectedValue(new Error("locked"));
  await app.signOut();
  expect(getUserId()).toBeUndefined();
});

describe("a session that cannot be read at launch", () => {
  let read;

  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    read = jest
      .spyOn(app.device.preferences, "read")
      .mockRejectedValue(new Error("disk I/O error"));
    await app.restart();
  });

  test("is reported as a storage failure", () => {
    expect(app.services.storage.store.getState().error.message).toBe(
      "disk I/O error",
    );
  });

  test("is loaded by a retry", async () => {
    read.mockRestore();
    app.services.lifecycle.retryUserLoad();
    await advanceTime();
    expect(app.services.storage.store.getState()).toMatchObject({
      ownerId: "lea",
      error: null,
    });
  });
});

test("a background task sends the queue although the database failed at launch", async () => {
  await app.enqueueDuring("offline", buildItem.report("report-id"));
  jest
    .spyOn(app.device.database, "getAllAsync")
    .mockRejectedValueOnce(new Error("database is locked"));
  await app.restart();
  expect(app.server.listRecords("report")).toEqual([]);

  await app.platform.runPeriodicTask();
  expect(app.server.listRecords("report")).toHaveLength(1);
});

test("tokens that survive a reinstall are erased", async () => {
  app.device.preferences.entries.clear();
  await app.restart();
  expect([getUserId(), await app.device.keychain.read("tokens")]).toEqual([
    undefined,
    null,
  ]);
});

test("an offline sign-out reaches the server after a restart", async () => {
  await app.setPhoneState({ isAirplaneMode: true });
  await app.services.session.signOut();
  expect(getUserId()).toBeUndefined();

  await app.restart({ isAirplaneMode: false });

  expect(listRequests("/auth/logout")).toMatchObject([{ userId: "lea" }]);
  expect(await app.device.keychain.read("pendingLogouts")).toBe("[]");
});

test("sign-out clears cached server data, drafts and notifications", async () => {
  const { serverCache, storage, notifications, session, platform } =
    app.services;
  await serverCache.load(PERSISTED_QUERY);
  await storage.set("draft", "Need help");
  await notifications.show({ id: "reply", channel: "assistance" });

  await session.signOut();

  expect(
    app.device.database.sqlite.prepare("SELECT * FROM userValues").all(),
  ).toEqual([]);
  expect(platform.phone.getState().notifications).toEqual([]);
});

test("a language chosen offline applies at once and is saved on reconnection", async () => {
  app.server.setBehaviour("offline");
  app.services.profile.setLanguage("fr");
  await advanceTime();
  await app.restart();
  expect(app.services.i18n.language).toBe("fr");

  app.server.setBehaviour("ok");
  app.services.events.emit("socketOpened");
  await advanceTime();
  expect(listRequests("/me").at(-1)).toMatchObject({
    method: "PATCH",
    body: { locale: "fr" },
    behaviour: "ok",
  });
});

test("two countries followed in quick succession are both kept", async () => {
  const { profile, session } = app.services;
  await Promise.all([
    profile.followCountries(["KE"]),
    profile.followCountries(["FR"]),
  ]);
  expect(session.getUser().followedCountries).toEqual(["KE", "FR"]);
});

test("a change of user on a full disk sends nothing under the wrong identity", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await app.setPhoneState({ isAirplaneMode: true });
  await app.enqueue(buildItem.report("report-id"));
  jest
    .spyOn(app.device.preferences, "write")
    .mockRejectedValue(new Error("ENOSPC"));
  await expect(app.signIn("tom")).rejects.toThrow("ENOSPC");

  await app.restart({ isAirplaneMode: false });
  expect(listRequests("/reports")).toEqual([]);
});

test("an expired session's notifications are dismissed when another user signs in", async () => {
  await app.services.notifications.show({ id: "reply", channel: "assistance" });
  await app.services.session.expire("lea");
  await app.signIn("tom");
  expect(app.listNotifications()).toEqual([]);
});

describe("on a shared phone", () => {
  let slowRequest;

  beforeEach(async () => {
    await app.services.documents.save("passport-id", {
      type: "passport",
      images: [],
    });
    app.server.setBehaviour(({ method }) =>
      method === "GET" ? "slow" : "offline",
    );
    await app.enqueue(buildItem.report("report-id"));
    slowRequest = app.services.api.get("/example").catch((error) => error);
    await advanceTime();

    await app.services.session.signOut();
    app.server.requests.length = 0;
    app.server.setBehaviour("ok");
    await app.signIn("tom");
    await advanceTime(SLOW_REPLY_MS);
  });

  test("the next user sees and sends nothing of the previous user's", () => {
    expect(app.services.documents.store.getState().documents).toEqual([]);
    expect(app.listItems()).toEqual([]);
    expect(listRequests("/reports")).toEqual([]);
  });

  test("a slow reply for the previous user is dropped", async () => {
    expect(await slowRequest).toMatchObject({ code: "unauthenticated" });
    expect(getUserId()).toBe("tom");
  });

  test("the previous user gets everything back on return", async () => {
    await app.signIn("lea");
    expect(app.services.documents.store.getState().documents).toHaveLength(1);
    expect(listRequests("/reports")).toMatchObject([{ userId: "lea" }]);
  });
});
