import { EventEmitter } from "eventemitter3";
import { createI18n } from "~/i18n/createI18n";
import { formatEmergencySms } from "./formatEmergencySms";

const NOW = new Date("2027-01-08T10:04:00Z");
const POSITION = {
  lat: -1.2864,
  lng: 36.8172,
  accuracyM: 12,
  recordedAt: "2027-01-08T10:00:00Z",
};

function formatSms(language, position) {
  const i18n = createI18n({
    platform: { getDeviceLanguages: () => [language] },
    events: new EventEmitter(),
  });
  return formatEmergencySms(i18n, position, NOW);
}

test("in French, coordinates keep their decimal points and signs", () => {
  expect(formatSms("fr", POSITION)).toBe(
    "Besoin d'aide. Ma position : -1.28640, 36.81720 (+/-12 m, il y a 4 min), " +
      "plus code 6GCRPR78+CV https://osm.org/?mlat=-1.28640&mlon=36.81720",
  );
});

test.each([
  ["en", { ...POSITION, lat: -16.8, lng: -179.9, accuracyM: 2500 }],
  ["fr", { ...POSITION, lat: -16.8, lng: -179.9, accuracyM: 2500 }],
  ["fr", null],
])("the %s text for %j fits one SMS segment", (language, position) => {
  expect(formatSms(language, position)).toMatch(/^[\w .,:'()+/?=&-]{1,160}$/);
});
