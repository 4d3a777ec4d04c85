import { getCountryBounds } from "@portolan/rules/countries/facts.js";
import { getBoundsCenter } from "@portolan/rules/geometry.js";
import { useMemo, useState } from "react";
import { searchMainTowns } from "~/geography/mainTowns";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { usePosition } from "~/hooks/usePosition";

function getCountryOrigin(country) {
  const [town] = searchMainTowns("", { country, limit: 1 });
  return town
    ? { kind: "town", town: town.name, lat: town.lat, lng: town.lng }
    : { kind: "area", ...getBoundsCenter(getCountryBounds(country)) };
}

/**
 * Where the list is measured from: an area chosen on the map, else the device's
 * position, else the chosen country's largest town. `origin` is null with none of these.
 */
export function useSearchOrigin() {
  const { position, permission, isLocating } = usePosition();
  const currentCountry = useCurrentCountry();
  const [pickedCountry, setPickedCountry] = useState(null);
  const [area, setArea] = useState(null);
  const country = pickedCountry ?? currentCountry.country;

  const origin = useMemo(() => {
    if (area) return { kind: "area", lat: area.lat, lng: area.lng };
    if (position) return { kind: "user", lat: position.lat, lng: position.lng };
    return country ? getCountryOrigin(country) : null;
  }, [area, position, country]);

  return {
    origin,
    position,
    country,
    isLocating,
    canLocate: permission?.status === "granted" && permission.isEnabled,
    hasChosenArea: area !== null,
    chooseArea: setArea,
    chooseCountry(code) {
      setArea(null);
      setPickedCountry(code);
      currentCountry.chooseCountry(code);
    },
  };
}
