import { getMemberCountsQuery } from "~/stores/administrationQueries";
import { useApiQuery } from "./useApiQuery";

/** @returns {"active"|"invited"|"none"|null} the furthest status that a member with `role` has reached; null until loaded */
export function useRoleStaffing(role) {
  const counts = useApiQuery(getMemberCountsQuery({ role })).data;
  if (!counts) return null;
  if (counts.active > 0) return "active";
  return counts.invited > 0 ? "invited" : "none";
}
