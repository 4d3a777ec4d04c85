import { importSamplePlaces } from "../../dev/samples/places.js";
import { createOwnPlace } from "../support/places.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { defineScreens } from "./support/defineScreens.js";

const HOSPITAL_ROW = { name: /^The Nairobi Hospital .+m$/ };

defineScreens("map", async ({ server, organisation, openApp, capture, t }) => {
  const { traveller } = organisation;
  await importSamplePlaces(server.context);
  await createTrip(traveller, [
    buildLeg(server.clock.now(), { country: "KE", city: "Mombasa" }),
  ]);
  const page = await openApp(traveller, { path: "map" });
  await page.getByRole("button", HOSPITAL_ROW).waitFor();
  await capture(page, "map");

  await page.getByRole("button", { name: t("places.hideMap") }).click();
  await capture(page, "map-list");

  await page
    .getByRole("checkbox", { name: t("places.types.hospital") })
    .click();
  await page.getByRole("button", HOSPITAL_ROW).click();
  await capture(page, "map-place");

  await page.getByLabel(t("places.search")).fill("zzz");
  await page.getByRole("button", { name: t("places.showMap") }).click();
  await page.getByText(t("places.noMatch")).waitFor();
  await capture(page, "map-no-match");

  await page.phone.setState({ isAirplaneMode: true });
  await page.getByText(t("places.offline.title")).waitFor();
  await capture(page, "map-offline");

  await page.getByLabel(t("places.search")).clear();
  await page.phone.setState({
    isAirplaneMode: false,
    locationPermission: "denied",
  });
  await page.getByText(t("common.location.denied")).waitFor();
  await capture(page, "map-denied");

  await page
    .getByRole("button", { name: `${t("common.country")}, Kenya` })
    .click();
  await capture(page, "country-picker");

  await page.goto("map?country=PE&city=Cusco");
  await page.getByRole("button", { name: /CUZ/ }).waitFor();
  await capture(page, "map-destination-not-listed");
});

defineScreens(
  "first map on a short phone",
  async ({ organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.traveller, {
      path: "map",
      viewport: { width: 390, height: 640 },
      phone: { locationPermission: "undetermined" },
    });
    await page.getByRole("button", { name: t("map.fit") }).waitFor();
    await capture(page, "map-no-country");
  },
);

defineScreens("admin places", async ({ organisation, openApp, capture, t }) => {
  const page = await openApp(organisation.admin, { path: "places" });
  await page.getByText(t("places.admin.own.empty")).waitFor();
  await capture(page, "places-empty");

  await page
    .getByRole("radio", { name: t("places.admin.coverage.title") })
    .click();
  await page.getByText("Afghanistan").waitFor();
  await capture(page, "places-coverage");

  const { name } = await createOwnPlace(organisation.admin, {
    address: "Westlands, Nairobi",
  });
  await page.reload();
  await page.getByRole("button", { name }).waitFor();
  await capture(page, "places");

  await page.getByRole("button", { name }).click();
  await page.getByLabel(t("places.editor.phone")).fill("020 123");
  await page.getByRole("button", { name: t("common.save") }).click();
  await capture(page, "place-editor-error");

  await page.goto("places/edit");
  await page
    .getByRole("button", { name: t("map.zoomIn"), exact: true })
    .waitFor();
  await capture(page, "place-editor-new");
});
