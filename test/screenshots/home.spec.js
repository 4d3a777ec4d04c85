import { publishTestAlert } from "../support/alerts.js";
import { openCase, postMessage } from "../support/cases.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { createPageActions } from "./support/createPageActions.js";
import { defineScreens } from "./support/defineScreens.js";

const ALERTS = [
  { category: "security", severity: 1, title: "Longer airport checks" },
  { category: "health", severity: 2, title: "Boil tap water in coastal towns" },
  {
    category: "security",
    severity: 3,
    title: "Protest closes city centre roads",
  },
];
const LEGS = [
  { startOffset: -2, endOffset: 4 },
  { country: "UG", city: "Kampala", startOffset: 4, endOffset: 6 },
];

defineScreens("home", async ({ server, organisation, openApp, capture, t }) => {
  const { admin, operator, traveller } = organisation;
  for (const alert of ALERTS) await publishTestAlert(admin, alert);
  const legs = LEGS.map((leg) => buildLeg(server.clock.now(), leg));
  await createTrip(traveller, legs, "East Africa site visits");

  const page = await openApp(traveller);
  const { waitForText } = createPageActions(page, t);
  await page.getByTestId("home-trip").waitFor();
  await capture(page, "home");

  await postMessage(operator, await openCase(traveller));
  await waitForText("assistance.unread", { count: 1 });
  await page.phone.setState({
    isAirplaneMode: true,
    locationPermission: "denied",
  });
  await waitForText("home.basis.trip");
  await capture(page, "home-offline");

  await admin.patch(`/members/${traveller.id}`, {
    features: { assistance: false, secureTrip: false },
  });
  await page.phone.setState({ isAirplaneMode: false });
  await waitForText("common.notInPlan");
  await capture(page, "home-locked");
});

defineScreens(
  "home with no position",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, {
      phone: {
        locationPermission: "undetermined",
        notificationPermission: "undetermined",
        isPromptAccepted: false,
      },
    });
    const { pressButton, waitForText } = createPageActions(page, t);
    await waitForText("common.location.undetermined");
    await capture(page, "home-first-launch");

    await pressButton("common.location.allow");
    await waitForText("common.location.denied");
    await capture(page, "home-no-country");

    await pressButton("home.chooseCountry");
    await page.getByRole("dialog").getByRole("textbox").fill("emirat");
    await page.keyboard.press("Enter");
    await capture(page, "home-chosen-country");
  },
);
