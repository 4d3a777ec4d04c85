export const REPORTS_KEY = ["reports"];

export const OWN_REPORTS_QUERY = {
  queryKey: [...REPORTS_KEY, "own"],
  path: "/reports",
  isPersisted: true,
  isLive: true,
};

export const REPORT_SUMMARY_QUERY = {
  queryKey: [...REPORTS_KEY, "summary"],
  path: "/reports/summary",
  isLive: true,
};

export const getReportListQuery = (filters) => ({
  queryKey: [...REPORTS_KEY, "list", filters],
  path: "/reports",
  params: filters,
  isLive: true,
});

export const getReportMarkersQuery = (filters) => ({
  queryKey: [...REPORTS_KEY, "markers", filters],
  path: "/reports/markers",
  params: filters,
  isLive: true,
});

export const getReportQuery = (reportId) => ({
  queryKey: [...REPORTS_KEY, "detail", reportId],
  path: `/reports/${encodeURIComponent(reportId)}`,
  isLive: true,
});
