import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { act, screen } from "@testing-library/react-native";
import {
  pressButtons,
  renderScene,
} from "../../../../test/app/fakePhone/renderScene";
import { advanceTime } from "../../../../test/app/fakeTimers";

const DISCARD_LABEL = "Discard: Report: Theft";

let driver;
beforeEach(async () => {
  jest.useFakeTimers();
  driver = await createPhoneAppDriver();
  driver.server.setBehaviour("offline");
  await driver.services.reports.draft.submit({
    category: "theft",
    severity: 1,
    description: "Bag snatched",
    position: { lat: -1.2864, lng: 36.8172 },
  });
  await renderScene(driver.services, "outbox", "Bag snatched");
});

test("a queued item says why it waits, and until when", () => {
  expect(screen.getByText(/No connection\s+Next try in/)).toBeOnTheScreen();
});

test("an item is discarded once the traveller confirms", async () => {
  await pressButtons(DISCARD_LABEL, "Discard");

  expect(screen.getByText("Nothing is waiting")).toBeOnTheScreen();
});

test("an item sent during the confirmation is not reported as discarded", async () => {
  await pressButtons(DISCARD_LABEL);
  driver.server.setBehaviour("ok");
  await act(() =>
    Promise.all([driver.services.outbox.sendNow(), advanceTime()]),
  );
  await pressButtons("Discard");

  expect(screen.getByText(/has just been sent/)).toBeOnTheScreen();
});
