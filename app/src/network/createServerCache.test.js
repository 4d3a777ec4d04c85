import { QueryObserver } from "@tanstack/react-query";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

jest.useFakeTimers();

const QUERY = { queryKey: ["items"], path: "/items", isPersisted: true };

let driver;
const getQueryOptions = () => driver.services.serverCache.toQueryOptions(QUERY);
const countRequests = () => driver.listRequests(QUERY.path).length;

beforeEach(async () => {
  driver = await createAppDriver({
    replies: { "GET /items": () => ({ items: [], next: "cursor" }) },
  });
});

describe("a return to the app refetches a shown query once", () => {
  let initialRequestCount;

  beforeEach(async () => {
    const { queryClient } = driver.services.serverCache;
    new QueryObserver(queryClient, getQueryOptions()).subscribe(() => {});
    await advanceTime();
    initialRequestCount = countRequests();
    await driver.setPhoneState({ isForeground: true });
  });

  test("when the socket opens", async () => {
    await driver.openSocket();
    expect(countRequests()).toBe(initialRequestCount + 1);
  });

  test("when the socket opens during another query's request", async () => {
    driver.services.serverCache.load({ queryKey: ["user"], path: "/me" });
    await driver.openSocket();
    expect(countRequests()).toBe(initialRequestCount + 1);
  });

  test("when the socket fails", async () => {
    driver.services.platform.sockets.at(-1).onclose();
    await advanceTime();
    expect(countRequests()).toBe(initialRequestCount + 1);
  });
});

test("only the first four pages of a list outlive a restart", async () => {
  driver.services.serverCache.queryClient.prefetchInfiniteQuery({
    ...getQueryOptions(),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    pages: 6,
  });
  await advanceTime();

  await driver.restart();

  const { queryClient } = driver.services.serverCache;
  expect(queryClient.getQueryData(QUERY.queryKey).pages).toHaveLength(4);
});

describe("a stored query", () => {
  const getData = () =>
    driver.services.serverCache.queryClient.getQueryData(QUERY.queryKey);

  beforeEach(() => driver.services.serverCache.load(QUERY));

  test("is in the cache after an offline restart", async () => {
    driver.server.setBehaviour("offline");
    await driver.restart();
    expect(getData()).toMatchObject({ items: [] });
  });

  test("is in the cache before the first screen renders", async () => {
    const { serverCache, storage, lifecycle } = driver.services;
    await advanceTime();
    serverCache.queryClient.clear();
    let renderedData;
    // React renders in the microtask that follows a store's change.
    storage.store.subscribe(async ({ ownerId }, previous) => {
      await Promise.resolve();
      if (ownerId && !previous.ownerId) renderedData = getData();
    });

    lifecycle.retryUserLoad();
    await advanceTime();

    expect(renderedData).toMatchObject({ items: [] });
  });

  test("is not replaced by a captive portal's JSON", async () => {
    driver.server.setBehaviour("portalJson");
    await expect(driver.services.serverCache.load(QUERY)).rejects.toMatchObject(
      {
        code: "unreachable",
      },
    );
    expect(getData()).toMatchObject({ items: [] });
  });

  test("is erased when the user's role changes", async () => {
    const { session } = driver.services;
    await session.updateUser({ ...session.getUser(), role: "watcher" });
    await advanceTime();
    expect(getData()).toBeUndefined();
  });
});
