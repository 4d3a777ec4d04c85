import { parsePhoneNumberFromString } from "libphonenumber-js";
import { getDistanceM } from "./geometry.js";

export const PLACE_TYPES = ["embassy", "hospital", "airport", "police"];
export const MAX_PLACE_TEXT_LENGTH = 200;
export const MAX_PLACE_QUERY_LENGTH = 200;

const SEARCH_POSITION_DECIMALS = 2;
const MAX_NEARBY_PLACE_DISTANCE_M = 150_000;
const SHORT_PHONE_NUMBER = /^\d{2,5}$/;

/** Rounds a position to about a kilometre, so that a search does not reveal an address. */
export const roundSearchPosition = ({ lat, lng }) => ({
  lat: Number(lat.toFixed(SEARCH_POSITION_DECIMALS)),
  lng: Number(lng.toFixed(SEARCH_POSITION_DECIMALS)),
});

/** Sets each place's `distanceM` from `position`, and sorts by it. */
export const sortByDistance = (places, position) =>
  places
    .map((place) => ({ ...place, distanceM: getDistanceM(position, place) }))
    .sort((a, b) => a.distanceM - b.distanceM);

/** An embassy or airport serves its whole country; any other place must be close. */
export const isPlaceInReach = (place, country) =>
  place.distanceM <= MAX_NEARBY_PLACE_DISTANCE_M ||
  (["embassy", "airport"].includes(place.type) &&
    country !== null &&
    place.country === country);

/**
 * Reads the first of a source's phone numbers, which may be in national format.
 * @returns {string|null} E.164 or a short number; null when it cannot be dialled
 */
export function parsePlacePhone(text, country) {
  const firstNumber = text.split(/[;|,]| \/ /)[0].trim();
  if (SHORT_PHONE_NUMBER.test(firstNumber)) return firstNumber;
  const phone = parsePhoneNumberFromString(firstNumber, country ?? undefined);
  return phone?.isValid() ? phone.number : null;
}
