import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

/** Returns `value` once it has stopped changing for `delayMs`. */
export function useDebouncedValue(value, delayMs = 250) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(
    () => debounce(setDebouncedValue, delayMs),
    [delayMs],
  );
  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);
  return debouncedValue;
}
