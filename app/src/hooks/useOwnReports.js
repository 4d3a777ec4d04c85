import { useMemo } from "react";
import { OWN_REPORTS_QUERY } from "~/stores/reports/reportQueries";
import { mergePages, useApiPages } from "./useApiPages";
import { useOutboxItems } from "./useOutboxItems";

function mergeReports(sentReports, reportItems, photoItems) {
  const sentIds = new Set(sentReports.map((report) => report.id));
  const unsentReports = reportItems
    .filter((item) => !sentIds.has(item.id))
    .map((item) => ({ ...item.payload, status: item.status, outboxItem: item }))
    .reverse();
  return [...unsentReports, ...sentReports].map((report) => ({
    ...report,
    photoItem: photoItems.find((item) => item.targetId === report.id),
  }));
}

/**
 * The traveller's reports, newest first: those in the outbox, then those that the
 * server has. An unsent report has its `outboxItem`, and an unsent photo is `photoItem`.
 * @returns {{reports: object[], query: object}} `query` pages the server's list
 */
export function useOwnReports() {
  const query = useApiPages({ ...OWN_REPORTS_QUERY, select: mergePages });
  const reportItems = useOutboxItems("report");
  const photoItems = useOutboxItems("photo");
  const sentReports = query.data?.items;
  const reports = useMemo(
    () => mergeReports(sentReports ?? [], reportItems, photoItems),
    [sentReports, reportItems, photoItems],
  );
  return { reports, query };
}
