import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { screen } from "@testing-library/react-native";
import {
  pressButtons,
  renderScene,
} from "../../../../test/app/fakePhone/renderScene";

const TRACKING_WARNING = /Secure my trip will stop/;

async function openSignOutDialog(services) {
  await renderScene(services, "settings", "Your plan");
  await pressButtons("Sign out");
  await screen.findByText("Sign out?");
}

beforeEach(() => jest.useFakeTimers());

test("sign-out warns that a running session will stop", async () => {
  const app = await createPhoneAppDriver();
  await app.startSession(5);
  await openSignOutDialog(app.services);
  expect(screen.getByText(TRACKING_WARNING)).toBeOnTheScreen();
});

test("sign-out has no tracking warning when no session runs", async () => {
  const { services } = await createPhoneAppDriver();
  await openSignOutDialog(services);
  expect(screen.queryByText(TRACKING_WARNING)).toBeNull();
});

test("sign-out has no tracking warning on a platform with no tracker", async () => {
  const { services } = await createPhoneAppDriver();
  await openSignOutDialog({ ...services, tracker: null });
  expect(screen.queryByText(TRACKING_WARNING)).toBeNull();
});
