import { useApiQuery } from "~/hooks/useApiQuery";
import { useRoleStaffing } from "~/hooks/useRoleStaffing";
import { MAIL_STATUS_QUERY } from "~/stores/administrationQueries";

const UNSTAFFED = ["invited", "none"];

/** For the tab's badge: members whose mail failed, a mail outage, and each role that nobody fills. */
export function useProblemCount() {
  const mail = useApiQuery(MAIL_STATUS_QUERY).data;
  const problems = [
    mail?.outage,
    UNSTAFFED.includes(useRoleStaffing("operator")),
    UNSTAFFED.includes(useRoleStaffing("watcher")),
  ];
  return (mail?.failureCount ?? 0) + problems.filter(Boolean).length;
}
