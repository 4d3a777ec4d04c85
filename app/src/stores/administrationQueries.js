import { SECOND_MS } from "@portolan/rules/durations.js";

/** The prefix of every query here: one change can affect members, the log and mail. */
export const ADMINISTRATION_KEY = ["administration"];

// No frame announces these changes, so a screen refetches each time it opens.
const createQuery = (path, params) => ({
  queryKey: [...ADMINISTRATION_KEY, path, params],
  path,
  params,
  staleTime: 0,
});

export const getMembersQuery = (filter) => createQuery("/members", filter);

export const getMemberCountsQuery = (filter) =>
  createQuery("/members/counts", filter);

export const getMemberQuery = (id) =>
  createQuery(`/members/${encodeURIComponent(id)}`);

export const getAuditEntriesQuery = (memberId) =>
  createQuery("/audit-entries", { memberId });

export const MAIL_STATUS_QUERY = {
  ...createQuery("/organisation/mail"),
  refetchInterval: 30 * SECOND_MS,
};
