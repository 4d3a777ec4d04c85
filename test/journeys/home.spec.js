import { DAY_MS } from "../../rules/durations.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { expect, test } from "./support/fixtures.js";

test("Home prefers the position, then today's leg, then the chosen country", async ({
  server,
  organisation: { traveller },
  openApp,
  advanceTime,
}) => {
  const leg = buildLeg(server.clock.now(), { country: "UG", startOffset: 1 });
  await createTrip(traveller, [leg]);
  const page = await openApp(traveller, {
    phone: { locationPermission: "denied" },
  });
  const header = page.getByTestId("current-country");

  await page.getByRole("button", { name: "Choose your country" }).click();
  await page.getByRole("dialog").getByRole("textbox").fill("Japan");
  await page.getByRole("button", { name: "Japan" }).click();
  await expect(header).toHaveText(/Japan.*Your choice/);

  await advanceTime(DAY_MS);
  await expect(header).toHaveText(/Uganda.*From your trip/);

  await page.phone.setState({
    isAirplaneMode: true,
    locationPermission: "foreground",
  });
  await expect(header).toHaveText(/Kenya.*From your position/);
});

test("a first launch offers the location permission, then notifications", async ({
  organisation: { traveller },
  openApp,
}) => {
  const page = await openApp(traveller, {
    phone: {
      locationPermission: "undetermined",
      notificationPermission: "undetermined",
    },
  });
  const allowButton = page.getByRole("button", { name: /^Allow / });

  await expect(allowButton).toHaveText("Allow location");
  await allowButton.click();
  await expect(allowButton).toHaveText("Allow notifications");
  await allowButton.click();

  await expect(allowButton).toBeHidden();
});
