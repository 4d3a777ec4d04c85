import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { phoneState } from "../../../../test/app/fakePhone/phoneState";
import { screen } from "@testing-library/react-native";
import {
  pressButtons,
  renderScene,
} from "../../../../test/app/fakePhone/renderScene";

const renderSecureTrip = (services) =>
  renderScene(services, "secure-trip", "Past journeys");

beforeEach(() => jest.useFakeTimers());

test("a first start prompts for foreground, background and notifications in order", async () => {
  const { services } = await createPhoneAppDriver({
    locationPermission: "undetermined",
    notificationPermission: "undetermined",
  });
  await renderSecureTrip(services);

  await pressButtons("Start", "Continue", "Continue", "Continue", "Start");

  expect(phoneState.prompts).toEqual([
    "foreground",
    "background",
    "notifications",
  ]);
  expect(screen.getByTestId("tracking-health")).toHaveTextContent(
    "Your security team can see your position",
  );
});

test("Allow once leads to the settings rather than to another prompt", async () => {
  const { services } = await createPhoneAppDriver({
    locationPermission: "undetermined",
    locationPromptAnswer: "once",
  });
  await renderSecureTrip(services);

  await pressButtons("Start", "Continue", "Continue");

  expect(
    screen.getByRole("button", { name: "Open settings" }),
  ).toBeOnTheScreen();
});

test.each([
  [true, "Contact assistance"],
  [false, "Emergency card"],
])(
  "with assistance %s, a running session offers %s",
  async (assistance, name) => {
    const features = { assistance, tracking: true, secureTrip: true };
    const driver = await createPhoneAppDriver({}, { features });
    await driver.startSession(5);
    await renderSecureTrip(driver.services);

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  },
);

test("a platform with no tracker points to the phone app", async () => {
  const { services } = await createPhoneAppDriver();
  await renderSecureTrip({ ...services, tracker: null });

  expect(screen.getByText("Use Portolan on your phone")).toBeOnTheScreen();
});
