/** The `YYYY-MM-DD` date of an instant in the device's time zone. */
export const getLocalDate = (instant) =>
  [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
