import { matchesSearch } from "@portolan/rules/searchText.js";
import { useMemo, useState } from "react";

export const PREDICATE_BY_CATEGORY = {
  all: () => true,
  stale: (session) => session.stale,
  lowBattery: (session) => session.hasLowBattery,
};

/** The search text and category that narrow both the list and the map. */
export function useSessionFilter(sessions) {
  const [searchText, setSearchText] = useState("");
  const [category, setCategory] = useState("all");
  const matchingSessions = useMemo(
    () =>
      (sessions ?? [])
        .filter(PREDICATE_BY_CATEGORY[category])
        .filter(
          ({ traveller }) =>
            !searchText || matchesSearch(traveller.displayName, searchText),
        ),
    [sessions, category, searchText],
  );

  function clearFilter() {
    setSearchText("");
    setCategory("all");
  }

  return {
    matchingSessions,
    searchText,
    setSearchText,
    category,
    setCategory,
    clearFilter,
  };
}
