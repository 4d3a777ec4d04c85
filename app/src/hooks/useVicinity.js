import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { describePosition } from "~/geography/describePosition";
import { useApiQuery } from "./useApiQuery";

// A row that is only scrolled past must not use up the account's rate limit.
const REQUEST_DELAY_MS = 300;

/**
 * Describes a position from the server's towns or, without an answer, from the few bundled ones.
 * @returns {import("@portolan/rules/towns.js").Vicinity} the previous position's while the next loads
 */
export function useVicinity({ lat, lng }) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), REQUEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { data } = useApiQuery({
    queryKey: ["vicinity", lat, lng],
    path: "/vicinity",
    params: { lat, lng },
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return useMemo(
    () => data ?? describePosition({ lat, lng }),
    [data, lat, lng],
  );
}
