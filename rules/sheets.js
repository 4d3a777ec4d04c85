import { getTripStatus } from "./trips.js";

/** The `country` of a sheet that applies everywhere. */
export const ALL_COUNTRIES = "*";
export const SHEET_KINDS = ["medical", "health", "security"];
export const SHEET_PHASES = ["before", "during"];

/** Swaps the sheet's text with its translation when that one is in `locale`. */
export function localizeSheet(sheet, locale) {
  if (sheet.translation?.locale !== locale) return sheet;
  const { title, bodyMarkdown } = sheet;
  const translation = { locale: sheet.locale, title, bodyMarkdown };
  return { ...sheet, ...sheet.translation, translation };
}

/** "During" sheets lead from the trip's first start date on. */
export const getLeadingPhase = (trip, now) =>
  getTripStatus(trip, now) === "upcoming" ? "before" : "during";

/**
 * Orders sheets by phase, then kind. Within a kind, `countries` come in their
 * own order before the general sheets, and an organisation's sheet before the
 * starter one.
 * @returns {{phase: string, groups: {kind: string, sheets: object[]}[]}[]}
 *   without empty phases or groups
 */
export function groupSheets(sheets, { countries, leadingPhase }) {
  const countryOrder = [...countries, ALL_COUNTRIES];
  const sortedSheets = [...sheets].sort(
    (a, b) =>
      countryOrder.indexOf(a.country) - countryOrder.indexOf(b.country) ||
      Number(a.orgId === null) - Number(b.orgId === null) ||
      a.title.localeCompare(b.title),
  );
  const listGroups = (phase) =>
    SHEET_KINDS.map((kind) => ({
      kind,
      sheets: sortedSheets.filter(
        (sheet) => sheet.phase === phase && sheet.kind === kind,
      ),
    })).filter((group) => group.sheets.length > 0);

  return [...new Set([leadingPhase, ...SHEET_PHASES])]
    .map((phase) => ({ phase, groups: listGroups(phase) }))
    .filter(({ groups }) => groups.length > 0);
}

/** Whether a link in a sheet may be opened. */
export const isAllowedLink = (url) => /^(https:\/\/|tel:)/i.test(url);
