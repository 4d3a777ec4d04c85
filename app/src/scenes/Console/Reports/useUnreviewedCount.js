import { useApiQuery } from "~/hooks/useApiQuery";
import { REPORT_SUMMARY_QUERY } from "~/stores/reports/reportQueries";

export function useUnreviewedCount() {
  const { data } = useApiQuery(REPORT_SUMMARY_QUERY);
  return data?.unreviewedCount ?? 0;
}
