import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { HOUR_MS } from "@portolan/rules/durations.js";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  pressButtons,
  renderScene,
} from "../../../../test/app/fakePhone/renderScene";

const PRESET_TEXT = "I need help.";

const getComposer = () => screen.getByLabelText("Message");

let driver;
beforeEach(async () => {
  jest.useFakeTimers();
  driver = await createPhoneAppDriver();
  await renderScene(driver.services, "conversation", "What is happening?");
});

test("a preset message is sent in one tap, with the position", async () => {
  await pressButtons(PRESET_TEXT);

  expect(driver.server.listRecords("message")).toMatchObject([
    { text: PRESET_TEXT, lat: expect.any(Number) },
  ]);
});

test("a call is suggested as soon as a message fails to send", async () => {
  driver.server.setBehaviour("offline");
  await pressButtons(PRESET_TEXT);

  expect(screen.getByRole("button", { name: /Call now/ })).toBeOnTheScreen();
});

test("a message with an outdated position gives its age", async () => {
  const { position, clock } = driver.services;
  const recordedAt = new Date(clock.now() - 3 * HOUR_MS).toISOString();
  act(() =>
    position.store.setState({
      position: { lat: 0, lng: 0, accuracyM: 12, recordedAt },
    }),
  );
  driver.server.setBehaviour("offline");
  await pressButtons(PRESET_TEXT);

  expect(screen.getByText("Position from 3 h earlier")).toBeOnTheScreen();
});

test.each([
  ["blank", "  ", "Write a message first."],
  ["over-long", "a".repeat(4001), "Use at most 4,000 characters."],
])("%s text gets an error and is kept", async (_name, text, expectedError) => {
  fireEvent.changeText(getComposer(), text);
  await pressButtons("Send");

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getComposer()).toHaveProp("value", text);
});
