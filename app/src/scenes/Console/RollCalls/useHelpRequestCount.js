import { useApiPages } from "~/hooks/useApiPages";
import { ROLL_CALL_LIST_QUERY } from "~/stores/rollCalls/rollCallQueries";

/** How many people need help in the open roll calls, which lead the list. */
export function useHelpRequestCount() {
  const { data: rollCalls = [] } = useApiPages(ROLL_CALL_LIST_QUERY);
  return rollCalls
    .filter(({ closedAt }) => !closedAt)
    .reduce((sum, { counts }) => sum + counts.need_help, 0);
}
