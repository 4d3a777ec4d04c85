import { isCaseCurrent } from "@portolan/rules/assistance.js";
import { LATEST_CASE_QUERY } from "~/stores/assistance/caseQueries";
import { useApiQuery } from "./useApiQuery";

/** The traveller's latest case, whatever its status, or null. */
export const useLatestCase = () =>
  useApiQuery(LATEST_CASE_QUERY).data?.latestCase ?? null;

/** The traveller's unclosed case, or a closed one with an unread reply, or null. */
export function useCurrentCase() {
  const latestCase = useLatestCase();
  return latestCase && isCaseCurrent(latestCase) ? latestCase : null;
}
