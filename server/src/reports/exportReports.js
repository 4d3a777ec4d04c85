import { getCountryName } from "@portolan/rules/countries/names.js";
import { ApiError } from "../http/ApiError.js";
import { writeCsv } from "../csv/writeCsv.js";
import { listReports } from "./queries.js";
import { REPORT_TEXT } from "./reportText.js";

const MAX_ROW_COUNT = 100_000;

/** Returns the reports that match `filters` as CSV, in the admin's language. */
export async function exportReports(db, admin, filters) {
  const limit = MAX_ROW_COUNT + 1;
  const reports = await listReports(db, admin, filters, { limit });
  if (reports.length > MAX_ROW_COUNT) {
    throw new ApiError(
      "too_large",
      `More than ${MAX_ROW_COUNT} reports match; add a filter`,
    );
  }

  const text = REPORT_TEXT[admin.locale];
  const rows = reports.map((report) => ({
    ...report,
    category: text.categories[report.category],
    severity: text.severities[report.severity],
    status: text.statuses[report.status],
    country: report.country && getCountryName(report.country, admin.locale),
    town: report.vicinity.town?.name,
    hasPhoto: report.photoPath ? text.yes : text.no,
  }));
  return writeCsv(rows, text.csvHeadings);
}
