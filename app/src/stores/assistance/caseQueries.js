/** Covers the lists, the counts and the latest case: all that any case's change can alter. */
export const OVERVIEW_KEY = ["cases", "overview"];

export const LATEST_CASE_QUERY = {
  queryKey: [...OVERVIEW_KEY, "latest"],
  path: "/cases/latest",
  isPersisted: true,
  isLive: true,
};

export const CASE_COUNTS_QUERY = {
  queryKey: [...OVERVIEW_KEY, "counts"],
  path: "/cases/counts",
};

export const OPERATORS_QUERY = {
  queryKey: [...OVERVIEW_KEY, "operators"],
  path: "/operators",
  staleTime: 0,
};

/** @param {{status?: string, assignedTo?: string}} params */
export const getCaseListQuery = (params) => ({
  queryKey: [...OVERVIEW_KEY, "list", params],
  path: "/cases",
  params,
  isLive: true,
});

export const PAST_CASES_QUERY = {
  ...getCaseListQuery({ status: "closed" }),
  isPersisted: true,
};

/** Covers a case's details, messages and notes. */
export const getCaseKey = (caseId) => ["cases", caseId];

/** A traveller's own cases are kept for offline reading; an operator's device keeps none. */
export const getCaseQuery = (caseId, role) => ({
  queryKey: [...getCaseKey(caseId), "details"],
  path: `/cases/${encodeURIComponent(caseId)}`,
  staleTime: 0,
  isPersisted: role === "traveller",
  isLive: true,
});

export const getMessagesKey = (caseId) => [...getCaseKey(caseId), "messages"];
export const getNotesKey = (caseId) => [...getCaseKey(caseId), "notes"];
