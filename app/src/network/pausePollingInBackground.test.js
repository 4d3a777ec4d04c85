import { MINUTE_MS } from "@portolan/rules/durations.js";
import { environmentManager, QueryObserver } from "@tanstack/react-query";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceMinutes } from "../../../test/app/fakeTimers";

jest.useFakeTimers();
// With no `window`, TanStack Query would assume a server and never poll.
environmentManager.setIsServer(() => false);

let driver;
let queryFn;

beforeEach(async () => {
  driver = await createAppDriver({ phone: { isForeground: true } });
  queryFn = jest.fn(() => null);
  new QueryObserver(driver.services.serverCache.queryClient, {
    queryKey: ["example"],
    queryFn,
    refetchInterval: MINUTE_MS,
  }).subscribe(() => {});
  await driver.setPhoneState({ isForeground: false });
});

test("nothing is polled in the background", async () => {
  queryFn.mockClear();
  await advanceMinutes(10);
  expect(queryFn).not.toHaveBeenCalled();
});

test("polling resumes in the foreground", async () => {
  await driver.setPhoneState({ isForeground: true });
  await advanceMinutes(1);
  queryFn.mockClear();
  await advanceMinutes(3);
  expect(queryFn).toHaveBeenCalledTimes(3);
});
