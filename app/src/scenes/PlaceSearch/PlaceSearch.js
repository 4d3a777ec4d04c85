import { countrySchema, createTextSchema } from "@portolan/rules/fields.js";
import { MAX_PLACE_QUERY_LENGTH } from "@portolan/rules/places.js";
import { useCallback, useEffect } from "react";
import * as z from "zod";
import { PlaceFinder } from "./PlaceFinder";

const destinationSchema = z.object({
  country: countrySchema,
  city: createTextSchema(MAX_PLACE_QUERY_LENGTH),
});

/** Searches around the device, or around the `country` and `city` of the route's params. */
export function PlaceSearch({ route, navigation }) {
  const destination = destinationSchema.safeParse(route.params).data;
  const clearDestination = useCallback(
    () => navigation.setParams({ country: undefined, city: undefined }),
    [navigation],
  );
  // The next visit may be an emergency, and must list what is near the device.
  useEffect(
    () => navigation.addListener("blur", clearDestination),
    [navigation, clearDestination],
  );

  return (
    <PlaceFinder
      key={JSON.stringify(destination)}
      destination={destination}
      clearDestination={clearDestination}
    />
  );
}
