import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { FEATURES } from "@portolan/rules/accounts.js";
import { MAX_MEMBER_FILE_ROWS } from "@portolan/rules/members.js";
import {
  emailSchema,
  newMemberSchema,
  phoneSchema,
} from "@portolan/rules/schemas/accounts.js";
import { readTable } from "../csv/readTable.js";
import { toLookupKey } from "../csv/toLookupKey.js";
import {
  HEADINGS_BY_COLUMN,
  SPELLINGS_BY_COLUMN,
} from "./memberFileVocabulary.js";

// Requests from travellers are served between two batches.
const ROWS_PER_BATCH = 250;

const MAX_ROW_LENGTH = 10_000;
// Longer than any valid value. A quoted cell can span many lines.
const MAX_CELL_LENGTH = 300;

function createSpellingParser(spellingsByValue) {
  const valueByKey = new Map(
    spellingsByValue.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [toLookupKey(spelling), value]),
    ),
  );
  return (text) => valueByKey.get(toLookupKey(text));
}

/** Each parser returns the cell's value, or undefined when the text is invalid. */
const PARSER_BY_COLUMN = {
  email: (text) => emailSchema.safeParse(text).data,
  displayName: (text) => newMemberSchema.shape.displayName.safeParse(text).data,
  // A leading apostrophe is how a spreadsheet user keeps the plus sign.
  phone: (text) => phoneSchema.safeParse(text.replace(/^'/, "")).data,
  ...Object.fromEntries(
    Object.entries(SPELLINGS_BY_COLUMN).map(([column, spellings]) => [
      column,
      createSpellingParser(spellings),
    ]),
  ),
};

/** Beside a first name column, "Name" or "Nom" holds either the surname or the full name. */
function joinName({ displayName, firstName, lastName }) {
  const name = displayName || lastName;
  if (!name) return "";
  const hasFirstName =
    displayName &&
    (lastName ||
      ` ${displayName} `
        .toLowerCase()
        .includes(` ${firstName} `.toLowerCase()));
  return hasFirstName ? name : `${firstName} ${name}`.trim();
}

function parseRow({ line, cells, hasExtraCells }) {
  const texts = { ...cells, displayName: joinName(cells) };
  const fields = { features: {} };
  const errors = [];
  if (hasExtraCells) errors.push({ code: "extra_cells" });
  if (!texts.email) errors.push({ code: "required", column: "email" });

  for (const [column, parseCell] of Object.entries(PARSER_BY_COLUMN)) {
    if (!texts[column]) continue;
    const text = texts[column].slice(0, MAX_CELL_LENGTH);
    const isTooLong = texts[column].length > MAX_CELL_LENGTH;
    const value = isTooLong ? undefined : parseCell(text);
    if (value === undefined) {
      errors.push({ code: "invalid", column, value: text });
    } else if (FEATURES.includes(column)) {
      fields.features[column] = value;
    } else {
      fields[column] = value;
    }
  }
  return { line, fields, errors };
}

/**
 * Reads a members file. `fields` has only the cells that are filled and valid.
 * @param {Buffer} bytes
 * @returns {Promise<{ignoredHeadings: string[], rows: {line, fields, errors: RowError[]}[]}>}
 * @typedef {{code: string, column?: string, value?: string, line?: number}} RowError
 */
export async function readMemberFile(bytes) {
  const table = await readTable(bytes, {
    columns: HEADINGS_BY_COLUMN,
    required: ["email"],
    maxRowCount: MAX_MEMBER_FILE_ROWS,
    maxRowLength: MAX_ROW_LENGTH,
  });
  const rows = [];
  for (const tableRow of table.rows) {
    if (rows.length % ROWS_PER_BATCH === 0) await yieldToEventLoop();
    rows.push(parseRow(tableRow));
  }
  return { ignoredHeadings: table.ignoredHeadings, rows };
}
