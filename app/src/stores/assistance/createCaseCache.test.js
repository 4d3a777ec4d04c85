import {
  buildCase,
  createAssistanceDriver,
} from "../../../../test/app/createAssistanceDriver";
import { advanceTime } from "../../../../test/app/fakeTimers";
import { getMessagesKey, LATEST_CASE_QUERY } from "./caseQueries";

jest.useFakeTimers();

const MESSAGES_PATH = "/cases/case/messages";

const buildMessage = (sequence) => ({
  id: `m${sequence}`,
  caseId: "case",
  sequence,
});
const readCache = ({ services }, queryKey) =>
  services.serverCache.queryClient.getQueryData(queryKey);
const readLatestCase = (driver) =>
  readCache(driver, LATEST_CASE_QUERY.queryKey).latestCase;

function loadMessages({ services, server }, sequences) {
  server.replies[`GET ${MESSAGES_PATH}`] = {
    items: sequences.map(buildMessage),
    next: null,
  };
  return services.serverCache.load(
    services.assistance.getMessagesQuery("case"),
  );
}

test("a message from a frame is readable after an offline restart", async () => {
  const driver = await createAssistanceDriver();
  await driver.receiveFrame("case.message", buildMessage(1));
  await driver.restart({ isAirplaneMode: true });
  expect(readCache(driver, getMessagesKey("case")).items).toEqual([
    buildMessage(1),
  ]);
});

test("a missed message is fetched from the gap on, and merged in order", async () => {
  const driver = await createAssistanceDriver();
  await driver.receiveFrame("case.message", buildMessage(1));
  await driver.receiveFrame("case.message", buildMessage(3));
  const { items } = await loadMessages(driver, [2, 3]);
  expect(driver.server.requests.at(-1)).toMatchObject({
    path: MESSAGES_PATH,
    params: { after: "1" },
  });
  expect(items).toEqual([1, 2, 3].map(buildMessage));
});

test("a first message stays visible when the network fails after its acknowledgement", async () => {
  const driver = await createAssistanceDriver();
  driver.server.setBehaviour(({ method }) =>
    method === "POST" ? "ok" : "offline",
  );
  await driver.services.assistance.sendText(undefined, "Need help", {
    hasPosition: false,
  });
  await advanceTime();
  const { items } = readCache(
    driver,
    getMessagesKey(readLatestCase(driver).id),
  );
  expect(items).toMatchObject([{ text: "Need help" }]);
});

test("a frame about a past case does not replace the latest case", async () => {
  const driver = await createAssistanceDriver();
  await driver.receiveFrame("case.status", buildCase());
  await driver.receiveFrame(
    "case.status",
    buildCase({ id: "past", status: "closed" }),
  );
  expect(readLatestCase(driver).id).toBe("case");
});

test("an operator's phone stores no conversation", async () => {
  const driver = await createAssistanceDriver({ role: "operator" });
  await loadMessages(driver, [1]);
  await driver.restart();
  expect(readCache(driver, getMessagesKey("case"))).toBeUndefined();
});
