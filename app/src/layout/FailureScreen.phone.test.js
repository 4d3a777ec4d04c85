import { createPhoneAppDriver } from "../../../test/app/fakePhone/createPhoneAppDriver";
import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SessionGate } from "~/navigation/SessionGate";
import {
  pressButtons,
  renderScene,
} from "../../../test/app/fakePhone/renderScene";

jest.mock("~/navigation/SessionGate", () => ({ SessionGate: jest.fn() }));

async function renderCrashedApp() {
  const { services } = await createPhoneAppDriver();
  SessionGate.mockImplementation(() => {
    throw new Error("Render failure");
  });
  await renderScene(services, null, "Something went wrong");
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

test("a traveller can call assistance after a render crash", async () => {
  const { platform, session } = await renderCrashedApp();
  const openUrl = jest.spyOn(platform.links, "openUrl").mockResolvedValue();

  await pressButtons(/Call assistance/);

  const { assistancePhone } = session.getUser().organisation;
  expect(openUrl).toHaveBeenCalledWith(`tel:${assistancePhone}`);
});

test("Try again renders the app once more after a render crash", async () => {
  await renderCrashedApp();
  SessionGate.mockImplementation(() => <Text>Home</Text>);

  await pressButtons("Try again");

  expect(screen.getByText("Home")).toBeOnTheScreen();
});
