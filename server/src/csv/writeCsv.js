import { stringify } from "csv-stringify/sync";

/**
 * Writes CSV that Excel opens as UTF-8. Text that a spreadsheet would run as a
 * formula gets a leading apostrophe; pass numbers as numbers to keep their sign.
 * @param {object[]} rows
 * @param {Record<string, string>} headingByKey the columns, in order
 * @returns {string}
 */
export const writeCsv = (rows, headingByKey) =>
  stringify(rows, {
    columns: headingByKey,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    // Excel in French splits unquoted text at semicolons.
    quoted_match: /[;\t\r\n]/,
    cast: { date: (date) => date.toISOString(), boolean: String },
  });
