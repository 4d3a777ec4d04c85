import { useWindowDimensions } from "react-native";
import { WIDE_BREAKPOINT } from "~/theme/metrics";
import { useUser } from "./useUser";

/** Whether the Console's wide layout applies. A traveller's screens are always one column. */
export function useIsWide() {
  const { width } = useWindowDimensions();
  const user = useUser();
  return width >= WIDE_BREAKPOINT && user !== null && user.role !== "traveller";
}
