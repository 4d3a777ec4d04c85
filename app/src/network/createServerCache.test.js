import { QueryObserver } from "@tanstack/react-query";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

jest.useFakeTimers();

const QUERY = { queryKey: ["items"], path: "/items", isPersisted: true };

let app;
const getQueryOptions = () => app.services.serverCache.toQueryOptions(QUERY);
const countRequests = () =>
  app.server.requests.filter(({ path }) => path === QUERY.path).length;

beforeEach(async () => {
  app = await createAppDriver({
    replies: { "GET /items": () => ({ items: [], next: "cursor" }) },
  });
});

describe("a return to the app refetches a shown query once", () => {
  let initialRequestCount;

  beforeEach(async () => {
    const { queryClient } = app.services.serverCache;
    new QueryObserver(queryClient, getQueryOptions()).subscribe(() => {});
    await advanceTime();
    initialRequestCount = countRequests();
    await app.setPhoneState({ isForeground: true });
  });

  test("when the socket opens", async () => {
    await app.openSocket();
    expect(countRequests()).toBe(initialRequestCount + 1);
  });

  test("when the socket opens during another query's request", async () => {
    app.services.serverCache.load({ queryKey: ["user"], path: "/me" });
    await app.openSocket();
    expect(countRequests()).toBe(initialRequestCount + 1);
  });

  test("when the socket fails", async () => {
    app.services.platform.sockets.at(-1).onclose();
    await advanceTime();
    expect(countRequests()).toBe(initialRequestCount + 1);
  });
});

test("only the first four pages of a list outlive a restart", async () => {
  app.services.serverCache.queryClient.prefetchInfiniteQuery({
    ...getQueryOptions(),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    pages: 6,
  });
  await advanceTime();

  await app.restart();

  const { queryClient } = app.services.serverCache;
  expect(queryClient.getQueryData(QUERY.queryKey).pages).toHaveLength(4);
});

describe("a stored query", () => {
  const getData = () =>
    app.services.serverCache.queryClient.getQueryData(QUERY.queryKey);

  beforeEach(() => app.services.serverCache.load(QUERY));

  test("is in the cache after an offline restart", async () => {
    app.server.setBehaviour("offline");
    await app.restart();
    expect(getData()).toMatchObject({ items: [] });
  });

  test("is not replaced by a captive portal's JSON", async () => {
    app.server.setBehaviour("portalJson");
    await expect(app.services.serverCache.load(QUERY)).rejects.toMatchObject({
      code: "unreachable",
    });
    expect(getData()).toMatchObject({ items: [] });
  });

  test("is erased when the user's role changes", async () => {
    const { session } = app.services;
    await session.updateUser({ ...session.getUser(), role: "watcher" });
    await advanceTime();
    expect(getData()).toBeUndefined();
  });
});
