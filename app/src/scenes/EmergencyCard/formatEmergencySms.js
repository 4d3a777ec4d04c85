import { formatCoordinates } from "@portolan/rules/geometry.js";
import { formatPlusCode } from "~/geography/formatPlusCode";
import { createFormat } from "~/i18n/createFormat";

// The recipient's phone is unknown, so the link is one that any browser opens.
const getMapLink = ({ lat, lng }) =>
  `https://osm.org/?mlat=${lat.toFixed(5)}&mlon=${lng.toFixed(5)}`;

// One character outside the GSM alphabet cuts a segment from 160 to 70 characters.
const toGsmText = (text) => text.replace(/\s/g, " ").replace(/’/g, "'");

/** The text of the emergency SMS. `position` may be null. */
export function formatEmergencySms(i18n, position, now) {
  if (!position) return toGsmText(i18n.t("assistance.sms.withoutPosition"));

  const { formatAge, formatDistance } = createFormat(i18n);
  const { accuracyM, recordedAt } = position;
  const quality = [
    accuracyM !== null && `+/-${formatDistance(accuracyM)}`,
    formatAge(recordedAt, now),
  ];
  const text = i18n.t("assistance.sms.withPosition", {
    coordinates: formatCoordinates(position),
    quality: quality.filter(Boolean).join(", "),
    plusCode: formatPlusCode(position),
    link: getMapLink(position),
  });
  return toGsmText(text);
}
