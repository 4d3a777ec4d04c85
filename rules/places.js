import { parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";
import { phoneSchema } from "./accounts.js";
import {
  allowBlank,
  countrySchema,
  createTextSchema,
  describeViolation,
} from "./fields.js";
import { getDistanceM } from "./geometry.js";
import { parseLatitude, parseLongitude } from "./parseCoordinates.js";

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

const createDegreesSchema = (parseDegrees, limit, code) =>
  z
    .union([z.number(), z.string().transform(parseDegrees)])
    .refine(
      (degrees) => Math.abs(degrees) <= limit,
      describeViolation(code, `Must be between -${limit} and ${limit}`),
    );

/** A place that an admin adds for their organisation. */
export const ownPlaceSchema = z.object({
  type: z.enum(PLACE_TYPES),
  name: createTextSchema(MAX_PLACE_TEXT_LENGTH),
  address: allowBlank(createTextSchema(MAX_PLACE_TEXT_LENGTH)),
  phone: allowBlank(phoneSchema),
  representedCountry: allowBlank(countrySchema),
  lat: createDegreesSchema(parseLatitude, 90, "invalid_latitude"),
  lng: createDegreesSchema(parseLongitude, 180, "invalid_longitude"),
});
