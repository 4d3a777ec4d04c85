import { getAllTimezones, getTimezone } from "countries-and-timezones";

function isSupported(timeZone) {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const getArea = (timeZone) => timeZone.split("/")[0];

/**
 * Returns `timeZone`, or one of the same area and offsets when Intl rejects it. An
 * older phone's time zone database lacks recent names, such as Europe/Kyiv.
 */
export function toSupportedTimeZone(timeZone) {
  if (isSupported(timeZone)) return timeZone;
  const { utcOffset, dstOffset } = getTimezone(timeZone);
  const equivalentNames = Object.values(getAllTimezones({ deprecated: true }))
    .filter(
      (zone) => zone.utcOffset === utcOffset && zone.dstOffset === dstOffset,
    )
    .map((zone) => zone.name)
    .filter(isSupported);
  return (
    equivalentNames.find((name) => getArea(name) === getArea(timeZone)) ??
    equivalentNames[0]
  );
}
