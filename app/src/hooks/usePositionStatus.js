import { isPositionOutdated } from "@portolan/rules/assistance.js";
import { useNow } from "./useNow";
import { usePosition } from "./usePosition";

/**
 * The position that a call or message to assistance would carry now.
 * @returns {"current"|"outdated"|"unknown"}
 */
export function usePositionStatus() {
  const { position } = usePosition();
  const now = useNow();
  if (!position) return "unknown";
  return isPositionOutdated(position, now) ? "outdated" : "current";
}
