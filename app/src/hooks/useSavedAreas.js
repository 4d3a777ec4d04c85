import { sortByDistance } from "@portolan/rules/places.js";
import { useMemo } from "react";
import { useStore } from "zustand";
import { POSITION_AREA_KEY, TOWN_AREAS_KEY } from "~/stores/createPlaces";
import { useServices } from "./useServices";
import { useStoredValue } from "./useStoredValue";

/**
 * The saved areas, the last position's first. Its distances follow the device.
 * @returns {import("~/stores/createPlaces").SavedArea[]}
 */
export function useSavedAreas() {
  const position = useStore(
    useServices().position.store,
    (state) => state.position,
  );
  const [positionArea] = useStoredValue(POSITION_AREA_KEY);
  const [townAreas] = useStoredValue(TOWN_AREAS_KEY);

  return useMemo(() => {
    // A leg's city is free text; one that the server does not know has no country.
    const knownTownAreas = townAreas?.filter((area) => area.country) ?? [];
    if (!positionArea) return knownTownAreas;
    const items = sortByDistance(
      positionArea.items,
      position ?? positionArea.origin,
    );
    return [{ ...positionArea, items }, ...knownTownAreas];
  }, [position, positionArea, townAreas]);
}
