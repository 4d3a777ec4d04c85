import { countDaysBetween } from "./calendarDates.js";

export const DOCUMENT_TYPES = [
  "passport",
  "visa",
  "id",
  "vaccination",
  "insurance",
  "other",
];
export const MAX_IMAGES_PER_DOCUMENT = 4;

const EXPIRY_BADGE_DAYS = 60;
const PASSPORT_VALIDITY_MONTHS = 6;
const MAX_VISIBLE_CHARACTERS = 4;

/** @returns {{status: "none"|"valid"|"expiring"|"expired", daysLeft: number|null}} */
export function getExpiry({ expiryDate }, today) {
  if (!expiryDate) return { status: "none", daysLeft: null };
  const daysLeft = countDaysBetween(today, expiryDate);
  if (daysLeft < 0) return { status: "expired", daysLeft };
  return {
    status: daysLeft <= EXPIRY_BADGE_DAYS ? "expiring" : "valid",
    daysLeft,
  };
}

/** Shows the last four characters at most, and never more than half. */
export function maskNumber(number) {
  const characters = [...number.replace(/\s/g, "")];
  const visibleCount = Math.min(
    MAX_VISIBLE_CHARACTERS,
    Math.floor(characters.length / 2),
  );
  return `••••\u00a0${characters.slice(characters.length - visibleCount).join("")}`;
}

const getExpiryDate = (document) => document.expiryDate ?? "9999-12-31";

/** Soonest expiry first; documents that never expire last. */
export const sortByExpiry = (documents) =>
  [...documents].sort((a, b) =>
    countDaysBetween(getExpiryDate(b), getExpiryDate(a)),
  );

/** The result only serves to compare as text, so a day such as 02-31 is harmless. */
function addMonths(date, monthCount) {
  const [year, month, day] = date.split("-");
  const monthStart = new Date(Date.UTC(year, month - 1 + monthCount));
  return `${monthStart.toISOString().slice(0, 7)}-${day}`;
}

const isRenewed = (document, documents) =>
  documents.some(
    (other) =>
      other.type === document.type &&
      other.issuingCountry === document.issuingCountry &&
      other.expiryDate > document.expiryDate,
  );

function isTooShortForTrip({ type, issuingCountry, expiryDate }, trip) {
  if (type === "passport")
    return expiryDate <= addMonths(trip.endDate, PASSPORT_VALIDITY_MONTHS);
  return (
    type === "visa" &&
    trip.legs.some(
      (leg) => leg.country === issuingCountry && expiryDate < leg.endDate,
    )
  );
}

/**
 * Passports that expire within six months of the trip's end, and visas that expire
 * before a leg in their country ends. One that a later document replaces is left out.
 */
export const listDocumentsAtRisk = (documents, trip) =>
  documents.filter(
    (document) =>
      document.expiryDate &&
      isTooShortForTrip(document, trip) &&
      !isRenewed(document, documents),
  );
