import { getCountryBounds } from "@portolan/rules/countries/facts.js";
import { getBoundsCenter } from "@portolan/rules/geometry.js";
import { getTownName, isTownNamed } from "@portolan/rules/townNames.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { searchMainTowns } from "~/geography/mainTowns";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { usePosition } from "~/hooks/usePosition";
import { getTownsQuery } from "~/stores/townQueries";

const toTownOrigin = (town, locale) => ({
  kind: "town",
  town: getTownName(town, locale),
  lat: town.lat,
  lng: town.lng,
});

function getCountryOrigin(country, locale) {
  const [town] = searchMainTowns("", { country, limit: 1 });
  return town
    ? toTownOrigin(town, locale)
    : { kind: "area", ...getBoundsCenter(getCountryBounds(country)) };
}

/** The origin for a leg. Its `city` is free text: an unknown one gives the country's origin. */
function useDestinationOrigin(destination, locale) {
  const { country, city } = destination ?? {};
  const { data: serverTowns } = useApiQuery({
    ...getTownsQuery(country, city),
    enabled: Boolean(destination),
  });
  return useMemo(() => {
    if (!country) return null;
    const towns = [
      ...searchMainTowns(city, { country }),
      ...(serverTowns ?? []),
    ];
    const town =
      towns.find((candidate) => isTownNamed(candidate, city)) ?? towns[0];
    return town
      ? toTownOrigin(town, locale)
      : getCountryOrigin(country, locale);
  }, [country, city, serverTowns, locale]);
}

/**
 * Where the list is measured from: an area chosen on the map, else `destination`, else the
 * device's position, else the chosen country's largest town. `origin` is null with none of these.
 */
export function useSearchOrigin(destination, clearDestination) {
  const locale = useTranslation().i18n.language;
  const destinationOrigin = useDestinationOrigin(destination, locale);
  const { position, permission, isLocating } = usePosition();
  const currentCountry = useCurrentCountry();
  const [pickedCountry, setPickedCountry] = useState(null);
  const [area, setArea] = useState(null);
  const country = pickedCountry ?? currentCountry.country;

  const origin = useMemo(() => {
    if (area) return { kind: "area", lat: area.lat, lng: area.lng };
    if (destinationOrigin) return destinationOrigin;
    if (position) return { kind: "user", lat: position.lat, lng: position.lng };
    return country ? getCountryOrigin(country, locale) : null;
  }, [area, destinationOrigin, position, country, locale]);

  function resetArea() {
    setArea(null);
    clearDestination();
  }

  return {
    origin,
    destination,
    position,
    country,
    isLocating,
    canLocate: permission?.status === "granted" && permission.isEnabled,
    hasChosenArea: Boolean(area ?? destination),
    chooseArea: setArea,
    resetArea,
    chooseCountry(code) {
      setPickedCountry(code);
      currentCountry.chooseCountry(code);
    },
  };
}
