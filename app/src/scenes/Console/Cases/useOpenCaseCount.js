import { useApiQuery } from "~/hooks/useApiQuery";
import { CASE_COUNTS_QUERY } from "~/stores/assistance/caseQueries";

export const useOpenCaseCount = () =>
  useApiQuery(CASE_COUNTS_QUERY).data?.open ?? 0;
