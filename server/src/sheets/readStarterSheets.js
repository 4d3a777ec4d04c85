import { readFileSync } from "node:fs";
import { sheetSchema } from "@portolan/rules/schemas/sheets.js";

const CONTENT_DIRECTORY = new URL("../../content/sheets/", import.meta.url);

// A sheet starts at a level-1 heading, such as "# before/medical: Your medicines".
const SHEET_PATTERN =
  /^(?<phase>\w+)\/(?<kind>\w+): (?<title>[^\n]+)\n(?<bodyMarkdown>.+)$/s;

const readContentFile = (fileName) =>
  readFileSync(new URL(fileName, CONTENT_DIRECTORY), "utf8");

function readSheetFile(baseName, locale) {
  const fileName = `${baseName}.${locale}.md`;
  const [, ...sections] = readContentFile(fileName).split(/^# /m);
  return sections.map((section) => {
    const match = SHEET_PATTERN.exec(section);
    if (!match) {
      throw new Error(`${fileName}: expected "# PHASE/KIND: TITLE" and a body`);
    }
    return { ...match.groups, locale };
  });
}

function readCountrySheets({ country, baseName, source }) {
  const translations = readSheetFile(baseName, "fr");
  return readSheetFile(baseName, "en").map((sheet) => {
    const translation = translations.find(
      ({ phase, kind }) => phase === sheet.phase && kind === sheet.kind,
    );
    return { ...sheetSchema.parse({ ...sheet, country, translation }), source };
  });
}

/** Reads the sheets that content/sheets/index.json lists. */
export const readStarterSheets = () =>
  JSON.parse(readContentFile("index.json")).flatMap(readCountrySheets);
