import EventEmitter from "eventemitter3";
import { createI18n } from "./createI18n";
import { getTownOptions } from "./getTownOptions";

test.each([
  ["fr", "Nairobi", "Près de Nairobi"],
  ["fr", "Édimbourg", "Près d’Édimbourg"],
  ["fr", "Le Caire", "Près du Caire"],
  ["fr", "Les Abymes", "Près des Abymes"],
  ["fr", "La Haye", "Près de La Haye"],
  ["en", "Le Havre", "Near Le Havre"],
])("in %s, a position near %s reads %j", (locale, name, expected) => {
  const { t } = createI18n({
    platform: { getDeviceLanguages: () => [locale] },
    events: new EventEmitter(),
  });
  expect(t("map.nearTown", getTownOptions(name))).toBe(expected);
});
