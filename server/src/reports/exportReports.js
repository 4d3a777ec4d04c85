import { getCountryName } from "@portolan/rules/countries/names.js";
import { writeCsv } from "../csv/writeCsv.js";
import { getReportSortKey, listReports } from "./queries.js";
import { REPORT_TEXT } from "./reportText.js";

export const EXPORT_CHUNK_SIZE = 200;

function toCsvRow(report, locale) {
  const text = REPORT_TEXT[locale];
  return {
    ...report,
    category: text.categories[report.category],
    severity: text.severities[report.severity],
    status: text.statuses[report.status],
    country: report.country && getCountryName(report.country, locale),
    town: report.vicinity.town?.name,
    hasPhoto: report.photoPath ? text.yes : text.no,
  };
}

/**
 * Yields the reports that match `filters` as CSV in the admin's language, in
 * chunks, so that a large export holds up no other request.
 */
export async function* exportReports(db, admin, filters) {
  const { csvHeadings } = REPORT_TEXT[admin.locale];
  const header = writeCsv([], csvHeadings);
  yield header;

  const page = { limit: EXPORT_CHUNK_SIZE };
  while (true) {
    const reports = await listReports(db, admin, filters, page);
    if (reports.length === 0) return;
    const rows = reports.map((report) => toCsvRow(report, admin.locale));
    yield writeCsv(rows, csvHeadings).slice(header.length);
    page.cursor = getReportSortKey(reports.at(-1));
  }
}
