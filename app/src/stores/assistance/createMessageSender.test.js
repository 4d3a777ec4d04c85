import { MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";
import {
  buildCase,
  createAssistanceDriver,
} from "../../../../test/app/createAssistanceDriver";
import { advanceTime } from "../../../../test/app/fakeTimers";

jest.useFakeTimers();

const NAIROBI = { lat: -1.2864, lng: 36.8172, accuracyM: 12 };
const THIKA = { lat: -1.0333, lng: 37.0693, accuracyM: 12 };

async function acquirePosition({ platform, services }, position) {
  platform.phone.setState({ position });
  await services.position.refresh();
}

test("a call ping carries the last known position and the battery level", async () => {
  const driver = await createAssistanceDriver({
    phone: { position: NAIROBI, batteryPct: 8 },
  });
  await advanceTime(SECOND_MS);
  await driver.services.assistance.sendCallPing();
  expect(await driver.listSentMessages()).toMatchObject([
    { kind: "call", batteryPct: 8, ...NAIROBI },
  ]);
});

test("a ping survives the app being killed at once, and goes out on return", async () => {
  const driver = await createAssistanceDriver();
  driver.server.setBehaviour("timeout");
  await driver.services.assistance.sendCallPing();
  expect(await driver.listSentMessages()).toEqual([]);

  driver.server.setBehaviour("ok");
  await driver.restart();
  expect(await driver.listSentMessages()).toMatchObject([{ kind: "call" }]);
});

test("a ping waits for neither GPS nor the battery sensor", async () => {
  const driver = await createAssistanceDriver({ phone: { position: null } });
  driver.platform.battery.getPercent = () => new Promise(() => {});
  driver.services.assistance.sendCallPing();
  await advanceTime(200);
  expect(await driver.listSentMessages()).toMatchObject([
    { kind: "call", batteryPct: null },
  ]);
});

test("a blocked database delays the call by less than a second", async () => {
  const { database, assistance } = (await createAssistanceDriver()).services;
  const dialNumber = jest.fn();
  database.transaction(() => new Promise(() => {}));
  assistance.sendCallPing().then(dialNumber);
  await advanceTime(SECOND_MS - 1);
  expect(dialNumber).toHaveBeenCalled();
});

test("one fresher position follows the ping", async () => {
  const driver = await createAssistanceDriver({ phone: { position: NAIROBI } });
  await advanceTime(SECOND_MS);
  driver.platform.phone.setState({ position: THIKA });
  await driver.services.assistance.sendCallPing();
  await advanceTime(2 * MINUTE_MS);
  await acquirePosition(driver, NAIROBI);
  expect(await driver.listSentMessages()).toMatchObject([
    { kind: "call", ...NAIROBI },
    { kind: "position", ...THIKA },
  ]);
});

test.each([
  [4, ["call", "position"]],
  [6, ["call"]],
])(
  "a first fix %i minutes after the ping gives %j",
  async (minutes, expectedKinds) => {
    const driver = await createAssistanceDriver({ phone: { position: null } });
    await driver.services.assistance.sendCallPing();
    await advanceTime(minutes * MINUTE_MS);
    await acquirePosition(driver, THIKA);
    const messages = await driver.listSentMessages();
    expect(messages.map(({ kind }) => kind)).toEqual(expectedKinds);
  },
);

test("no position follows once the case is closed", async () => {
  const driver = await createAssistanceDriver({ phone: { position: null } });
  await driver.services.assistance.sendCallPing();
  await driver.receiveFrame("case.status", buildCase({ status: "closed" }));
  await advanceTime(MINUTE_MS);
  await acquirePosition(driver, THIKA);
  expect(await driver.listSentMessages()).toHaveLength(1);
});

test("a text sent without hasPosition has no coordinates", async () => {
  const driver = await createAssistanceDriver();
  await driver.services.assistance.sendText("case", "Hello", {
    hasPosition: false,
  });
  const messages = await driver.listSentMessages();
  expect(messages.map(({ text, lat }) => [text, lat])).toEqual([
    ["Hello", undefined],
  ]);
});

test("sharing a position sends a new reading", async () => {
  const driver = await createAssistanceDriver({ phone: { position: NAIROBI } });
  driver.platform.phone.setState({ position: THIKA });
  await driver.services.assistance.sharePosition("case");
  expect(await driver.listSentMessages()).toMatchObject([
    { kind: "position", ...THIKA },
  ]);
});

test("sharing a position replaces the one that would follow a ping", async () => {
  const driver = await createAssistanceDriver({ phone: { position: null } });
  await driver.services.assistance.sendCallPing();
  await advanceTime(MINUTE_MS);
  driver.platform.phone.setState({ position: THIKA });
  await driver.services.assistance.sharePosition("case");
  expect(await driver.listSentMessages()).toHaveLength(2);
});

test("sharing a position sends nothing when location is denied", async () => {
  const driver = await createAssistanceDriver({
    phone: { locationPermission: "denied" },
  });
  expect(await driver.services.assistance.sharePosition("case")).toBe(false);
  expect(await driver.listSentMessages()).toEqual([]);
});
