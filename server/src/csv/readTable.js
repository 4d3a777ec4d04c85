import { isUtf8 } from "node:buffer";
import { ApiError } from "../http/ApiError.js";
import { parseRecords } from "./parseRecords.js";
import { toLookupKey } from "./toLookupKey.js";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

function decodeText(bytes) {
  // UTF-16 without a byte order mark is valid UTF-8 that contains NUL.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ApiError(
      "invalid",
      'File is not UTF-8 text: in the spreadsheet, choose Save As, then "CSV UTF-8"',
      { reason: "not_utf8" },
    );
  }
  return new TextDecoder().decode(bytes);
}

/** Refuses an oversized file before parsing it, which takes seconds. */
function validateSize(text, maxRowCount, maxRowLength) {
  let rowCount = 0;
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    rowCount += 1;
    if (rowCount > maxRowCount) {
      throw new ApiError(
        "too_large",
        `File has over ${maxRowCount} rows: split it`,
      );
    }
    if (line.length > maxRowLength) {
      throw new ApiError(
        "too_large",
        `A row has over ${maxRowLength} characters`,
      );
    }
  }
}

/** Returns the index of each column that `headings` has, by column name. */
function matchColumns(headings, columns) {
  const keys = headings.map(toLookupKey);
  const indexByColumn = {};
  for (const [column, aliases] of Object.entries(columns)) {
    const alias = aliases.map(toLookupKey).find((key) => keys.includes(key));
    if (alias) indexByColumn[column] = keys.indexOf(alias);
  }
  return indexByColumn;
}

/** Finds the delimiter and the row that name the most columns. */
async function findHeader(text, columns) {
  let header = { indexByColumn: {}, matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    const records = await parseRecords(text, {
      delimiter,
      limit: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    for (const record of records) {
      const indexByColumn = matchColumns(record.values, columns);
      const matchCount = Object.keys(indexByColumn).length;
      if (matchCount > header.matchCount) {
        header = { ...record, delimiter, indexByColumn, matchCount };
      }
    }
  }
  return header;
}

function validateHeader({ values, indexByColumn }, columns, required) {
  const missing = required.filter((column) => !(column in indexByColumn));
  if (missing.length > 0) {
    const headings = missing.map((column) => `"${columns[column][0]}"`);
    throw new ApiError(
      "invalid",
      `Header row lacks the column ${headings.join(", ")}`,
      { reason: "missing_columns", columns: missing },
    );
  }
  const keys = values.map(toLookupKey);
  for (const index of Object.values(indexByColumn)) {
    if (keys.lastIndexOf(keys[index]) === index) continue;
    throw new ApiError(
      "invalid",
      `Header row has the column "${values[index]}" twice`,
      { reason: "duplicate_column", heading: values[index] },
    );
  }
}

/**
 * Reads a CSV file as spreadsheets save it: any usual delimiter, a byte order
 * mark, rows above the header, empty rows and repeated headers.
 * Throws 400 with a `reason` when the file as a whole cannot be read.
 * @param {Buffer} bytes
 * @param {Record<string, string[]>} layout.columns accepted headings by column
 *   name, preferred first; case, accents, spaces and punctuation are ignored
 * @param {string[]} layout.required column names; at least one
 * @param {number} [layout.maxRowCount] more non-empty lines than this throw 413
 * @param {number} [layout.maxRowLength] a line with more characters throws 413
 * @returns {Promise<{ignoredHeadings: string[], rows: TableRow[]}>}
 *
 * @typedef {object} TableRow
 * @property {number} line the row's number in a spreadsheet, from 1
 * @property {Record<string, string>} cells trimmed; "" when empty or absent
 * @property {boolean} hasExtraCells it has values beyond the header's last
 *   column, so an unquoted delimiter has probably shifted its cells
 */
export async function readTable(
  bytes,
  { columns, required, maxRowCount = Infinity, maxRowLength = Infinity },
) {
  const text = decodeText(bytes);
  validateSize(text, maxRowCount, maxRowLength);
  const header = await findHeader(text.slice(0, HEADER_SEARCH_LENGTH), columns);
  validateHeader(header, columns, required);

  const { delimiter, indexByColumn } = header;
  const usedIndexes = Object.values(indexByColumn);
  const isDataRecord = ({ line, values }) =>
    line > header.line &&
    values.some(Boolean) &&
    usedIndexes.some((index) => values[index] !== header.values[index]);
  const toRow = ({ line, values }) => ({
    line,
    cells: Object.fromEntries(
      Object.keys(columns).map((column) => [
        column,
        values[indexByColumn[column]] ?? "",
      ]),
    ),
    hasExtraCells: values.slice(header.values.length).some(Boolean),
  });

  const records = await parseRecords(text, { delimiter, limit: maxRowCount });
  return {
    ignoredHeadings: header.values.filter(
      (heading, index) => heading && !usedIndexes.includes(index),
    ),
    rows: records.filter(isDataRecord).map(toRow),
  };
}
