import { randomUUID } from "node:crypto";
import { findCountryAt } from "../../rules/countries/findCountryAt.js";
import { upsertPlaces } from "../../server/src/places/queries.js";

export const OWN_PLACE = {
  type: "hospital",
  name: "Meridian approved clinic",
  lat: -1.27,
  lng: 36.8,
};

/** Stores places that every organisation sees; each is a hospital by default. */
export async function insertPlaces(server, fieldsList) {
  const places = fieldsList.map((fields) => ({
    id: randomUUID(),
    type: "hospital",
    country: findCountryAt(fields),
    source: "Test registry",
    ...fields,
  }));
  await upsertPlaces(server.db, null, places, server.clock.now());
  return places;
}

export async function createOwnPlace(admin, fields) {
  const path = `/places/${randomUUID()}`;
  return (await admin.put(path, { ...OWN_PLACE, ...fields })).body;
}
