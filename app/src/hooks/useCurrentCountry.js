import { resolveCurrentCountry } from "@portolan/rules/currentCountry.js";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useNow } from "./useNow";
import { usePosition } from "./usePosition";
import { useStoredValue } from "./useStoredValue";
import { useTrips } from "./useTrips";

/**
 * The result of resolveCurrentCountry, offline too. While signed out only the
 * position counts, and `chooseCountry` does nothing.
 * @returns {{country: string|null, basis: string|null, chooseCountry: (code: string) => void}}
 */
export function useCurrentCountry() {
  const position = usePosition((state) => state.position);
  const { trips } = useTrips({ notifyOnChangeProps: ["data"] });
  const [chosenCountry, chooseCountry] = useStoredValue("chosenCountry", null);
  const now = useNow(MINUTE_MS);
  return {
    ...resolveCurrentCountry({ position, trips, chosenCountry }, now),
    chooseCountry,
  };
}
