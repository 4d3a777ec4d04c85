import { resolveReportPosition } from "@portolan/rules/reports.js";
import { DRAFT_KEYS } from "~/stores/reports/createReportDraft";
import { useNow } from "./useNow";
import { usePosition } from "./usePosition";
import { useStoredValue } from "./useStoredValue";

/**
 * The position of the report being written; null until there is one.
 * `automaticPosition` is what it would be after `setPin(undefined)`.
 */
export function useDraftPosition() {
  const [pin, setPin] = useStoredValue(DRAFT_KEYS.pin, null);
  const { position: devicePosition, isLocating } = usePosition();
  const now = useNow();
  return {
    position: resolveReportPosition({ pin, devicePosition }, now),
    automaticPosition: resolveReportPosition({ devicePosition }, now),
    isLocating,
    setPin,
  };
}
