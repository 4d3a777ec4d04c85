import { MINUTE_MS } from "@portolan/rules/durations.js";
import { isSevereReport } from "@portolan/rules/reports.js";
import { createReportDraft } from "./reports/createReportDraft";
import { OWN_REPORTS_QUERY, REPORTS_KEY } from "./reports/reportQueries";

const FRAME_TYPES = ["report.new", "report.photo", "report.status"];
const NO_PAGES = { pages: [{ items: [], next: null }], pageParams: [null] };

/** Returns paged `data` with `report` in place of its older version, or else first. */
function upsertReport(data, report) {
  const isListed = data.pages.some((page) =>
    page.items.some(({ id }) => id === report.id),
  );
  const pages = data.pages.map((page, index) => ({
    ...page,
    items:
      !isListed && index === 0
        ? [report, ...page.items]
        : page.items.map((item) => (item.id === report.id ? report : item)),
  }));
  return { ...data, pages };
}

/** Keeps cached reports current, and holds the traveller's draft. */
export function createReports(services) {
  const { platform, session, api, socket, serverCache, outbox } = services;
  const { i18n, feedback, deepLinks } = services;
  const { queryClient } = serverCache;
  const { queryKey, meta, gcTime } =
    serverCache.toQueryOptions(OWN_REPORTS_QUERY);
  // So that a report sent before the list was ever opened is persisted too.
  queryClient.setQueryDefaults(queryKey, { meta, gcTime });

  async function cacheOwnReport(report) {
    // A list already in flight may predate the report, and would drop it.
    await queryClient.cancelQueries({ queryKey });
    if (!session.isCurrentUser(report.userId)) return;
    queryClient.setQueryData(queryKey, (data = NO_PAGES) =>
      upsertReport(data, report),
    );
    serverCache.refresh(REPORTS_KEY);
  }

  for (const kind of ["report", "photo"]) {
    outbox.onAcknowledged(kind, (items, report) => cacheOwnReport(report));
  }
  for (const type of FRAME_TYPES) {
    socket.onFrame(type, (report) =>
      session.getUser().role === "traveller"
        ? cacheOwnReport(report)
        : serverCache.refresh(REPORTS_KEY),
    );
  }
  socket.onFrame("report.new", (report) => {
    const isAdmin = session.getUser().role === "admin";
    if (isAdmin && isSevereReport(report)) platform.playChime();
  });
  socket.onFrame("report.status", ({ id, userId }) => {
    if (!session.isCurrentUser(userId)) return;
    feedback.showMessage(i18n.t("reports.mine.reviewed"), {
      label: i18n.t("common.view"),
      onPress: () => deepLinks.setPendingPath(`reports/${id}`),
    });
  });

  return {
    draft: createReportDraft(services),

    /** Returns a report's JPEG bytes, from the outbox while they are still there. */
    async readPhoto({ id, photoItem }) {
      const bytes = photoItem && (await outbox.readAttachment(photoItem.id));
      const options = { accept: "image/jpeg", timeoutMs: MINUTE_MS };
      return bytes ?? api.get(`/reports/${id}/photo`, options);
    },
  };
}
